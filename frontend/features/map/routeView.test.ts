import { bundledPack as pack } from '../../data/bundledPack';
import { findRouteView } from './routeView';

it('opens a species by day when it has daytime spawns', () => {
  expect(findRouteView(pack, { creatureId: 'SheepBall' })).toMatchObject({
    mapId: 'MainMap',
    subject: { table: 'creatures', id: 'SheepBall' },
    timeOfDay: 'day',
  });
});

it('opens a night-only species at night', () => {
  expect(findRouteView(pack, { creatureId: 'WizardOwl' })?.timeOfDay).toBe('night');
});

it('selects the fight of a boss form', () => {
  expect(findRouteView(pack, { creatureId: 'GYM_ElecPanda' })).toMatchObject({
    subject: { table: 'encounters', id: 'tower:GrassBoss' },
    selectedMarkerId: 'tower:GrassBoss',
  });
});

it('shows the species of a boss form that has no fight', () => {
  const view = findRouteView(pack, { creatureId: 'BOSS_SheepBall' });

  expect(view?.subject).toEqual({ table: 'creatures', id: 'SheepBall' });
});

it.each([{ itemId: 'WorldTreeOre' }, { encounterId: 'tower:WorldTreeBoss' }])(
  'switches to the World Tree for %j',
  (params) => {
    expect(findRouteView(pack, params)?.mapId).toBe('Tree');
  },
);

it('selects a marker without filtering the map', () => {
  expect(findRouteView(pack, { markerId: 'tower:GrassBoss' })).toEqual({
    mapId: 'MainMap',
    timeOfDay: 'day',
    selectedMarkerId: 'tower:GrassBoss',
    targetBounds: expect.any(Object),
  });
});

it.each([
  { creatureId: 'Removed' },
  { encounterId: 'Removed' },
  { markerId: 'Removed' },
  { itemId: 'PalSphere' },
])('has no view for %j', (params) => {
  expect(findRouteView(pack, params)).toBeUndefined();
});
