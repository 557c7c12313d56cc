import type { Spawner } from '@hatchlore/frontend/data/schema/map';

import { buildTerrain } from './buildTerrain';
import { Grid } from './Grid';

/** One centimetre is one map unit, and the world origin is the centre of the map. */
const WORLD_BOUNDS = { minX: -4096, maxX: 4096, minY: -4096, maxY: 4096 };

function buildCentralIsland(peakHeight: number, spawnerName: string) {
  const elevation = Grid.fromCells(128, (column, row) =>
    Math.hypot(column - 64, row - 64) < 3 ? peakHeight : -5000,
  );
  const spawner: Spawner = {
    name: spawnerName,
    mapId: 'MainMap',
    radius: 100,
    positions: [[0, 0]],
    creatures: [],
  };
  return buildTerrain({
    id: 'MainMap',
    bounds: WORLD_BOUNDS,
    elevation,
    spawners: [spawner],
    markers: [],
  });
}

it.each([
  ['green_A', 'grassland'],
  ['snow_orange_B', 'snow'],
  ['yamijima_IceLand_pink_A', 'snow'],
  ['yamijima_forest_purple_A', 'feybreak'],
  ['sanctuary_3_dessert', 'desert'],
])('colours the island of spawner %s as %s', (spawnerName, biome) => {
  const { coasts } = buildCentralIsland(1000, spawnerName);

  expect(coasts).toEqual([{ biome, path: expect.stringMatching(/^M[^M]+z$/) }]);
});

it('draws one relief band per height that the island exceeds', () => {
  expect(buildCentralIsland(5000, 'green_A').relief).toHaveLength(2);
});

it.each(['MainMap', 'Tree'] as const)('builds %s from one pixel and no landmarks', (id) => {
  const terrain = buildTerrain({
    id,
    bounds: WORLD_BOUNDS,
    elevation: new Grid(1),
    spawners: [],
    markers: [],
  });

  expect(terrain.coasts).toEqual([]);
});
