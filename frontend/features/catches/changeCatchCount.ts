import { commitStoreUpdates, createStoreUpdate } from '../../storage/persistedStore';
import { limitAssignments } from '../bases/assignments';
import type { Base } from '../bases/basesState';
import { useBasesStore } from '../bases/basesStore';
import { limitTeamMembers, type Team } from '../boss-team/teamsState';
import { useTeamsStore } from '../boss-team/teamsStore';
import { applyCatchCounts } from '../progress/progress';
import { setCatchCount, useProgressStore } from '../progress/progressStore';

/** The bases and teams that lose creatures when a catch count is lowered. */
export type Release = { bases: Base[]; teams: Team[] };

function commitRelease(speciesId: string, count: number): Promise<void> {
  const progress = applyCatchCounts(useProgressStore.getState(), [[speciesId, count]]);
  const { state: basesState } = limitAssignments(useBasesStore.getState(), speciesId, count);
  const { state: teamsState } = limitTeamMembers(useTeamsStore.getState(), speciesId, count);
  return commitStoreUpdates([
    createStoreUpdate(useProgressStore, progress),
    createStoreUpdate(useBasesStore, basesState),
    createStoreUpdate(useTeamsStore, teamsState),
  ]);
}

/**
 * Sets a catch count. If a world or a team uses more than `count`, it awaits `confirmRelease`
 * and then releases the excess in the same write. It rejects without a change if that write fails.
 */
export async function changeCatchCount(
  speciesId: string,
  count: number,
  confirmRelease: (release: Release) => Promise<boolean>,
): Promise<'changed' | 'released' | 'cancelled'> {
  const bases = limitAssignments(useBasesStore.getState(), speciesId, count).changedBases;
  const teams = limitTeamMembers(useTeamsStore.getState(), speciesId, count).changedTeams;

  if (bases.length === 0 && teams.length === 0) {
    setCatchCount(speciesId, count);
    return 'changed';
  }
  if (await confirmRelease({ bases, teams })) {
    await commitRelease(speciesId, count);
    return 'released';
  }
  return 'cancelled';
}
