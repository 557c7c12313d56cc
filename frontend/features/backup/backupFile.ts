import { z } from 'zod';

import type { StorePersistence, StoreUpdate } from '../../storage/persistedStore';
import { parseJson } from '../../utils/parseJson';

const FORMAT_NAME = 'hatchlore-progress';
const FORMAT_VERSION = 1;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });
const bodySchema = z.object({
  stores: z.record(z.string(), z.object({ version: z.int(), state: z.unknown() })),
});

export type BackupFailureReason = 'wrongFormat' | 'truncated' | 'newerVersion' | 'invalidContent';
export type BackupParseResult =
  { success: true; updates: StoreUpdate[] } | { success: false; reason: BackupFailureReason };

export function serializeBackup(stores: readonly StorePersistence[]): string {
  const entries = stores.map(({ storeName, version, getState }) => [
    storeName,
    { version, state: getState() },
  ]);
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    stores: Object.fromEntries(entries),
  });
}

function parseStores(json: unknown, stores: readonly StorePersistence[]): BackupParseResult {
  const body = bodySchema.safeParse(json);
  if (!body.success) {
    return { success: false, reason: 'invalidContent' };
  }
  const updates: StoreUpdate[] = [];
  for (const [storeName, storedValue] of Object.entries(body.data.stores)) {
    const store = stores.find((candidate) => candidate.storeName === storeName);
    if (!store || storedValue.version > store.version) {
      return { success: false, reason: 'newerVersion' };
    }
    const value = store.valueSchema.safeParse(storedValue);
    if (!value.success) {
      return { success: false, reason: 'invalidContent' };
    }
    updates.push({ store, state: value.data.state });
  }
  return { success: true, updates };
}

/** Validates a progress file, without changing anything. A store that it omits gets no update. */
export function parseBackup(
  jsonText: string,
  stores: readonly StorePersistence[],
): BackupParseResult {
  const json = parseJson(jsonText);
  if (json === undefined) {
    const isOwnFile = jsonText.includes(FORMAT_NAME) || jsonText.trim() === '';
    return { success: false, reason: isOwnFile ? 'truncated' : 'wrongFormat' };
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return { success: false, reason: 'wrongFormat' };
  }
  if (header.data.version > FORMAT_VERSION) {
    return { success: false, reason: 'newerVersion' };
  }
  return parseStores(json, stores);
}
