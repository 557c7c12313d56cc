import type { Spawner } from '@hatchlore/frontend/data/schema/map';
import { groupBy, uniq } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import type { ExportTable } from '../export/ExportTable';
import type { GameExport } from '../export/GameExport';
import { findSpeciesRow } from './monsterRows';

type Roster = Spawner['creatures'];

export type Placement = { spawnerName: string; x: number; y: number; radius: number };

export function listPlacements(
  gameExport: GameExport,
  placementType: 'Field' | 'Dungeon' | 'DungeonBoss',
): Placement[] {
  return gameExport
    .getTable('spawnerPlacements')
    .rows.filter((row) => row.getString('PlacementType') === placementType)
    .map((row) => {
      const location = row.getStruct('Location');
      return {
        spawnerName: row.getString('SpawnerName'),
        x: Math.round(location.getNumber('X')),
        y: Math.round(location.getNumber('Y')),
        radius: row.getNumber('StaticRadius'),
      };
    });
}

function readRowRoster(species: ExportTable, row: ExportRow): Roster {
  return row
    .listFilledSlots((slot) => `Pal_${slot}`)
    .flatMap((slot) => {
      // Some slots name humans or placeholder rows.
      const speciesRow = findSpeciesRow(species, row.getString(`Pal_${slot}`));
      if (!speciesRow) {
        return [];
      }
      // Two rows of the game have the minimum and maximum swapped.
      const levels = [row.getNumber(`LvMin_${slot}`), row.getNumber(`LvMax_${slot}`)];
      return [
        {
          creatureId: speciesRow.key,
          minLevel: Math.min(...levels),
          maxLevel: Math.max(...levels),
          isNightOnly: row.getString('OnlyTime') === 'Night',
        },
      ];
    });
}

/** Returns a function that lists each species of the given placements once. */
export function createRosterReader({
  gameExport,
  species,
}: BuildContext): (placements: readonly Placement[]) => Roster {
  const listSpawnerRows = gameExport.getTable('spawners').indexByColumn('SpawnerName');

  return (placements) => {
    const entries = uniq(placements.map((placement) => placement.spawnerName))
      .flatMap(listSpawnerRows)
      .filter((row) => row.getNumber('Weight') > 0)
      .flatMap((row) => readRowRoster(species, row));

    return Object.entries(groupBy(entries, (entry) => entry.creatureId)).map(
      ([creatureId, group]) => ({
        creatureId,
        minLevel: Math.min(...group.map((entry) => entry.minLevel)),
        maxLevel: Math.max(...group.map((entry) => entry.maxLevel)),
        isNightOnly: group.every((entry) => entry.isNightOnly),
      }),
    );
  };
}
