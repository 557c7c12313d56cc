import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import type { PersistStorage, StorageValue } from 'zustand/middleware';

import { MAX_STORED_VALUE_BYTES } from '../config/limits';
import { parseJson } from '../utils/parseJson';
import { reportFailedWrite, reportSuccessfulWrite, reportUnreadableValue } from './storageStatus';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export class StorageLimitError extends Error {}

/** Throws `StorageLimitError` if the result would be too large to read back. */
export function serializeStoredValue(key: string, value: StorageValue<unknown>): string {
  const text = JSON.stringify(value);
  const mayExceedLimit = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_STORED_VALUE_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(text).length > MAX_STORED_VALUE_BYTES) {
    throw new StorageLimitError(`value of key "${key}" exceeds ${MAX_STORED_VALUE_BYTES} bytes`);
  }
  return text;
}

async function backUpUnreadableText(key: string, text: string): Promise<void> {
  const keyPrefix = `${key}.unreadable.`;
  const allKeys = await AsyncStorage.getAllKeys();
  const backups = await AsyncStorage.multiGet(allKeys.filter((name) => name.startsWith(keyPrefix)));
  if (!backups.some(([, backupText]) => backupText === text)) {
    await AsyncStorage.setItem(`${keyPrefix}${backups.length + 1}`, text);
  }
}

type ValidatedStorage<State> = PersistStorage<State> & { isWriteBlocked: () => boolean };

/** Adapts AsyncStorage for zustand, validating on read and reporting every failure. */
export function createValidatedStorage<State>(
  valueSchema: z.ZodType<StorageValue<State>>,
): ValidatedStorage<State> {
  // True while the key holds a value that was neither read nor backed up.
  let isWriteBlocked = false;

  async function readValue(key: string): Promise<StorageValue<State> | null> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) {
      return null;
    }
    const result = valueSchema.safeParse(parseJson(text));
    if (result.success) {
      return result.data;
    }
    reportUnreadableValue(key);
    await backUpUnreadableText(key, text);
    return null;
  }

  return {
    getItem: async (key) => {
      try {
        const value = await readValue(key);
        isWriteBlocked = false;
        return value;
      } catch {
        isWriteBlocked = true;
        reportUnreadableValue(key);
        return null;
      }
    },

    setItem: async (key, value) => {
      if (isWriteBlocked) {
        reportFailedWrite(key);
        return;
      }
      try {
        await AsyncStorage.setItem(key, serializeStoredValue(key, value));
        reportSuccessfulWrite(key);
      } catch {
        reportFailedWrite(key);
      }
    },

    removeItem: (key) => AsyncStorage.removeItem(key),

    isWriteBlocked: () => isWriteBlocked,
  };
}
