import { sumBy } from 'es-toolkit';

const P90_FAILURE_PROBABILITY = 0.1;

/** One state that a step's parents can be in, since a bred parent is not known in advance. */
export type Scenario = {
  /** The probability of this scenario. The weights of a step sum to 1. */
  weight: number;
  /** The probability that one egg succeeds. It is above 0. */
  eggProbability: number;
};

export function getExpectedEggCount(scenarios: readonly Scenario[]): number {
  return sumBy(scenarios, ({ weight, eggProbability }) => weight / eggProbability);
}

function getFailureProbability(scenarios: readonly Scenario[], eggCount: number): number {
  return sumBy(
    scenarios,
    ({ weight, eggProbability }) => weight * (1 - eggProbability) ** eggCount,
  );
}

/** Returns the lowest number of eggs that includes a success with a probability of 90%. */
export function getP90EggCount(scenarios: readonly Scenario[]): number {
  let lowerBound = 1;
  // Markov's inequality gives the upper bound of the binary search.
  let upperBound = Math.ceil(getExpectedEggCount(scenarios) / P90_FAILURE_PROBABILITY);
  while (lowerBound < upperBound) {
    const eggCount = Math.floor((lowerBound + upperBound) / 2);
    if (getFailureProbability(scenarios, eggCount) <= P90_FAILURE_PROBABILITY) {
      upperBound = eggCount;
    } else {
      lowerBound = eggCount + 1;
    }
  }
  return lowerBound;
}
