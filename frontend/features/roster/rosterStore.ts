import { z } from 'zod';

import { createPersistedStore } from '../../storage/persistedStore';
import { setCatchCount, useProgressStore } from '../progress/progressStore';
import { type Individual, individualSchema, MAX_ROSTER_SIZE } from './individual';

export const useRosterStore = createPersistedStore({
  name: 'roster',
  version: 1,
  schema: z.object({ individuals: z.array(individualSchema).max(MAX_ROSTER_SIZE) }),
  initialState: { individuals: [] },
});

/**
 * Replaces the individual with the same id or adds it, and marks its species caught. Returns
 * false, and changes nothing, if the roster is full.
 */
export function saveIndividual(individual: Individual): boolean {
  const { individuals } = useRosterStore.getState();
  const nextIndividuals = individuals.some(({ id }) => id === individual.id)
    ? individuals.map((other) => (other.id === individual.id ? individual : other))
    : [...individuals, individual];
  if (nextIndividuals.length > MAX_ROSTER_SIZE) {
    return false;
  }
  useRosterStore.setState({ individuals: nextIndividuals });
  if (!useProgressStore.getState().creature[individual.creatureId]?.done) {
    setCatchCount(individual.creatureId, 1);
  }
  return true;
}

export function removeIndividual(individualId: string): void {
  useRosterStore.setState(({ individuals }) => ({
    individuals: individuals.filter(({ id }) => id !== individualId),
  }));
}
