import type { Point } from '@hatchlore/frontend/features/map/coordinates';
import { clamp } from 'es-toolkit';

import { Grid } from './Grid';

/** The value of a coverage grid on the edge of its shape. It is 1 inside and 0 outside. */
export const EDGE_COVERAGE = 0.5;

export type Disc = Point & { radius: number };

function paintDisc(grid: Grid, { x, y, radius }: Disc): void {
  const { cellSize } = grid;
  // The edge fades over two cells, from which contouring recovers its sub-cell position.
  const outerRadius = radius + cellSize;
  const lastRow = grid.getCellIndex(y + outerRadius);
  const lastColumn = grid.getCellIndex(x + outerRadius);

  for (let row = grid.getCellIndex(y - outerRadius); row <= lastRow; row += 1) {
    for (let column = grid.getCellIndex(x - outerRadius); column <= lastColumn; column += 1) {
      if (grid.getCell(column, row) === 1) {
        continue;
      }
      const distance = Math.hypot((column + 0.5) * cellSize - x, (row + 0.5) * cellSize - y);
      const coverage = clamp((outerRadius - distance) / (2 * cellSize), 0, 1);
      grid.setCell(column, row, Math.max(grid.getCell(column, row), coverage));
    }
  }
}

/** Returns the coverage grid of the union of `discs`. */
export function rasterizeDiscs(gridSize: number, discs: readonly Disc[]): Grid {
  const grid = new Grid(gridSize);
  discs.forEach((disc) => paintDisc(grid, disc));
  return grid;
}

/** Returns the coverage grid of a smooth outline, about `margin` map units around `points`. */
export function rasterizeHull(gridSize: number, points: readonly Point[], margin: number): Grid {
  const discs = points.map((point) => ({ ...point, radius: margin }));
  return rasterizeDiscs(gridSize, discs).blurValues(margin / 2);
}
