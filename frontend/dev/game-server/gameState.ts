const INITIAL_UPTIME_MS = (2 * 24 + 5) * 3_600_000;
/** How long the server stays down after a shutdown, as if a process manager restarted it. */
const RESTART_DURATION_MS = 30_000;

/** A player as `/players` lists it. Fields other than these two vary between server builds. */
export type PlayerReply = { name: string; userId: string; [field: string]: string | number };

export type GameState = {
  players: PlayerReply[];
  bannedUserIds: Set<string>;
  /** Epoch milliseconds, as is `shutdownAt`. */
  startedAt: number;
  shutdownAt?: number;
};

const SAMPLE_PLAYERS: PlayerReply[] = [
  {
    name: 'Juniper',
    accountName: 'juniper_plays',
    playerId: '4E21B7C3000000000000000000000000',
    userId: 'steam_70000000000000001',
    ip: '192.0.2.11',
    ping: 23.571428,
    location_x: -351200.5,
    location_y: 259800.25,
    level: 52,
    building_count: 318,
  },
  // A whole-number ping, the `iP` spelling and no `building_count`.
  {
    name: 'たまご職人',
    accountName: 'tamago',
    playerId: '9D03F65A000000000000000000000000',
    userId: 'ps5_7000000000000000002',
    iP: '',
    ping: 148,
    level: 37,
  },
  // The earliest builds: a negative decimal `playerId` and no `accountName`.
  {
    name: 'Renée',
    playerId: '-1203944817',
    userId: 'gdk_7000000000000003',
    ping: 312.4,
    level: 9,
  },
  // Still in character creation.
  { name: 'Newcomer', playerId: 'None', userId: 'steam_70000000000000004', ping: 41.2, level: 1 },
];

export function createGameState(): GameState {
  return {
    players: [...SAMPLE_PLAYERS],
    bannedUserIds: new Set(),
    startedAt: Date.now() - INITIAL_UPTIME_MS,
  };
}

/** Ends a shutdown that has lasted `RESTART_DURATION_MS`. Players who are not banned rejoin. */
export function restartIfDue(state: GameState): void {
  if (state.shutdownAt === undefined || Date.now() < state.shutdownAt + RESTART_DURATION_MS) {
    return;
  }
  state.startedAt = state.shutdownAt + RESTART_DURATION_MS;
  state.shutdownAt = undefined;
  state.players = SAMPLE_PLAYERS.filter(({ userId }) => !state.bannedUserIds.has(userId));
}

export function isShutDown({ shutdownAt }: GameState): boolean {
  return shutdownAt !== undefined && Date.now() >= shutdownAt;
}
