import { MAP_IDS } from '@hatchlore/frontend/constants/game';
import type { WorldMap } from '@hatchlore/frontend/data/schema/map';

import type { BuildContext } from '../buildContext';
import { ExportError } from '../export/ExportError';

export function buildMaps({ gameExport }: BuildContext): WorldMap[] {
  const table = gameExport.getTable('worldMaps');

  return MAP_IDS.map((id) => {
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
  });
}
