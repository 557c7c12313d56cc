import type { SecureStorage } from '../../services/secureStorage';

const KEY_PREFIX = 'secure.';

/** Browsers have no keychain, so the preview keeps these values unencrypted. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
