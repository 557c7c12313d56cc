import { uniqBy } from 'es-toolkit';

import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Ingredient, Recipe } from '../../data/schema/item';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';

/** Players gather these. Their recipes only recycle or convert, as from spheres to Paldium. */
const GATHERED_SUBTYPES = new Set([
  'MaterialMonster',
  'MaterialOre',
  'MaterialStone',
  'MaterialWood',
  'Money',
]);

/** A recipe, or a structure, which has no output item and is built one at a time. */
export type Craftable = {
  ingredients: readonly Ingredient[];
  outputItemId?: string;
  outputQty?: number;
};

export type Intermediate = Ingredient & {
  /** The part of the last batch that `qty` does not use. */
  surplusQty: number;
};

export type MaterialTotals = {
  /** The requested quantity, rounded up to whole batches. */
  outputQty: number;
  ingredients: Ingredient[];
  /** In crafting order: each one needs only raw materials and earlier intermediates. */
  intermediates: Intermediate[];
  /** Largest quantity first. */
  rawMaterials: Ingredient[];
};

const getFirstRecipeByItemId = memoizeByIdentity((pack: PackSource) => {
  const recipes = uniqBy(pack.getTable('recipes'), (recipe) => recipe.outputItemId);
  return new Map(recipes.map((recipe) => [recipe.outputItemId, recipe]));
});

/** Returns the recipe that the totals expand an ingredient through, or undefined if it is raw. */
function findDefaultRecipe(pack: PackSource, itemId: string): Recipe | undefined {
  const recipe = getFirstRecipeByItemId(pack).get(itemId);
  if (!recipe || GATHERED_SUBTYPES.has(getRecord(pack, 'items', itemId).subtype)) {
    return undefined;
  }
  return recipe;
}

/**
 * Returns the recipes of the intermediates in topological order, consumers first. A recipe that
 * would close a cycle is left out, so that its output counts as a raw material.
 */
function sortIntermediateRecipes(pack: PackSource, target: Craftable): Recipe[] {
  const visitedItemIds = new Set([target.outputItemId]);
  const ancestorItemIds = new Set([target.outputItemId]);
  const postOrderRecipes: Recipe[] = [];

  function visitIngredient({ itemId }: Ingredient): void {
    const recipe = findDefaultRecipe(pack, itemId);
    if (!recipe || visitedItemIds.has(itemId)) {
      return;
    }
    visitedItemIds.add(itemId);
    ancestorItemIds.add(itemId);
    const closesCycle = recipe.ingredients.some((input) => ancestorItemIds.has(input.itemId));
    if (!closesCycle) {
      recipe.ingredients.forEach(visitIngredient);
      postOrderRecipes.push(recipe);
    }
    ancestorItemIds.delete(itemId);
  }

  target.ingredients.forEach(visitIngredient);
  return postOrderRecipes.reverse();
}

function scaleToWholeBatches(
  { ingredients, outputQty = 1 }: Craftable,
  quantity: number,
): Pick<MaterialTotals, 'outputQty' | 'ingredients'> {
  const batchCount = Math.ceil(quantity / outputQty);
  return {
    outputQty: batchCount * outputQty,
    ingredients: ingredients.map(({ itemId, qty }) => ({ itemId, qty: batchCount * qty })),
  };
}

function addDemand(demandByItemId: Map<string, number>, ingredients: readonly Ingredient[]): void {
  for (const { itemId, qty } of ingredients) {
    demandByItemId.set(itemId, (demandByItemId.get(itemId) ?? 0) + qty);
  }
}

/** The demand for a shared intermediate is summed over its consumers before it is rounded up. */
export function getMaterialTotals(
  pack: PackSource,
  target: Craftable,
  quantity: number,
): MaterialTotals {
  const targetBatches = scaleToWholeBatches(target, quantity);
  const demandByItemId = new Map<string, number>();
  const intermediates: Intermediate[] = [];
  addDemand(demandByItemId, targetBatches.ingredients);

  for (const recipe of sortIntermediateRecipes(pack, target)) {
    const itemId = recipe.outputItemId;
    const qty = demandByItemId.get(itemId) ?? 0;
    const batches = scaleToWholeBatches(recipe, qty);
    demandByItemId.delete(itemId);
    addDemand(demandByItemId, batches.ingredients);
    intermediates.push({ itemId, qty, surplusQty: batches.outputQty - qty });
  }

  const rawMaterials = Array.from(demandByItemId, ([itemId, qty]) => ({ itemId, qty }));
  return {
    ...targetBatches,
    intermediates: intermediates.reverse(),
    rawMaterials: rawMaterials.sort((first, second) => second.qty - first.qty),
  };
}
