import { getExpectedEggCount, getP90EggCount } from './eggCounts';

const mixedScenarios = [
  { weight: 0.5, eggProbability: 1 },
  { weight: 0.5, eggProbability: 0.1 },
];

it('is 90% certain of a 1 in 10 egg by 22 eggs', () => {
  expect(getP90EggCount([{ weight: 1, eggProbability: 0.1 }])).toBe(22);
});

it('needs one egg for a certain result', () => {
  expect(getP90EggCount([{ weight: 1, eggProbability: 1 }])).toBe(1);
});

it('averages the eggs of the scenarios, not their probabilities', () => {
  expect(getExpectedEggCount(mixedScenarios)).toBeCloseTo(5.5);
});

it('includes the unlucky scenario in the 90% figure', () => {
  expect(getP90EggCount(mixedScenarios)).toBe(16);
});
