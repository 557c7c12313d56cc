import type { Point } from '@hatchlore/frontend/features/map/coordinates';
import { contours } from 'd3-contour';
import { sum } from 'es-toolkit';
import simplify from 'simplify-js';

import type { Grid } from './Grid';

/** A closed line in map units. The first point is not repeated at the end. */
type Ring = Point[];

export type Polygon = { exterior: Ring; holes: Ring[] };

export type OutlineDetail = {
  /** The largest deviation that simplification may cause, in map units. */
  tolerance: number;
  /** Smaller polygons and holes are dropped. In square map units. */
  minArea: number;
};

function listEdges(ring: Ring): [start: Point, end: Point][] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length] ?? start]);
}

function getRingArea(ring: Ring): number {
  const crossProducts = listEdges(ring).map(([start, end]) => start.x * end.y - end.x * start.y);
  return Math.abs(sum(crossProducts)) / 2;
}

/** Returns the areas in which the values of `grid` are at least `threshold`. */
export function tracePolygons(grid: Grid, threshold: number, detail: OutlineDetail): Polygon[] {
  function convertRing(positions: number[][]): Ring {
    const points = positions.map(([column = 0, row = 0]) => ({
      x: column * grid.cellSize,
      y: row * grid.cellSize,
    }));
    return simplify(points, detail.tolerance, true).slice(0, -1);
  }
  const isLargeEnough = (ring: Ring): boolean => getRingArea(ring) >= detail.minArea;

  return contours()
    .size([grid.size, grid.size])
    .contour(grid.values, threshold)
    .coordinates.map((rings) => rings.map(convertRing))
    .map(([exterior = [], ...holes]) => ({ exterior, holes: holes.filter(isLargeEnough) }))
    .filter(({ exterior }) => isLargeEnough(exterior));
}

function getMidpoint(start: Point, end: Point): Point {
  return { x: Math.round((start.x + end.x) / 2), y: Math.round((start.y + end.y) / 2) };
}

/** Rounds every corner with a quadratic curve between the midpoints of its two edges. */
function formatRing(ring: Ring): string {
  const edges = listEdges(ring);
  const closingEdge = edges.at(-1);
  if (!closingEdge) {
    return '';
  }
  const origin = getMidpoint(...closingEdge);
  const offsets: number[] = [];
  let cursor = origin;
  for (const [corner, nextCorner] of edges) {
    const end = getMidpoint(corner, nextCorner);
    offsets.push(corner.x - cursor.x, corner.y - cursor.y, end.x - cursor.x, end.y - cursor.y);
    cursor = end;
  }
  // A minus sign also separates two numbers in path data.
  const curves = offsets.map(Math.round).join(' ').replaceAll(' -', '-');
  return `M${origin.x} ${origin.y}q${curves}z`;
}

export function formatPath(polygons: readonly Polygon[]): string {
  return polygons
    .flatMap(({ exterior, holes }) => [exterior, ...holes])
    .map(formatRing)
    .join('');
}
