import { randomUUID } from 'node:crypto';

import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { bundledPack } from '../../data/bundledPack';
import { createCatchProgress } from '../../test/baseFixtures';
import { resetStores } from '../../test/resettableZustand';
import type { Base } from '../bases/basesState';
import {
  assignCreature,
  createBase,
  createWorld,
  deleteBase,
  deleteWorld,
  moveBase,
  unassignCreature,
  useBasesStore,
} from '../bases/basesStore';
import { applyImportPlan } from '../bases/import/applyImportPlan';
import { createImportPlan } from '../bases/import/importPlan';
import { resolveSummary } from '../bases/import/resolveSummary';
import type { SummaryWorld } from '../bases/saveSummary';
import { saveTeam, useTeamsStore } from '../boss-team/teamsStore';
import { useProgressStore } from '../progress/progressStore';
import { raiseCatchCountsToUsage } from './catchUsage';
import { changeCatchCount } from './changeCatchCount';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const SPECIES_IDS = ['SheepBall', 'Boar'];

type Step = {
  /** Selects a world, a base or an encounter. */
  index: number;
  speciesId: string;
  count: number;
  isConfirmed: boolean;
  memberIds: string[];
  worlds: SummaryWorld[];
};

function runOnWorld(index: number, operation: (worldId: string) => unknown) {
  const { worlds } = useBasesStore.getState();
  const world = worlds[index % worlds.length];
  return world && operation(world.id);
}

function runOnBase(index: number, operation: (base: Base) => unknown) {
  const { bases } = useBasesStore.getState();
  const base = bases[index % bases.length];
  return base && operation(base);
}

function importSave({ worlds }: Step) {
  const target = {
    basesState: useBasesStore.getState(),
    progress: useProgressStore.getState(),
    individuals: [],
  };
  const plan = createImportPlan(resolveSummary(bundledPack, { worlds }, 'Unnamed'), target);
  const { basesState, progress } = applyImportPlan(target, plan, randomUUID);
  useBasesStore.setState(basesState);
  useProgressStore.setState(progress);
}

function importProgress({ speciesId, count }: Step) {
  const progress = createCatchProgress({ [speciesId]: count });
  useProgressStore.setState(
    raiseCatchCountsToUsage(progress, useBasesStore.getState(), useTeamsStore.getState()),
  );
}

const OPERATIONS: ((step: Step) => unknown)[] = [
  () => createWorld('Isle'),
  ({ index }) => runOnWorld(index, deleteWorld),
  ({ index }) => runOnWorld(index, (worldId) => createBase(worldId, 'Base')),
  ({ index }) => runOnBase(index, (base) => deleteBase(base.id)),
  ({ index }) => runOnBase(index, (base) => moveBase(base, 0)),
  ({ index, speciesId }) => runOnBase(index, (base) => assignCreature(base, speciesId)),
  ({ index, speciesId }) => runOnBase(index, (base) => unassignCreature(base.id, speciesId)),
  ({ index, memberIds }) => saveTeam(`encounter-${index}`, memberIds),
  ({ speciesId, count, isConfirmed }) =>
    changeCatchCount(speciesId, count, async () => isConfirmed),
  importSave,
  importProgress,
];

const speciesIdsArbitrary = fc.array(fc.constantFrom(...SPECIES_IDS), { maxLength: 6 });
const worldArbitrary = fc.record({
  name: fc.constantFrom('Isle', 'Server'),
  bases: fc.array(fc.record({ name: fc.string(), creatures: speciesIdsArbitrary }), {
    maxLength: 3,
  }),
});
const stepArbitrary = fc.record({
  operation: fc.constantFrom(...OPERATIONS),
  index: fc.nat(5),
  speciesId: fc.constantFrom(...SPECIES_IDS),
  count: fc.nat(4),
  isConfirmed: fc.boolean(),
  memberIds: speciesIdsArbitrary,
  worlds: fc.array(worldArbitrary, { maxLength: 2 }),
});

/** Returns the most creatures of a species that one world or one team uses. */
function getHighestUsage(speciesId: string) {
  const { worlds, bases, assignments } = useBasesStore.getState();
  const speciesAssignments = assignments.filter(({ creatureId }) => creatureId === speciesId);
  const worldTotals = worlds.map((world) => {
    const baseIds = bases.filter(({ worldId }) => worldId === world.id).map(({ id }) => id);
    return sumBy(speciesAssignments, ({ baseId, qty }) => (baseIds.includes(baseId) ? qty : 0));
  });
  const { teams } = useTeamsStore.getState();
  const teamTotals = teams.map((team) => team.creatureIds.filter((id) => id === speciesId).length);
  return Math.max(0, ...worldTotals, ...teamTotals);
}

it('keeps every world and team within the catch counts after any operations', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      resetStores();
      for (const { operation, ...step } of steps) {
        await operation(step);

        for (const speciesId of SPECIES_IDS) {
          const catchCount = useProgressStore.getState().creature[speciesId]?.count ?? 0;
          expect(getHighestUsage(speciesId)).toBeLessThanOrEqual(catchCount);
        }
      }
    }),
    { seed: 5, numRuns: 200 },
  );
});
