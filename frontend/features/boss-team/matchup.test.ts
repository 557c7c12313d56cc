import type { ElementType } from '../../constants/game';
import { bundledPack } from '../../data/bundledPack';
import { createCreature } from '../../test/packFixtures';
import { getMatchup, rateAdvantage, rateTeam, type Rating } from './matchup';

function createMatchup(memberElements: ElementType[], bossElements: ElementType[]) {
  return getMatchup(
    bundledPack.getTable('rules').elementChart,
    createCreature({ id: 'Member', elements: memberElements }),
    createCreature({ id: 'Boss', elements: bossElements }),
  );
}

it('gives an attack multiplier for each element of the member', () => {
  expect(createMatchup(['Water', 'Ice'], ['Fire']).attack).toEqual([
    { element: 'Water', multiplier: 1.5 },
    { element: 'Ice', multiplier: 0.66 },
  ]);
});

it('gives a defense multiplier for each element of the boss', () => {
  expect(createMatchup(['Dark'], ['Dragon', 'Electricity']).defense).toEqual([
    { element: 'Dragon', multiplier: 1.5 },
    { element: 'Electricity', multiplier: 1 },
  ]);
});

it('compounds an attack that is strong against both boss elements', () => {
  expect(createMatchup(['Fire'], ['Leaf', 'Ice']).dealtMultiplier).toBe(2.25);
});

it.each<[ElementType[], ElementType[], Rating]>([
  [['Water'], ['Fire'], 'strong'],
  [['Fire'], ['Fire'], 'even'],
  [['Fire'], [], 'even'],
  [['Leaf'], ['Fire'], 'weak'],
])('rates %j against %j as %s', (memberElements, bossElements, expectedRating) => {
  expect(rateAdvantage(createMatchup(memberElements, bossElements).advantage)).toBe(expectedRating);
});

it.each<[ElementType[], Rating]>([
  [['Water', 'Water', 'Leaf'], 'strong'],
  [['Water', 'Normal'], 'even'],
  [['Water', 'Leaf'], 'even'],
  [['Normal', 'Leaf'], 'weak'],
])('rates the team %j against a Fire boss as %s', (memberElements, expectedRating) => {
  const matchups = memberElements.map((element) => createMatchup([element], ['Fire']));

  expect(rateTeam(matchups)).toBe(expectedRating);
});
