import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createBackendClient } from './api/backendClient';
import App from './app/App';
import { parseApiBaseUrl } from './config/api';
import PromotionBanner from './features/ads/components/PromotionBanner';
import { createDeviceBilling } from './services/deviceBilling';
import { deviceFiles } from './services/files';
import { deviceNetwork } from './services/network';
import { devicePackStorage } from './services/packStorage';
import { deviceSecureStorage } from './services/secureStorage';
import type { Services } from './services/services';

const services: Services = {
  AdSlot: PromotionBanner,
  backend: createBackendClient(parseApiBaseUrl(process.env.EXPO_PUBLIC_API_BASE_URL)),
  billing: createDeviceBilling(),
  files: deviceFiles,
  network: deviceNetwork,
  packStorage: devicePackStorage,
  secureStorage: deviceSecureStorage,
};

registerRootComponent(() => createElement(App, { services }));
