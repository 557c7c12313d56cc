import { MAP_SIZE, type Point } from '@hatchlore/frontend/features/map/coordinates';
import { blur2 } from 'd3-array';
import { clamp } from 'es-toolkit';

/** A square raster of numbers that covers one map. Distances and points are in map units. */
export class Grid {
  readonly cellSize: number;

  /**
   * @param size The number of cells per side.
   * @param values Row by row, from the north-west corner.
   */
  constructor(
    readonly size: number,
    readonly values = new Array<number>(size * size).fill(0),
  ) {
    this.cellSize = MAP_SIZE / size;
  }

  static fromCells(size: number, computeValue: (column: number, row: number) => number): Grid {
    const grid = new Grid(size);
    for (let row = 0; row < size; row += 1) {
      for (let column = 0; column < size; column += 1) {
        grid.setCell(column, row, computeValue(column, row));
      }
    }
    return grid;
  }

  /** Returns the column of an x coordinate or the row of a y coordinate, clamped to the grid. */
  getCellIndex(coordinate: number): number {
    return clamp(Math.floor(coordinate / this.cellSize), 0, this.size - 1);
  }

  /** A cell outside the grid has the value of the nearest edge cell. */
  getCell(column: number, row: number): number {
    const lastIndex = this.size - 1;
    return this.values[clamp(row, 0, lastIndex) * this.size + clamp(column, 0, lastIndex)] ?? 0;
  }

  setCell(column: number, row: number, value: number): void {
    this.values[row * this.size + column] = value;
  }

  getValueAt({ x, y }: Point): number {
    return this.getCell(this.getCellIndex(x), this.getCellIndex(y));
  }

  mapValues(transform: (value: number, index: number) => number): Grid {
    return new Grid(this.size, this.values.map(transform));
  }

  /** Merges this grid with another of the same size, cell by cell. */
  combineWith(other: Grid, combine: (value: number, otherValue: number) => number): Grid {
    return this.mapValues((value, index) => combine(value, other.values[index] ?? 0));
  }

  /** Approximates a Gaussian blur. A value spreads up to three times `radius`. */
  blurValues(radius: number): Grid {
    const grid = new Grid(this.size, this.values.slice());
    blur2({ data: grid.values, width: this.size }, radius / this.cellSize);
    return grid;
  }
}
