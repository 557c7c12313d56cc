import { bundledPack } from '../../data/bundledPack';
import { getDamageMultiplier } from './elementMatchups';

const { elementChart } = bundledPack.getTable('rules');

it.each([
  ['Fire', ['Leaf'], 1.5],
  ['Fire', ['Leaf', 'Ice'], 2.25],
  ['Fire', ['Water'], 0.66],
  ['Fire', ['Water', 'Fire'], 0.43],
  ['Fire', ['Water', 'Ice'], 1],
  ['Fire', [], 1],
] as const)(
  '%s against %j multiplies damage by %d',
  (attackingElement, defendingElements, expectedMultiplier) => {
    expect(getDamageMultiplier(elementChart, attackingElement, defendingElements)).toBe(
      expectedMultiplier,
    );
  },
);
