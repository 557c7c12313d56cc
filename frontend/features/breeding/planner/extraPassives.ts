import { range, sum, sumBy } from 'es-toolkit';

import { memoizeByIdentity } from '../../../utils/memoizeByIdentity';
import { MAX_PASSIVE_COUNT } from '../../roster/individual';
import type { Scenario } from './eggCounts';
import { listPassiveProbabilities, type PassiveRules } from './inheritance';

/** At index n, the probability that a creature has n passives outside the goal. */
export type ExtraDistribution = readonly number[];

export type PassiveCondition = { desiredCount: number; maxExtraCount: number };

export type PassiveForecast = {
  scenarios: Scenario[];
  /** The extra passives of the first child that meets the condition. */
  childExtras: ExtraDistribution;
};

/** `listPassiveProbabilities` by desired count, then by the number of extra passives in the pool. */
const getProbabilityTable = memoizeByIdentity((rules: PassiveRules) =>
  range(MAX_PASSIVE_COUNT + 1).map((desiredCount) =>
    range(2 * MAX_PASSIVE_COUNT + 1).map((extraCount) =>
      listPassiveProbabilities(rules, desiredCount + extraCount, desiredCount),
    ),
  ),
);

export function createExactDistribution(extraCount: number): ExtraDistribution {
  return range(extraCount + 1).map((count) => (count === extraCount ? 1 : 0));
}

export function getMeanExtraCount(distribution: ExtraDistribution): number {
  return sum(distribution.map((probability, extraCount) => probability * extraCount));
}

/** Returns the distribution of the sum of two independent counts. */
export function addDistributions(
  first: ExtraDistribution,
  second: ExtraDistribution,
): ExtraDistribution {
  return range(first.length + second.length - 1).map((totalCount) =>
    sum(first.map((probability, count) => probability * (second[totalCount - count] ?? 0))),
  );
}

/** Models breeding a pair, whose extra passives total `poolExtras`, until `condition` is met. */
export function forecastPassives(
  rules: PassiveRules,
  poolExtras: ExtraDistribution,
  { desiredCount, maxExtraCount }: PassiveCondition,
): PassiveForecast {
  const probabilitiesByPool = getProbabilityTable(rules)[desiredCount] ?? [];
  const scenarios = poolExtras
    .map((weight, poolExtraCount) => {
      const probabilities = probabilitiesByPool[poolExtraCount]?.slice(0, maxExtraCount + 1) ?? [];
      return { weight, probabilities, eggProbability: sum(probabilities) };
    })
    .filter(({ weight }) => weight > 0);

  const childExtras = range(maxExtraCount + 1).map((extraCount) =>
    sumBy(
      scenarios,
      ({ weight, probabilities, eggProbability }) =>
        (weight * (probabilities[extraCount] ?? 0)) / eggProbability,
    ),
  );
  return { scenarios, childExtras };
}
