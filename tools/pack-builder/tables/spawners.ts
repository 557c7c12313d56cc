import type { MapId } from '@hatchlore/frontend/constants/game';
import type { Spawner, WorldMap } from '@hatchlore/frontend/data/schema/map';

import type { BuildContext } from '../buildContext';
import { createRosterReader, listPlacements, type Placement } from './spawnRosters';

export type MapExtent = Pick<WorldMap, 'id' | 'bounds'>;

function getMapId(maps: readonly MapExtent[], { x, y }: Placement): MapId {
  // The two maps' bounds overlap, and the overlap belongs to the tree.
  const isOnTree = maps.some(
    ({ id, bounds }) =>
      id === 'Tree' && x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY,
  );
  return isOnTree ? 'Tree' : 'MainMap';
}

export function buildSpawners(context: BuildContext, maps: readonly MapExtent[]): Spawner[] {
  const readRoster = createRosterReader(context);
  const spawnersByKey = new Map<string, Spawner>();

  for (const placement of listPlacements(context.gameExport, 'Field')) {
    const { spawnerName: name, radius } = placement;
    const mapId = getMapId(maps, placement);
    const key = [name, mapId, radius].join();
    const spawner = spawnersByKey.get(key) ?? {
      name,
      mapId,
      radius,
      positions: [],
      creatures: readRoster([placement]),
    };
    spawner.positions.push([placement.x, placement.y]);
    spawnersByKey.set(key, spawner);
  }
  return [...spawnersByKey.values()].filter((spawner) => spawner.creatures.length > 0);
}
