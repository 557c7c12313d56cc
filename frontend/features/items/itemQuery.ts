import { getItemRarity, type ItemRarity } from '../catalog/itemRarity';
import type { ItemCategory } from '../../constants/game';
import type { GameTexts } from '../../data/gameTexts';
import { searchByName } from '../../data/nameSearch';
import type { Item } from '../../data/schema/item';
import type { Progress } from '../progress/progress';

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

type ItemQuery = { query: string; filters: ItemFilters; progressById: Progress['item'] };

/** `items` must be a stable array. Without search text, the result keeps its order. */
export function queryItems(
  items: readonly Item[],
  texts: GameTexts,
  { query, filters, progressById }: ItemQuery,
): Item[] {
  const { categories, rarities, isCollectedHidden } = filters;
  return searchByName(items, texts, query).filter(
    (item) =>
      (categories.length === 0 || categories.includes(item.category)) &&
      (rarities.length === 0 || rarities.includes(getItemRarity(item))) &&
      !(isCollectedHidden && progressById[item.id]?.done),
  );
}
