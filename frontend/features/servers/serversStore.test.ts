import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage } from '../../test/fakeServices';
import { serverSchema } from './server';
import { readPassword } from './serverPasswords';
import { addBanRecord, deleteServer, findServer, saveServer } from './serversStore';

const DRAFT = {
  name: 'Home',
  endpoint: { host: 'nas', port: 8443, useTls: true },
  password: 'secret',
};

async function createSavedServer() {
  const secureValues = new Map<string, string>();
  const secureStorage = createFakeSecureStorage(secureValues);
  await saveServer(secureStorage, 'home', DRAFT);
  return { secureValues, secureStorage, server: serverSchema.parse(findServer('home')) };
}

it('keeps the password out of AsyncStorage', async () => {
  await createSavedServer();

  const storedText = await AsyncStorage.getItem('hatchlore.servers');

  expect(storedText).toContain('"host":"nas"');
  expect(storedText).not.toContain('secret');
});

it('keeps the stored password when an edit leaves it empty', async () => {
  const { secureStorage, server } = await createSavedServer();

  await saveServer(secureStorage, 'home', { ...DRAFT, name: 'Renamed', password: '' });

  expect(await readPassword(secureStorage, server)).toBe('secret');
});

it.each([{ host: 'other' }, { port: 9000 }, { useTls: false }])(
  'withholds the password from a record that was changed to %j',
  async (change) => {
    const { secureStorage, server } = await createSavedServer();

    expect(await readPassword(secureStorage, { ...server, ...change })).toBeUndefined();
  },
);

it('rejects a record whose passwordRef names another secret', async () => {
  const { server } = await createSavedServer();

  expect(serverSchema.safeParse({ ...server, passwordRef: 'session-token' }).success).toBe(false);
});

it('deletes the password with the server', async () => {
  const { secureStorage, secureValues } = await createSavedServer();

  await deleteServer(secureStorage, 'home');

  expect(secureValues.size).toBe(0);
});

it('records a repeated ban once, as the newest', async () => {
  await createSavedServer();
  addBanRecord('home', { userId: 'steam_1', name: 'Ash' });
  addBanRecord('home', { userId: 'steam_2', name: 'Birch' });

  addBanRecord('home', { userId: 'steam_1', name: 'Ash' });

  expect(findServer('home')?.bannedPlayers).toMatchObject([{ name: 'Ash' }, { name: 'Birch' }]);
});
