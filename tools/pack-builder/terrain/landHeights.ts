import type { Point } from '@hatchlore/frontend/features/map/coordinates';

import { EDGE_COVERAGE, rasterizeHull } from './discs';
import { createDataMask } from './elevation';
import type { Grid } from './Grid';

// Heights are in centimetres.
export const SEA_LEVEL = -2100;
const SEA_FLOOR = -3200;
const UNMEASURED_ISLAND_RISE = 2000;
const TREE_FLOOR = 5000;
const TREE_RIM_RISE = 90_000;

// Distances are in map units.
const PLAYABLE_MARGIN = 280;
const UNMEASURED_ISLAND_MARGIN = 38;
const TREE_MARGIN = 420;
const TREE_EXTRAPOLATION_RADIUS = 200;

export type Landmarks = {
  /** Spawn and ore positions, which imply solid ground. */
  groundPoints: readonly Point[];
  /** Every spawn and marker position. */
  allPoints: readonly Point[];
};

/** Turns a coverage grid into heights from sea level on its edge to `rise` above that inside. */
function raiseHull(hull: Grid, rise: number): Grid {
  return hull.mapValues((coverage) => SEA_LEVEL + rise * (coverage / EDGE_COVERAGE - 1));
}

/**
 * Removes no-data cells and land that is far from every ground point, such as the unused northern
 * landmass. Adds the islands that have no heights, such as Sunreach.
 */
export function shapePalpagosHeights(elevation: Grid, landmarks: Landmarks): Grid {
  const dataMask = createDataMask(elevation);
  const playableHull = rasterizeHull(elevation.size, landmarks.groundPoints, PLAYABLE_MARGIN);
  const unmeasuredPoints = landmarks.groundPoints.filter((point) => !dataMask.getValueAt(point));
  const unmeasuredHull = rasterizeHull(elevation.size, unmeasuredPoints, UNMEASURED_ISLAND_MARGIN);

  return elevation
    .combineWith(dataMask, (height, hasData) => (hasData ? height : SEA_FLOOR))
    .combineWith(playableHull, (height, coverage) =>
      coverage > EDGE_COVERAGE ? height : SEA_FLOOR,
    )
    .combineWith(raiseHull(unmeasuredHull, UNMEASURED_ISLAND_RISE), Math.max);
}

/** The tree's heights end in square tiles, not in a coast, so its outline follows the landmarks. */
export function shapeTreeHeights(elevation: Grid, landmarks: Landmarks): Grid {
  const dataMask = createDataMask(elevation);
  const nearbyAverage = elevation
    .combineWith(dataMask, (height, hasData) => height * hasData)
    .blurValues(TREE_EXTRAPOLATION_RADIUS)
    .combineWith(dataMask.blurValues(TREE_EXTRAPOLATION_RADIUS), (weightedSum, weight) =>
      weight > 0 ? weightedSum / weight : 0,
    );
  const hull = rasterizeHull(elevation.size, landmarks.allPoints, TREE_MARGIN);

  return elevation
    .combineWith(dataMask, (height, hasData) => (hasData ? height : NaN))
    .combineWith(nearbyAverage, (height, average) => (Number.isNaN(height) ? average : height))
    .mapValues((height) => Math.max(height, TREE_FLOOR))
    .combineWith(raiseHull(hull, TREE_RIM_RISE), Math.min);
}
