import type { FileService } from '../services/files';
import type { NetworkService, NetworkState } from '../services/network';
import type { SecureStorage } from '../services/secureStorage';
import type { Services } from '../services/services';
import { createFakeBackend } from './fakeBackend';
import { createFakeBilling } from './fakeBilling';
import { createFakePackStorage } from './fakePackStorage';
import PlaceholderAdSlot from './PlaceholderAdSlot';

export function createFakeSecureStorage(values = new Map<string, string>()): SecureStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    deleteItem: async (key) => {
      values.delete(key);
    },
  };
}

export function createFakeNetwork(
  state: NetworkState = { isConnected: true, isWifi: false },
): NetworkService {
  return { getState: async () => state, subscribe: () => () => undefined };
}

/** The picker returns `pickedFile`, or is cancelled if there is none. */
export function createFakeFiles(pickedFile?: { text: string; name?: string; byteCount?: number }) {
  return {
    pickFile: async () =>
      pickedFile && {
        name: pickedFile.name ?? 'file.json',
        byteCount: pickedFile.byteCount ?? pickedFile.text.length,
        readText: async () => pickedFile.text,
      },
    shareJsonFile: jest.fn(async (_fileName: string, _jsonText: string) => {}),
  } satisfies FileService;
}

export function createFakeServices(overrides?: Partial<Services>): Services {
  return {
    AdSlot: PlaceholderAdSlot,
    backend: createFakeBackend(),
    billing: createFakeBilling(),
    files: createFakeFiles(),
    network: createFakeNetwork(),
    packStorage: createFakePackStorage(),
    secureStorage: createFakeSecureStorage(),
    ...overrides,
  };
}
