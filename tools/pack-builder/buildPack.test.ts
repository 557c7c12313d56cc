import { omit } from 'es-toolkit';

import { buildPack } from './buildPack';
import { getDataTablePath } from './export/GameExport';
import { createItemRow, createRecipeRow } from './test/exportRows';
import { SAMPLE_EXPORT_FILES } from './test/sampleExport';
import { createDataTableFile } from './test/tableFiles';
import { createTemporaryDirectory } from './test/temporaryFiles';

function buildSamplePack(files = SAMPLE_EXPORT_FILES) {
  return buildPack({ exportDirectory: createTemporaryDirectory(files), revision: 3 });
}

function buildCreature(id: string) {
  return buildSamplePack().tables.creatures.find((creature) => creature.id === id);
}

it('derives the version from the game patch and the revision', () => {
  expect(buildSamplePack().tables.manifest.version).toBe('2.0.0.3');
});

it('lists species in index order, then boss forms, without quest copies', () => {
  expect(buildSamplePack().tables.creatures.map(({ id }) => id)).toEqual([
    'Moth',
    'Moth_Ice',
    'Newt',
    'Boss_Moth',
  ]);
});

it.each(['Moth_Ice', 'Boss_Moth'])('links %s to its species', (id) => {
  expect(buildCreature(id)?.variantOf).toBe('Moth');
});

it('names a boss form by its title and species', () => {
  expect(buildSamplePack().locales.en['creature.Boss_Moth']).toBe('Giant Moth');
});

it('skips duplicated and unreleased special combinations', () => {
  expect(buildSamplePack().tables.breedCombos).toEqual([
    { parentA: 'Moth', parentB: 'Newt', child: 'Moth_Ice', special: true },
  ]);
});

it('excludes the child of a special combination from the rank formula', () => {
  expect(buildCreature('Moth_Ice')?.isRankCandidate).toBe(false);
});

it('gives a minimum level only to the drops that a higher level adds', () => {
  expect(buildCreature('Moth')?.drops).toEqual([
    { itemId: 'Ash', rate: 100, minQty: 1, maxQty: 2 },
    { itemId: 'Brick', rate: 5, minQty: 1, maxQty: 1, minLevel: 70 },
  ]);
});

it('skips unobtainable items', () => {
  expect(buildSamplePack().tables.items.map(({ id }) => id)).toEqual(['Ash', 'Brick', 'Relic']);
});

it('keeps only the recipes that a workbench can craft', () => {
  expect(buildSamplePack().tables.recipes).toMatchObject([
    { outputItemId: 'Brick', workbenchIds: ['Kiln'] },
  ]);
});

it('resolves the recipe keys of a technology to items', () => {
  expect(buildSamplePack().tables.technologies).toMatchObject([{ rewardIds: ['Brick'] }]);
});

it('merges the weighted rows of a spawner by species', () => {
  expect(buildSamplePack().tables.spawners[0]?.creatures).toEqual([
    { creatureId: 'Moth', minLevel: 5, maxLevel: 9, isNightOnly: false },
    { creatureId: 'Newt', minLevel: 5, maxLevel: 6, isNightOnly: true },
  ]);
});

it('omits a translation that equals the English text', () => {
  expect(Object.keys(buildSamplePack().locales.de)).toEqual([
    'creature.Moth',
    'creature.Boss_Moth',
  ]);
});

it('reads a file that starts with a byte order mark', () => {
  const files = { ...SAMPLE_EXPORT_FILES, 'export.json': '\uFEFF{"gamePatch":"2.1.0"}\r\n' };

  expect(buildSamplePack(files).tables.manifest.gamePatch).toBe('2.1.0');
});

it('names a missing table', () => {
  const files = omit(SAMPLE_EXPORT_FILES, [getDataTablePath('drops')]);

  expect(() => buildSamplePack(files)).toThrow('DT_PalDropItem.json: file not found');
});

it('names the file and row of an unresolved reference', () => {
  const recipeFile = createDataTableFile('recipes', {
    BrickRecipe: createRecipeRow('Brick', 'Clay'),
  });

  expect(() => buildSamplePack({ ...SAMPLE_EXPORT_FILES, ...recipeFile })).toThrow(
    'DT_ItemRecipeDataTable.json, row BrickRecipe: "Clay" is not a row of DT_ItemDataTable.json',
  );
});

it('names the column of a value that has the wrong type', () => {
  const itemFile = createDataTableFile('items', { Ash: createItemRow({ bLegalInGame: 'yes' }) });

  expect(() => buildSamplePack({ ...SAMPLE_EXPORT_FILES, ...itemFile })).toThrow(
    'DT_ItemDataTable.json, row Ash, column bLegalInGame',
  );
});
