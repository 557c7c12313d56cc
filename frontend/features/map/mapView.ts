import { MAP_IDS, type MapId } from '../../constants/game';
import type { PackSource } from '../../data/packSource';
import { findRecord, getRecord } from '../../data/records';
import type { Bounds, Marker, TimeOfDay } from '../../data/schema/map';
import { findBounds, type Point, projectSpawnPositions, projectToMap } from './coordinates';
import { listCreatureMarkers, listSpawnMapIds } from './creatureSources';
import { getWorldMap, listMarkersOfType, listSpawners } from './markers';
import { listCreatureSpawns, mergeLevelRanges } from './spawns';

/** The one species, encounter or resource item that the map is filtered to. */
export type MapSubject = { table: 'creatures' | 'encounters' | 'items'; id: string };

export type MapView = {
  mapId: MapId;
  timeOfDay: TimeOfDay;
  /** Replaces the marker type filter while it is set. */
  subject?: MapSubject;
  selectedMarkerId?: string;
  /** The camera moves to these map units whenever the object changes. Default: `HOME_BOUNDS`. */
  targetBounds?: Bounds;
};

/** What each map opens on, in map units: the main archipelago, and the whole tree. */
export const HOME_BOUNDS: Record<MapId, Bounds> = {
  MainMap: { minX: 2700, maxX: 6850, minY: 800, maxY: 5600 },
  Tree: { minX: 1050, maxX: 7750, minY: 1050, maxY: 7200 },
};

export const DEFAULT_MAP_VIEW: MapView = { mapId: 'MainMap', timeOfDay: 'day' };

function listMarkersOnAllMaps(pack: PackSource, { table, id }: MapSubject): Marker[] {
  switch (table) {
    case 'creatures':
      return listCreatureMarkers(pack, id);
    case 'items':
      return listMarkersOfType(pack, 'resource').filter((marker) => marker.refId === id);
    case 'encounters': {
      const encounter = findRecord(pack, 'encounters', id);
      return encounter ? [getRecord(pack, 'markers', encounter.markerId)] : [];
    }
  }
}

export function listSubjectMarkers(pack: PackSource, subject: MapSubject, mapId: MapId): Marker[] {
  return listMarkersOnAllMaps(pack, subject).filter((marker) => marker.mapId === mapId);
}

function chooseMapId(pack: PackSource, subject: MapSubject): MapId {
  const [spawnMapId] = subject.table === 'creatures' ? listSpawnMapIds(pack, subject.id) : [];
  const hasMarkers = (mapId: MapId): boolean => listSubjectMarkers(pack, subject, mapId).length > 0;
  return spawnMapId ?? MAP_IDS.find(hasMarkers) ?? DEFAULT_MAP_VIEW.mapId;
}

/** Chooses the day, unless the species' lowest-level spawns appear only at night. */
function chooseTimeOfDay(pack: PackSource, speciesId: string, mapId: MapId): TimeOfDay {
  const spawners = listSpawners(pack, mapId);
  const getMinLevel = (timeOfDay: TimeOfDay): number =>
    mergeLevelRanges(listCreatureSpawns(spawners, speciesId, timeOfDay))?.minLevel ?? Infinity;
  return getMinLevel('night') < getMinLevel('day') ? 'night' : 'day';
}

function listSubjectPoints(pack: PackSource, subject: MapSubject, mapId: MapId): Point[] {
  const { bounds } = getWorldMap(pack, mapId);
  const spawners = subject.table === 'creatures' ? listSpawners(pack, mapId) : [];
  const spawns = listCreatureSpawns(spawners, subject.id, 'night');
  return [
    ...spawns.flatMap(({ spawner }) => projectSpawnPositions(bounds, spawner)),
    ...listSubjectMarkers(pack, subject, mapId).map((marker) => projectToMap(bounds, marker)),
  ];
}

/** Returns the view that is fitted to `subject`, by default on the first map that has it. */
export function createSubjectView(
  pack: PackSource,
  subject: MapSubject,
  mapId: MapId = chooseMapId(pack, subject),
): MapView {
  const [encounterMarker] =
    subject.table === 'encounters' ? listSubjectMarkers(pack, subject, mapId) : [];
  return {
    mapId,
    subject,
    timeOfDay: chooseTimeOfDay(pack, subject.id, mapId),
    selectedMarkerId: encounterMarker?.id,
    targetBounds: findBounds(listSubjectPoints(pack, subject, mapId)),
  };
}

/** Returns `view` with `marker` selected and centred. */
export function centerOnMarker(pack: PackSource, view: MapView, marker: Marker): MapView {
  const { bounds } = getWorldMap(pack, marker.mapId);
  return {
    ...view,
    mapId: marker.mapId,
    selectedMarkerId: marker.id,
    targetBounds: findBounds([projectToMap(bounds, marker)]),
  };
}
