import { normalizeSearchText } from './normalizeSearchText';

it.each([
  ['letter case', 'ANUBIS', 'anubis'],
  ['accents', 'Éléphant', 'elephant'],
  ['full-width letters', 'Ａｎｕｂｉｓ', 'anubis'],
  ['half-width katakana', 'ｱﾇﾋﾞｽ', 'アヌビス'],
  ['kana type', 'あぬびす', 'アヌビス'],
  ['the Turkish dotless i', 'Kılıç', 'kilic'],
  ['the Polish stroke', 'Łuk', 'luk'],
  ['spacing', '  Fuack   Ignis ', 'fuackignis'],
])('ignores %s', (_difference, firstText, secondText) => {
  expect(normalizeSearchText(firstText)).toBe(normalizeSearchText(secondText));
});

it('keeps Thai vowel marks, which distinguish words', () => {
  expect(normalizeSearchText('ดิน')).not.toBe(normalizeSearchText('ดน'));
});
