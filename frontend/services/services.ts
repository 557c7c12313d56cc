import type { FileService } from './files';
import type { NetworkService } from './network';
import type { SecureStorage } from './secureStorage';

/** Everything that differs between a phone, the dev entry and tests. The entry point passes it. */
export type Services = {
  files: FileService;
  network: NetworkService;
  secureStorage: SecureStorage;
};
