import type { Marker, Shop } from '@hatchlore/frontend/data/schema/map';
import { compact, uniq } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import { isLegalItem } from './itemReferences';
import { findSpeciesRow } from './monsterRows';

const DEFAULT_CURRENCY_ITEM_ID = 'Money';

function buildItemShop({ gameExport }: BuildContext, row: ExportRow): Shop {
  const items = gameExport.getTable('items');
  const settingsRow = gameExport.getTable('itemShopSettings').findRow(row.key);
  const currencyRow = settingsRow && items.findReferencedRow(settingsRow, 'CurrencyItemID');

  const products = row.getStructs('productDataArray').flatMap((product) => {
    const itemRow = items.getRow(product.getString('StaticItemId'), product);
    const overridePrice = product.getNumber('OverridePrice');
    const price = overridePrice > 0 ? overridePrice : itemRow.getNumber('Price');
    return isLegalItem(itemRow)
      ? [{ itemId: itemRow.key, qty: product.getNumber('ProductNum'), price }]
      : [];
  });
  return {
    id: row.key,
    kind: 'itemShop',
    currencyItemId: currencyRow?.key ?? DEFAULT_CURRENCY_ITEM_ID,
    products,
  };
}

function buildPalShop({ species }: BuildContext, row: ExportRow): Shop {
  const speciesRows = row
    .getStructs('CharacterIDArray')
    .map((entry) => findSpeciesRow(species, entry.getString('Key')));
  return {
    id: row.key,
    kind: 'palShop',
    creatureIds: uniq(compact(speciesRows)).map(({ key }) => key),
    minLevel: row.getNumber('MinCharacterLevel'),
    maxLevel: row.getNumber('MaxCharacterLevel'),
  };
}

/** Builds the stock of every merchant on the map. */
export function buildShops(context: BuildContext, markers: readonly Marker[]): Shop[] {
  const { gameExport } = context;
  const hasMerchant = (row: ExportRow, kind: Shop['kind']): boolean =>
    markers.some((marker) => marker.subtype === kind && marker.refId === row.key);

  const itemShopRows = gameExport
    .getTable('itemShops')
    .rows.filter((row) => hasMerchant(row, 'itemShop'));
  const palShopRows = gameExport
    .getTable('palShops')
    .rows.filter((row) => hasMerchant(row, 'palShop'));
  return [
    ...itemShopRows.map((row) => buildItemShop(context, row)),
    ...palShopRows.map((row) => buildPalShop(context, row)),
  ];
}
