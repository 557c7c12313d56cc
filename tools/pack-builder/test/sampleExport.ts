// A complete export of an invented game with three species, in the real export's layout.
import { ELEMENTS, WORK_TYPES } from '@hatchlore/frontend/constants/game';
import { PNG } from 'pngjs';

import { GAME_SETTINGS_PATH } from '../tables/rules';
import {
  createComboRow,
  createItemRow,
  createMonsterRow,
  createRecipeRow,
  createSpawnerRow,
  createWorldMapRow,
} from './exportRows';
import { createDataTableFile, createTextTableFiles } from './tableFiles';

const EMPTY_TABLE_NAMES = [
  'activeSkills',
  'learnsets',
  'passiveSkills',
  'partnerParameters',
  'partnerActions',
  'itemShops',
  'itemShopSettings',
  'palShops',
] as const;

const ASH_DROP = { ItemId1: 'ASH', Rate1: 100, min1: 1, Max1: 2 };

const creatureFiles = {
  ...createDataTableFile('monsters', {
    Newt: createMonsterRow('Newt', { ZukanIndex: 2 }),
    Moth: createMonsterRow('Moth', { ZukanIndex: 1 }),
    Moth_Ice: createMonsterRow('Moth_Ice', { ZukanIndex: 1, ZukanIndexSuffix: 'B' }),
    Quest_Moth: createMonsterRow('Moth', { ZukanIndex: 1 }),
    Boss_Moth: createMonsterRow('Moth', { IsBoss: true, NamePrefixID: 'TITLE_Moth' }),
  }),
  ...createDataTableFile('combos', {
    1: createComboRow('Moth', 'Newt', 'Moth_Ice'),
    2: createComboRow('Newt', 'Moth', 'Moth_Ice'),
    3: createComboRow('Moth', 'Unreleased', 'Newt'),
  }),
  ...createDataTableFile('drops', {
    1: { CharacterID: 'Moth', Level: 0, ...ASH_DROP },
    2: {
      CharacterID: 'Moth',
      Level: 70,
      ...ASH_DROP,
      ItemId2: 'Brick',
      Rate2: 5,
      min2: 1,
      Max2: 1,
    },
  }),
};

const craftingFiles = {
  ...createDataTableFile('items', {
    Ash: createItemRow(),
    Brick: createItemRow(),
    Relic: createItemRow({ Rank: 99 }),
    DebugItem: createItemRow({ bLegalInGame: false }),
  }),
  ...createDataTableFile('recipes', {
    BrickRecipe: createRecipeRow('Brick', 'ash'),
    RelicRecipe: createRecipeRow('Relic', 'Ash'),
  }),
  ...createDataTableFile('buildObjects', {
    Kiln: { TypeUIDisplay: 'Refining', BlueprintItemID: 'None' },
  }),
  ...createDataTableFile('technologies', {
    Masonry: {
      Name: 'NAME_Masonry',
      LevelCap: 3,
      Cost: 2,
      IsBossTechnology: true,
      UnlockItemRecipes: ['BrickRecipe'],
      UnlockBuildObjects: ['Kiln'],
      RequireTechnology: 'None',
      RequireDefeatTowerBoss: 'EPalBossType::None',
    },
  }),
  'supplement/workbenches.json': JSON.stringify([
    { buildObjectId: 'Kiln', typesA: [], typesB: ['EPalItemTypeB::MaterialOre'], rankMax: 1 },
  ]),
};

const elevationImage = PNG.sync.write(new PNG({ width: 4, height: 4 }));

const worldFiles = {
  ...createDataTableFile('worldMaps', {
    MainMap: createWorldMapRow(0, 100_000),
    Tree: createWorldMapRow(200_000, 300_000),
  }),
  ...createDataTableFile('spawners', {
    1: createSpawnerRow('BOSS_Moth', { OnlyTime: 'Night', LvMin_1: 9, LvMax_1: 7 }),
    2: createSpawnerRow('Moth', {}),
    3: createSpawnerRow('Newt', { OnlyTime: 'Night' }),
    4: createSpawnerRow('Moth_Ice', { Weight: 0 }),
  }),
  ...createDataTableFile('spawnerPlacements', {
    1: {
      SpawnerName: 'green_A',
      PlacementType: 'Field',
      Location: { X: 50_000, Y: 40_000 },
      StaticRadius: 15_000,
    },
  }),
  'supplement/markers.json': '[]',
  'supplement/encounters.json': '[]',
  'supplement/regions.json': '[]',
  'supplement/elevation/MainMap.png': elevationImage,
  'supplement/elevation/Tree.png': elevationImage,
};

const noMatchups = Object.fromEntries(ELEMENTS.map((element) => [element, []]));

const ruleFiles = {
  'export.json': JSON.stringify({ gamePatch: '2.0.0' }),
  'supplement/elements.json': JSON.stringify({
    strongAgainst: noMatchups,
    weakAgainst: noMatchups,
    multiplierByScore: {},
  }),
  [GAME_SETTINGS_PATH]: JSON.stringify([
    {
      Name: 'Default__Settings',
      Properties: {
        CharacterMaxLevel: 50,
        Combi_PassiveInheritNum: [1],
        Combi_PassiveRandomAddNum: [1],
      },
    },
  ]),
  ...createDataTableFile('baseLevels', { 1: { WorkerMaxNum: 5 } }),
};

const enumTexts = Object.fromEntries([
  ...ELEMENTS.map((element) => [`COMMON_ELEMENT_NAME_${element}`, element]),
  ...WORK_TYPES.map((workType) => [`COMMON_WORK_SUITABILITY_${workType}`, workType]),
]);

const textFiles = {
  ...createTextTableFiles('DT_UI_Common_Text_Common', { en: enumTexts }),
  ...createTextTableFiles('DT_PalNameText_Common', {
    en: { PAL_NAME_Moth: 'Moth', PAL_NAME_Moth_Ice: 'Ice Moth', PAL_NAME_Newt: 'Newt' },
    de: { PAL_NAME_Moth: 'Motte', PAL_NAME_Newt: 'Newt' },
  }),
  ...createTextTableFiles('DT_NamePrefixText_Common', { en: { TITLE_Moth: 'Giant' } }),
  ...createTextTableFiles('DT_SkillNameText_Common', {
    en: { PARTNERSKILL_Moth: 'Glow', PARTNERSKILL_Moth_Ice: 'Chill', PARTNERSKILL_Newt: 'Dive' },
  }),
  ...createTextTableFiles('DT_PalFirstActivatedInfoText'),
  ...createTextTableFiles('DT_ItemNameText_Common', {
    en: { ITEM_NAME_Ash: 'Ash', ITEM_NAME_Brick: 'Brick', ITEM_NAME_Relic: 'Relic' },
  }),
  ...createTextTableFiles('DT_MapObjectNameText_Common', { en: { MAPOBJECT_NAME_Kiln: 'Kiln' } }),
  ...createTextTableFiles('DT_TechnologyNameText_Common', { en: { NAME_Masonry: 'Masonry' } }),
};

export const SAMPLE_EXPORT_FILES: Record<string, string | Uint8Array> = Object.assign(
  { ...creatureFiles, ...craftingFiles, ...worldFiles, ...ruleFiles, ...textFiles },
  ...EMPTY_TABLE_NAMES.map((name) => createDataTableFile(name, {})),
);
