import { isPlaceholder, replaceReferenceTags, stripMarkup, unwrapLines } from './markup';

it.each([
  ['a style', 'Speed <Status_Up>+5%</>', 'Speed +5%'],
  ['an image', '<img id=|ElemIcon_Fire|/> Fire', 'Fire'],
  ['a key icon', 'Press <keyGuideIcon id=|Jump|/> twice', 'Press twice'],
  ['a stray bracket', 'Red <Hat>', 'Red Hat'],
  ['blank lines', 'One \r\n\r\nTwo', 'One\nTwo'],
])('removes %s', (_subject, markup, expectedText) => {
  expect(stripMarkup(markup)).toBe(expectedText);
});

it('turns vertical bars into quotation marks', () => {
  expect(stripMarkup('Sign |Stop|')).toBe('Sign "Stop"');
});

it.each([
  '<itemName id=|Wool|/>',
  '<ItemName id=|Wool| style=|Status_Keyword|/>',
  '<itemName id=| Wool|/>',
  "<itemName id=|Wool'/>",
  'itemName id=|Wool|/>',
])('reads the id of the reference tag %s', (markup) => {
  expect(replaceReferenceTags(`[${markup}]`, ({ id }) => id)).toBe('[Wool]');
});

it('joins English lines with a space', () => {
  expect(unwrapLines('soft\nwool', 'en')).toBe('soft wool');
});

it('joins Japanese lines without a space', () => {
  expect(unwrapLines('白い\n羊毛', 'ja')).toBe('白い羊毛');
});

it.each(['', '-', '---', '#N/A', 'dummy_text', 'en Text', 'pt-BR_Text', 'zh_Hans_Text'])(
  'treats "%s" as a placeholder',
  (text) => {
    expect(isPlaceholder(text)).toBe(true);
  },
);

it('does not treat a name that ends in "Text" as a placeholder', () => {
  expect(isPlaceholder('Ancient Text')).toBe(false);
});
