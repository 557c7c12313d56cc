import { sortBy } from 'es-toolkit';

import type { GameTexts, NamedRecord } from '../../data/gameTexts';
import { findNameMatches, MATCH_RANK, type MatchRank, searchByName } from '../../data/nameSearch';
import type { PackSource } from '../../data/packSource';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { searchCreatures } from '../catalog/creatureSearch';

/** The searched pack tables. This order breaks a tie between their best matches. */
export const SEARCH_KINDS = [
  'creatures',
  'items',
  'skills',
  'technologies',
  'structures',
  'encounters',
] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export type SearchGroup = { kind: SearchKind; records: readonly (NamedRecord & { id: string })[] };

function searchTable(
  pack: PackSource,
  texts: GameTexts,
  kind: SearchKind,
  query: string,
): SearchGroup['records'] {
  if (kind === 'creatures') {
    return searchCreatures(pack.getTable(kind), texts, query);
  }
  const records: SearchGroup['records'] = pack.getTable(kind);
  return searchByName(records, texts, query);
}

function getBestRank({ records }: SearchGroup, texts: GameTexts, query: string): MatchRank {
  const [bestMatch] = findNameMatches(records.slice(0, 1), texts, query);
  // A record whose name does not match is a creature that was found by its number.
  return bestMatch?.rank ?? MATCH_RANK.exact;
}

/** Returns the non-empty groups. Both the groups and their records have the best match first. */
export function searchPack(pack: PackSource, texts: GameTexts, query: string): SearchGroup[] {
  if (normalizeSearchText(query) === '') {
    return [];
  }
  const groups = SEARCH_KINDS.map((kind) => ({
    kind,
    records: searchTable(pack, texts, kind, query),
  }));
  const nonEmptyGroups = groups.filter((group) => group.records.length > 0);
  return sortBy(nonEmptyGroups, [(group) => getBestRank(group, texts, query)]);
}

/** Loads one table and caches its normalized names, which the first search would otherwise do. */
export function preloadSearchIndex(pack: PackSource, texts: GameTexts, kind: SearchKind): void {
  findNameMatches<NamedRecord>(pack.getTable(kind), texts, '');
}
