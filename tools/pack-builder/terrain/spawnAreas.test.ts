import type { Spawner } from '@hatchlore/frontend/data/schema/map';

import { buildSpawnAreas } from './spawnAreas';

const WORLD_BOUNDS = { minX: 0, maxX: 8192, minY: 0, maxY: 8192 };

const SPAWNER: Spawner = {
  name: 'green_A',
  mapId: 'MainMap',
  radius: 200,
  positions: [
    [1000, 1000],
    [1200, 1000],
    [5000, 5000],
  ],
  creatures: [
    { creatureId: 'Sheep', minLevel: 1, maxLevel: 3, isNightOnly: false },
    { creatureId: 'Owl', minLevel: 1, maxLevel: 3, isNightOnly: true },
  ],
};

it('merges overlapping circles into one ring and keeps distant ones apart', () => {
  const [area] = buildSpawnAreas(WORLD_BOUNDS, [SPAWNER]);

  expect(area?.path.match(/M/g)).toHaveLength(2);
});

it('shares one area among the creatures and times that have the same placements', () => {
  expect(buildSpawnAreas(WORLD_BOUNDS, [SPAWNER])).toMatchObject([
    { creatureIds: { day: ['Sheep'], night: ['Sheep', 'Owl'] } },
  ]);
});
