import { App } from '@talaan/app/App';
import { deviceStorage } from '@talaan/app/src/platform/storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { fakeServer } from './fixtures/fakeServer';

const services = { api: fakeServer(), storage: deviceStorage };

// For the debugger's console, as in: talaan.api.failWith('timeout')
Object.assign(globalThis, { talaan: services });

registerRootComponent(() => createElement(App, { services }));
