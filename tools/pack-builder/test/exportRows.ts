import { WORK_TYPES } from '@hatchlore/frontend/constants/game';

type Columns = Record<string, unknown>;

function fillColumns(columns: string[], value: unknown): Columns {
  return Object.fromEntries(columns.map((column) => [column, value]));
}

export function createMonsterRow(tribe: string, columns: object): Columns {
  return {
    ...fillColumns(['IsBoss', 'IsTowerBoss', 'IsRaidBoss', 'IgnoreCombi', 'Nocturnal'], false),
    ...fillColumns(['OverrideNameTextID', 'OverridePartnerSkillNameTextID'], 'None'),
    ...fillColumns(['NamePrefixID', 'ZukanIndexSuffix', 'ElementType2'], 'None'),
    ...fillColumns(['Hp', 'ShotAttack', 'Defense', 'RunSpeed', 'MaleProbability'], 50),
    ...fillColumns(['Rarity', 'FoodAmount', 'CombiRank', 'CombiDuplicatePriority'], 1),
    ...fillColumns(
      WORK_TYPES.map((workType) => `WorkSuitability_${workType}`),
      0,
    ),
    Tribe: `EPalTribeID::${tribe}`,
    OverridePartnerSkillDescTextID: 'None',
    ZukanIndex: -1,
    Size: 'EPalSizeType::S',
    ElementType1: 'EPalElementType::Fire',
    ...columns,
  };
}

export function createItemRow(columns: object = {}): Columns {
  return {
    ...fillColumns(['OverrideName', 'WazaID', 'PassiveSkillName'], 'None'),
    ...fillColumns(['PassiveSkillName2', 'PassiveSkillName3', 'PassiveSkillName4'], 'None'),
    ...fillColumns(['PhysicalAttackValue', 'PhysicalDefenseValue', 'HPValue', 'ShieldValue'], 0),
    ...fillColumns(['RestoreSatiety', 'RestoreSanity', 'RestoreHealth', 'MagazineSize'], 0),
    ...fillColumns(['Durability', 'Weight', 'Price', 'Rarity', 'Rank', 'SortId'], 0),
    bLegalInGame: true,
    TypeA: 'EPalItemTypeA::Material',
    TypeB: 'EPalItemTypeB::MaterialOre',
    ...columns,
  };
}

export function createRecipeRow(productId: string, materialId: string): Columns {
  return {
    Product_Id: productId,
    Product_Count: 1,
    UnlockItemID: 'None',
    Material1_Id: materialId,
    Material1_Count: 2,
  };
}

export function createComboRow(parentA: string, parentB: string, child: string): Columns {
  return {
    ParentTribeA: parentA,
    ParentTribeB: parentB,
    ParentGenderA: 'None',
    ParentGenderB: 'None',
    ChildCharacterID: child,
  };
}

export function createSpawnerRow(monsterId: string, columns: object): Columns {
  return {
    SpawnerName: 'green_A',
    Weight: 1,
    OnlyTime: 'Undefined',
    Pal_1: monsterId,
    LvMin_1: 5,
    LvMax_1: 6,
    ...columns,
  };
}

export function createWorldMapRow(min: number, max: number): Columns {
  return {
    landScapeRealPositionMin: { X: min, Y: min },
    landScapeRealPositionMax: { X: max, Y: max },
  };
}
