import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { httpApi } from './src/api/httpApi';
import { streamChannel } from './src/notifications/streamChannel';
import { followReleases } from './src/platform/release';
import { serverAddress } from './src/platform/serverAddress';
import { deviceStorage as storage } from './src/platform/storage';

const api = httpApi(serverAddress);
const services = { api, storage, push: streamChannel({ api, storage }) };

followReleases();
registerRootComponent(() => createElement(App, { services }));
