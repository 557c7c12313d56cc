import { delay } from 'es-toolkit';

import {
  DEV_ADMIN_PASSWORD,
  type FakeGameServer,
  startFakeGameServer,
} from '../dev/game-server/fakeGameServer';
import { createGameServerClient, type GameServerClient } from './gameServerClient';

const USER_ID = 'steam_70000000000000001';

let gameServer: FakeGameServer;

function createClient(password = DEV_ADMIN_PASSWORD) {
  return createGameServerClient(`http://127.0.0.1:${gameServer.port}`, password);
}

beforeEach(async () => {
  gameServer = await startFakeGameServer();
});

afterEach(async () => {
  jest.useRealTimers();
  await gameServer.close();
});

describe('requests', () => {
  it.each<[string, (client: GameServerClient) => Promise<unknown>]>([
    ['/v1/api/info', (client) => client.getInfo()],
    ['/v1/api/metrics', (client) => client.getMetrics()],
    ['/v1/api/players', (client) => client.getPlayers()],
  ])('gets %s', async (path, sendRequest) => {
    await sendRequest(createClient());

    expect(gameServer.state.requests).toMatchObject([{ method: 'GET', path }]);
  });

  it.each<[string, object, (client: GameServerClient) => Promise<void>]>([
    ['/v1/api/announce', { message: 'Hello' }, (client) => client.broadcastMessage('Hello')],
    [
      '/v1/api/kick',
      { userid: USER_ID, message: 'Idle' },
      (client) => client.kickPlayer(USER_ID, 'Idle'),
    ],
    ['/v1/api/kick', { userid: USER_ID }, (client) => client.kickPlayer(USER_ID, '')],
    [
      '/v1/api/ban',
      { userid: USER_ID, message: 'Spam' },
      (client) => client.banPlayer(USER_ID, 'Spam'),
    ],
    ['/v1/api/unban', { userid: 'gdk_9' }, (client) => client.unbanPlayer('gdk_9')],
    ['/v1/api/save', {}, (client) => client.saveWorld()],
    [
      '/v1/api/shutdown',
      { waittime: 60, message: 'Update' },
      (client) => client.scheduleShutdown(60, 'Update'),
    ],
  ])('posts to %s the body %j', async (path, body, sendRequest) => {
    gameServer.state.bannedUserIds.add('gdk_9');

    await sendRequest(createClient());

    const headers = expect.objectContaining({ 'content-type': 'application/json' });
    expect(gameServer.state.requests).toEqual([{ method: 'POST', path, body, headers }]);
  });

  it('authenticates as admin with a UTF-8 password that contains a colon', async () => {
    gameServer.state.password = 'pä:ss';

    await createClient('pä:ss').getInfo();

    expect(gameServer.state.requests[0]?.headers.authorization).toBe('Basic YWRtaW46cMOkOnNz');
  });

  it('sends non-ASCII text unchanged', async () => {
    await createClient().broadcastMessage('再起動します – Привет 🥚');

    expect(gameServer.state.requests[0]?.body).toEqual({ message: '再起動します – Привет 🥚' });
  });
});

describe('replies', () => {
  it.each(['', 'OK'] as const)('accepts the success body "%s"', async (successBody) => {
    gameServer.state.successBody = successBody;

    await expect(createClient().saveWorld()).resolves.toBeUndefined();
  });

  it('treats the playerId "None" as absent', async () => {
    gameServer.state.players = [{ name: 'Ash', userId: USER_ID, playerId: 'None' }];

    expect(await createClient().getPlayers()).toEqual([{ name: 'Ash', userId: USER_ID }]);
  });

  it.each([
    ['a float ping', { name: 'Ash', userId: USER_ID, ping: 23.57 }],
    ['no optional field', { name: 'Ash', userId: USER_ID }],
    ['a non-ASCII name', { name: 'たまご職人', userId: USER_ID }],
  ])('reads a player with %s', async (_description, player) => {
    gameServer.state.players = [player];

    expect(await createClient().getPlayers()).toEqual([player]);
  });

  it('drops unknown player fields', async () => {
    gameServer.state.players = [{ name: 'Ash', userId: USER_ID, iP: '' }];

    expect(await createClient().getPlayers()).toEqual([{ name: 'Ash', userId: USER_ID }]);
  });
});

describe('failures', () => {
  it('reports a 401 as unauthorized', async () => {
    await expect(createClient('wrong').getInfo()).rejects.toMatchObject({
      failure: 'unauthorized',
    });
  });

  it('reports a 400 as rejected', async () => {
    const request = createClient().kickPlayer('steam_offline', '');

    await expect(request).rejects.toMatchObject({ failure: 'rejected' });
  });

  it('reports a 404 as an unexpected reply', async () => {
    const origin = `http://127.0.0.1:${gameServer.port}/unknown`;

    const request = createGameServerClient(origin, DEV_ADMIN_PASSWORD).getInfo();

    await expect(request).rejects.toMatchObject({ failure: 'unexpectedReply' });
  });

  it('reports a field of the wrong type as an unexpected reply', async () => {
    gameServer.state.players = [{ name: 'Ash', userId: USER_ID, level: 'high' }];

    await expect(createClient().getPlayers()).rejects.toMatchObject({ failure: 'unexpectedReply' });
  });

  it('reports no reply within 8 seconds as unreachable', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    gameServer.state.isUnresponsive = true;
    const request = createClient().getInfo();
    while (gameServer.state.requests.length === 0) {
      await delay(0);
    }

    jest.advanceTimersByTime(8000);

    await expect(request).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('retries a GET after a connection reset', async () => {
    gameServer.state.connectionResetCount = 1;

    await expect(createClient().getInfo()).resolves.toMatchObject({ version: 'v1.0.1.100619' });
  });

  it('retries a GET only once', async () => {
    gameServer.state.connectionResetCount = 2;

    await expect(createClient().getInfo()).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('never retries a POST', async () => {
    gameServer.state.connectionResetCount = 1;

    await expect(createClient().saveWorld()).rejects.toMatchObject({ failure: 'unreachable' });
    expect(gameServer.state.requests).toHaveLength(1);
  });
});
