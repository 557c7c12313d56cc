import { groupBy } from 'es-toolkit';

import type { GameTexts } from '../../data/gameTexts';
import { searchByName } from '../../data/nameSearch';
import type { PackSource } from '../../data/packSource';
import type { Technology } from '../../data/schema/technology';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { getRewards } from '../catalog/technologyRewards';
import type { Completion } from '../progress/completion';
import type { Progress } from '../progress/progress';

export type TreeSearch = {
  query: string;
  /** Hides the levels below the player's. */
  isLowerLevelHidden: boolean;
  isAncientOnly: boolean;
  isUnlockedHidden: boolean;
};

export const EMPTY_TREE_SEARCH: TreeSearch = {
  query: '',
  isLowerLevelHidden: false,
  isAncientOnly: false,
  isUnlockedHidden: false,
};

type TreeProgress = { progressById: Progress['tech']; playerLevel: number };

export type TreeRow =
  | { type: 'level'; key: string; level: number; completion: Completion }
  | { type: 'technology'; key: string; technology: Technology };

/** One entry for the name of each technology and one for each of its rewards. */
const getSearchableNames = memoizeByIdentity((pack: PackSource) =>
  pack.getTable('technologies').flatMap((technology) => {
    const records = [technology, ...getRewards(pack, technology)];
    return records.map(({ nameKey }) => ({ nameKey, technology }));
  }),
);

/** Integer keys enumerate in ascending order, so the entries are sorted by level. */
const getTechnologiesByLevel = memoizeByIdentity((pack: PackSource) =>
  groupBy(pack.getTable('technologies'), (technology) => technology.level),
);

/**
 * Returns each level that has a match, followed by its matching technologies. The completion of a
 * level counts all of its technologies, matching or not.
 */
export function buildTreeRows(
  pack: PackSource,
  texts: GameTexts,
  { query, isLowerLevelHidden, isAncientOnly, isUnlockedHidden }: TreeSearch,
  { progressById, playerLevel }: TreeProgress,
): TreeRow[] {
  const nameMatches = searchByName(getSearchableNames(pack), texts, query);
  const matchingTechnologies = new Set(nameMatches.map((match) => match.technology));
  const isUnlocked = ({ id }: Technology): boolean => progressById[id]?.done ?? false;
  const isVisible = (technology: Technology): boolean =>
    matchingTechnologies.has(technology) &&
    !(isLowerLevelHidden && technology.level < playerLevel) &&
    !(isAncientOnly && technology.pointType !== 'ancient') &&
    !(isUnlockedHidden && isUnlocked(technology));

  const rows: TreeRow[] = [];
  for (const [level, technologies] of Object.entries(getTechnologiesByLevel(pack))) {
    const visibleTechnologies = technologies.filter(isVisible);
    if (visibleTechnologies.length > 0) {
      const doneCount = technologies.filter(isUnlocked).length;
      const completion = { doneCount, totalCount: technologies.length };
      rows.push({ type: 'level', key: `level:${level}`, level: Number(level), completion });
    }
    for (const technology of visibleTechnologies) {
      rows.push({ type: 'technology', key: technology.id, technology });
    }
  }
  return rows;
}

export function findLevelRowIndices(rows: readonly TreeRow[]): number[] {
  return rows.flatMap((row, index) => (row.type === 'level' ? [index] : []));
}
