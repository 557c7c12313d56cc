import { Readable } from 'node:stream';

import axios, { type AxiosInstance } from 'axios';

import { DEV_ADMIN_PASSWORD, type FakeGameServer, startFakeGameServer } from './fakeGameServer';

let gameServer: FakeGameServer;
let http: AxiosInstance;

beforeEach(async () => {
  gameServer = await startFakeGameServer();
  http = axios.create({
    baseURL: `http://127.0.0.1:${gameServer.port}/v1/api`,
    auth: { username: 'admin', password: DEV_ADMIN_PASSWORD },
    validateStatus: null,
  });
});

afterEach(() => gameServer.close());

it('challenges a wrong password in plain text', async () => {
  const response = await http.get('/info', { auth: { username: 'admin', password: 'wrong' } });

  expect(response.data).toBe('Unauthorized');
  expect(response.headers['www-authenticate']).toBe('Basic realm="Pal"');
});

it('answers 411 to a POST without Content-Length', async () => {
  const response = await http.post('/save', Readable.from(['{}']));

  expect(response.status).toBe(411);
});

it.each([
  ['/announce', { message: ' ' }],
  ['/ban', { userId: 'steam_1' }],
  ['/shutdown', { waittime: 0 }],
])('answers 400 to %s with the body %j', async (path, body) => {
  const response = await http.post(path, body);

  expect(response.status).toBe(400);
});

it('drops connections once a shutdown is due', async () => {
  gameServer.state.shutdownAt = Date.now();

  await expect(http.get('/info')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('keeps a banned player out after a restart', async () => {
  await http.post('/ban', { userid: 'steam_70000000000000001' });
  await http.post('/kick', { userid: 'steam_70000000000000004' });
  gameServer.state.shutdownAt = Date.now() - 30_000;

  const response = await http.get('/players');

  expect(response.data.players).toMatchObject([
    { name: 'たまご職人' },
    { name: 'Renée' },
    { name: 'Newcomer' },
  ]);
});
