import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { httpApi } from './src/api/httpApi';
import { serverAddress } from './src/platform/serverAddress';
import { deviceStorage } from './src/platform/storage';

const services = { api: httpApi(serverAddress), storage: deviceStorage };

registerRootComponent(() => createElement(App, { services }));
