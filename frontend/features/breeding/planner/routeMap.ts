import { uniq } from 'es-toolkit';

import { type Gender, GENDERS } from '../../../constants/game';
import type { Species } from '../breedingTable';
import type { OwnedCandidate } from './candidate';

/** The first breeding on a shortest route from a species to the target. */
export type RouteStep = { distance: number; mate: Species; child: Species };

/** How species connect the roster to the target, regardless of passives and IVs. */
export type RouteMap = {
  target: Species;
  /** For each species that can be bred from the roster, the ancestors of its earliest pedigree. */
  ancestorsByChild: ReadonlyMap<Species, readonly Species[]>;
  /** Has an entry for each obtainable species, other than the target, that leads to the target. */
  stepByParent: ReadonlyMap<Species, RouteStep>;
};

type Reachability = Pick<RouteMap, 'ancestorsByChild'> & {
  /** The obtainable species of each gender, with their ancestors. An owned one has none. */
  obtainable: Record<Gender, Map<Species, readonly Species[]>>;
};

type QueueEntry = { species: Species; gender: Gender; ancestors: readonly Species[] };

/** Searches forwards from the roster. A species that can be bred is obtainable in both genders. */
function computeReachability(owned: readonly OwnedCandidate[]): Reachability {
  const obtainable: Reachability['obtainable'] = { male: new Map(), female: new Map() };
  const ancestorsByChild = new Map<Species, Species[]>();
  const queue = owned.map(({ species, individual }): QueueEntry => ({
    species,
    gender: individual.gender,
    ancestors: [],
  }));

  function addChild(species: Species, ancestors: Species[]): void {
    ancestorsByChild.set(species, ancestors);
    queue.push(...GENDERS.map((gender) => ({ species, gender, ancestors })));
  }

  for (const { species, gender, ancestors } of queue) {
    if (obtainable[gender].has(species)) {
      continue;
    }
    obtainable[gender].set(species, ancestors);
    const isMale = gender === 'male';
    obtainable[isMale ? 'female' : 'male'].forEach((mateAncestors, mate) => {
      const child = isMale ? species.childByMother[mate.index] : mate.childByMother[species.index];
      if (child && !ancestorsByChild.has(child)) {
        addChild(child, uniq([species, mate, ...ancestors, ...mateAncestors]));
      }
    });
  }
  return { obtainable, ancestorsByChild };
}

/** Searches backwards from `target`, through the pairs that can be obtained from `owned`. */
export function createRouteMap(owned: readonly OwnedCandidate[], target: Species): RouteMap {
  const { obtainable, ancestorsByChild } = computeReachability(owned);
  const stepByParent = new Map<Species, RouteStep>();

  function canBreed(father: Species, mother: Species, child: Species): boolean {
    return (
      obtainable.male.has(father) &&
      obtainable.female.has(mother) &&
      father.childByMother[mother.index] === child
    );
  }

  function addStep(parent: Species, step: RouteStep): void {
    if (parent !== target && !stepByParent.has(parent)) {
      stepByParent.set(parent, step);
    }
  }

  function addParents(child: Species, distance: number): void {
    for (const { parentA, parentB } of child.getParentPairs()) {
      const hasNewParent = !stepByParent.has(parentA) || !stepByParent.has(parentB);
      if (
        hasNewParent &&
        (canBreed(parentA, parentB, child) || canBreed(parentB, parentA, child))
      ) {
        addStep(parentA, { distance, mate: parentB, child });
        addStep(parentB, { distance, mate: parentA, child });
      }
    }
  }

  addParents(target, 1);
  // A Map also iterates over the entries that are added meanwhile, so it serves as the queue.
  for (const [species, { distance }] of stepByParent) {
    addParents(species, distance + 1);
  }
  return { target, ancestorsByChild, stepByParent };
}

/** Returns the number of breedings from `species` to the target: infinite if there is no route. */
export function getTargetDistance({ target, stepByParent }: RouteMap, species: Species): number {
  return species === target ? 0 : (stepByParent.get(species)?.distance ?? Infinity);
}

/** Returns `species` with the ancestors through which the roster breeds them. */
export function collectAncestors(routeMap: RouteMap, species: readonly Species[]): Set<Species> {
  return new Set(
    species.flatMap((child) => [child, ...(routeMap.ancestorsByChild.get(child) ?? [])]),
  );
}

/** Returns `parent`, then the mate and the child of each step on its route to the target. */
export function listRouteSpecies(routeMap: RouteMap, parent: Species): Species[] {
  const step = routeMap.stepByParent.get(parent);
  return step ? [parent, step.mate, ...listRouteSpecies(routeMap, step.child)] : [parent];
}
