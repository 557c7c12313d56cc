import type { GlyphName } from '../../assets/glyphs.generated';

export const WORLD_GLYPH: GlyphName = 'island';
export const BASE_GLYPH: GlyphName = 'wood-cabin';
