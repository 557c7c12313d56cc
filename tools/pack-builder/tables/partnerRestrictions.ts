import { ELEMENTS, WORK_TYPES } from '@hatchlore/frontend/constants/game';
import { getWorkNameKey } from '@hatchlore/frontend/data/gameTexts';
import type { Effect } from '@hatchlore/frontend/data/schema/skill';
import { compact } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import type { ExportTable } from '../export/ExportTable';
import { isLegalItem } from './itemReferences';

type Restriction = Partial<Effect>;

/** Other types can have leftover item parameters, which their descriptions do not mention. */
const ITEM_EFFECT_TYPES = [
  'AttackSpeedUp',
  'CollectItemDrop',
  'DamageRateByEquippedWeapon',
  'DamageUp_LastBullet',
  'EquipmentDurabilityRate',
  'GainItemDrop',
  'ItemWeightReduction',
];

/** The targets of a passive that `AssignOthers` gives to every party member. */
const PARTY_TARGETS: Record<string, string> = {
  ToSelf: 'ToParty',
  ToSelfAndTrainer: 'ToPartyAndTrainer',
};

function findRows(table: ExportTable, keys: readonly string[]): ExportRow[] {
  return compact(keys.map((key) => table.findRow(key)));
}

function listKeysIfAny(rows: readonly ExportRow[]): string[] | undefined {
  return rows.length > 0 ? rows.map((row) => row.key) : undefined;
}

/** Reads a column that holds row handles: `[{ "Key": "Wool" }]`. */
export function readRowKeys(row: ExportRow, column: string): string[] {
  return row.getStructs(column).map((handle) => handle.getString('Key'));
}

/** Returns the ids of the obtainable items among `keys`, or undefined if there are none. */
export function resolveItemIds(
  { gameExport }: BuildContext,
  keys: readonly string[],
): string[] | undefined {
  return listKeysIfAny(findRows(gameExport.getTable('items'), keys).filter(isLegalItem));
}

function readSpeciesIds(
  { species }: BuildContext,
  row: ExportRow,
  column: string,
): string[] | undefined {
  return listKeysIfAny(findRows(species, row.getStrings(column)));
}

function readItemType(itemParameters: ExportRow): string | undefined {
  const weaponType = itemParameters.getBoolean('bMeleeOnly')
    ? 'Melee'
    : itemParameters.getStrings('WeaponTypes')[0];
  if (weaponType) {
    return `Weapon${weaponType}`;
  }
  return itemParameters.findString('ItemTypeB') ?? itemParameters.findString('ItemTypeA');
}

function readItemRestriction(context: BuildContext, parameters: ExportRow): Restriction {
  const itemParameters = parameters.getStruct('ItemParam');
  return {
    itemType: readItemType(itemParameters),
    itemIds: resolveItemIds(context, readRowKeys(itemParameters, 'ItemIds')),
  };
}

function readWorkRestriction({ gameExport }: BuildContext, parameters: ExportRow): Restriction {
  // The column also has subtypes, such as Watering_Farm.
  const workType = WORK_TYPES.find((id) => parameters.getString('WorkType').startsWith(id));
  if (workType) {
    return { type: 'WorkTypeSpeed', subjectKey: getWorkNameKey(workType) };
  }
  const structureKeys = readRowKeys(parameters, 'MapObjectId');
  const structureRows = findRows(gameExport.getTable('buildObjects'), structureKeys);
  return { structureIds: listKeysIfAny(structureRows) };
}

function readCreatureRestriction(context: BuildContext, parameters: ExportRow): Restriction {
  const party = parameters.getStruct('OtherOtomoConditionParam');
  const elements = ELEMENTS.filter((id) => party.getStrings('TargetElementTypes').includes(id));
  const memberIds = readSpeciesIds(context, party, 'PalTribeIds');
  const coworkerIds = readSpeciesIds(context, parameters, 'PalTribeIds');
  const targetIds = readSpeciesIds(context, parameters.getStruct('TriggerParam'), 'TargetTribeIds');

  if (elements.length > 0) {
    return { condition: 'PerPartyElement', elements };
  }
  if (memberIds) {
    return { condition: 'PerPartySpecies', creatureIds: memberIds };
  }
  if (coworkerIds) {
    return { condition: 'WithSpecies', creatureIds: coworkerIds };
  }
  return targetIds ? { target: 'ToSpecies', creatureIds: targetIds } : {};
}

function readTarget({ target }: Effect, passiveRow: ExportRow, parameters: ExportRow): Restriction {
  const element = passiveRow.findEnum('TargetElementType', ELEMENTS);
  if (element) {
    return { target: 'ToElement', elements: [element] };
  }
  if (parameters.getBoolean('AssignOthers')) {
    return { target: PARTY_TARGETS[target] ?? target };
  }
  const isOwnerExcluded = target === 'ToBaseCampPal' && parameters.getBoolean('bNotAssignSelf');
  return isOwnerExcluded ? { target: 'ToOtherBaseCampPal' } : {};
}

/** Applies the `Parameters` that a partner skill attaches to `passiveRow` to one of its effects. */
export function applyRestrictions(
  context: BuildContext,
  effect: Effect,
  passiveRow: ExportRow,
  parameters: ExportRow,
): Effect {
  return {
    ...effect,
    ...readTarget(effect, passiveRow, parameters),
    ...readCreatureRestriction(context, parameters),
    ...readWorkRestriction(context, parameters),
    ...(ITEM_EFFECT_TYPES.includes(effect.type) && readItemRestriction(context, parameters)),
  };
}
