import type { BackendClient } from '../api/backendClient';
import type { AdSlot } from './adSlot';
import type { Billing } from './billing';
import type { FileService } from './files';
import type { NetworkService } from './network';
import type { PackStorage } from './packStorage';
import type { SecureStorage } from './secureStorage';

/** Everything that differs between a phone, the dev entry and tests. The entry point passes it. */
export type Services = {
  AdSlot: AdSlot;
  backend: BackendClient;
  billing: Billing;
  files: FileService;
  network: NetworkService;
  packStorage: PackStorage;
  secureStorage: SecureStorage;
};
