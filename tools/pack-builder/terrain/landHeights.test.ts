import type { Point } from '@hatchlore/frontend/features/map/coordinates';

import { Grid } from './Grid';
import { shapePalpagosHeights, shapeTreeHeights } from './landHeights';

const GRID_SIZE = 256;
/** The centre of cell (128, 128). */
const CENTER = { x: 4112, y: 4112 };
const NEAR_CENTER = { x: 4260, y: 4112 };
const FAR_FROM_CENTER = { x: 1000, y: 1000 };

function createLandmarks(point: Point) {
  return { groundPoints: [point], allPoints: [point] };
}

function isLand(heights: Grid, point: Point) {
  return heights.getValueAt(point) > -2100;
}

it.each([
  ['Palpagos', shapePalpagosHeights],
  ['the World Tree', shapeTreeHeights],
])('keeps only the land of %s that is near a landmark', (_, shapeHeights) => {
  const elevation = Grid.fromCells(GRID_SIZE, () => 9000);

  const heights = shapeHeights(elevation, createLandmarks(CENTER));

  expect(isLand(heights, CENTER)).toBe(true);
  expect(isLand(heights, FAR_FROM_CENTER)).toBe(false);
});

it('treats a narrow no-data strip as sea, although its height is above sea level', () => {
  const elevation = Grid.fromCells(GRID_SIZE, (column) => (column === 128 ? 0 : -5000));

  const heights = shapePalpagosHeights(elevation, createLandmarks(NEAR_CENTER));

  expect(isLand(heights, CENTER)).toBe(false);
});

it('treats a lone cell of height 0 as ground', () => {
  const elevation = Grid.fromCells(GRID_SIZE, () => 100);
  elevation.setCell(128, 128, 0);

  const heights = shapePalpagosHeights(elevation, createLandmarks(NEAR_CENTER));

  expect(isLand(heights, CENTER)).toBe(true);
});

it('raises an island under a spawn that has no heights', () => {
  const heights = shapePalpagosHeights(new Grid(512), createLandmarks(CENTER));

  expect(isLand(heights, CENTER)).toBe(true);
});
