import { bundledPack } from '../../data/bundledPack';
import { createGameTexts } from '../../data/gameTexts';
import { EMPTY_ENCOUNTER_QUERY, type EncounterQuery, queryEncounters } from './encounterQuery';

const texts = createGameTexts(bundledPack, 'en');
const BOSS_PROGRESS = { 'tower:GrassBoss': { done: true, updatedAt: 0 } };

function queryNames(query: Partial<EncounterQuery>) {
  const fullQuery = { ...EMPTY_ENCOUNTER_QUERY, ...query };
  return queryEncounters(bundledPack, texts, BOSS_PROGRESS, fullQuery).map(texts.getName);
}

it('lists all 103 encounters for an empty query', () => {
  expect(queryNames({})).toHaveLength(103);
});

it('finds an encounter by name', () => {
  expect(queryNames({ text: 'zoe' })).toEqual(['Zoe & Grizzbolt']);
});

it('finds an encounter by its second boss', () => {
  expect(queryNames({ text: 'necromus' })).toEqual(['Paladius']);
});

it('filters by kind and element', () => {
  expect(queryNames({ kind: 'tower', elements: ['Ice'] })).toEqual([
    'Bjorn & Bastigor',
    'Grizzbolt',
  ]);
});

it('omits beaten encounters when isUnbeatenOnly is set', () => {
  expect(queryNames({ text: 'zoe', isUnbeatenOnly: true })).toEqual([]);
});
