import { GameExport } from '../export/GameExport';
import { createDataTableFile, createTextTableFiles } from '../test/tableFiles';
import { createTemporaryDirectory } from '../test/temporaryFiles';
import { ExportTexts } from './ExportTexts';

const REFERENCE = { table: 'DT_UI_Common_Text_Common', key: 'LABEL' };

function createTexts(markup: string) {
  const directory = createTemporaryDirectory({
    ...createDataTableFile('items', { Hat_2: { OverrideName: 'ITEM_NAME_Hat' } }),
    ...createTextTableFiles(REFERENCE.table, { en: { LABEL: markup }, de: { LABEL: markup } }),
    ...createTextTableFiles('DT_ItemNameText_Common', {
      en: { ITEM_NAME_Hat: '<characterName id=|Mothman|/> Hat' },
    }),
    ...createTextTableFiles('DT_PalNameText_Common', {
      en: { PAL_NAME_Mothman: 'Moth' },
      de: { PAL_NAME_Mothman: 'de Text' },
    }),
  });
  return new ExportTexts(new GameExport(directory));
}

it("resolves nested references through an item's name override", () => {
  const texts = createTexts('Unlocks <itemName id=|hat_2|/>');

  expect(texts.findText(REFERENCE, 'en')).toBe('Unlocks Moth Hat');
});

it('uses English for a reference whose translation is a placeholder', () => {
  const texts = createTexts('Für <characterName id=|Mothman|/>');

  expect(texts.findText(REFERENCE, 'de')).toBe('Für Moth');
});

it('corrects a creature id that the game misspells', () => {
  const texts = createTexts('<characterName id=|Mothmon|/>');

  expect(texts.findText(REFERENCE, 'en')).toBe('Moth');
});

it('names the file and row of an unresolved reference', () => {
  const texts = createTexts('<characterName id=|Ghost|/>');

  expect(() => texts.findText(REFERENCE, 'en')).toThrow(
    'DT_UI_Common_Text_Common.json, row LABEL: tag characterName refers to "Ghost"',
  );
});

it('rejects a text that refers to itself', () => {
  const texts = createTexts('<uiCommon id=|LABEL|/>');

  expect(() => texts.findText(REFERENCE, 'en')).toThrow('text references nest deeper than 8');
});
