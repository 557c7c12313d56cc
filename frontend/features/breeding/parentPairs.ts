import type { BreedCombo } from '../../data/schema/breedCombo';
import { type BreedingTable, createCombo, findParentPairs } from './breedingTable';

/** Exceeds any sum of levels, so that fewer catches always cost less than more catches. */
const BASE_CATCH_COST = 1000;
const NEVER_WILD_LEVEL = 200;

export type BreedingRestriction = 'selfOnly' | 'noParents';
export type BreedableChild = { childId: string; pairs: BreedCombo[] };

/** Returns why no other species leads to `childId`, or undefined if one does. */
export function findRestriction(
  breedingTable: BreedingTable,
  childId: string,
): BreedingRestriction | undefined {
  const child = breedingTable.speciesById.get(childId);
  if (!child || child.getParentPairs().length === 0) {
    return 'noParents';
  }
  const isSelfOnly = child
    .getParentPairs()
    .every(({ parentA, parentB }) => parentA === child && parentB === child);
  return isSelfOnly ? 'selfOnly' : undefined;
}

/** Ranks the effort of obtaining a parent: 0 if it is owned, otherwise rising with its level. */
export function getCatchCost(
  breedingTable: BreedingTable,
  ownedIds: ReadonlySet<string>,
  speciesId: string,
): number {
  if (ownedIds.has(speciesId)) {
    return 0;
  }
  const level = breedingTable.speciesById.get(speciesId)?.creature.minWildLevel;
  return BASE_CATCH_COST + (level ?? NEVER_WILD_LEVEL);
}

/** Lower tiers sort first. A pair that includes a child which the user lacks is of no help. */
function getPairTier(pair: BreedCombo, ownedIds: ReadonlySet<string>): number {
  const needsMissingChild = hasParent(pair, pair.child) && !ownedIds.has(pair.child);
  return (pair.special ? 0 : 2) + Number(needsMissingChild);
}

/** Returns the pairs of `childId`: special ones, then owned ones, then the easiest to catch. */
export function listRankedPairs(
  breedingTable: BreedingTable,
  ownedIds: ReadonlySet<string>,
  childId: string,
): BreedCombo[] {
  const rankedPairs = findParentPairs(breedingTable, childId).map((pair) => ({
    pair,
    tier: getPairTier(pair, ownedIds),
    catchCost:
      getCatchCost(breedingTable, ownedIds, pair.parentA) +
      getCatchCost(breedingTable, ownedIds, pair.parentB),
  }));
  rankedPairs.sort(
    (first, second) => first.tier - second.tier || first.catchCost - second.catchCost,
  );
  return rankedPairs.map(({ pair }) => pair);
}

export function getPairKey({ parentA, parentB }: BreedCombo): string {
  return `${parentA}+${parentB}`;
}

export function hasParent(pair: BreedCombo, speciesId: string): boolean {
  return pair.parentA === speciesId || pair.parentB === speciesId;
}

export function isPairOwned(pair: BreedCombo, ownedIds: ReadonlySet<string>): boolean {
  return ownedIds.has(pair.parentA) && ownedIds.has(pair.parentB);
}

/** Returns the species outside `ownedIds` that one pair of owned species produces. */
export function listBreedableChildren(
  breedingTable: BreedingTable,
  ownedIds: ReadonlySet<string>,
): BreedableChild[] {
  const isOwned = breedingTable.species.map(({ id }) => ownedIds.has(id));

  return breedingTable.species
    .filter((child) => !isOwned[child.index])
    .map((child) => ({
      childId: child.id,
      pairs: child
        .getParentPairs()
        .filter(({ parentA, parentB }) => isOwned[parentA.index] && isOwned[parentB.index])
        .map((pair) => createCombo(pair, child)),
    }))
    .filter(({ pairs }) => pairs.length > 0);
}
