import { compact } from 'es-toolkit';

import type { BreedingTable, Species } from './breedingTable';
import { addGeneration, createGenerations, type Generations } from './generations';

export const MAX_CHAIN_STEP_COUNT = 4;

export type ChainStep = { parentA: string; parentB: string; child: string };

/**
 * Yields every way to breed all of `required` in at most `stepLimit` steps. It works backwards:
 * each required species is tried as the last one bred, and replaced with its unowned parents.
 */
function* generateChains(
  generationBySpecies: Generations['bySpecies'],
  required: readonly Species[],
  stepLimit: number,
): Generator<ChainStep[]> {
  if (required.length === 0) {
    yield [];
  }
  for (const child of required) {
    const others = required.filter((species) => species !== child);
    // A species' generation is a lower bound on the steps that it needs.
    if (others.some(({ index }) => (generationBySpecies[index] ?? stepLimit) >= stepLimit)) {
      continue;
    }
    for (const { parentA, parentB } of child.getParentPairs()) {
      const generationA = generationBySpecies[parentA.index] ?? stepLimit;
      const generationB = generationBySpecies[parentB.index] ?? stepLimit;
      if (generationA >= stepLimit || generationB >= stepLimit) {
        continue;
      }
      const nextRequired = others.slice();
      if (generationA > 0 && !nextRequired.includes(parentA)) {
        nextRequired.push(parentA);
      }
      if (generationB > 0 && !nextRequired.includes(parentB)) {
        nextRequired.push(parentB);
      }
      if (nextRequired.length >= stepLimit) {
        continue;
      }
      for (const steps of generateChains(generationBySpecies, nextRequired, stepLimit - 1)) {
        yield [...steps, { parentA: parentA.id, parentB: parentB.id, child: child.id }];
      }
    }
  }
}

/** Lazily yields all chains that share the minimum step count. Unknown `ownedIds` are ignored. */
export function* generateShortestChains(
  { species, speciesById }: BreedingTable,
  ownedIds: readonly string[],
  targetId: string,
): Generator<ChainStep[]> {
  const target = speciesById.get(targetId);
  if (!target) {
    return;
  }
  const owned = compact(ownedIds.map((id) => speciesById.get(id)));
  const required = owned.includes(target) ? [] : [target];
  const generations = createGenerations(species.length, owned);

  let hasChain = false;
  for (let stepLimit = 1; stepLimit <= MAX_CHAIN_STEP_COUNT && !hasChain; stepLimit += 1) {
    if (stepLimit > 1) {
      addGeneration(generations);
    }
    for (const steps of generateChains(generations.bySpecies, required, stepLimit)) {
      hasChain = true;
      yield steps;
    }
  }
}

/**
 * Returns a chain with the fewest breedings, in breeding order: empty if the target is owned, and
 * null if it needs more than `MAX_CHAIN_STEP_COUNT`. Genders are ignored.
 */
export function findShortestChain(
  breedingTable: BreedingTable,
  ownedIds: readonly string[],
  targetId: string,
): ChainStep[] | null {
  const [steps] = generateShortestChains(breedingTable, ownedIds, targetId);
  return steps ?? null;
}
