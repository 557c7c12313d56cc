import { orderBy, partition } from 'es-toolkit';

import type { ElementType, StatName, WorkType } from '../../constants/game';
import type { GameTexts } from '../../data/gameTexts';
import { sortByName } from '../../data/nameOrder';
import type { Creature } from '../../data/schema/creature';
import { type CreatureForm, getCreatureForm } from '../catalog/creatureFamily';
import { searchCreatures } from '../catalog/creatureSearch';

export const RARITY_TIERS = ['common', 'rare', 'epic', 'legendary'] as const;
export type RarityTier = (typeof RARITY_TIERS)[number];

export type IndexSort =
  | { kind: 'number' }
  | { kind: 'name' }
  | { kind: 'stat'; statName: StatName }
  | { kind: 'work'; workType: WorkType };

/** A creature must match one value of every non-empty list. */
export type IndexFilters = {
  elements: ElementType[];
  workTypes: WorkType[];
  rarityTiers: RarityTier[];
  forms: CreatureForm[];
};

export const EMPTY_FILTERS: IndexFilters = {
  elements: [],
  workTypes: [],
  rarityTiers: [],
  forms: [],
};

function getRarityTier(rarity: number): RarityTier {
  if (rarity <= 4) {
    return 'common';
  }
  if (rarity <= 7) {
    return 'rare';
  }
  return rarity <= 10 ? 'epic' : 'legendary';
}

function matchesFilters(
  creature: Creature,
  { elements, workTypes, rarityTiers, forms }: IndexFilters,
): boolean {
  return (
    (elements.length === 0 || elements.some((element) => creature.elements.includes(element))) &&
    (workTypes.length === 0 || workTypes.some((workType) => workType in creature.work)) &&
    (rarityTiers.length === 0 || rarityTiers.includes(getRarityTier(creature.rarity))) &&
    (forms.length === 0 || forms.includes(getCreatureForm(creature)))
  );
}

/** `creatures` is in number order, which also breaks ties. */
export function sortCreatures(
  creatures: readonly Creature[],
  texts: GameTexts,
  sort: IndexSort,
): readonly Creature[] {
  switch (sort.kind) {
    case 'number':
      return creatures;
    case 'name':
      return sortByName(creatures, texts);
    case 'stat':
      return orderBy(creatures, [({ stats }) => stats[sort.statName]], ['desc']);
    case 'work':
      return orderBy(creatures, [({ work }) => work[sort.workType] ?? 0], ['desc']);
  }
}

/** Searches and filters a result of `sortCreatures`. Boss forms follow the species. */
export function queryIndex(
  sortedCreatures: readonly Creature[],
  texts: GameTexts,
  query: string,
  filters: IndexFilters,
): Creature[] {
  const matches = searchCreatures(sortedCreatures, texts, query).filter((creature) =>
    matchesFilters(creature, filters),
  );
  const [bossForms, species] = partition(matches, (creature) => creature.isBoss);
  return [...species, ...bossForms];
}
