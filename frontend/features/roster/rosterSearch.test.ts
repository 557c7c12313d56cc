import { bundledPack } from '../../data/bundledPack';
import { createGameTexts } from '../../data/gameTexts';
import { createIndividual } from '../../test/breedingFixtures';
import { listKnownIndividuals, searchIndividuals } from './rosterSearch';

const texts = createGameTexts(bundledPack, 'en');
const anubis = createIndividual('Anubis', 'male');
const lamball = createIndividual('SheepBall', 'female', ['Legend']);

it('sorts individuals in Index order', () => {
  expect(listKnownIndividuals(bundledPack, [anubis, lamball])).toEqual([lamball, anubis]);
});

it('hides an individual whose species the pack lacks', () => {
  expect(listKnownIndividuals(bundledPack, [createIndividual('Removed', 'male')])).toEqual([]);
});

it.each([
  ['species name', 'anub', [anubis]],
  ['passive name', 'legend', [lamball]],
  ['blank query', ' ', [anubis, lamball]],
])('searches by a %s', (_title, query, expected) => {
  expect(searchIndividuals(bundledPack, texts, [anubis, lamball], query)).toEqual(expected);
});
