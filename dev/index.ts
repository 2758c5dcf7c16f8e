import { App } from '@talaan/app/App';
import { deviceStorage } from '@talaan/app/src/platform/storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { fakeServer } from './fixtures/fakeServer';
import { localPush } from './fixtures/localPush';

const services = { api: fakeServer(), storage: deviceStorage, push: localPush() };

// For the debugger's console, as in: talaan.api.failWith('timeout') or talaan.push.fire()
Object.assign(globalThis, { talaan: services });

registerRootComponent(() => createElement(App, { services }));
