import { difference, sortBy, sumBy, uniq } from 'es-toolkit';

import type { BreedingTable } from './breedingTable';
import { type ChainStep, findShortestChain, generateShortestChains } from './chainSearch';
import type { IncrementalSearch } from './incrementalSearch';
import { getCatchCost } from './parentPairs';

/** Bounds the comparison of equally short chains, whose number multiplies with each step. */
const MAX_COMPARED_CHAIN_COUNT = 5000;
const MAX_SUGGESTION_COUNT = 3;

export type CatchSuggestion = { speciesId: string; stepCount: number };

/** Returns the wild species that are neither owned nor the target, lowest level first. */
function listCatchableIds(
  breedingTable: BreedingTable,
  ownedIds: readonly string[],
  targetId: string,
): string[] {
  const wildCreatures = breedingTable.species
    .map(({ creature }) => creature)
    .filter(({ minWildLevel }) => minWildLevel !== undefined);
  const wildIds = sortBy(wildCreatures, ['minWildLevel']).map(({ id }) => id);
  return difference(wildIds, [...ownedIds, targetId]);
}

/** Returns the parents that no step of the chain breeds. */
export function listStartingIds(steps: readonly ChainStep[]): string[] {
  const parentIds = uniq(steps.flatMap(({ parentA, parentB }) => [parentA, parentB]));
  return parentIds.filter((parentId) => steps.every(({ child }) => child !== parentId));
}

/** Returns the shortest chain from owned and wild species that needs the easiest catches. */
export function findChainWithCatches(
  breedingTable: BreedingTable,
  ownedIds: readonly string[],
  targetId: string,
): ChainStep[] | null {
  const ownedIdSet = new Set(ownedIds);
  const availableIds = [...ownedIds, ...listCatchableIds(breedingTable, ownedIds, targetId)];
  let bestSteps: ChainStep[] | null = null;
  let lowestCost = Infinity;
  let comparedCount = 0;

  for (const steps of generateShortestChains(breedingTable, availableIds, targetId)) {
    const cost = sumBy(listStartingIds(steps), (id) => getCatchCost(breedingTable, ownedIdSet, id));
    if (cost < lowestCost) {
      bestSteps = steps;
      lowestCost = cost;
    }
    comparedCount += 1;
    if (cost === 0 || comparedCount === MAX_COMPARED_CHAIN_COUNT) {
      break;
    }
  }
  return bestSteps;
}

/** Finds the lowest-level wild species of which any one, once caught, opens a chain. */
export function* searchCatchSuggestions(
  breedingTable: BreedingTable,
  ownedIds: readonly string[],
  targetId: string,
): IncrementalSearch<CatchSuggestion[]> {
  const catchableIds = listCatchableIds(breedingTable, ownedIds, targetId);
  const suggestions: CatchSuggestion[] = [];

  for (const [index, speciesId] of catchableIds.entries()) {
    const steps = findShortestChain(breedingTable, [...ownedIds, speciesId], targetId);
    if (steps) {
      suggestions.push({ speciesId, stepCount: steps.length });
    }
    if (suggestions.length === MAX_SUGGESTION_COUNT) {
      break;
    }
    yield index / catchableIds.length;
  }
  return suggestions;
}
