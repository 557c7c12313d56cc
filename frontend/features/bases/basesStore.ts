import { randomUUID } from 'expo-crypto';

import {
  commitStoreUpdates,
  createPersistedStore,
  createStoreUpdate,
} from '../../storage/persistedStore';
import { useProgressStore } from '../progress/progressStore';
import { useRosterStore } from '../roster/rosterStore';
import { type AssignmentResult, decrementAssignment, incrementAssignment } from './assignments';
import {
  addBase,
  addWorld,
  applyBaseIndex,
  applyBaseName,
  applyWorldName,
  type Base,
  basesStateSchema,
  EMPTY_BASES_STATE,
  removeBases,
  removeWorld,
} from './basesState';

export const useBasesStore = createPersistedStore({
  name: 'bases',
  version: 1,
  schema: basesStateSchema,
  initialState: EMPTY_BASES_STATE,
});

export function createWorld(name: string): void {
  const world = { id: randomUUID(), name, createdAt: Date.now() };
  useBasesStore.setState((state) => addWorld(state, world));
}

export function selectWorld(worldId: string): void {
  useBasesStore.setState({ selectedWorldId: worldId });
}

export function renameWorld(worldId: string, name: string): void {
  useBasesStore.setState((state) => applyWorldName(state, worldId, name));
}

/** Also deletes the individuals imported from the world. Rejects without a change on failure. */
export function deleteWorld(worldId: string): Promise<void> {
  const roster = useRosterStore.getState();
  const individuals = roster.individuals.filter((individual) => individual.worldId !== worldId);
  return commitStoreUpdates([
    createStoreUpdate(useBasesStore, removeWorld(useBasesStore.getState(), worldId)),
    createStoreUpdate(useRosterStore, { individuals }),
  ]);
}

export function createBase(worldId: string, name: string): void {
  useBasesStore.setState((state) => addBase(state, { id: randomUUID(), worldId, name }));
}

export function renameBase(baseId: string, name: string): void {
  useBasesStore.setState((state) => applyBaseName(state, baseId, name));
}

export function moveBase(base: Base, index: number): void {
  useBasesStore.setState((state) => applyBaseIndex(state, base, index));
}

export function deleteBase(baseId: string): void {
  useBasesStore.setState((state) => removeBases(state, ({ id }) => id === baseId));
}

export function assignCreature(base: Base, creatureId: string): AssignmentResult {
  const catchCount = useProgressStore.getState().creature[creatureId]?.count ?? 0;
  const request = { base, creatureId, catchCount };
  const result = incrementAssignment(useBasesStore.getState(), request, randomUUID);
  if (result.success) {
    useBasesStore.setState(result.state);
  }
  return result;
}

export function unassignCreature(baseId: string, creatureId: string): void {
  useBasesStore.setState((state) => decrementAssignment(state, baseId, creatureId));
}
