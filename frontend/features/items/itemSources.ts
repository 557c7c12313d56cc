import { groupBy, minBy, orderBy } from 'es-toolkit';

import type { MarkerType } from '../../constants/game';
import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Creature, Drop } from '../../data/schema/creature';
import type { Item, Recipe } from '../../data/schema/item';
import type { Marker } from '../../data/schema/map';
import type { Skill } from '../../data/schema/skill';
import { getAllSpecies } from '../../data/species';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';

export type DropSource = { record: Creature; drop: Drop };

/** `qty` of an item for `price` in `currency`, with every merchant who sells it on those terms. */
export type Offer = { currency: Item; price: number; qty: number; merchants: Marker[] };

const groupMarkersByType = memoizeByIdentity((pack: PackSource) =>
  groupBy(pack.getTable('markers'), (marker) => marker.type),
);

function getMarkers(pack: PackSource, type: MarkerType): Marker[] {
  return groupMarkersByType(pack)[type] ?? [];
}

export function findRecipes(pack: PackSource, itemId: string): Recipe[] {
  return pack.getTable('recipes').filter((recipe) => recipe.outputItemId === itemId);
}

/** Returns the highest rate first. At one rate, species precede boss forms, in index order. */
export function findDropSources(pack: PackSource, itemId: string): DropSource[] {
  const sources = pack.getTable('creatures').flatMap((creature) => {
    const drops = creature.drops.filter((drop) => drop.itemId === itemId);
    return drops.map((drop) => ({ record: creature, drop }));
  });
  return orderBy(
    sources,
    [({ drop }) => drop.rate, ({ record }) => record.isBoss],
    ['desc', 'asc'],
  );
}

function producesAtRanch({ effects }: Skill, itemId: string): boolean {
  return effects.some(({ type, itemIds }) => type === 'RanchProduce' && itemIds?.includes(itemId));
}

export function findRanchProducers(pack: PackSource, itemId: string): Creature[] {
  return getAllSpecies(pack).filter(({ partnerSkillId }) =>
    producesAtRanch(getRecord(pack, 'skills', partnerSkillId), itemId),
  );
}

export function findOffers(pack: PackSource, itemId: string): Offer[] {
  const itemShops = pack.getTable('shops').filter((shop) => shop.kind === 'itemShop');
  const offersByTerms = new Map<string, Offer>();

  for (const { id: shopId, currencyItemId, products } of itemShops) {
    for (const { price, qty } of products.filter((product) => product.itemId === itemId)) {
      const terms = `${qty}:${price}:${currencyItemId}`;
      const currency = getRecord(pack, 'items', currencyItemId);
      const offer = offersByTerms.get(terms) ?? { currency, price, qty, merchants: [] };
      offer.merchants.push(...getMarkers(pack, 'merchant').filter(({ refId }) => refId === shopId));
      offersByTerms.set(terms, offer);
    }
  }
  return [...offersByTerms.values()];
}

/** Merchants share their names, so the nearest fast travel point tells them apart. */
export function findNearestFastTravel(
  pack: PackSource,
  { mapId, x, y }: Marker,
): Marker | undefined {
  const points = getMarkers(pack, 'fastTravel').filter((point) => point.mapId === mapId);
  return minBy(points, (point) => Math.hypot(point.x - x, point.y - y));
}
