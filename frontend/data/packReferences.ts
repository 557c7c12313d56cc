import { ELEMENTS, WORK_TYPES } from '../constants/game';
import { getElementNameKey, getWorkNameKey } from './gameTexts';
import type { Marker } from './schema/map';
import type { Pack, PackTables, TextTable } from './schema/pack';
import type { Effect, RankedEffect } from './schema/skill';

const TARGET_TABLES = [
  'creatures',
  'skills',
  'items',
  'structures',
  'technologies',
  'encounters',
  'markers',
  'shops',
] as const;
type Target = (typeof TARGET_TABLES)[number] | 'texts';

/** The ids that one record names, by the table that must contain them. */
type References = { [Name in Target]?: (string | undefined)[] };
type ReferenceEntry = [source: string, references: References];
type IdsByTarget = ReadonlyMap<string, ReadonlySet<string>>;

function listMarkerReferences({ type, refId, nameKey }: Marker): References {
  switch (type) {
    case 'resource':
      return { texts: [nameKey], items: [refId] };
    case 'merchant':
      return { texts: [nameKey], shops: [refId] };
    default:
      return { texts: [nameKey], creatures: [refId] };
  }
}

function listEffectReferences(effects: readonly (Effect | RankedEffect)[]): References {
  return {
    texts: effects.map((effect) => effect.subjectKey),
    skills: effects.map((effect) => effect.skillId),
    creatures: effects.flatMap((effect) => effect.creatureIds),
    items: effects.flatMap((effect) => effect.itemIds),
    structures: effects.flatMap((effect) => effect.structureIds),
  };
}

function* listCatalogReferences(tables: PackTables): Generator<ReferenceEntry> {
  yield [
    'rules',
    { texts: [...ELEMENTS.map(getElementNameKey), ...WORK_TYPES.map(getWorkNameKey)] },
  ];
  for (const creature of tables.creatures) {
    const activeSkillIds = creature.activeSkills.map(({ skillId }) => skillId);
    yield [
      `creature "${creature.id}"`,
      {
        texts: [creature.nameKey, creature.descKey],
        creatures: [creature.variantOf],
        items: creature.drops.map(({ itemId }) => itemId),
        skills: [creature.partnerSkillId, ...creature.passiveIds, ...activeSkillIds],
      },
    ];
  }
  for (const skill of tables.skills) {
    const gearItemId = skill.kind === 'partner' ? skill.gearItemId : undefined;
    yield [`skill "${skill.id}"`, { texts: [skill.nameKey, skill.descKey], items: [gearItemId] }];
    yield [`an effect of skill "${skill.id}"`, listEffectReferences(skill.effects)];
  }
  for (const item of tables.items) {
    yield [
      `item "${item.id}"`,
      { texts: [item.nameKey, item.descKey], skills: [item.taughtSkillId, item.implantSkillId] },
    ];
    if (item.effects) {
      yield [`an effect of item "${item.id}"`, listEffectReferences(item.effects)];
    }
  }
}

function* listCraftingReferences(tables: PackTables): Generator<ReferenceEntry> {
  for (const recipe of tables.recipes) {
    const ingredientIds = recipe.ingredients.map(({ itemId }) => itemId);
    yield [
      `recipe "${recipe.id}"`,
      {
        items: [recipe.outputItemId, recipe.schematicItemId, ...ingredientIds],
        structures: recipe.workbenchIds,
        technologies: [recipe.techId],
      },
    ];
  }
  for (const { id, nameKey, ingredients, schematicItemId } of tables.structures) {
    yield [
      `structure "${id}"`,
      { texts: [nameKey], items: [schematicItemId, ...ingredients.map(({ itemId }) => itemId)] },
    ];
  }
  for (const technology of tables.technologies) {
    yield [
      `technology "${technology.id}"`,
      {
        texts: [technology.nameKey, technology.descKey],
        items: technology.rewardIds,
        structures: technology.rewardStructureIds,
        technologies: [technology.requiredTechId],
        encounters: [technology.requiredEncounterId],
      },
    ];
  }
}

function* listWorldReferences(tables: PackTables): Generator<ReferenceEntry> {
  for (const encounter of tables.encounters) {
    const { bossCreatureId, hardMode, additionalCreatureIds } = encounter;
    yield [
      `encounter "${encounter.id}"`,
      {
        texts: [encounter.nameKey],
        creatures: [bossCreatureId, hardMode?.bossCreatureId, ...additionalCreatureIds],
        markers: [encounter.markerId],
      },
    ];
  }
  for (const marker of tables.markers) {
    yield [`marker "${marker.id}"`, listMarkerReferences(marker)];
  }
  for (const region of tables.regions) {
    yield [`region "${region.id}"`, { texts: [region.nameKey] }];
  }
  for (const { name, creatures } of tables.spawners) {
    yield [`spawner "${name}"`, { creatures: creatures.map(({ creatureId }) => creatureId) }];
  }
  for (const { markerId, creatures, bosses } of tables.dungeons) {
    const creatureIds = [...creatures, ...bosses].map(({ creatureId }) => creatureId);
    yield [`dungeon "${markerId}"`, { markers: [markerId], creatures: creatureIds }];
  }
  for (const shop of tables.shops) {
    if (shop.kind === 'palShop') {
      yield [`shop "${shop.id}"`, { creatures: shop.creatureIds }];
    } else {
      const productIds = shop.products.map(({ itemId }) => itemId);
      yield [`shop "${shop.id}"`, { items: [shop.currencyItemId, ...productIds] }];
    }
  }
}

export function* listReferences(tables: PackTables): Generator<ReferenceEntry> {
  yield* listCatalogReferences(tables);
  yield* listCraftingReferences(tables);
  yield* listWorldReferences(tables);
}

function collectUniqueIds(tableName: string, records: readonly { id: string }[]): Set<string> {
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) {
      throw new Error(`table "${tableName}" has two records with id "${id}"`);
    }
    ids.add(id);
  }
  return ids;
}

/** Returns every id and text key that a record may name. Throws if an id is duplicated. */
export function collectTargetIds(tables: PackTables, englishTexts: TextTable): IdsByTarget {
  const idsByTarget = new Map([['texts', new Set(Object.keys(englishTexts))]]);
  for (const tableName of TARGET_TABLES) {
    idsByTarget.set(tableName, collectUniqueIds(tableName, tables[tableName]));
  }
  return idsByTarget;
}

export function assertEntryResolves(
  [source, references]: ReferenceEntry,
  idsByTarget: IdsByTarget,
): void {
  for (const [target, ids] of Object.entries(references)) {
    const missingId = ids.find((id) => id !== undefined && !idsByTarget.get(target)?.has(id));
    if (missingId !== undefined) {
      throw new Error(`${source} refers to "${missingId}", which is not in ${target}`);
    }
  }
}

/** Throws if an id is duplicated, or if a record names an id or text key that the pack lacks. */
export function assertReferencesResolve({ tables, locales }: Pack): void {
  const idsByTarget = collectTargetIds(tables, locales.en);
  for (const entry of listReferences(tables)) {
    assertEntryResolves(entry, idsByTarget);
  }
}
