import { createGameTexts } from '../../data/gameTexts';
import { createCreature, createPack } from '../../test/packFixtures';
import {
  EMPTY_FILTERS,
  type IndexFilters,
  type IndexSort,
  queryIndex,
  sortCreatures,
} from './indexQuery';

const strongStats = { hp: 100, atk: 150, def: 100, speed: 500 };
const creatures = [
  createCreature({ id: 'Sheep', work: { Mining: 1 } }),
  createCreature({ id: 'Fox', elements: ['Fire'], rarity: 6, stats: strongStats }),
  createCreature({ id: 'IceFox', elements: ['Ice'], variantOf: 'Fox', work: { Mining: 3 } }),
  createCreature({
    id: 'AlphaFox',
    elements: ['Fire'],
    variantOf: 'Fox',
    isBoss: true,
    stats: strongStats,
  }),
];
const texts = createGameTexts(createPack({ creatures }), 'en');

function queryIds(filters: Partial<IndexFilters>, sort: IndexSort = { kind: 'number' }) {
  const sortedCreatures = sortCreatures(creatures, texts, sort);
  return queryIndex(sortedCreatures, texts, '', { ...EMPTY_FILTERS, ...filters }).map(
    ({ id }) => id,
  );
}

it('matches any of the chosen elements', () => {
  expect(queryIds({ elements: ['Ice', 'Normal'] })).toEqual(['Sheep', 'IceFox']);
});

it('requires a match in every filter', () => {
  expect(queryIds({ elements: ['Ice', 'Fire'], workTypes: ['Mining'] })).toEqual(['IceFox']);
});

it('filters by rarity tier', () => {
  expect(queryIds({ rarityTiers: ['rare'] })).toEqual(['Fox']);
});

it.each([
  ['base', ['Sheep', 'Fox']],
  ['variant', ['IceFox']],
  ['boss', ['AlphaFox']],
] as const)('filters by the %s form', (form, expectedIds) => {
  expect(queryIds({ forms: [form] })).toEqual(expectedIds);
});

it('sorts by name, with boss forms last', () => {
  expect(queryIds({}, { kind: 'name' })).toEqual(['Fox', 'IceFox', 'Sheep', 'AlphaFox']);
});

it('sorts by a stat, highest first', () => {
  expect(queryIds({}, { kind: 'stat', statName: 'atk' })).toEqual([
    'Fox',
    'Sheep',
    'IceFox',
    'AlphaFox',
  ]);
});

it('sorts by a work level, highest first', () => {
  expect(queryIds({}, { kind: 'work', workType: 'Mining' })).toEqual([
    'IceFox',
    'Sheep',
    'Fox',
    'AlphaFox',
  ]);
});
