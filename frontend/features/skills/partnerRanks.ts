import type { Effect, PartnerSkill } from '../../data/schema/skill';

/** `rank` counts from 0. A list with fewer values than ranks keeps its last value. */
export function getValueAtRank(values: readonly number[], rank: number): number {
  return values[Math.min(rank, values.length - 1)] ?? 0;
}

export function getEffectsAtRank(skill: PartnerSkill, rank: number): Effect[] {
  return skill.effects.map(({ valueByRank = [], ...effect }) => ({
    ...effect,
    value: getValueAtRank(valueByRank, rank),
  }));
}
