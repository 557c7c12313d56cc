// Walks every item, structure and technology through the lookups and labels of its detail screen.
// A lookup throws on a broken link.
import { ITEM_STAT_NAMES } from '../../constants/game';
import { bundledPack as pack } from '../../data/bundledPack';
import { createGameTexts, type NamedRecord } from '../../data/gameTexts';
import { getRecord } from '../../data/records';
import type { Item, Recipe } from '../../data/schema/item';
import type { Structure, Technology } from '../../data/schema/technology';
import { createI18n } from '../../locales/i18n';
import { getDropSummary } from '../catalog/creatureLabels';
import { getItemSummary, getQuantityLabel } from '../catalog/itemLabels';
import {
  findProductsByIngredient,
  findProductsBySchematic,
  findProductsByWorkbench,
} from '../catalog/products';
import { getRewardSummary, getTechnologySummary } from '../catalog/technologyLabels';
import { findDropSources, findOffers, findRecipes } from '../items/itemSources';
import { getMaterialTotals } from '../items/materialTotals';
import { SEARCH_KINDS, type SearchKind, searchPack } from './globalSearch';

/** A text key, an id, an enum member, a template argument, a missing value or an empty label. */
const RAW_TEXT = /^[a-z]+\.\w|_|::|[{}]|undefined|NaN|^$/;

const texts = createGameTexts(pack, 'en');
const { t } = createI18n('en');

function findName(tableName: SearchKind, id: string | undefined) {
  return id && texts.getName(getRecord(pack, tableName, id));
}

function getRowName({ record }: { record: NamedRecord }) {
  return texts.getName(record);
}

function listCraftingLabels(target: Recipe | Structure) {
  const { ingredients, intermediates, rawMaterials } = getMaterialTotals(pack, target, 1);
  const materials = [...ingredients, ...intermediates, ...rawMaterials];
  return [
    ...materials.flatMap(({ itemId, qty }) => [
      findName('items', itemId),
      getQuantityLabel(t, qty),
    ]),
    findName('items', target.schematicItemId),
  ];
}

function listRecipeLabels(recipe: Recipe) {
  return [
    ...listCraftingLabels(recipe),
    ...recipe.workbenchIds.map((id) => findName('structures', id)),
    findName('technologies', recipe.techId),
  ];
}

function listItemLabels(item: Item) {
  const statNames = ITEM_STAT_NAMES.filter((statName) => statName in item.stats);
  const dropSources = findDropSources(pack, item.id);
  return [
    texts.getName(item),
    getItemSummary(t, item),
    findName('skills', item.taughtSkillId),
    findName('skills', item.implantSkillId),
    ...statNames.map((statName) => t(`items.stats.${statName}`)),
    ...findRecipes(pack, item.id).flatMap(listRecipeLabels),
    ...dropSources.flatMap((source) => [getRowName(source), getDropSummary(t, source.drop)]),
    ...findOffers(pack, item.id).map((offer) => texts.getName(offer.currency)),
    ...findProductsByIngredient(pack, item.id).map(getRowName),
    ...findProductsBySchematic(pack, item.id).map(getRowName),
  ];
}

function listStructureLabels(structure: Structure) {
  return [
    texts.getName(structure),
    ...listCraftingLabels(structure),
    ...findProductsByWorkbench(pack, structure.id).map(getRowName),
  ];
}

function listTechnologyLabels(technology: Technology) {
  return [
    texts.getName(technology),
    getTechnologySummary(t, technology),
    getRewardSummary(t, pack, texts, technology),
    findName('technologies', technology.requiredTechId),
    findName('encounters', technology.requiredEncounterId),
  ];
}

function findRawTexts(labels: (string | undefined)[]) {
  const details = labels.flatMap((label) => label?.split(' · ') ?? []);
  return details.filter((detail) => RAW_TEXT.test(detail));
}

it('labels and links every item', () => {
  expect(findRawTexts(pack.getTable('items').flatMap(listItemLabels))).toEqual([]);
});

it('labels and links every structure', () => {
  expect(findRawTexts(pack.getTable('structures').flatMap(listStructureLabels))).toEqual([]);
});

it('labels and links every technology', () => {
  expect(findRawTexts(pack.getTable('technologies').flatMap(listTechnologyLabels))).toEqual([]);
});

it('links every schematic to something that it unlocks', () => {
  const schematics = pack.getTable('items').filter((item) => item.category === 'schematic');

  const unlinkedSchematics = schematics.filter(
    ({ id }) => findProductsBySchematic(pack, id).length === 0,
  );

  expect(unlinkedSchematics).toEqual([]);
});

it.each(SEARCH_KINDS)('finds every record of %s by its name', (kind) => {
  const missingRecords = pack.getTable(kind).filter((record) => {
    const groups = searchPack(pack, texts, texts.getName(record));
    return !groups.some((group) => group.records.includes(record));
  });

  expect(missingRecords).toEqual([]);
});
