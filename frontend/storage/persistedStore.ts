import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { reportSuccessfulWrite } from './storageStatus';
import { createValidatedStorage, serializeStoredValue } from './validatedStorage';

const KEY_PREFIX = 'hatchlore.';

/** The form in which a store is kept in AsyncStorage and in a progress export. */
export type StoredValue<State> = { version: number; state: State };

type StoreDefinition<State> = {
  name: string;
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
};

/** What launch, export and import need from a store. */
export type StorePersistence<State = unknown> = {
  storeName: string;
  version: number;
  valueSchema: z.ZodType<StoredValue<State>>;
  getState: () => State;
  hydrate: () => Promise<void>;
  isWriteBlocked: () => boolean;
};

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & StorePersistence<State>;

const storeHydrators: (() => Promise<void>)[] = [];

/** Creates a store that holds only data. Its module exports functions that call `setState`. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
}: StoreDefinition<State>): PersistedStore<State> {
  const valueSchema = z.object({ version: z.literal(version), state: schema });
  const { isWriteBlocked, ...storage } = createValidatedStorage<State>(valueSchema);
  const useStore = create<State>()(
    persist(() => initialState, {
      name: KEY_PREFIX + name,
      version,
      storage,
      skipHydration: true,
    }),
  );
  const hydrate = async (): Promise<void> => useStore.persist.rehydrate();
  storeHydrators.push(hydrate);

  return Object.assign(useStore, {
    storeName: name,
    version,
    valueSchema,
    hydrate,
    isWriteBlocked,
  });
}

/** Loads every store from AsyncStorage. The app renders nothing until this resolves. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(storeHydrators.map((hydrate) => hydrate()));
}

export type StoreUpdate<State = unknown> = { store: StorePersistence<State>; state: State };

/** Pairs a store with a state of its own type, for `commitStoreUpdates`. */
export function createStoreUpdate<State>(
  store: StorePersistence<State>,
  state: NoInfer<State>,
): StoreUpdate {
  return { store, state };
}

/** Returns the state that `store` would have after `updates`. */
export function getUpdatedState<State>(
  updates: readonly StoreUpdate[],
  store: StorePersistence<State>,
): State {
  const update = updates.find(
    (candidate): candidate is StoreUpdate<State> => candidate.store === store,
  );
  return update ? update.state : store.getState();
}

/**
 * Replaces the state of several stores in one write, including values that could not be read. If
 * validation or the write fails, it rejects and no store changes.
 */
export async function overwriteStores(updates: readonly StoreUpdate[]): Promise<void> {
  const entries = updates.map(({ store, state }): [string, string] => {
    const key = KEY_PREFIX + store.storeName;
    return [
      key,
      serializeStoredValue(key, store.valueSchema.parse({ version: store.version, state })),
    ];
  });
  await AsyncStorage.multiSet(entries);
  entries.forEach(([key]) => reportSuccessfulWrite(key));
  await Promise.all(updates.map(({ store }) => store.hydrate()));
}

/**
 * Like `overwriteStores`, for states that derive from the current ones. It also rejects if a store
 * has a value that was neither read nor backed up, because the update would lose that value.
 */
export async function commitStoreUpdates(updates: readonly StoreUpdate[]): Promise<void> {
  const blockedUpdate = updates.find(({ store }) => store.isWriteBlocked());
  if (blockedUpdate) {
    throw new Error(`store "${blockedUpdate.store.storeName}" has a value that could not be read`);
  }
  await overwriteStores(updates);
}
