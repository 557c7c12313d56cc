import { z } from 'zod';

import type { SecureStorage } from '../../services/secureStorage';
import { createPersistedStore } from '../../storage/persistedStore';
import { type BannedPlayer, PASSWORD_REF_PREFIX, type Server, serverSchema } from './server';
import type { ServerDraft } from './serverForm';
import { deleteUnusedPasswords, writePassword } from './serverPasswords';

const MAX_RECORDED_BAN_COUNT = 50;

export const useServersStore = createPersistedStore({
  name: 'servers',
  version: 1,
  schema: z.object({ servers: z.array(serverSchema) }),
  initialState: { servers: [] },
});

export function findServer(serverId: string | undefined): Server | undefined {
  return useServersStore.getState().servers.find((server) => server.id === serverId);
}

function updateServer(serverId: string, getChanges: (server: Server) => Partial<Server>): void {
  useServersStore.setState(({ servers }) => ({
    servers: servers.map((server) =>
      server.id === serverId ? { ...server, ...getChanges(server) } : server,
    ),
  }));
}

/** Adds or replaces a server. If the password cannot be stored, it rejects and nothing changes. */
export async function saveServer(
  secureStorage: SecureStorage,
  serverId: string,
  { name, endpoint, password }: ServerDraft,
): Promise<void> {
  const previousServer = findServer(serverId);
  const server: Server = {
    id: serverId,
    name,
    ...endpoint,
    passwordRef: previousServer?.passwordRef ?? PASSWORD_REF_PREFIX + serverId,
    bannedPlayers: previousServer?.bannedPlayers ?? [],
  };
  if (password !== '') {
    await writePassword(secureStorage, server, password);
  }
  if (previousServer) {
    updateServer(serverId, () => server);
  } else {
    useServersStore.setState(({ servers }) => ({ servers: [...servers, server] }));
  }
}

/** If the password cannot be deleted, it rejects and the server stays. */
export async function deleteServer(secureStorage: SecureStorage, serverId: string): Promise<void> {
  const { servers } = useServersStore.getState();
  const remainingServers = servers.filter((server) => server.id !== serverId);
  await deleteUnusedPasswords(secureStorage, servers, remainingServers);
  useServersStore.setState({ servers: remainingServers });
}

export function removeBanRecord(serverId: string, userId: string): void {
  updateServer(serverId, ({ bannedPlayers }) => ({
    bannedPlayers: bannedPlayers.filter((player) => player.userId !== userId),
  }));
}

export function addBanRecord(serverId: string, player: BannedPlayer): void {
  removeBanRecord(serverId, player.userId);
  updateServer(serverId, ({ bannedPlayers }) => ({
    bannedPlayers: [player, ...bannedPlayers].slice(0, MAX_RECORDED_BAN_COUNT),
  }));
}
