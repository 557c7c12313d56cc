import type { TFunction } from 'i18next';

import type { Item } from '../../data/schema/item';
import { joinDetails } from '../../utils/joinDetails';
import { getItemRarity } from './itemRarity';

export function getRarityLabel(t: TFunction, item: Item): string {
  return t(`items.rarities.${getItemRarity(item)}`);
}

/** Returns text such as "Epic · Weapon". */
export function getItemSummary(t: TFunction, item: Item): string {
  return joinDetails(getRarityLabel(t, item), t(`items.categories.${item.category}`));
}

/** Returns text such as "×1,200". */
export function getQuantityLabel(t: TFunction, quantity: number): string {
  return t('creatures.drops.quantity', { min: quantity });
}
