import { elementChartSchema, type Rules } from '@hatchlore/frontend/data/schema/rules';
import { z } from 'zod';

import type { BuildContext } from '../buildContext';
import { ExportError } from '../export/ExportError';

export const GAME_SETTINGS_PATH = 'Pal/Content/Pal/Blueprint/System/BP_PalGameSetting.json';

const weightsSchema = z.array(z.number());

export function buildRules({ gameExport }: BuildContext): Rules {
  const defaultsRow = gameExport
    .readRecords(GAME_SETTINGS_PATH, 'Name')
    .rows.find((row) => row.key.startsWith('Default__'));
  if (!defaultsRow) {
    throw new ExportError(GAME_SETTINGS_PATH, 'no entry has a Name that starts with "Default__"');
  }
  const settings = defaultsRow.getStruct('Properties');
  const workerLimits = gameExport
    .getTable('baseLevels')
    .rows.map((row) => row.getNumber('WorkerMaxNum'));

  return {
    elementChart: gameExport.readJson('supplement/elements.json', elementChartSchema),
    inheritedPassiveWeights: settings.getValue('Combi_PassiveInheritNum', weightsSchema),
    randomPassiveWeights: settings.getValue('Combi_PassiveRandomAddNum', weightsSchema),
    maxLevel: settings.getNumber('CharacterMaxLevel'),
    maxBaseWorkerCount: Math.max(...workerLimits),
  };
}
