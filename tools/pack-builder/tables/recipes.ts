import type { Recipe } from '@hatchlore/frontend/data/schema/item';
import { sortBy } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';
import { findLegalItemId, isLegalItem, readIngredients } from './itemReferences';

type Workbench = { id: string; typesA: string[]; typesB: string[]; maxRank: number };

function readWorkbenches(gameExport: GameExport): Workbench[] {
  const buildObjects = gameExport.getTable('buildObjects');
  const workbenches = gameExport
    .readRecords('supplement/workbenches.json', 'buildObjectId')
    .rows.map((row) => ({
      id: buildObjects.getRow(row.key, row).key,
      typesA: row.getStrings('typesA'),
      typesB: row.getStrings('typesB'),
      maxRank: row.getNumber('rankMax'),
    }));
  return sortBy(workbenches, ['maxRank']);
}

function canCraftItem({ typesA, typesB, maxRank }: Workbench, itemRow: ExportRow): boolean {
  return (
    (typesA.length === 0 || typesA.includes(itemRow.getString('TypeA'))) &&
    typesB.includes(itemRow.getString('TypeB')) &&
    itemRow.getNumber('Rank') <= maxRank
  );
}

function indexTechIdsByRecipe(gameExport: GameExport): Map<string, string> {
  const entries = gameExport
    .getTable('technologies')
    .rows.flatMap((row) =>
      row
        .getStrings('UnlockItemRecipes')
        .map((recipeId) => [recipeId.toLowerCase(), row.key] as const),
    );
  return new Map(entries);
}

/** Builds the recipes that have an obtainable product and at least one workbench. */
export function buildRecipes({ gameExport }: BuildContext): Recipe[] {
  const items = gameExport.getTable('items');
  const workbenches = readWorkbenches(gameExport);
  const techIdsByRecipe = indexTechIdsByRecipe(gameExport);

  return gameExport.getTable('recipes').rows.flatMap((row): Recipe[] => {
    const productRow = items.getRow(row.getString('Product_Id'), row);
    const workbenchIds = workbenches
      .filter((workbench) => canCraftItem(workbench, productRow))
      .map(({ id }) => id);
    if (!isLegalItem(productRow) || workbenchIds.length === 0) {
      return [];
    }
    return [
      {
        id: row.key,
        outputItemId: productRow.key,
        outputQty: row.getNumber('Product_Count'),
        ingredients: readIngredients(gameExport, row),
        workbenchIds,
        techId: techIdsByRecipe.get(row.key.toLowerCase()),
        schematicItemId: findLegalItemId(gameExport, row, 'UnlockItemID'),
      },
    ];
  });
}
