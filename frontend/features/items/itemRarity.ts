import type { ToneName } from '../../constants/theme';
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
