import { range, sum, sumBy } from 'es-toolkit';

import type { Rules } from '../../../data/schema/rules';
import { type IvStat, MAX_IV, MAX_PASSIVE_COUNT } from '../../roster/individual';

export type PassiveRules = Pick<Rules, 'inheritedPassiveWeights' | 'randomPassiveWeights'>;

export type IvRequirement = {
  stat: IvStat;
  minIv: number;
  /** How many of the two parents have at least `minIv`. */
  qualifyingParentCount: number;
};

/** The sets of stats that a child can inherit. The other stats are rolled anew. */
const INHERITED_STAT_SETS: readonly { stats: readonly IvStat[]; probability: number }[] = [
  { stats: ['hp'], probability: 1 / 6 },
  { stats: ['atk'], probability: 1 / 6 },
  { stats: ['def'], probability: 1 / 6 },
  { stats: ['hp', 'atk'], probability: 1 / 9 },
  { stats: ['hp', 'def'], probability: 1 / 9 },
  { stats: ['hp', 'atk', 'def'], probability: 5 / 18 },
];

function countCombinations(itemCount: number, chosenCount: number): number {
  return range(chosenCount).reduce(
    (product, index) => (product * (itemCount - index)) / (index + 1),
    1,
  );
}

function normalizeWeights(weights: readonly number[]): number[] {
  const totalWeight = sum(weights);
  return weights.map((weight) => weight / totalWeight);
}

/**
 * Returns, at index n, the probability that a child has all `desiredCount` passives and exactly n
 * extra ones. `poolSize` is the number of distinct passives of both parents.
 */
export function listPassiveProbabilities(
  rules: PassiveRules,
  poolSize: number,
  desiredCount: number,
): number[] {
  const freeSlotCount = MAX_PASSIVE_COUNT - desiredCount;
  const probabilities = new Array<number>(freeSlotCount + 1).fill(0);

  normalizeWeights(rules.inheritedPassiveWeights).forEach((rollProbability, rollIndex) => {
    const inheritedCount = Math.min(rollIndex + 1, poolSize);
    const inheritedExtraCount = inheritedCount - desiredCount;
    if (inheritedExtraCount < 0) {
      return;
    }
    const successProbability =
      (rollProbability * countCombinations(poolSize - desiredCount, inheritedExtraCount)) /
      countCombinations(poolSize, inheritedCount);

    normalizeWeights(rules.randomPassiveWeights).forEach((randomProbability, randomCount) => {
      const extraCount = Math.min(inheritedExtraCount + randomCount, freeSlotCount);
      probabilities[extraCount] =
        (probabilities[extraCount] ?? 0) + successProbability * randomProbability;
    });
  });
  return probabilities;
}

function getStatProbability(
  { minIv, qualifyingParentCount }: IvRequirement,
  isInherited: boolean,
): number {
  return isInherited ? qualifyingParentCount / 2 : (MAX_IV + 1 - minIv) / (MAX_IV + 1);
}

/** Returns the probability that a child meets all `requirements`, by inheritance or a new roll. */
export function getIvProbability(requirements: readonly IvRequirement[]): number {
  return sumBy(INHERITED_STAT_SETS, ({ stats, probability }) =>
    requirements
      .map((requirement) => getStatProbability(requirement, stats.includes(requirement.stat)))
      .reduce((product, statProbability) => product * statProbability, probability),
  );
}
