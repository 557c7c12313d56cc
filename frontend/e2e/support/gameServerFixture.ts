import { type FakeGameServer, startFakeGameServer } from '../../dev/game-server/fakeGameServer';
import { test as baseTest } from './fixtures';

/** Gives each test a fake game server of its own, on a free loopback port. */
export const test = baseTest.extend<{ gameServer: FakeGameServer }>({
  gameServer: async ({ page }, runTest) => {
    const gameServer = await startFakeGameServer();
    await runTest(gameServer);
    // Unloading the app ends its polling before the port is released.
    await page.goto('about:blank');
    await gameServer.close();
  },
});
