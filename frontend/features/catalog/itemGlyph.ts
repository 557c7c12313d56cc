import type { GlyphName } from '../../assets/glyphs.generated';
import {
  ITEM_CATEGORY_GLYPHS,
  ITEM_FAMILY_GLYPHS,
  ITEM_SUBTYPE_GLYPHS,
} from '../../constants/glyphs/itemGlyphs';
import type { Item } from '../../data/schema/item';

const ID_SUFFIX = /(_[^_]*|\d+)$/;

/** Tries `Bat3_2`, then `Bat3`, then `Bat`. */
function findFamilyGlyph(id: string): GlyphName | undefined {
  const familyId = id.replace(ID_SUFFIX, '');
  return ITEM_FAMILY_GLYPHS[id] ?? (familyId === id ? undefined : findFamilyGlyph(familyId));
}

export function getItemGlyph({ id, subtype, category }: Item): GlyphName {
  return findFamilyGlyph(id) ?? ITEM_SUBTYPE_GLYPHS[subtype] ?? ITEM_CATEGORY_GLYPHS[category];
}
