import { sortBy, uniqBy } from 'es-toolkit';

import type { ToneName } from '../../constants/theme';
import type { GameTexts } from '../../data/gameTexts';
import type { Item } from '../../data/schema/item';

export const ITEM_RARITIES = ['common', 'uncommon', 'rare', 'epic', 'legendary'] as const;
export type ItemRarity = (typeof ITEM_RARITIES)[number];

/** The element tones nearest to the game's grey, green, blue, purple and gold. */
export const RARITY_TONES: Record<ItemRarity, ToneName> = {
  common: 'Normal',
  uncommon: 'Leaf',
  rare: 'Water',
  epic: 'Dark',
  legendary: 'Electricity',
};

/** A `rarity` above 4 counts as legendary. */
export function getItemRarity({ rarity }: Item): ItemRarity {
  return ITEM_RARITIES[rarity] ?? 'legendary';
}

export function getItemTone(item: Item): ToneName {
  return RARITY_TONES[getItemRarity(item)];
}

/** Returns `item` and one item of the same name for each other rarity, from common to legendary. */
export function findRarityVariants(items: readonly Item[], texts: GameTexts, item: Item): Item[] {
  const name = texts.getEnglishName(item);
  const sameNameItems = items.filter(
    (other) => other.subtype === item.subtype && texts.getEnglishName(other) === name,
  );
  return sortBy(uniqBy([item, ...sameNameItems], getItemRarity), ['rarity']);
}
