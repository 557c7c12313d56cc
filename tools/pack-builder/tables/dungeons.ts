import type { Dungeon, Marker } from '@hatchlore/frontend/data/schema/map';

import type { BuildContext } from '../buildContext';
import { createRosterReader, listPlacements, type Placement } from './spawnRosters';

/** The game stores a dungeon's rosters at the position of its entrance. */
const MAX_ROSTER_DISTANCE_CM = 100;

export function buildDungeons(context: BuildContext, markers: readonly Marker[]): Dungeon[] {
  const readRoster = createRosterReader(context);
  const creaturePlacements = listPlacements(context.gameExport, 'Dungeon');
  const bossPlacements = listPlacements(context.gameExport, 'DungeonBoss');

  return markers
    .filter((marker) => marker.type === 'dungeon')
    .map((marker) => {
      const isAtEntrance = ({ x, y }: Placement): boolean =>
        Math.hypot(x - marker.x, y - marker.y) <= MAX_ROSTER_DISTANCE_CM;
      return {
        markerId: marker.id,
        creatures: readRoster(creaturePlacements.filter(isAtEntrance)),
        bosses: readRoster(bossPlacements.filter(isAtEntrance)),
      };
    });
}
