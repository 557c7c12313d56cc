import type { Ingredient } from '@hatchlore/frontend/data/schema/item';

import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';

export function isLegalItem(itemRow: ExportRow): boolean {
  return itemRow.getBoolean('bLegalInGame');
}

/** Resolves an item column. Returns undefined if it is null or names an unobtainable item. */
export function findLegalItemId(
  gameExport: GameExport,
  referrer: ExportRow,
  column: string,
): string | undefined {
  const itemRow = gameExport.getTable('items').findReferencedRow(referrer, column);
  return itemRow && isLegalItem(itemRow) ? itemRow.key : undefined;
}

/** Reads the material slots of a recipe or build object. */
export function readIngredients(gameExport: GameExport, row: ExportRow): Ingredient[] {
  const items = gameExport.getTable('items');
  return row
    .listFilledSlots((slot) => `Material${slot}_Id`)
    .map((slot) => ({
      itemId: items.getRow(row.getString(`Material${slot}_Id`), row).key,
      qty: row.getNumber(`Material${slot}_Count`),
    }))
    .filter((ingredient) => ingredient.qty > 0);
}
