import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBackendClient } from '../api/backendClient';
import App from '../app/App';
import PromotionBanner from '../features/ads/components/PromotionBanner';
import { deviceFiles } from '../services/files';
import { deviceNetwork } from '../services/network';
import { devicePackStorage } from '../services/packStorage';
import { deviceSecureStorage } from '../services/secureStorage';
import type { Services } from '../services/services';
import { createFakeBilling } from '../test/fakeBilling';
import { browserFiles } from './browser/browserFiles';
import { browserPackStorage } from './browser/browserPackStorage';
import { browserSecureStorage } from './browser/browserSecureStorage';
import { createDevPurchaseToken, getDevBackendUrl } from './devBackend';

const isBrowser = Platform.OS === 'web';

const services: Services = {
  AdSlot: PromotionBanner,
  backend: createBackendClient(getDevBackendUrl()),
  billing: createFakeBilling({ createPurchaseToken: createDevPurchaseToken }),
  files: isBrowser ? browserFiles : deviceFiles,
  network: deviceNetwork,
  packStorage: isBrowser ? browserPackStorage : devicePackStorage,
  secureStorage: isBrowser ? browserSecureStorage : deviceSecureStorage,
};

registerRootComponent(() => <App services={services} />);
