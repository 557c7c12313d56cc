import { groupBy, partition, sortBy } from 'es-toolkit';

import type { Species } from '../breedingTable';
import { getTargetDistance, type RouteMap } from './routeMap';

/** With at most this many pairs, a species cannot be bred from similar parents instead. */
const MAX_SCARCE_PAIR_COUNT = 8;

export type SpeciesClusters = {
  /** The cluster by species index. A species that cannot lead to the target has none. */
  bySpecies: readonly (number | undefined)[];
  count: number;
};

/** Returns the target and, through species that have few pairs, the ancestors that it needs. */
export function listScarceSpecies(target: Species): Species[] {
  const scarceSpecies = new Set([target]);
  for (const species of scarceSpecies) {
    const parentPairs = species.getParentPairs();
    if (parentPairs.length <= MAX_SCARCE_PAIR_COUNT) {
      parentPairs.forEach(({ parentA, parentB }) => scarceSpecies.add(parentA).add(parentB));
    }
  }
  return [...scarceSpecies];
}

/**
 * Groups the species that lead to the target by their distance from it, each group in rank order.
 * Each of `essentialSpecies` forms a group of its own, so no other species can displace it.
 */
export function groupSpeciesByDistance(
  routeMap: RouteMap,
  essentialSpecies: ReadonlySet<Species>,
): Species[][] {
  const usefulSpecies = [routeMap.target, ...routeMap.stepByParent.keys()];
  const speciesByRank = sortBy(usefulSpecies, [({ creature }) => creature.breedRank]);
  const [essential, others] = partition(speciesByRank, (species) => essentialSpecies.has(species));
  const othersByDistance = groupBy(others, (species) => getTargetDistance(routeMap, species));
  return [...essential.map((species) => [species]), ...Object.values(othersByDistance)];
}

/**
 * Splits each group into at most `width` clusters. Species of adjacent ranks have similar
 * children, so the cheapest member of a cluster can stand for the others.
 */
export function clusterSpecies(groups: readonly Species[][], width: number): SpeciesClusters {
  const bySpecies: (number | undefined)[] = [];
  let count = 0;

  for (const group of groups) {
    const groupWidth = Math.min(width, group.length);
    for (const [position, { index }] of group.entries()) {
      bySpecies[index] = count + Math.floor((position * groupWidth) / group.length);
    }
    count += groupWidth;
  }
  return { bySpecies, count };
}

/** Returns the cluster of each child of `father`, by the species index of the mother. */
export function listChildClusters(
  clusters: SpeciesClusters,
  father: Species,
): (number | undefined)[] {
  return father.childByMother.map((child) => child && clusters.bySpecies[child.index]);
}
