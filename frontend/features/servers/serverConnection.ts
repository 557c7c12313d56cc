import { createGameServerClient, type GameServerClient } from '../../api/gameServerClient';
import { GameServerError, type GameServerFailure } from '../../api/gameServerError';
import type { Player, ServerInfo, ServerMetrics } from '../../api/gameServerSchemas';
import type { SecureStorage } from '../../services/secureStorage';
import type { Server } from './server';
import { formatOrigin } from './serverAddress';
import { readPassword } from './serverPasswords';

export type ConsoleFailure = GameServerFailure | 'missingPassword';
export type ServerStatus = { info: ServerInfo; metrics: ServerMetrics; players: Player[] };

/** Reads the password anew for each use, so that no cache or component state holds it. */
export async function createAuthorizedClient(
  secureStorage: SecureStorage,
  server: Server,
): Promise<GameServerClient> {
  const password = await readPassword(secureStorage, server);
  if (password === undefined) {
    throw new Error(`secure storage has no password for ${formatOrigin(server)}`);
  }
  return createGameServerClient(formatOrigin(server), password);
}

export async function fetchServerStatus(
  secureStorage: SecureStorage,
  server: Server,
): Promise<ServerStatus> {
  const client = await createAuthorizedClient(secureStorage, server);
  const [info, metrics, players] = await Promise.all([
    client.getInfo(),
    client.getMetrics(),
    client.getPlayers(),
  ]);
  return { info, metrics, players };
}

/** An error that is not the client's means that the password was absent or unreadable. */
export function getConsoleFailure(error: unknown): ConsoleFailure {
  return error instanceof GameServerError ? error.failure : 'missingPassword';
}

export function isPasswordFailure(failure: ConsoleFailure | undefined): boolean {
  return failure === 'unauthorized' || failure === 'missingPassword';
}
