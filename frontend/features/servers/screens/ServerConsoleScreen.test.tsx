import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { type FakeGameServer, startFakeGameServer } from '../../../dev/game-server/fakeGameServer';
import { createFakeNetwork, createFakeSecureStorage } from '../../../test/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { renderConsole, saveFakeServer } from '../../../test/renderConsole';
import * as serverConnection from '../serverConnection';
import { useServersStore } from '../serversStore';

// Jest has no native network layer, so requests go through the Node build of axios.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

let gameServer: FakeGameServer;

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

beforeEach(async () => {
  gameServer = await startFakeGameServer();
});

afterEach(() => gameServer.close());

it('lists a player with level, player id and rounded ping', async () => {
  await renderConsole(gameServer);

  const row = await screen.findByRole('button', { name: /Juniper/ });

  expect(row).toHaveTextContent(/Lv\. 52 · 4E21B7C3000000000000000000000000.*24 ms/);
});

it.each([
  ['version', 'v1.0.1.100619'],
  ['FPS', '58'],
  ['day', '214'],
  ['uptime', '2 d 5 h'],
  ['player count', '4 / 32'],
])('shows the %s', async (_metric, expectedText) => {
  await renderConsole(gameServer);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the last data, marked stale, after a failed refresh', async () => {
  await renderConsole(gameServer);
  await screen.findByText('Juniper');
  gameServer.state.connectionResetCount = Infinity;

  await pullToRefresh();

  expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Juniper')).toBeOnTheScreen();
});

it('shows the offline banner without a network', async () => {
  const network = createFakeNetwork({ isConnected: false, isWifi: false });

  await renderConsole(gameServer, { network });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

describe('password', () => {
  it('connects after a wrong password is corrected', async () => {
    gameServer.state.password = 'changed';
    const { user } = await renderConsole(gameServer);

    await user.press(await screen.findByRole('button', { name: 'Edit password' }));
    await user.paste(screen.getByLabelText('Admin password'), 'changed');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Juniper')).toBeOnTheScreen();
  });

  it('asks for a password that this phone has never stored', async () => {
    await renderConsole(gameServer, { secureStorage: createFakeSecureStorage() });

    expect(await screen.findByRole('button', { name: 'Enter password' })).toBeOnTheScreen();
  });

  it('sends nothing to an address that replaced the one the password was entered for', async () => {
    const originalServer = await startFakeGameServer();
    const secureStorage = await saveFakeServer(originalServer);
    await originalServer.close();
    useServersStore.setState(({ servers }) => ({
      servers: servers.map((server) => ({ ...server, port: gameServer.port })),
    }));

    await renderApp('servers/home', { secureStorage });

    expect(await screen.findByText('Admin password needed')).toBeOnTheScreen();
    expect(gameServer.state.requests).toEqual([]);
  });
});

describe('polling', () => {
  const fetchServerStatus = jest.spyOn(serverConnection, 'fetchServerStatus');

  /** Awaits the requests themselves, because a `findBy` query would advance the fake clock. */
  async function settleRequests() {
    await act(() => Promise.allSettled(fetchServerStatus.mock.results.map(({ value }) => value)));
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  async function countRefreshes(durationMs: number) {
    fetchServerStatus.mockClear();
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await settleRequests();
    return fetchServerStatus.mock.calls.length;
  }

  async function renderSettledConsole() {
    const app = await renderConsole(gameServer);
    await settleRequests();
    return app;
  }

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    focusManager.setFocused(true);
  });

  afterEach(() => jest.useRealTimers());

  it('refreshes after 15 seconds', async () => {
    await renderSettledConsole();

    expect(await countRefreshes(14_000)).toBe(0);
    expect(await countRefreshes(1000)).toBe(1);
  });

  it('stops after a 401', async () => {
    gameServer.state.password = 'changed';
    await renderSettledConsole();

    expect(await countRefreshes(30_000)).toBe(0);
  });

  it('pauses while another screen is focused', async () => {
    const { user } = await renderSettledConsole();

    await user.press(screen.getByRole('button', { name: 'Edit server' }));

    expect(await countRefreshes(30_000)).toBe(0);
  });

  it('pauses while the app is inactive', async () => {
    await renderSettledConsole();

    await act(async () => focusManager.setFocused(false));

    expect(await countRefreshes(30_000)).toBe(0);
  });
});
