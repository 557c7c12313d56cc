import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from '../../storage/persistedStore';
import { useProgressStore } from '../progress/progressStore';
import {
  applyTeam,
  EMPTY_TEAMS_STATE,
  findTeam,
  isValidTeam,
  teamsStateSchema,
} from './teamsState';

export const useTeamsStore = createPersistedStore({
  name: 'teams',
  version: 1,
  schema: teamsStateSchema,
  initialState: EMPTY_TEAMS_STATE,
});

/** Returns false, without saving, if `creatureIds` exceeds the team size or a catch count. */
export function saveTeam(encounterId: string, creatureIds: string[]): boolean {
  if (!isValidTeam(creatureIds, useProgressStore.getState().creature)) {
    return false;
  }
  useTeamsStore.setState((state) => {
    const id = findTeam(state, encounterId)?.id ?? randomUUID();
    return applyTeam(state, { id, encounterId, creatureIds });
  });
  return true;
}
