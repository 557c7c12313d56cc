import { parseQuantity } from './quantity';

it.each([
  ['1', 1],
  ['99999', 99999],
  [' 025 ', 25],
  ['１２', 12],
])('parses %j as %i', (text, expectedQuantity) => {
  expect(parseQuantity(text)).toBe(expectedQuantity);
});

it.each(['', '0', '-3', '1.5', '1e3', '100000', 'ten'])('rejects %j', (text) => {
  expect(parseQuantity(text)).toBeUndefined();
});
