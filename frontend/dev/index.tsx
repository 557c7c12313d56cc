import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../app/App';
import { deviceFiles } from '../services/files';
import { deviceNetwork } from '../services/network';
import { deviceSecureStorage } from '../services/secureStorage';
import type { Services } from '../services/services';
import { browserFiles } from './browser/browserFiles';
import { browserSecureStorage } from './browser/browserSecureStorage';

const isBrowser = Platform.OS === 'web';

const services: Services = {
  files: isBrowser ? browserFiles : deviceFiles,
  network: deviceNetwork,
  secureStorage: isBrowser ? browserSecureStorage : deviceSecureStorage,
};

registerRootComponent(() => <App services={services} />);
