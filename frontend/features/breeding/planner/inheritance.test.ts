import { sum } from 'es-toolkit';

import { IV_STATS } from '../../roster/individual';
import { getIvProbability, listPassiveProbabilities } from './inheritance';

const DIGIT_COUNT = 10;
const rules = { inheritedPassiveWeights: [4, 3, 2, 1], randomPassiveWeights: [4, 3, 2, 1] };
const specialCakeRules = { ...rules, inheritedPassiveWeights: [0, 0, 0, 1] };

describe('listPassiveProbabilities', () => {
  it.each([
    [4, 4, 1 / 10],
    [2, 2, 3 / 5],
    [2, 4, 1 / 4],
    [4, 5, 1 / 50],
    [4, 6, 1 / 150],
    [4, 8, 1 / 700],
    [0, 0, 1],
  ])('inherits %i desired passives from a pool of %i', (desiredCount, poolSize, expected) => {
    expect(sum(listPassiveProbabilities(rules, poolSize, desiredCount))).toBeCloseTo(
      expected,
      DIGIT_COUNT,
    );
  });

  it.each([
    [2, 6 / 25],
    [4, 1 / 50],
  ])('inherits two desired passives and no other from a pool of %i', (poolSize, expected) => {
    expect(listPassiveProbabilities(rules, poolSize, 2)[0]).toBeCloseTo(expected, DIGIT_COUNT);
  });

  it.each([
    [4, 1],
    [6, 1 / 15],
  ])('inherits four passives from a pool of %i with Special Cake', (poolSize, expected) => {
    expect(sum(listPassiveProbabilities(specialCakeRules, poolSize, 4))).toBeCloseTo(
      expected,
      DIGIT_COUNT,
    );
  });
});

describe('getIvProbability', () => {
  it.each([
    ['atk', 593 / 1818],
    ['hp', 112 / 303],
  ] as const)('reaches 90 in %s when one parent does', (stat, expected) => {
    expect(getIvProbability([{ stat, minIv: 90, qualifyingParentCount: 1 }])).toBeCloseTo(
      expected,
      DIGIT_COUNT,
    );
  });

  it('gives a perfect child of two perfect parents', () => {
    const requirements = IV_STATS.map((stat) => ({ stat, minIv: 100, qualifyingParentCount: 2 }));

    expect(getIvProbability(requirements)).toBeCloseTo(25709 / 91809, DIGIT_COUNT);
  });
});
