import { DEV_ADMIN_PASSWORD, type FakeGameServer } from '../dev/game-server/fakeGameServer';
import { saveServer } from '../features/servers/serversStore';
import type { Services } from '../services/services';
import { createFakeSecureStorage } from './fakeServices';
import { renderApp } from './renderApp';

/** Saves `gameServer` under the id `home`, and returns the storage that holds its password. */
export async function saveFakeServer({ port }: FakeGameServer) {
  const secureStorage = createFakeSecureStorage();
  const endpoint = { host: '127.0.0.1', port, useTls: false };
  await saveServer(secureStorage, 'home', { name: 'Home', endpoint, password: DEV_ADMIN_PASSWORD });
  return secureStorage;
}

export async function renderConsole(gameServer: FakeGameServer, overrides?: Partial<Services>) {
  const secureStorage = await saveFakeServer(gameServer);
  return renderApp('servers/home', { secureStorage, ...overrides });
}
