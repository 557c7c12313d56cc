import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import {
  commitStoreUpdates,
  createPersistedStore,
  createStoreUpdate,
  overwriteStores,
} from './persistedStore';
import { useStorageStatus } from './storageStatus';
import { StorageLimitError } from './validatedStorage';

const KEY = 'hatchlore.note';

async function launchStore(name = 'note') {
  const store = createPersistedStore({
    name,
    version: 1,
    schema: z.object({ text: z.string() }),
    initialState: { text: '' },
  });
  await store.hydrate();
  return store;
}

async function launchStoreWithFailedRead() {
  await AsyncStorage.setItem(KEY, 'existing');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));
  return launchStore();
}

it('restores its state at the next launch', async () => {
  const store = await launchStore();

  await store.setState({ text: 'saved' });

  expect((await launchStore()).getState()).toEqual({ text: 'saved' });
});

describe.each([
  ['is not JSON', '{"version":1,"sta'],
  ['fails the schema', '{"version":1,"state":{"text":5}}'],
  ['has a newer version', '{"version":2,"state":{"text":"future"}}'],
])('a stored value that %s', (_problem, storedText) => {
  beforeEach(() => AsyncStorage.setItem(KEY, storedText));

  it('is reported', async () => {
    await launchStore();

    expect(useStorageStatus.getState().unreadableKeys).toEqual([KEY]);
  });

  it('is not overwritten with the defaults', async () => {
    await launchStore();

    expect(await AsyncStorage.getItem(KEY)).toBe(storedText);
  });

  it('survives a later write under a backup key', async () => {
    const store = await launchStore();

    await store.setState({ text: 'new' });

    expect(await AsyncStorage.getItem(`${KEY}.unreadable.1`)).toBe(storedText);
  });
});

it('backs up an unreadable value once over several launches', async () => {
  await AsyncStorage.setItem(KEY, 'damaged');

  await launchStore();
  await launchStore();

  expect(await AsyncStorage.getAllKeys()).toEqual([KEY, `${KEY}.unreadable.1`]);
});

it('does not write over a value whose read failed', async () => {
  const store = await launchStoreWithFailedRead();

  await store.setState({ text: 'new' });

  expect(await AsyncStorage.getItem(KEY)).toBe('existing');
});

it('reports a failed write', async () => {
  const store = await launchStore();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await store.setState({ text: 'new' });

  expect(useStorageStatus.getState().unsavedKeys).toEqual([KEY]);
});

it('clears the report after the next successful write', async () => {
  const store = await launchStore();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await store.setState({ text: 'first' });

  await store.setState({ text: 'second' });

  expect(useStorageStatus.getState().unsavedKeys).toEqual([]);
});

describe('commitStoreUpdates', () => {
  it('updates every store', async () => {
    const stores = [await launchStore('first'), await launchStore('second')];

    await commitStoreUpdates(stores.map((store) => createStoreUpdate(store, { text: 'imported' })));

    expect(stores.map((store) => store.getState().text)).toEqual(['imported', 'imported']);
  });

  it('changes no store when the write fails', async () => {
    const store = await launchStore();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

    await expect(
      commitStoreUpdates([createStoreUpdate(store, { text: 'imported' })]),
    ).rejects.toThrow('disk full');

    expect(store.getState().text).toBe('');
  });

  it('does not write over a value whose read failed', async () => {
    const store = await launchStoreWithFailedRead();

    await expect(commitStoreUpdates([createStoreUpdate(store, { text: 'new' })])).rejects.toThrow(
      'could not be read',
    );

    expect(await AsyncStorage.getItem(KEY)).toBe('existing');
  });

  it('clears the report of an earlier failed write', async () => {
    const store = await launchStore();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    await store.setState({ text: 'first' });

    await commitStoreUpdates([createStoreUpdate(store, { text: 'second' })]);

    expect(useStorageStatus.getState().unsavedKeys).toEqual([]);
  });

  it('writes nothing when one value exceeds the size limit', async () => {
    const updates = [
      createStoreUpdate(await launchStore('first'), { text: 'small' }),
      createStoreUpdate(await launchStore('second'), { text: 'あ'.repeat(700_000) }),
    ];

    await expect(commitStoreUpdates(updates)).rejects.toThrow(StorageLimitError);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('overwriteStores', () => {
  it('replaces a value whose read failed', async () => {
    const store = await launchStoreWithFailedRead();

    await overwriteStores([createStoreUpdate(store, { text: 'imported' })]);

    expect(store.getState().text).toBe('imported');
  });
});
