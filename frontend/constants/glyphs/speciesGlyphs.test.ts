import { countBy } from 'es-toolkit';

import { bundledPack } from '../../data/bundledPack';
import { getAllSpecies } from '../../data/species';
import { SPECIES_GLYPHS } from './speciesGlyphs';

it('has an entry for every base species and for nothing else', () => {
  const baseSpeciesIds = getAllSpecies(bundledPack)
    .filter((species) => species.variantOf === undefined)
    .map((species) => species.id);

  expect(Object.keys(SPECIES_GLYPHS).sort()).toEqual(baseSpeciesIds.sort());
});

it('uses no glyph for more than three species', () => {
  const speciesCountByGlyph = countBy(Object.values(SPECIES_GLYPHS), (glyph) => glyph);

  expect(Object.entries(speciesCountByGlyph).filter(([, count]) => count > 3)).toEqual([]);
});
