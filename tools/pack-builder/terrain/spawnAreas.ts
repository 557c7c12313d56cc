import {
  type Bounds,
  type SpawnArea,
  type Spawner,
  TIMES_OF_DAY,
} from '@hatchlore/frontend/data/schema/map';
import {
  getCentimetresPerMapUnit,
  projectSpawnPositions,
} from '@hatchlore/frontend/features/map/coordinates';
import { listCreatureSpawns } from '@hatchlore/frontend/features/map/spawns';
import { uniq } from 'es-toolkit';

import { EDGE_COVERAGE, rasterizeDiscs } from './discs';
import { formatPath, tracePolygons } from './outlines';

const GRID_SIZE = 256;
const OUTLINE_DETAIL = { tolerance: 6, minArea: 2000 };

function traceSpawnCircles(worldBounds: Bounds, spawners: readonly Spawner[]): string {
  const discs = spawners.flatMap((spawner) => {
    const radius = spawner.radius / getCentimetresPerMapUnit(worldBounds);
    return projectSpawnPositions(worldBounds, spawner).map((point) => ({ ...point, radius }));
  });
  return formatPath(tracePolygons(rasterizeDiscs(GRID_SIZE, discs), EDGE_COVERAGE, OUTLINE_DETAIL));
}

/**
 * Merges the spawn circles of each creature into one outline per time of day, so that a phone
 * never fills thousands of overlapping circles. `spawners` must belong to one map.
 */
export function buildSpawnAreas(worldBounds: Bounds, spawners: readonly Spawner[]): SpawnArea[] {
  const rosterEntries = spawners.flatMap((spawner) => spawner.creatures);
  const areasByKey = new Map<string, SpawnArea>();

  for (const creatureId of uniq(rosterEntries.map((entry) => entry.creatureId))) {
    for (const timeOfDay of TIMES_OF_DAY) {
      const spawns = listCreatureSpawns(spawners, creatureId, timeOfDay);
      const activeSpawners = spawns.map((spawn) => spawn.spawner);
      const key = activeSpawners.map((spawner) => spawners.indexOf(spawner)).join();
      const area = areasByKey.get(key) ?? {
        creatureIds: { day: [], night: [] },
        path: traceSpawnCircles(worldBounds, activeSpawners),
      };
      area.creatureIds[timeOfDay].push(creatureId);
      areasByKey.set(key, area);
    }
  }
  return [...areasByKey.values()].filter((area) => area.path !== '');
}
