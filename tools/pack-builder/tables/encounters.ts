import { ENCOUNTER_KINDS } from '@hatchlore/frontend/constants/game';
import type { Encounter } from '@hatchlore/frontend/data/schema/encounter';
import { sortBy } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import { getMonsterNameReference } from './monsterRows';

/** Builds the boss fights, lowest level first. */
export function buildEncounters({ gameExport, texts, locales }: BuildContext): Encounter[] {
  const monsters = gameExport.getTable('monsters');
  const markers = gameExport.readRecords('supplement/markers.json', 'id');

  const encounters = gameExport
    .readRecords('supplement/encounters.json', 'id')
    .rows.map((row): Encounter => {
      const bossRow = monsters.getRow(row.getString('creatureId'), row);
      const hardModeRow = monsters.findReferencedRow(row, 'hardCreatureId');
      return {
        id: row.key,
        kind: row.getEnum('kind', ENCOUNTER_KINDS),
        nameKey: locales.addText(
          `boss.${bossRow.key}`,
          getMonsterNameReference(texts, bossRow),
          bossRow.location,
        ),
        bossCreatureId: bossRow.key,
        additionalCreatureIds: row
          .getStrings('additionalCreatureIds')
          .map((id) => monsters.getRow(id, row).key),
        level: row.getNumber('level'),
        hardMode: hardModeRow && {
          bossCreatureId: hardModeRow.key,
          level: row.getNumber('hardLevel'),
        },
        markerId: markers.getRow(row.getString('markerId'), row).key,
        saveKey: row.getString('saveKey'),
      };
    });
  return sortBy(encounters, ['level']);
}
