import fc from 'fast-check';

import { bundledPack } from '../../data/bundledPack';
import type { Ingredient, Item, Recipe } from '../../data/schema/item';
import { createPack } from '../../test/packFixtures';
import { getMaterialTotals } from './materialTotals';

function createIngredients(quantities: Record<string, number>): Ingredient[] {
  return Object.entries(quantities).map(([itemId, qty]) => ({ itemId, qty }));
}

function createRecipe(id: string, quantities: Record<string, number>, outputQty = 1): Recipe {
  const ingredients = createIngredients(quantities);
  return { id, outputItemId: id, outputQty, ingredients, workbenchIds: ['WorkBench'] };
}

function createOutputItem({ outputItemId: id }: Recipe): Item {
  return { id, nameKey: id, category: 'material', subtype: 'MaterialIngot', rarity: 0, stats: {} };
}

function createRecipePack(...recipes: Recipe[]) {
  return createPack({ recipes, items: recipes.map(createOutputItem) });
}

const INGOT = createRecipe('Ingot', { Ore: 2 });
const NAILS = createRecipe('Nail', { Ingot: 1 }, 5);
const BOARD = createRecipe('Board', { Wood: 10, Nail: 1 });
const pack = createRecipePack(INGOT, NAILS, BOARD);

it('expands nested recipes into raw materials, largest quantity first', () => {
  const totals = getMaterialTotals(pack, BOARD, 10);

  expect(totals.rawMaterials).toEqual(createIngredients({ Wood: 100, Ore: 4 }));
});

it('rounds the quantity up to whole batches', () => {
  const totals = getMaterialTotals(pack, NAILS, 11);

  expect(totals).toMatchObject({ outputQty: 15, ingredients: [{ itemId: 'Ingot', qty: 3 }] });
});

it('shares one batch of an intermediate between its consumers', () => {
  const totals = getMaterialTotals(pack, createRecipe('Crate', { Nail: 2, Board: 3 }), 1);

  expect(totals.rawMaterials).toEqual(createIngredients({ Wood: 30, Ore: 2 }));
});

it('lists intermediates in crafting order', () => {
  const totals = getMaterialTotals(pack, createRecipe('Crate', { Board: 1, Ingot: 1 }), 1);

  expect(totals.intermediates.map(({ itemId }) => itemId)).toEqual(['Ingot', 'Nail', 'Board']);
});

it('reports the surplus of a partly used batch', () => {
  const totals = getMaterialTotals(pack, BOARD, 2);

  expect(totals.intermediates).toContainEqual({ itemId: 'Nail', qty: 2, surplusQty: 3 });
});

it('expands an item through its first recipe', () => {
  const packWithAlternative = createRecipePack(INGOT, createRecipe('Ingot', { Scrap: 9 }));

  const totals = getMaterialTotals(packWithAlternative, NAILS, 1);

  expect(totals.rawMaterials).toEqual(createIngredients({ Ore: 2 }));
});

describe('with cyclic recipes', () => {
  const largeGem = createRecipe('LargeGem', { SmallGem: 2 });
  const cyclicPack = createRecipePack(largeGem, createRecipe('SmallGem', { LargeGem: 1 }, 2));

  it('does not expand an ingredient back into the target', () => {
    const totals = getMaterialTotals(cyclicPack, largeGem, 3);

    expect(totals.rawMaterials).toEqual(createIngredients({ SmallGem: 6 }));
  });

  it('stops at the recipe that closes a cycle below the target', () => {
    const totals = getMaterialTotals(cyclicPack, createRecipe('Crown', { LargeGem: 1 }), 1);

    expect(totals.rawMaterials).toEqual(createIngredients({ SmallGem: 2 }));
  });
});

it('consumes exactly its raw materials when crafted in order, for any recipe graph', () => {
  const itemIds = fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F');
  const quantities = fc.integer({ min: 1, max: 7 });
  const recipes = fc
    .tuple(itemIds, fc.dictionary(itemIds, quantities, { minKeys: 1, maxKeys: 3 }), quantities)
    .map((fields) => createRecipe(...fields));
  const recipeTables = fc.uniqueArray(recipes, { selector: ({ id }) => id, minLength: 3 });

  const property = fc.property(recipeTables, recipes, quantities, (table, target, quantity) => {
    const totals = getMaterialTotals(createRecipePack(...table), target, quantity);
    const inventory = new Map(totals.rawMaterials.map(({ itemId, qty }) => [itemId, qty]));
    const steps = totals.intermediates.flatMap(({ itemId, qty }) =>
      table.filter(({ id }) => id === itemId).map((recipe) => ({ recipe, qty })),
    );

    for (const { recipe, qty } of steps) {
      inventory.set(recipe.id, consumeIngredients(inventory, recipe, qty));
    }
    consumeIngredients(inventory, target, quantity);

    expect([...inventory.values()]).toEqual([
      ...totals.rawMaterials.map(() => 0),
      ...totals.intermediates.map(({ surplusQty }) => surplusQty),
    ]);
  });

  fc.assert(property, { seed: 3, numRuns: 500 });
});

/** Crafts one batch at a time until `requiredQty` is reached, and returns the quantity made. */
function consumeIngredients(inventory: Map<string, number>, recipe: Recipe, requiredQty: number) {
  let craftedQty = 0;
  while (craftedQty < requiredQty) {
    for (const { itemId, qty } of recipe.ingredients) {
      inventory.set(itemId, (inventory.get(itemId) ?? 0) - qty);
    }
    craftedQty += recipe.outputQty;
  }
  return craftedQty;
}

it.each(['Pal_crystal_S', 'Fiber', 'Money', 'PalUpgradeStone2'])(
  'keeps %s raw although the game has a recipe for it',
  (itemId) => {
    const totals = getMaterialTotals(bundledPack, { ingredients: [{ itemId, qty: 1 }] }, 1);

    expect(totals.rawMaterials).toEqual([{ itemId, qty: 1 }]);
  },
);
