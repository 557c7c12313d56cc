import { createGameTexts } from '../../data/gameTexts';
import { createCreature, createPack } from '../../test/packFixtures';
import { searchCreatures } from './creatureSearch';

const creatures = [
  createCreature({ id: 'FiftyTwo', number: 52 }),
  createCreature({ id: 'Five', number: 5 }),
  createCreature({ id: 'FiveVariant', number: 5, numberSuffix: 'B' }),
  createCreature({ id: 'Unnumbered', number: null }),
];
const texts = createGameTexts(createPack({ creatures }), 'en');

it.each([
  ['5', ['Five', 'FiveVariant', 'FiftyTwo']],
  ['005', ['Five', 'FiveVariant']],
  ['5b', ['FiveVariant']],
  ['005B', ['FiveVariant']],
  ['#52', ['FiftyTwo']],
  ['No. 52', ['FiftyTwo']],
  ['５２', ['FiftyTwo']],
])('finds creatures by the number query "%s"', (query, expectedIds) => {
  expect(searchCreatures(creatures, texts, query).map(({ id }) => id)).toEqual(expectedIds);
});
