import type { ItemCategory } from '../../constants/game';
import type { GameTexts } from '../../data/gameTexts';
import { searchByName } from '../../data/nameSearch';
import type { Item } from '../../data/schema/item';
import { getItemRarity, type ItemRarity } from '../catalog/itemRarity';

/** An item must match one value of every non-empty list. */
export type ItemFilters = {
  categories: ItemCategory[];
  rarities: ItemRarity[];
  isCollectedHidden: boolean;
};

export const EMPTY_ITEM_FILTERS: ItemFilters = {
  categories: [],
  rarities: [],
  isCollectedHidden: false,
};

/**
 * `items` must be a stable array. Without search text, the result keeps its order. It includes
 * collected items, because the screen counts them before it hides them.
 */
export function queryItems(
  items: readonly Item[],
  texts: GameTexts,
  query: string,
  { categories, rarities }: Pick<ItemFilters, 'categories' | 'rarities'>,
): Item[] {
  return searchByName(items, texts, query).filter(
    (item) =>
      (categories.length === 0 || categories.includes(item.category)) &&
      (rarities.length === 0 || rarities.includes(getItemRarity(item))),
  );
}
