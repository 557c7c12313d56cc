import type { GlyphName } from '../../assets/glyphs.generated';
import {
  FALLBACK_STRUCTURE_GLYPH,
  STRUCTURE_KEYWORD_GLYPHS,
  STRUCTURE_SUBTYPE_GLYPHS,
} from '../../constants/glyphs/structureGlyphs';
import type { Structure } from '../../data/schema/technology';

const KEYWORD_ENTRIES = Object.entries(STRUCTURE_KEYWORD_GLYPHS);

export function getStructureGlyph({ id, subtype }: Structure): GlyphName {
  const lowerCaseId = id.toLowerCase();
  for (const [keyword, glyph] of KEYWORD_ENTRIES) {
    if (lowerCaseId.includes(keyword)) {
      return glyph;
    }
  }
  return STRUCTURE_SUBTYPE_GLYPHS[subtype] ?? FALLBACK_STRUCTURE_GLYPH;
}
