import type { Biome, Bounds, Spawner } from '@hatchlore/frontend/data/schema/map';
import { type Point, projectSpawnPositions } from '@hatchlore/frontend/features/map/coordinates';
import { maxBy, sumBy, uniq } from 'es-toolkit';

import { Grid } from './Grid';

const DEFAULT_BIOME: Biome = 'grassland';

/** The first match wins. */
const SPAWNER_NAME_PATTERNS: readonly [RegExp, Biome][] = [
  [/^worldtree/i, 'worldTree'],
  [/^skyisland/i, 'sunreach'],
  [/snow|iceland|iceblock/i, 'snow'],
  [/^yamijima/i, 'feybreak'],
  [/^sakura/i, 'sakura'],
  [/volcano/i, 'volcano'],
  // orange_I populates the dunes in the middle of the forest.
  [/dess?ert|^orange_I/i, 'desert'],
  [/^(yellow|orange)_|forest/i, 'forest'],
];

/** Spawners that are scattered over every biome. */
const WORLDWIDE_NAME_PATTERN = /^allarea/i;

// The wide, faint term decides only where no spawn is near, such as on a summit.
const NEAR_RADIUS = 44;
const FAR_RADIUS = 400;
const FAR_WEIGHT = 0.05;

/** How strongly the spawners of one biome are present in each cell. */
export type BiomeDensity = { biome: Biome; density: Grid };

function getSpawnerBiome(spawnerName: string): Biome {
  return SPAWNER_NAME_PATTERNS.find(([pattern]) => pattern.test(spawnerName))?.[1] ?? DEFAULT_BIOME;
}

function estimateDensity(gridSize: number, points: readonly Point[]): Grid {
  const presence = new Grid(gridSize);
  for (const { x, y } of points) {
    presence.setCell(presence.getCellIndex(x), presence.getCellIndex(y), 1);
  }
  return presence
    .blurValues(NEAR_RADIUS)
    .combineWith(presence.blurValues(FAR_RADIUS), (near, far) => near + far * FAR_WEIGHT);
}

export function estimateBiomeDensities(
  gridSize: number,
  worldBounds: Bounds,
  spawners: readonly Spawner[],
): BiomeDensity[] {
  const localSpawners = spawners.filter(({ name }) => !WORLDWIDE_NAME_PATTERN.test(name));

  return uniq(localSpawners.map(({ name }) => getSpawnerBiome(name))).map((biome) => {
    const points = localSpawners
      .filter(({ name }) => getSpawnerBiome(name) === biome)
      .flatMap((spawner) => projectSpawnPositions(worldBounds, spawner));
    return { biome, density: estimateDensity(gridSize, points) };
  });
}

export function getDominantBiome(
  densities: readonly BiomeDensity[],
  points: readonly Point[],
): Biome {
  const dominant = maxBy(densities, ({ density }) =>
    sumBy(points, (point) => density.getValueAt(point)),
  );
  return dominant?.biome ?? DEFAULT_BIOME;
}

/** Returns a grid from -1 to 1 that is positive where `subject` is denser than any other biome. */
export function computeDominance(densities: readonly BiomeDensity[], subject: BiomeDensity): Grid {
  const maxOtherDensity = densities
    .filter((other) => other !== subject)
    .reduce(
      (max, other) => max.combineWith(other.density, Math.max),
      new Grid(subject.density.size),
    );

  return subject.density.combineWith(maxOtherDensity, (own, other) =>
    own + other > 0 ? (own - other) / (own + other) : -1,
  );
}
