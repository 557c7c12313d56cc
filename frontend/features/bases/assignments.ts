import { sortBy, sumBy } from 'es-toolkit';

import type { Assignment, Base, BasesState } from './basesState';

/** An assignment joined with its base. */
export type Placement = { base: Base; assignment: Assignment };

export type AssignmentRequest = { base: Base; creatureId: string; catchCount: number };

/** `placements` tells where the `catchCount` creatures already work. */
export type AssignmentRefusal = { catchCount: number; placements: Placement[] };

export type AssignmentResult =
  { success: true; state: BasesState } | ({ success: false } & AssignmentRefusal);

function joinWithBases(state: BasesState, assignments: readonly Assignment[]): Placement[] {
  const basesById = new Map(state.bases.map((base) => [base.id, base]));
  return assignments.flatMap((assignment) => {
    const base = basesById.get(assignment.baseId);
    return base ? [{ base, assignment }] : [];
  });
}

/** Returns where a species works, across all worlds, in base order. */
function listPlacements(state: BasesState, creatureId: string): Placement[] {
  const assignments = state.assignments.filter((other) => other.creatureId === creatureId);
  return sortBy(joinWithBases(state, assignments), [({ base }) => base.order]);
}

/** Returns the assigned totals by world id, then by species id. */
export function countAssignedByWorld(state: BasesState): Map<string, Map<string, number>> {
  const countsByWorldId = new Map<string, Map<string, number>>();
  for (const { base, assignment } of joinWithBases(state, state.assignments)) {
    const counts = countsByWorldId.get(base.worldId) ?? new Map<string, number>();
    counts.set(assignment.creatureId, (counts.get(assignment.creatureId) ?? 0) + assignment.qty);
    countsByWorldId.set(base.worldId, counts);
  }
  return countsByWorldId;
}

function findAssignment(
  state: BasesState,
  baseId: string,
  creatureId: string,
): Assignment | undefined {
  return state.assignments.find(
    (assignment) => assignment.baseId === baseId && assignment.creatureId === creatureId,
  );
}

/** A quantity of 0 removes the assignment. */
function applyQuantities(state: BasesState, quantities: Map<Assignment, number>): BasesState {
  const assignments = state.assignments
    .map((assignment) => ({ ...assignment, qty: quantities.get(assignment) ?? assignment.qty }))
    .filter(({ qty }) => qty > 0);
  return { ...state, assignments };
}

/** Adds one worker, unless the species' total in the base's world would exceed `catchCount`. */
export function incrementAssignment(
  state: BasesState,
  { base, creatureId, catchCount }: AssignmentRequest,
  createId: () => string,
): AssignmentResult {
  const placements = listPlacements(state, creatureId).filter(
    (placement) => placement.base.worldId === base.worldId,
  );
  if (sumBy(placements, ({ assignment }) => assignment.qty) >= catchCount) {
    return { success: false, catchCount, placements };
  }

  const assignment = findAssignment(state, base.id, creatureId);
  if (assignment) {
    const quantities = new Map([[assignment, assignment.qty + 1]]);
    return { success: true, state: applyQuantities(state, quantities) };
  }
  const newAssignment = { id: createId(), baseId: base.id, creatureId, qty: 1 };
  return { success: true, state: { ...state, assignments: [...state.assignments, newAssignment] } };
}

export function decrementAssignment(
  state: BasesState,
  baseId: string,
  creatureId: string,
): BasesState {
  const assignment = findAssignment(state, baseId, creatureId);
  return assignment ? applyQuantities(state, new Map([[assignment, assignment.qty - 1]])) : state;
}

/** Lowers the species' total in each world to `maxCount`. The first bases keep their workers. */
export function limitAssignments(
  state: BasesState,
  creatureId: string,
  maxCount: number,
): { state: BasesState; changedBases: Base[] } {
  const remainingCountByWorldId = new Map<string, number>();
  const quantities = new Map<Assignment, number>();
  const changedBases: Base[] = [];

  for (const { base, assignment } of listPlacements(state, creatureId)) {
    const remainingCount = remainingCountByWorldId.get(base.worldId) ?? maxCount;
    if (assignment.qty > remainingCount) {
      quantities.set(assignment, remainingCount);
      changedBases.push(base);
    }
    remainingCountByWorldId.set(base.worldId, Math.max(remainingCount - assignment.qty, 0));
  }
  return { state: applyQuantities(state, quantities), changedBases };
}
