import type { BuildContext } from '../buildContext';
import { ExportRow } from '../export/ExportRow';
import { GameExport } from '../export/GameExport';
import { createDataTableFile, createTextTableFiles } from '../test/tableFiles';
import { createTemporaryDirectory } from '../test/temporaryFiles';
import { ExportTexts } from '../text/ExportTexts';
import { LocaleBuilder } from '../text/LocaleBuilder';
import { addDescription } from './descriptions';
import {
  type DescriptionSource,
  findSkillSource,
  getItemSource,
  getSpeciesSource,
  getTechnologySource,
} from './descriptionSources';

const DATA_TABLE_FILES = {
  ...createDataTableFile('monsters', {
    Sheep: { Tribe: 'Sheep', OverridePartnerSkillDescTextID: 'None' },
  }),
  ...createDataTableFile('passiveSkills', {
    Swift: { OverrideDescMsgID: 'None', EffectValue1: 12.300000190734863 },
    Swift_Swim: { EffectValue2: 40 },
    Diet_1: { EffectValue1: -10 },
    Diet_2: { EffectValue1: -20 },
  }),
  ...createDataTableFile('partnerParameters', {
    Sheep: {
      ActiveSkill: { ActiveSkill_MainValueByRank: [50, 60] },
      PassiveSkills: [
        { SkillAndParametersArray: [{ SkillName: { Key: 'Diet_1' } }] },
        { SkillAndParametersArray: [{ SkillName: { Key: 'Diet_2' } }] },
      ],
      TextReferencePassiveSkills: [{ PassiveSkillIds: [{ Key: 'Swift' }, { Key: 'Swift_Swim' }] }],
    },
  }),
  ...createTextTableFiles('DT_PartnerSkillAppendText', { en: { Duration_Rank_1: '10 s' } }),
};

function createContext(textFiles: Record<string, string>): BuildContext {
  const gameExport = new GameExport(
    createTemporaryDirectory({ ...DATA_TABLE_FILES, ...textFiles }),
  );
  const texts = new ExportTexts(gameExport);
  const species = gameExport.getTable('monsters');
  return { gameExport, texts, locales: new LocaleBuilder(texts), species };
}

function buildDescription(context: BuildContext, source?: DescriptionSource, language = 'en') {
  const descKey = source && addDescription(context, 'description', source);
  return descKey && context.locales.buildLocales()[language]?.[descKey];
}

it("gives a colour variant its tribe's description, on one line", () => {
  const context = createContext(
    createTextTableFiles('DT_PalLongDescriptionText', {
      en: { PAL_LONG_DESC_Sheep: 'Soft \r\nand round.' },
    }),
  );

  const source = getSpeciesSource(new ExportRow('Sheep_Gold', '', { Tribe: 'Sheep' }));

  expect(buildDescription(context, source)).toBe('Soft and round.');
});

it("follows an item's description override", () => {
  const context = createContext(
    createTextTableFiles('DT_ItemDescriptionText_Common', { en: { ITEM_DESC_Hat: 'Warm.' } }),
  );

  const source = getItemSource(
    new ExportRow('Hat_2', '', { OverrideDescription: 'ITEM_DESC_Hat' }),
  );

  expect(buildDescription(context, source)).toBe('Warm.');
});

it("finds a technology's description among the items", () => {
  const context = createContext({
    ...createTextTableFiles('DT_TechnologyDescText_Common'),
    ...createTextTableFiles('DT_ItemDescriptionText_Common', { en: { ITEM_DESC_Hat: 'Warm.' } }),
  });

  const source = getTechnologySource(new ExportRow('Hat', '', { Description: 'ITEM_DESC_Hat' }));

  expect(buildDescription(context, source)).toBe('Warm.');
});

it('adds no key for a description that is a placeholder in English', () => {
  const context = createContext(
    createTextTableFiles('DT_SkillDescText_Common', { en: { ACTION_SKILL_Roll: 'en Text' } }),
  );

  const source = findSkillSource(context, { kind: 'active', id: 'Roll' });

  expect(buildDescription(context, source)).toBeUndefined();
});

it("fills a passive's values from its own and its hidden rows, one effect per line", () => {
  const context = createContext(
    createTextTableFiles('DT_SkillDescText_Common', {
      en: { PASSIVE_Swift: 'Run +{EffectValue1}%\r\nSwim +{Group_Swift_Swim_EffectValue2}%' },
    }),
  );

  const source = findSkillSource(context, { kind: 'passive', id: 'Swift' });

  expect(buildDescription(context, source)).toBe('Run +12.3%\nSwim +40%');
});

describe('a partner skill', () => {
  function buildPartnerDescription(markup: string, language = 'en') {
    const rows = { PAL_FIRST_SPAWN_DESC_Sheep: markup };
    const context = createContext(
      createTextTableFiles('DT_PalFirstActivatedInfoText', { en: rows, ja: rows }),
    );
    const source = findSkillSource(context, { kind: 'partner', id: 'PARTNERSKILL_Sheep' });
    return buildDescription(context, source, language);
  }

  it.each([
    ['Eats <Status_Up>{Passive1_EffectValue1}%</> less.', 'Eats 10% less.'],
    ['Swims {ReferencePassive2_EffectValue2}% faster.', 'Swims 40% faster.'],
    ['Heals {ActiveSkillMainValueByRank} HP.', 'Heals 50 HP.'],
    ['Hides for {ReferenceMsgId_Duration}.', 'Hides for 10 s.'],
    ['Rolls.\r\n{ReferenceMsgId_DamageUp}', 'Rolls.'],
  ])('fills %j from the first rank', (markup, expectedText) => {
    expect(buildPartnerDescription(markup)).toBe(expectedText);
  });

  it('keeps the sign of a reduction in Japanese', () => {
    expect(buildPartnerDescription('{Passive1_EffectValue1}%', 'ja')).toBe('-10%');
  });

  it('names the file and row of an argument that has no value', () => {
    expect(() => buildPartnerDescription('{Passive2_EffectValue1}')).toThrow(
      'DT_PalFirstActivatedInfoText.json, row PAL_FIRST_SPAWN_DESC_Sheep: argument {Passive2_EffectValue1} has no value',
    );
  });
});
