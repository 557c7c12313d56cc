import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './app/App';
import { deviceFiles } from './services/files';
import { deviceNetwork } from './services/network';
import { deviceSecureStorage } from './services/secureStorage';
import type { Services } from './services/services';

const services: Services = {
  files: deviceFiles,
  network: deviceNetwork,
  secureStorage: deviceSecureStorage,
};

registerRootComponent(() => createElement(App, { services }));
