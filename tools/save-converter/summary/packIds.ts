import { bundledPack } from '@hatchlore/frontend/data/bundledPack';
import { getAllSpecies } from '@hatchlore/frontend/data/species';
import { compact, uniq } from 'es-toolkit';

/** Marks an alpha or lucky creature of an ordinary species. */
const ALPHA_PREFIX = /^BOSS_/i;

/** Returns the pack's spelling of a stored id, or undefined if the pack lacks it. */
type IdLookup = (storedId: string) => string | undefined;

function createIdLookup(packIds: readonly string[]): IdLookup {
  const idByLowerCase = new Map(packIds.map((id) => [id.toLowerCase(), id]));
  return (storedId) => idByLowerCase.get(storedId.toLowerCase());
}

const findUnprefixedSpeciesId = createIdLookup(getAllSpecies(bundledPack).map(({ id }) => id));

export function findSpeciesId(characterId: string): string | undefined {
  return findUnprefixedSpeciesId(characterId.replace(ALPHA_PREFIX, ''));
}

export const findPassiveId = createIdLookup(
  bundledPack
    .getTable('skills')
    .filter(({ kind }) => kind === 'passive')
    .map(({ id }) => id),
);

export const findTechnologyId = createIdLookup(
  bundledPack.getTable('technologies').map(({ id }) => id),
);

export const findBossKey = createIdLookup(
  bundledPack.getTable('encounters').map(({ saveKey }) => saveKey),
);

/** Returns the distinct pack ids of `storedIds`, in their order. */
export function resolvePackIds(storedIds: readonly string[], findId: IdLookup): string[] {
  return uniq(compact(storedIds.map(findId)));
}
