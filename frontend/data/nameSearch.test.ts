import { createPack } from '../test/packFixtures';
import { createGameTexts } from './gameTexts';
import { searchByName } from './nameSearch';

const pack = createPack(
  {},
  { en: { hardwood: 'Hardwood', club: 'Wooden Club', wood: 'Wood' }, de: { wood: 'Holz' } },
);
const texts = createGameTexts(pack, 'de');
const records = [{ nameKey: 'hardwood' }, { nameKey: 'club' }, { nameKey: 'wood' }];

function searchKeys(query: string) {
  return searchByName(records, texts, query).map((record) => record.nameKey);
}

it('matches the name in the current language', () => {
  expect(searchKeys('holz')).toEqual(['wood']);
});

it('orders exact, then prefix, then substring matches', () => {
  expect(searchKeys('wood')).toEqual(['wood', 'club', 'hardwood']);
});

it('keeps every record for a blank query', () => {
  expect(searchKeys('  ')).toEqual(['hardwood', 'club', 'wood']);
});

it('treats pattern characters as text', () => {
  expect(searchKeys('w(o*')).toEqual([]);
});
