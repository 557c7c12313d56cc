// The functions marked as worklets also run on the UI thread. A worklet captures the functions that
// it calls when it is defined, so those come first.
import type { Bounds } from '../../data/schema/map';
import { MAP_SIZE, type Point } from './coordinates';

/** The side of the map in points at zoom 0. Each zoom level doubles it. */
export const MAP_POINTS_AT_ZOOM_0 = 256;
export const MAX_ZOOM = 6;

const MAX_UNITS_PER_POINT = MAP_SIZE / MAP_POINTS_AT_ZOOM_0;
const MIN_UNITS_PER_POINT = MAX_UNITS_PER_POINT / 2 ** MAX_ZOOM;
/** Keeps recognizable terrain around a single marker. */
const MIN_FITTED_UNITS_PER_POINT = 4;

/** `x` and `y` are the map units at the centre of the viewport. */
export type Camera = Point & { unitsPerPoint: number };
export type Size = { width: number; height: number };
/** The points at each edge of the viewport that controls cover. */
export type ViewportPadding = { top: number; bottom: number; horizontal: number };

export function getZoom({ unitsPerPoint }: Camera): number {
  return Math.log2(MAX_UNITS_PER_POINT / unitsPerPoint);
}

export function createCamera({ x, y }: Point, zoom: number): Camera {
  return { x, y, unitsPerPoint: MAX_UNITS_PER_POINT / 2 ** zoom };
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function clampCamera({ x, y, unitsPerPoint }: Camera): Camera {
  'worklet';
  return {
    x: clampValue(x, 0, MAP_SIZE),
    y: clampValue(y, 0, MAP_SIZE),
    unitsPerPoint: clampValue(unitsPerPoint, MIN_UNITS_PER_POINT, MAX_UNITS_PER_POINT),
  };
}

/** Returns the position of `mapPoint` in points from the centre of the viewport. */
export function getScreenOffset(camera: Camera, mapPoint: Point): Point {
  'worklet';
  return {
    x: (mapPoint.x - camera.x) / camera.unitsPerPoint,
    y: (mapPoint.y - camera.y) / camera.unitsPerPoint,
  };
}

/** Moves the map by `translation` points. */
export function panCamera({ x, y, unitsPerPoint }: Camera, translation: Point): Camera {
  'worklet';
  return clampCamera({
    x: x - translation.x * unitsPerPoint,
    y: y - translation.y * unitsPerPoint,
    unitsPerPoint,
  });
}

/** Magnifies by `factor`. The map stays fixed at `focalOffset` points from the viewport's centre. */
export function zoomCamera(camera: Camera, factor: number, focalOffset: Point): Camera {
  'worklet';
  const { unitsPerPoint } = clampCamera({
    ...camera,
    unitsPerPoint: camera.unitsPerPoint / factor,
  });
  const unitsPerPointChange = camera.unitsPerPoint - unitsPerPoint;
  return clampCamera({
    x: camera.x + focalOffset.x * unitsPerPointChange,
    y: camera.y + focalOffset.y * unitsPerPointChange,
    unitsPerPoint,
  });
}

/** Returns the centre of the area that `padding` leaves free, from the viewport's centre. */
export function getFreeAreaOffset(padding: ViewportPadding): Point {
  return { x: 0, y: (padding.top - padding.bottom) / 2 };
}

/** Centres `bounds` in the part of the viewport that `padding` leaves free. */
export function fitCamera(bounds: Bounds, viewport: Size, padding: ViewportPadding): Camera {
  const freeWidth = Math.max(viewport.width - 2 * padding.horizontal, 1);
  const freeHeight = Math.max(viewport.height - padding.top - padding.bottom, 1);
  const centeredCamera = clampCamera({
    x: (bounds.minX + bounds.maxX) / 2,
    y: (bounds.minY + bounds.maxY) / 2,
    unitsPerPoint: Math.max(
      (bounds.maxX - bounds.minX) / freeWidth,
      (bounds.maxY - bounds.minY) / freeHeight,
      MIN_FITTED_UNITS_PER_POINT,
    ),
  });
  return panCamera(centeredCamera, getFreeAreaOffset(padding));
}

/** Returns the map units that the viewport shows, extended by `overscan` points on every side. */
export function getVisibleBounds(camera: Camera, viewport: Size, overscan: number): Bounds {
  const halfWidth = (viewport.width / 2 + overscan) * camera.unitsPerPoint;
  const halfHeight = (viewport.height / 2 + overscan) * camera.unitsPerPoint;
  return {
    minX: camera.x - halfWidth,
    maxX: camera.x + halfWidth,
    minY: camera.y - halfHeight,
    maxY: camera.y + halfHeight,
  };
}
