import { PNG } from 'pngjs';

import { ExportError } from '../export/ExportError';
import { Grid } from './Grid';

const MAX_GRID_SIZE = 1024;
const BYTES_PER_PIXEL = 4;
const NO_DATA_HEIGHT = 0;
const MIN_NO_DATA_SHARE = 0.18;

function decodePng(bytes: Buffer, filePath: string): PNG {
  try {
    return PNG.sync.read(bytes);
  } catch (error) {
    throw new ExportError(filePath, `not a valid PNG image (${String(error)})`);
  }
}

/** Decodes an elevation image of any size into heights in centimetres. */
export function decodeElevation(bytes: Buffer, filePath: string): Grid {
  const { width, height, data } = decodePng(bytes, filePath);
  const gridSize = Math.min(Math.max(width, height), MAX_GRID_SIZE);

  return Grid.fromCells(gridSize, (column, row) => {
    const pixelX = Math.floor(((column + 0.5) * width) / gridSize);
    const pixelY = Math.floor(((row + 0.5) * height) / gridSize);
    const offset = (pixelY * width + pixelX) * BYTES_PER_PIXEL;
    return 512 * data.readUInt8(offset) + 2 * data.readUInt8(offset + 1) - 50_000;
  });
}

/**
 * Returns 1 for each cell with a measured height and 0 for the rest. It judges by neighbourhood,
 * because a lone zero is real ground and a cell beside a no-data area is a blend of both.
 */
export function createDataMask(elevation: Grid): Grid {
  return elevation
    .mapValues((height) => Number(height === NO_DATA_HEIGHT))
    .blurValues(elevation.cellSize)
    .mapValues((noDataShare) => Number(noDataShare < MIN_NO_DATA_SHARE));
}
