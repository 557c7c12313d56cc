import type { Language } from '../../constants/languages';
import { bundledPack } from '../../data/bundledPack';
import { createGameTexts } from '../../data/gameTexts';
import { preloadSearchIndex, SEARCH_KINDS, searchPack } from './globalSearch';

function searchNames(query: string, language: Language = 'en') {
  const texts = createGameTexts(bundledPack, language);
  const groups = searchPack(bundledPack, texts, query);
  return groups.map(({ kind, records }) => ({ kind, names: records.map(texts.getName) }));
}

it('groups matches by kind, with the groups of exact matches first', () => {
  const kinds = searchNames('anubis').map(({ kind }) => kind);

  expect(kinds).toEqual(['creatures', 'encounters', 'items']);
});

it('orders a group by exact, then prefix, then substring match', () => {
  const [itemGroup] = searchNames('mushroom');

  expect(itemGroup?.names.slice(0, 5)).toEqual([
    'Mushroom',
    'Mushroom Cake',
    'Mushroom Quiche',
    'Mushroom Soup',
    'Marinated Mushrooms',
  ]);
});

it('finds a creature by its number', () => {
  expect(searchNames('139')[0]?.names[0]).toBe('Anubis');
});

it('matches an English name in another language', () => {
  expect(searchNames('wood', 'de')[0]?.names[0]).toBe('Holz');
});

it.each(['', ' - ', '(.*'])('finds nothing for %j', (query) => {
  expect(searchNames(query)).toEqual([]);
});

it('normalizes no name on the first search after a preload', () => {
  const texts = createGameTexts(bundledPack, 'en');
  SEARCH_KINDS.forEach((kind) => preloadSearchIndex(bundledPack, texts, kind));
  const getNameSpy = jest.spyOn(texts, 'getName');

  searchPack(bundledPack, texts, 'no such name');

  expect(getNameSpy).not.toHaveBeenCalled();
});
