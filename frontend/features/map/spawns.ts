import type { Spawner, TimeOfDay, WorldMap } from '../../data/schema/map';

export type LevelRange = { minLevel: number; maxLevel: number };
export type CreatureSpawn = LevelRange & { spawner: Spawner };

/** No creature is limited to the day, so `night` lists every spawn. */
export function listCreatureSpawns(
  spawners: readonly Spawner[],
  creatureId: string,
  timeOfDay: TimeOfDay,
): CreatureSpawn[] {
  return spawners.flatMap((spawner) => {
    const entry = spawner.creatures.find((candidate) => candidate.creatureId === creatureId);
    if (!entry || (entry.isNightOnly && timeOfDay === 'day')) {
      return [];
    }
    return [{ spawner, minLevel: entry.minLevel, maxLevel: entry.maxLevel }];
  });
}

/** Returns the range that spans all of `ranges`, or undefined if there are none. */
export function mergeLevelRanges(ranges: readonly LevelRange[]): LevelRange | undefined {
  if (ranges.length === 0) {
    return undefined;
  }
  return {
    minLevel: Math.min(...ranges.map((range) => range.minLevel)),
    maxLevel: Math.max(...ranges.map((range) => range.maxLevel)),
  };
}

export function findSpawnAreaPath(
  worldMap: WorldMap,
  creatureId: string,
  timeOfDay: TimeOfDay,
): string | undefined {
  return worldMap.spawnAreas.find((area) => area.creatureIds[timeOfDay].includes(creatureId))?.path;
}
