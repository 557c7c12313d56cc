import { uniqBy } from 'es-toolkit';

import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Ingredient, Item, Recipe } from '../../data/schema/item';
import type { Structure } from '../../data/schema/technology';

/** Something that players craft or build. */
export type Product = {
  record: Item | Structure;
  /** In a "used in" list, the quantity of the ingredient that one batch needs. */
  ingredientQty?: number;
};

export function isItem(record: Item | Structure): record is Item {
  return 'category' in record;
}

/** Returns each item that a matching recipe makes, once, and then each matching structure. */
function findProducts(
  pack: PackSource,
  isMatch: (source: Recipe | Structure) => boolean,
): { record: Item | Structure; ingredients: Ingredient[] }[] {
  const recipes = uniqBy(pack.getTable('recipes').filter(isMatch), (recipe) => recipe.outputItemId);
  const structures = pack.getTable('structures').filter(isMatch);
  return [
    ...recipes.map(({ outputItemId, ingredients }) => ({
      record: getRecord(pack, 'items', outputItemId),
      ingredients,
    })),
    ...structures.map((structure) => ({ record: structure, ingredients: structure.ingredients })),
  ];
}

export function findProductsByIngredient(pack: PackSource, itemId: string): Product[] {
  const isIngredient = (ingredient: Ingredient): boolean => ingredient.itemId === itemId;
  const products = findProducts(pack, (source) => source.ingredients.some(isIngredient));
  return products.map(({ record, ingredients }) => ({
    record,
    ingredientQty: ingredients.find(isIngredient)?.qty,
  }));
}

export function findProductsBySchematic(pack: PackSource, itemId: string): Product[] {
  return findProducts(pack, (source) => source.schematicItemId === itemId);
}

export function findProductsByWorkbench(pack: PackSource, structureId: string): Product[] {
  return findProducts(
    pack,
    (source) => 'workbenchIds' in source && source.workbenchIds.includes(structureId),
  );
}
