import type { PackSource } from '../../data/packSource';
import type { Marker } from '../../data/schema/map';
import type { LevelRange } from './spawns';

type CreatureEntry = LevelRange & { creatureId: string; isBoss?: boolean; isNightOnly?: boolean };
type ProductEntry = { itemId: string; qty: number; price: number; currencyItemId: string };
export type ContentEntry = CreatureEntry | ProductEntry;

function listDungeonCreatures(pack: PackSource, marker: Marker): ContentEntry[] {
  const dungeon = pack.getTable('dungeons').find(({ markerId }) => markerId === marker.id);
  if (!dungeon) {
    return [];
  }
  return [...dungeon.creatures, ...dungeon.bosses.map((boss) => ({ ...boss, isBoss: true }))];
}

function listMerchantStock(pack: PackSource, marker: Marker): ContentEntry[] {
  const shop = pack.getTable('shops').find(({ id }) => id === marker.refId);
  if (!shop) {
    return [];
  }
  if (shop.kind === 'itemShop') {
    return shop.products.map((product) => ({ ...product, currencyItemId: shop.currencyItemId }));
  }
  const { minLevel, maxLevel } = shop;
  return shop.creatureIds.map((creatureId) => ({ creatureId, minLevel, maxLevel }));
}

/** Returns the creatures of a dungeon or spawn point, or the stock of a merchant. */
export function listMarkerContents(pack: PackSource, marker: Marker): ContentEntry[] {
  switch (marker.type) {
    case 'dungeon':
      return listDungeonCreatures(pack, marker);
    case 'merchant':
      return listMerchantStock(pack, marker);
    case 'spawn':
      return pack.getTable('spawners').find(({ name }) => name === marker.refId)?.creatures ?? [];
    default:
      return [];
  }
}
