import { bundledPack } from '../../data/bundledPack';
import { getRecord } from '../../data/records';
import { getItemGlyph } from './itemGlyph';

it.each([
  ['own id', 'MachineParts2', 'circuitry'],
  ['family', 'Axe_Tier_01', 'wood-axe'],
  ['subtype', 'BowGun', 'crossbow'],
  ['category', 'Blueprint_Sword_2', 'scroll-unfurled'],
])('uses the glyph of the %s for %s', (_source, itemId, expectedGlyph) => {
  expect(getItemGlyph(getRecord(bundledPack, 'items', itemId))).toBe(expectedGlyph);
});
