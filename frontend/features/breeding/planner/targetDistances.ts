import type { BreedingTable, Species } from '../breedingTable';
import { addGeneration, createGenerations } from '../generations';

/** By species index: the fewest breedings to the target, or undefined if it cannot lead there. */
export type TargetDistances = readonly (number | undefined)[];

function listReachableFlags(breedingTable: BreedingTable, owned: readonly Species[]): boolean[] {
  const generations = createGenerations(breedingTable.species.length, owned);
  while (generations.frontier.length > 0) {
    addGeneration(generations);
  }
  return generations.bySpecies.map((generation) => generation !== undefined);
}

/** Searches backwards from `target`, through the pairs that can be bred from `owned`. */
export function getTargetDistances(
  breedingTable: BreedingTable,
  owned: readonly Species[],
  target: Species,
): TargetDistances {
  const isReachable = listReachableFlags(breedingTable, owned);
  const distances = breedingTable.species.map((species): number | undefined =>
    species === target ? 0 : undefined,
  );
  const queue = [{ species: target, distance: 0 }];

  function addParent(species: Species, distance: number): void {
    if (distances[species.index] === undefined) {
      distances[species.index] = distance;
      queue.push({ species, distance });
    }
  }

  for (const { species, distance } of queue) {
    for (const { parentA, parentB } of species.parentPairs) {
      if (isReachable[parentA.index] && isReachable[parentB.index]) {
        addParent(parentA, distance + 1);
        addParent(parentB, distance + 1);
      }
    }
  }
  return distances;
}
