import { applyCatchCounts, applyDoneFlags, type Progress } from '../../progress/progress';
import type { Individual } from '../../roster/individual';
import {
  type Assignment,
  type Base,
  type BasesState,
  removeBases,
  type World,
} from '../basesState';
import type { ImportPlan, ImportTarget, WorldImport } from './importPlan';

type WorldRecords = {
  world: World;
  bases: Base[];
  assignments: Assignment[];
  individuals: Individual[];
};

function createWorldRecords(worldImport: WorldImport, createId: () => string): WorldRecords {
  const { source, replacedWorld, individuals = [] } = worldImport;
  const world: World = replacedWorld
    ? { ...replacedWorld, source }
    : { id: createId(), name: source.name, createdAt: Date.now(), source };

  const bases: Base[] = [];
  const assignments: Assignment[] = [];
  worldImport.bases.forEach(({ name, workerGroups }, order) => {
    const baseId = createId();
    bases.push({ id: baseId, worldId: world.id, name, order });
    for (const { creature, qty } of workerGroups) {
      assignments.push({ id: createId(), baseId, creatureId: creature.id, qty });
    }
  });

  return {
    world,
    bases,
    assignments,
    individuals: individuals.map((fields) => ({ ...fields, id: createId(), worldId: world.id })),
  };
}

function mergeWorldRecords(state: BasesState, records: readonly WorldRecords[]): BasesState {
  const importedWorlds = records.map(({ world }) => world);
  const importedWorldIds = new Set(importedWorlds.map(({ id }) => id));
  const retained = removeBases(state, ({ worldId }) => importedWorldIds.has(worldId));
  // A repeated key keeps its first position, so a replaced world stays where it was.
  const worldsById = new Map(
    [...state.worlds, ...importedWorlds].map((world) => [world.id, world]),
  );

  return {
    worlds: [...worldsById.values()],
    bases: [...retained.bases, ...records.flatMap(({ bases }) => bases)],
    assignments: [...retained.assignments, ...records.flatMap(({ assignments }) => assignments)],
    selectedWorldId: importedWorlds[0]?.id ?? state.selectedWorldId,
  };
}

function applyProgressChanges(progress: Progress, plan: ImportPlan): Progress {
  const withCatchCounts = applyCatchCounts(
    progress,
    plan.catchCountChanges.map(({ species, newCount }) => [species.id, newCount]),
  );
  const withBosses = applyDoneFlags(withCatchCounts, 'boss', plan.newEncounterIds, true);
  return applyDoneFlags(withBosses, 'tech', plan.newTechIds, true);
}

/** Returns the user data after the import. `plan` must have been created for `target`. */
export function applyImportPlan(
  target: ImportTarget,
  plan: ImportPlan,
  createId: () => string,
): ImportTarget {
  const records = plan.worlds.map((world) => createWorldRecords(world, createId));
  return {
    basesState: mergeWorldRecords(target.basesState, records),
    progress: applyProgressChanges(target.progress, plan),
    individuals: [
      ...plan.retainedIndividuals,
      ...records.flatMap(({ individuals }) => individuals),
    ],
  };
}
