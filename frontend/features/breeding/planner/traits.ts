import { range } from 'es-toolkit';

import { type Individual, IV_STATS, type Ivs, MAX_PASSIVE_COUNT } from '../../roster/individual';
import { getIvProbability } from './inheritance';
import type { Goal } from './plan';

/**
 * A bit set of the parts of a goal that a creature meets: bits 0-3 for `Goal.passiveIds`, and
 * bits 4-6 for the minimum IVs, in the order of `IV_STATS`.
 */
export type TraitMask = number;

export const TRAIT_MASK_COUNT = 1 << (MAX_PASSIVE_COUNT + IV_STATS.length);
export const PASSIVE_TRAITS: TraitMask = (1 << MAX_PASSIVE_COUNT) - 1;
export const IV_TRAITS: TraitMask = TRAIT_MASK_COUNT - 1 - PASSIVE_TRAITS;

const IV_BITS = IV_STATS.map((stat, index) => ({ stat, bit: 1 << (MAX_PASSIVE_COUNT + index) }));

const BIT_COUNTS = range(TRAIT_MASK_COUNT).map(
  (mask) => mask.toString(2).replaceAll('0', '').length,
);

export function countTraits(traits: TraitMask): number {
  return BIT_COUNTS[traits] ?? 0;
}

/** An unknown IV does not meet a minimum. */
export function getTraits(
  goal: Goal,
  { passiveIds, ivs }: Pick<Individual, 'passiveIds' | 'ivs'>,
): TraitMask {
  let traits = 0;
  goal.passiveIds.forEach((passiveId, index) => {
    if (passiveIds.includes(passiveId)) {
      traits |= 1 << index;
    }
  });
  for (const { stat, bit } of IV_BITS) {
    const iv = ivs?.[stat];
    const minIv = goal.minIvs[stat];
    if (iv !== undefined && minIv !== undefined && iv >= minIv) {
      traits |= bit;
    }
  }
  return traits;
}

export function getGoalTraits(goal: Goal): TraitMask {
  return getTraits(goal, { passiveIds: goal.passiveIds, ivs: goal.minIvs });
}

/** Returns the part of `goal` that `traits` stands for. */
export function getPartialGoal(goal: Goal, traits: TraitMask): Goal {
  const minIvs: Ivs = {};
  for (const { stat } of IV_BITS.filter(({ bit }) => traits & bit)) {
    minIvs[stat] = goal.minIvs[stat];
  }
  return { passiveIds: goal.passiveIds.filter((_, index) => traits & (1 << index)), minIvs };
}

/** Returns the probability that a child of two parents has the IV traits in `childTraits`. */
export function getIvTraitProbability(
  goal: Goal,
  parentTraits: readonly [TraitMask, TraitMask],
  childTraits: TraitMask,
): number {
  const requirements = IV_BITS.filter(({ bit }) => childTraits & bit).map(({ stat, bit }) => ({
    stat,
    minIv: goal.minIvs[stat] ?? 0,
    qualifyingParentCount: parentTraits.filter((traits) => traits & bit).length,
  }));
  return getIvProbability(requirements);
}
