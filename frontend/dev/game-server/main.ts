import { networkInterfaces } from 'node:os';

import { DEFAULT_PORT } from '../../features/servers/serverAddress';
import { DEV_ADMIN_PASSWORD, startFakeGameServer } from './fakeGameServer';

/** Returns an address that both a phone on the LAN and the browser preview can use. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? '127.0.0.1';
}

startFakeGameServer(Number(process.env.GAME_SERVER_PORT ?? DEFAULT_PORT), '0.0.0.0').then(
  ({ port }) => {
    console.log(
      `Fake game server: ${findLanAddress()}:${port}, admin password ${DEV_ADMIN_PASSWORD}`,
    );
  },
  (error: Error) => {
    console.error(`Fake game server: ${error.message}. Set GAME_SERVER_PORT to a free port.`);
    process.exitCode = 1;
  },
);
