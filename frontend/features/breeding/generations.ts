import type { Species } from './breedingTable';

/** The state of a breadth-first pass from a set of owned species. */
export type Generations = {
  /** By species index: 0 if owned, n if first bred in round n, undefined if not reached yet. */
  bySpecies: (number | undefined)[];
  latestGeneration: number;
  /** Species of the latest generation, which have not been paired yet. */
  frontier: Species[];
  paired: Species[];
};

export function createGenerations(speciesCount: number, owned: readonly Species[]): Generations {
  const bySpecies = new Array<number | undefined>(speciesCount).fill(undefined);
  for (const { index } of owned) {
    bySpecies[index] = 0;
  }
  return { bySpecies, latestGeneration: 0, frontier: [...new Set(owned)], paired: [] };
}

/** Pairs the frontier with every species reached so far. The new children become the frontier. */
export function addGeneration(generations: Generations): void {
  const { bySpecies, frontier, paired } = generations;
  generations.latestGeneration += 1;
  generations.frontier = [];

  function addChild(child: Species): void {
    bySpecies[child.index] = generations.latestGeneration;
    generations.frontier.push(child);
  }

  for (const parent of frontier) {
    paired.push(parent);
    for (const mate of paired) {
      const childAsFather = parent.childByMother[mate.index];
      const childAsMother = mate.childByMother[parent.index];
      if (childAsFather && bySpecies[childAsFather.index] === undefined) {
        addChild(childAsFather);
      }
      if (childAsMother && bySpecies[childAsMother.index] === undefined) {
        addChild(childAsMother);
      }
    }
  }
}
