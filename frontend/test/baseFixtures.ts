import type { BasesState } from '../features/bases/basesState';
import { applyCatchCounts, EMPTY_PROGRESS } from '../features/progress/progress';

type Quantities = Record<string, number>;

/** Takes quantities by world name, base name and species id. Each name is also the record's id. */
export function createBasesState(worlds: Record<string, Record<string, Quantities>>) {
  const state: BasesState = { worlds: [], bases: [], assignments: [] };
  for (const [worldId, bases] of Object.entries(worlds)) {
    state.worlds.push({ id: worldId, name: worldId, createdAt: 0 });
    Object.entries(bases).forEach(([baseId, quantities], order) => {
      state.bases.push({ id: baseId, worldId, name: baseId, order });
      for (const [creatureId, qty] of Object.entries(quantities)) {
        state.assignments.push({ id: `${baseId}/${creatureId}`, baseId, creatureId, qty });
      }
    });
  }
  return state;
}

/** The inverse of `createBasesState`. */
export function getQuantitiesByName({ worlds, bases, assignments }: BasesState) {
  function getBaseQuantities(baseId: string) {
    const baseAssignments = assignments.filter((assignment) => assignment.baseId === baseId);
    return Object.fromEntries(baseAssignments.map(({ creatureId, qty }) => [creatureId, qty]));
  }

  function getWorldQuantities(worldId: string) {
    const worldBases = bases.filter((base) => base.worldId === worldId);
    return Object.fromEntries(worldBases.map(({ id, name }) => [name, getBaseQuantities(id)]));
  }

  return Object.fromEntries(worlds.map(({ id, name }) => [name, getWorldQuantities(id)]));
}

export function createCatchProgress(catchCounts: Quantities) {
  return applyCatchCounts(EMPTY_PROGRESS, Object.entries(catchCounts));
}
