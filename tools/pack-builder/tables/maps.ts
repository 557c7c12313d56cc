import { MAP_IDS, type MapId } from '@hatchlore/frontend/constants/game';
import type { WorldMap } from '@hatchlore/frontend/data/schema/map';

import type { BuildContext } from '../buildContext';
import { ExportError } from '../export/ExportError';
import type { GameExport } from '../export/GameExport';
import { buildTerrain } from '../terrain/buildTerrain';
import { decodeElevation } from '../terrain/elevation';
import { buildSpawnAreas } from '../terrain/spawnAreas';
import { listMarkerPositions } from './markers';
import { buildSpawners, type MapExtent } from './spawners';

function readMapExtent(gameExport: GameExport, id: MapId): MapExtent {
  const table = gameExport.getTable('worldMaps');
  const row = table.findRow(id);
  if (!row) {
    throw new ExportError(table.name, `row ${id} is missing`);
  }
  const min = row.getStruct('landScapeRealPositionMin');
  const max = row.getStruct('landScapeRealPositionMax');
  return {
    id,
    bounds: {
      minX: min.getNumber('X'),
      maxX: max.getNumber('X'),
      minY: min.getNumber('Y'),
      maxY: max.getNumber('Y'),
    },
  };
}

export function buildMaps(context: BuildContext): WorldMap[] {
  const { gameExport } = context;
  const extents = MAP_IDS.map((id) => readMapExtent(gameExport, id));
  const allSpawners = buildSpawners(context, extents);
  const allMarkers = listMarkerPositions(gameExport);

  return extents.map(({ id, bounds }) => {
    const elevationPath = `supplement/elevation/${id}.png`;
    const elevation = decodeElevation(gameExport.readBytes(elevationPath), elevationPath);
    const spawners = allSpawners.filter((spawner) => spawner.mapId === id);
    const markers = allMarkers.filter((marker) => marker.mapId === id);
    return {
      id,
      bounds,
      terrain: buildTerrain({ id, bounds, elevation, spawners, markers }),
      spawnAreas: buildSpawnAreas(bounds, spawners),
    };
  });
}
