import type { Bounds, Marker, Spawner } from '../../data/schema/map';

/** The side of every map in map units. The origin is the north-west corner, and +y is south. */
export const MAP_SIZE = 8192;

const GAME_ORIGIN = { x: -123_888, y: 158_000 };
const CENTIMETRES_PER_GAME_UNIT = 459;

export type Point = { x: number; y: number };

/** Converts world centimetres, where +x is north and +y is east, to map units. */
export function projectToMap(worldBounds: Bounds, worldPosition: Point): Point {
  const { minX, maxX, minY, maxY } = worldBounds;
  return {
    x: (MAP_SIZE * (worldPosition.y - minY)) / (maxY - minY),
    y: (MAP_SIZE * (maxX - worldPosition.x)) / (maxX - minX),
  };
}

export function projectSpawnPositions(worldBounds: Bounds, spawner: Spawner): Point[] {
  return spawner.positions.map(([x, y]) => projectToMap(worldBounds, { x, y }));
}

export function getCentimetresPerMapUnit(worldBounds: Bounds): number {
  return (worldBounds.maxY - worldBounds.minY) / MAP_SIZE;
}

/** Returns the coordinates that the game displays. They are known only for Palpagos. */
export function findGameCoordinates({
  mapId,
  x,
  y,
}: Pick<Marker, 'mapId' | 'x' | 'y'>): Point | undefined {
  if (mapId !== 'MainMap') {
    return undefined;
  }
  return {
    x: Math.round((y - GAME_ORIGIN.y) / CENTIMETRES_PER_GAME_UNIT),
    y: Math.round((x - GAME_ORIGIN.x) / CENTIMETRES_PER_GAME_UNIT),
  };
}

/** Returns the smallest bounds that contain `points`, or undefined if there are none. */
export function findBounds(points: readonly Point[]): Bounds | undefined {
  if (points.length === 0) {
    return undefined;
  }
  const bounds = { minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}
