import type { MapId } from '@hatchlore/frontend/constants/game';
import {
  BIOMES,
  type BiomeShape,
  type Bounds,
  type Spawner,
  type Terrain,
} from '@hatchlore/frontend/data/schema/map';
import { projectSpawnPositions, projectToMap } from '@hatchlore/frontend/features/map/coordinates';
import { groupBy } from 'es-toolkit';

import type { MarkerPosition } from '../tables/markers';
import {
  type BiomeDensity,
  computeDominance,
  estimateBiomeDensities,
  getDominantBiome,
} from './biomes';
import { Grid } from './Grid';
import { type Landmarks, SEA_LEVEL, shapePalpagosHeights, shapeTreeHeights } from './landHeights';
import { formatPath, type Polygon, tracePolygons } from './outlines';

// Heights are in centimetres, and distances in map units.
const BEACH_HEIGHT = -1920;
const COAST_BLUR_RADIUS = 2;
const SHALLOWS_BLUR_RADIUS = 56;
const SHALLOWS_LAND_SHARES = [0.015, 0.16];
const FINE_DETAIL = { tolerance: 1.5, minArea: 150 };
const COARSE_DETAIL = { tolerance: 3, minArea: 500 };

type MapProfile = {
  shapeHeights: (elevation: Grid, landmarks: Landmarks) => Grid;
  reliefHeights: number[];
  reliefBlurRadius: number;
  /** The descent toward the south-east, in centimetres per map unit, that is drawn in shade. */
  minShadedSlope: number;
};

const MAP_PROFILES: Record<MapId, MapProfile> = {
  MainMap: {
    shapeHeights: shapePalpagosHeights,
    reliefHeights: [-300, 2500, 7000, 13_000, 22_000, 34_000, 48_000],
    reliefBlurRadius: 5,
    minShadedSlope: 55,
  },
  Tree: {
    shapeHeights: shapeTreeHeights,
    reliefHeights: [13_000, 17_000, 21_000, 26_000, 31_000, 36_000, 39_500],
    reliefBlurRadius: 16,
    minShadedSlope: 30,
  },
};

export type TerrainSource = {
  id: MapId;
  bounds: Bounds;
  elevation: Grid;
  spawners: readonly Spawner[];
  markers: readonly MarkerPosition[];
};

function listLandmarks({ bounds, spawners, markers }: TerrainSource): Landmarks {
  const spawnPoints = spawners.flatMap((spawner) => projectSpawnPositions(bounds, spawner));
  const resources = markers.filter((marker) => marker.type === 'resource');
  return {
    groundPoints: [...spawnPoints, ...resources.map((marker) => projectToMap(bounds, marker))],
    allPoints: [...spawnPoints, ...markers.map((marker) => projectToMap(bounds, marker))],
  };
}

function mergeByBiome(densities: readonly BiomeDensity[], polygons: Polygon[]): BiomeShape[] {
  const polygonsByBiome = groupBy(polygons, ({ exterior }) =>
    getDominantBiome(densities, exterior),
  );
  return BIOMES.filter((biome) => biome in polygonsByBiome).map((biome) => ({
    biome,
    path: formatPath(polygonsByBiome[biome]),
  }));
}

function traceShallows(heights: Grid): string[] {
  const landShares = heights
    .mapValues((height) => Number(height >= SEA_LEVEL))
    .blurValues(SHALLOWS_BLUR_RADIUS);
  return SHALLOWS_LAND_SHARES.map((landShare) =>
    formatPath(tracePolygons(landShares, landShare, COARSE_DETAIL)),
  );
}

function traceGrounds(densities: readonly BiomeDensity[], heights: Grid): BiomeShape[] {
  // Scaled to about the range of a dominance grid, so that both kinds of edge interpolate smoothly.
  const inlandMargin = heights.mapValues((height) => (height - BEACH_HEIGHT) / 5000);

  return densities.map((subject) => {
    const margin = computeDominance(densities, subject).combineWith(inlandMargin, Math.min);
    return { biome: subject.biome, path: formatPath(tracePolygons(margin, 0, FINE_DETAIL)) };
  });
}

function traceHillshade(heights: Grid, minShadedSlope: number): string {
  const sampleDistance = 2 * Math.SQRT2 * heights.cellSize;
  const slopes = Grid.fromCells(heights.size, (column, row) => {
    const descent = heights.getCell(column - 1, row - 1) - heights.getCell(column + 1, row + 1);
    return heights.getCell(column + 1, row + 1) < SEA_LEVEL ? 0 : descent / sampleDistance;
  });
  const smoothSlopes = slopes.blurValues(heights.cellSize / 2);
  return formatPath(tracePolygons(smoothSlopes, minShadedSlope, COARSE_DETAIL));
}

/** Draws one map as vector layers, from its heights and the positions of its spawns and markers. */
export function buildTerrain(source: TerrainSource): Terrain {
  const { shapeHeights, reliefHeights, reliefBlurRadius, minShadedSlope } = MAP_PROFILES[source.id];
  const heights = shapeHeights(source.elevation, listLandmarks(source));
  const coastHeights = heights.blurValues(COAST_BLUR_RADIUS);
  const smoothHeights = heights.blurValues(reliefBlurRadius);
  const densities = estimateBiomeDensities(heights.size, source.bounds, source.spawners);
  const islands = tracePolygons(coastHeights, SEA_LEVEL, FINE_DETAIL);

  return {
    shallows: traceShallows(coastHeights),
    coasts: mergeByBiome(densities, islands),
    grounds: traceGrounds(densities, coastHeights),
    relief: reliefHeights.flatMap((height) =>
      mergeByBiome(densities, tracePolygons(smoothHeights, height, COARSE_DETAIL)),
    ),
    hillshade: traceHillshade(smoothHeights, minShadedSlope),
  };
}
