import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import type { PackSource } from './packSource';

type IconUris = { creatures: Map<string, string>; items: Map<string, string> };

/** Returns the game's icons as data URIs by id. Both maps are empty in a pack without media. */
export const getIconUris = memoizeByIdentity((pack: PackSource): IconUris => {
  const iconUris: IconUris = { creatures: new Map(), items: new Map() };
  for (const { dataUri, creatureIds, itemIds } of pack.getTable('icons')) {
    creatureIds.forEach((id) => iconUris.creatures.set(id, dataUri));
    itemIds.forEach((id) => iconUris.items.set(id, dataUri));
  }
  return iconUris;
});
