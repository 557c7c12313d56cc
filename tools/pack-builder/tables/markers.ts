import {
  MAP_IDS,
  type MapId,
  MARKER_TYPES,
  type MarkerType,
} from '@hatchlore/frontend/constants/game';
import type { Marker, Region } from '@hatchlore/frontend/data/schema/map';
import { z } from 'zod';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import type { DataTableName, GameExport } from '../export/GameExport';

const MARKERS_PATH = 'supplement/markers.json';

/** The other types' subtypes are internal area and grade ids, which the app cannot word. */
const TYPES_WITH_SUBTYPE: readonly MarkerType[] = ['fieldBoss', 'merchant', 'npc', 'fastTravel'];

const levelSchema = z.int().nullable();

function readPosition(row: ExportRow): { mapId: MapId; x: number; y: number } {
  return {
    mapId: row.getEnum('mapId', MAP_IDS),
    x: Math.round(row.getNumber('worldX')),
    y: Math.round(row.getNumber('worldY')),
  };
}

function findReferencedTableName(
  type: MarkerType,
  subtype: string | undefined,
): DataTableName | undefined {
  switch (type) {
    case 'tower':
    case 'fieldBoss':
      return 'monsters';
    case 'resource':
      return 'items';
    case 'merchant':
      return subtype === 'palShop' ? 'palShops' : 'itemShops';
    default:
      return undefined;
  }
}

export type MarkerPosition = Pick<Marker, 'type' | 'mapId' | 'x' | 'y'>;

export function listMarkerPositions(gameExport: GameExport): MarkerPosition[] {
  return gameExport
    .readRecords(MARKERS_PATH, 'id')
    .rows.map((row) => ({ type: row.getEnum('type', MARKER_TYPES), ...readPosition(row) }));
}

export function buildMarkers({ gameExport, locales }: BuildContext): Marker[] {
  return gameExport.readRecords(MARKERS_PATH, 'id').rows.map((row) => {
    const type = row.getEnum('type', MARKER_TYPES);
    const subtype = TYPES_WITH_SUBTYPE.includes(type) ? row.findString('subtype') : undefined;
    const tableName = findReferencedTableName(type, subtype);
    // A resource is named by its item, which keeps 5,000 repeated keys out of the table.
    const key = type === 'resource' ? undefined : row.findString('nameKey');
    return {
      id: row.key,
      type,
      subtype,
      ...readPosition(row),
      refId: tableName && gameExport.getTable(tableName).findReferencedRow(row, 'refId')?.key,
      nameKey:
        key &&
        locales.addText(`marker.${key}`, { table: row.getString('nameTable'), key }, row.location),
      minLevel: row.getValue('level', levelSchema) ?? undefined,
    };
  });
}

export function buildRegions({ gameExport, locales }: BuildContext): Region[] {
  return gameExport.readRecords('supplement/regions.json', 'id').rows.map((row) => {
    const nameReference = {
      table: 'DT_WorldMap_Common_Text_Common',
      key: row.getString('nameKey'),
    };
    return {
      id: row.key,
      nameKey: locales.addText(`region.${row.key}`, nameReference, row.location),
      ...readPosition(row),
      zoomLevel: row.getNumber('zoomLevel'),
    };
  });
}
