import { sanitizeName } from './summary/names';
import type { Player } from './world/levelFile';

function normalizeName(name: string): string {
  return sanitizeName(name).normalize('NFKC').toLowerCase();
}

/** JSON quoting keeps control characters in a name out of the terminal. */
export function formatPlayer({ name, level }: Player): string {
  return `${JSON.stringify(name)} (level ${level})`;
}

function findMatchingPlayers(players: readonly Player[], nameOrUid: string): Player[] {
  const exactMatches = players.filter(
    ({ name, uid }) => name === nameOrUid || uid === nameOrUid.toUpperCase(),
  );
  return exactMatches.length > 0
    ? exactMatches
    : players.filter(({ name }) => normalizeName(name) === normalizeName(nameOrUid));
}

/** Without `nameOrUid`, returns the only player, or undefined if there is not exactly one. */
export function selectPlayer(players: readonly Player[], nameOrUid?: string): Player | undefined {
  if (nameOrUid === undefined) {
    return players.length === 1 ? players[0] : undefined;
  }
  const matches = findMatchingPlayers(players, nameOrUid);
  const argument = `--player ${JSON.stringify(nameOrUid)}`;
  if (matches.length === 0) {
    const playerList = players.map(formatPlayer).join(', ') || 'no players';
    throw new Error(`${argument} matches no player; the world has ${playerList}`);
  }
  if (matches.length > 1) {
    const uidList = matches.map(({ uid, level }) => `${uid} (level ${level})`).join(', ');
    throw new Error(`${argument} matches several players; pass one of these ids: ${uidList}`);
  }
  return matches[0];
}
