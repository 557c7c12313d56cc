import type { PackTables } from '@hatchlore/frontend/data/schema/pack';
import { compact } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import { findSpeciesRow } from './monsterRows';

/** Returns, by species id, the lowest level at which the species can be caught. */
export function findMinWildLevels(
  { species }: BuildContext,
  { spawners, dungeons, encounters }: Pick<PackTables, 'spawners' | 'dungeons' | 'encounters'>,
): Map<string, number> {
  // Tower bosses cannot be caught.
  const fieldBosses = encounters
    .filter((encounter) => encounter.kind === 'field')
    .flatMap(({ bossCreatureId, additionalCreatureIds, level }) => {
      const speciesRows = [bossCreatureId, ...additionalCreatureIds].map((id) =>
        findSpeciesRow(species, id),
      );
      return compact(speciesRows).map((row) => ({ creatureId: row.key, minLevel: level }));
    });
  const appearances = [
    ...spawners.flatMap((spawner) => spawner.creatures),
    ...dungeons.flatMap((dungeon) => [...dungeon.creatures, ...dungeon.bosses]),
    ...fieldBosses,
  ];

  const minLevels = new Map<string, number>();
  for (const { creatureId, minLevel } of appearances) {
    minLevels.set(creatureId, Math.min(minLevel, minLevels.get(creatureId) ?? Infinity));
  }
  return minLevels;
}
