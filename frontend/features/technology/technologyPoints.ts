import type { PointType } from '../../constants/game';
import type { Technology } from '../../data/schema/technology';
import type { Progress } from '../progress/progress';

/** Returns the technologies of `playerLevel` and below that are not unlocked yet. */
export function findRemainingTechnologies(
  technologies: readonly Technology[],
  progressById: Progress['tech'],
  playerLevel: number,
): Technology[] {
  return technologies.filter(({ id, level }) => level <= playerLevel && !progressById[id]?.done);
}

export function sumCosts(technologies: readonly Technology[]): Record<PointType, number> {
  const totals = { normal: 0, ancient: 0 };
  for (const { pointType, cost } of technologies) {
    totals[pointType] += cost;
  }
  return totals;
}
