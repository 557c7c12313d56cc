import { sortBy } from 'es-toolkit';

import type { Creature } from '../../data/schema/creature';

function isRankCandidate(creature: Creature): boolean {
  return creature.isRankCandidate ?? (!creature.isBoss && !creature.variantOf);
}

/** Sorts the winner of a rank tie first: the higher `breedPriority`, then the lower `number`. */
function compareTieOrder(first: Creature, second: Creature): number {
  const priorityDifference = (second.breedPriority ?? 0) - (first.breedPriority ?? 0);
  const unnumbered = Number.MAX_SAFE_INTEGER;
  return priorityDifference || (first.number ?? unnumbered) - (second.number ?? unnumbered);
}

/** Returns the highest rank at which `lower` beats `upper`, its neighbour in rank order. */
function getBoundaryRank(lower: Creature, upper: Creature): number {
  const midpoint = (lower.breedRank + upper.breedRank) / 2;
  const winsTie = compareTieOrder(lower, upper) <= 0;
  return winsTie ? Math.floor(midpoint) : Math.ceil(midpoint) - 1;
}

/** Returns the id of the nearest rank candidate for each rank from 0 to the highest `breedRank`. */
export function listChildIdsByRank(creatures: readonly Creature[]): string[] {
  const maxRank = Math.max(...creatures.map((creature) => creature.breedRank));
  const candidatesInTieOrder = creatures.filter(isRankCandidate).sort(compareTieOrder);
  const candidates = sortBy(candidatesInTieOrder, ['breedRank']).filter(
    (candidate, index, sorted) => candidate.breedRank !== sorted[index - 1]?.breedRank,
  );

  const childIds: string[] = [];
  candidates.forEach((candidate, index) => {
    const nextCandidate = candidates[index + 1];
    const lastRank = nextCandidate ? getBoundaryRank(candidate, nextCandidate) : maxRank;
    while (childIds.length <= lastRank) {
      childIds.push(candidate.id);
    }
  });
  return childIds;
}
