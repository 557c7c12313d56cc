import {
  ITEM_STAT_NAMES,
  type ItemCategory,
  type ItemStatName,
} from '@hatchlore/frontend/constants/game';
import type { Item } from '@hatchlore/frontend/data/schema/item';
import type { Skill } from '@hatchlore/frontend/data/schema/skill';
import { compact, sortBy } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import { ExportError } from '../export/ExportError';
import type { ExportRow } from '../export/ExportRow';
import { getItemNameReference } from '../text/ExportTexts';
import { readEffects } from './effects';
import { isLegalItem } from './itemReferences';
import { createActiveSkillResolver } from './learnsets';

const CATEGORY_BY_TYPE: Record<string, ItemCategory> = {
  Weapon: 'weapon',
  Ammo: 'ammo',
  SpecialWeapon: 'sphere',
  CaptureItemModifier: 'sphere',
  Armor: 'armor',
  Accessory: 'accessory',
  Glider: 'glider',
  Material: 'material',
  Consume: 'consumable',
  Food: 'food',
  Essential: 'keyItem',
  Blueprint: 'schematic',
};

const STAT_COLUMNS: Record<ItemStatName, string> = {
  attack: 'PhysicalAttackValue',
  defense: 'PhysicalDefenseValue',
  hp: 'HPValue',
  shield: 'ShieldValue',
  durability: 'Durability',
  magazineSize: 'MagazineSize',
  nutrition: 'RestoreSatiety',
  sanity: 'RestoreSanity',
  healing: 'RestoreHealth',
  weight: 'Weight',
  price: 'Price',
};

const PASSIVE_COLUMNS = [
  'PassiveSkillName',
  'PassiveSkillName2',
  'PassiveSkillName3',
  'PassiveSkillName4',
];

const IMPLANT_ITEM_ID = /^PalPassiveSkillChange_(?:Consumable_)?(.+)$/;

function readCategory(row: ExportRow): ItemCategory {
  const itemType = row.getString('TypeA');
  const category = CATEGORY_BY_TYPE[itemType];
  if (!category) {
    throw new ExportError(row.location, `TypeA "${itemType}" has no entry in CATEGORY_BY_TYPE`);
  }
  return category;
}

function readStats(row: ExportRow): Item['stats'] {
  const entries = ITEM_STAT_NAMES.map((statName) => [
    statName,
    row.getNumber(STAT_COLUMNS[statName]),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== 0));
}

/** No column names the passive of an implant, but the item id ends with all or part of its id. */
function findImplantSkillId(itemId: string, skills: readonly Skill[]): string | undefined {
  const idSuffix = IMPLANT_ITEM_ID.exec(itemId)?.[1];
  if (idSuffix === undefined) {
    return undefined;
  }
  const passiveIds = skills.filter(({ kind }) => kind === 'passive').map(({ id }) => id);
  return passiveIds.includes(idSuffix)
    ? idSuffix
    : passiveIds.find((id) => id.endsWith(`_${idSuffix}`));
}

/** Builds the obtainable items, in the order of the game's inventory. */
export function buildItems(
  { gameExport, locales }: BuildContext,
  skills: readonly Skill[],
): Item[] {
  const passiveSkills = gameExport.getTable('passiveSkills');
  const resolveSkillId = createActiveSkillResolver(gameExport, skills);
  const rows = sortBy(gameExport.getTable('items').rows.filter(isLegalItem), [
    (row) => row.getNumber('SortId'),
  ]);

  return rows.map((row) => {
    const passiveRows = compact(
      PASSIVE_COLUMNS.map((column) => passiveSkills.findReferencedRow(row, column)),
    );
    const effects = passiveRows.flatMap(readEffects);
    return {
      id: row.key,
      nameKey: locales.addText(`item.${row.key}`, getItemNameReference(row), row.location),
      category: readCategory(row),
      subtype: row.getString('TypeB'),
      rarity: row.getNumber('Rarity'),
      stats: readStats(row),
      effects: effects.length > 0 ? effects : undefined,
      taughtSkillId: resolveSkillId(row),
      implantSkillId: findImplantSkillId(row.key, skills),
    };
  });
}
