import type { Effect, PartnerSkill } from '../../data/schema/skill';
import { getEffectWording } from './effectWordings';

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

/** Whether any figure that the app shows for the skill differs between ranks. */
export function dependsOnRank({ effects, cooldownByRank, durationByRank }: PartnerSkill): boolean {
  const effectValues = effects
    .filter(({ type }) => getEffectWording(type).format !== 'none')
    .map((effect) => effect.valueByRank);
  return [cooldownByRank, durationByRank, ...effectValues].some(
    (values) => new Set(values).size > 1,
  );
}
