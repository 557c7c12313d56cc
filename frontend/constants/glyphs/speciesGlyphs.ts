import type { GlyphName } from '../../assets/glyphs.generated';

/** For a species that a data update adds before the app has an entry for it. */
export const FALLBACK_SPECIES_GLYPH: GlyphName = 'paw-print';

/** Model-labelled. Variants and boss forms use the glyph of their base species. */
export const SPECIES_GLYPHS: Record<string, GlyphName> = {
  SheepBall: 'sheep',
  PinkCat: 'cat',
  ChickenPal: 'chicken',
  Carbunclo: 'squirrel',
  BluePlatypus: 'duck',
  CuteFox: 'fox',
  FlyingManta: 'manta-ray',
  Anubis: 'anubis',
};
