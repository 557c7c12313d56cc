import { bundledPack } from '../../data/bundledPack';
import type { Marker } from '../../data/schema/map';
import { createCreature, createPack } from '../../test/packFixtures';
import {
  findDropSources,
  findNearestFastTravel,
  findOffers,
  findRanchProducers,
  findRecipes,
} from './itemSources';

function createMarker(fields: Partial<Marker> & { id: string }): Marker {
  return { type: 'merchant', mapId: 'MainMap', x: 0, y: 0, refId: fields.id, ...fields };
}

it('finds every recipe of an item', () => {
  expect(findRecipes(bundledPack, 'Pal_crystal_S')).toHaveLength(13);
});

it('finds the species that produce an item at a ranch', () => {
  expect(findRanchProducers(bundledPack, 'Milk')).toMatchObject([{ id: 'CowPal' }]);
});

it('orders drops by rate, then species before boss forms', () => {
  const drop = { itemId: 'Wool', rate: 100, minQty: 1, maxQty: 1 };
  const creatures = [
    createCreature({ id: 'LowRate', drops: [{ ...drop, rate: 5 }] }),
    createCreature({ id: 'Boss', isBoss: true, drops: [drop] }),
    createCreature({ id: 'Species', drops: [drop] }),
    createCreature({ id: 'OtherItem', drops: [{ ...drop, itemId: 'Bone' }] }),
  ];

  const sources = findDropSources(createPack({ creatures }), 'Wool');

  expect(sources.map(({ record }) => record.id)).toEqual(['Species', 'Boss', 'LowRate']);
});

it('groups the merchants who ask the same price', () => {
  const shops = Object.entries({ North: 10, South: 10, West: 25 }).map(([id, price]) => ({
    id,
    kind: 'itemShop' as const,
    currencyItemId: 'Money',
    products: [{ itemId: 'Wool', qty: 1, price }],
  }));
  const pack = createPack({ shops, markers: shops.map(({ id }) => createMarker({ id })) });

  expect(findOffers(pack, 'Wool')).toMatchObject([
    { price: 10, merchants: [{ id: 'North' }, { id: 'South' }] },
    { price: 25, merchants: [{ id: 'West' }] },
  ]);
});

it('finds the nearest fast travel point on the same map', () => {
  const markers = [
    createMarker({ id: 'Far', type: 'fastTravel', x: 90 }),
    createMarker({ id: 'Near', type: 'fastTravel', y: -20 }),
    createMarker({ id: 'OtherMap', type: 'fastTravel', mapId: 'Tree' }),
  ];

  const point = findNearestFastTravel(createPack({ markers }), createMarker({ id: 'Merchant' }));

  expect(point?.id).toBe('Near');
});
