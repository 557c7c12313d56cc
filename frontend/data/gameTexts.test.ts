import { createPack } from '../test/packFixtures';
import { createGameTexts } from './gameTexts';

const pack = createPack({}, { en: { wood: 'Wood', stone: 'Stone' }, de: { wood: 'Holz' } });

it('returns the name in the chosen language', () => {
  expect(createGameTexts(pack, 'de').getName({ nameKey: 'wood' })).toBe('Holz');
});

it('falls back to English for a key that the language lacks', () => {
  expect(createGameTexts(pack, 'de').getName({ nameKey: 'stone' })).toBe('Stone');
});

it('has no description for a record without a description key', () => {
  expect(createGameTexts(pack, 'de').findDescription({})).toBeUndefined();
});
