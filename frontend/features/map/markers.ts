import { groupBy, sumBy } from 'es-toolkit';

import type { MapId, MarkerType } from '../../constants/game';
import type { PackSource } from '../../data/packSource';
import { findRecord } from '../../data/records';
import type { Encounter } from '../../data/schema/encounter';
import type { Item } from '../../data/schema/item';
import type { Marker, Spawner, WorldMap } from '../../data/schema/map';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import type { Progress } from '../progress/progress';

export const DEFAULT_MARKER_TYPES: MarkerType[] = ['tower', 'fieldBoss'];

export function getWorldMap(pack: PackSource, mapId: MapId): WorldMap {
  const worldMap = pack.getTable('maps').find(({ id }) => id === mapId);
  if (!worldMap) {
    throw new Error(`pack table "maps" has no record with id "${mapId}"`);
  }
  return worldMap;
}

export function listSpawners(pack: PackSource, mapId: MapId): Spawner[] {
  return pack.getTable('spawners').filter((spawner) => spawner.mapId === mapId);
}

/** Derives one marker per spawn position. Its `refId` is the name of the spawner. */
const getSpawnMarkers = memoizeByIdentity((pack: PackSource): Marker[] =>
  pack.getTable('spawners').flatMap(({ name, mapId, positions }, spawnerIndex) =>
    positions.map(([x, y], positionIndex): Marker => {
      const id = `spawn:${spawnerIndex}:${positionIndex}`;
      return { id, type: 'spawn', mapId, x, y, refId: name };
    }),
  ),
);

const getStoredMarkersByType = memoizeByIdentity(
  (pack: PackSource): Partial<Record<MarkerType, Marker[]>> =>
    groupBy(pack.getTable('markers'), (marker) => marker.type),
);

/** Returns the markers of one type, on all maps. */
export function listMarkersOfType(pack: PackSource, type: MarkerType): Marker[] {
  return type === 'spawn' ? getSpawnMarkers(pack) : (getStoredMarkersByType(pack)[type] ?? []);
}

export function listMarkers(
  pack: PackSource,
  mapId: MapId,
  types: readonly MarkerType[],
): Marker[] {
  return types
    .flatMap((type) => listMarkersOfType(pack, type))
    .filter((marker) => marker.mapId === mapId);
}

export function countMarkers(pack: PackSource, mapId: MapId, type: MarkerType): number {
  // Counting positions avoids deriving thousands of spawn markers that may never be shown.
  return type === 'spawn'
    ? sumBy(listSpawners(pack, mapId), (spawner) => spawner.positions.length)
    : listMarkers(pack, mapId, [type]).length;
}

export function findMarker(pack: PackSource, markerId: string): Marker | undefined {
  return (
    findRecord(pack, 'markers', markerId) ?? getSpawnMarkers(pack).find(({ id }) => id === markerId)
  );
}

const getEncountersByMarkerId = memoizeByIdentity(
  (pack: PackSource) =>
    new Map(pack.getTable('encounters').map((encounter) => [encounter.markerId, encounter])),
);

export function findMarkerEncounter(pack: PackSource, marker: Marker): Encounter | undefined {
  return getEncountersByMarkerId(pack).get(marker.id);
}

export function findMarkerItem(pack: PackSource, { type, refId }: Marker): Item | undefined {
  return type === 'resource' && refId ? findRecord(pack, 'items', refId) : undefined;
}

export function isMarkerBeaten(
  pack: PackSource,
  marker: Marker,
  bossRecords: Progress['boss'],
): boolean {
  const encounter = findMarkerEncounter(pack, marker);
  return encounter !== undefined && bossRecords[encounter.id]?.done === true;
}
