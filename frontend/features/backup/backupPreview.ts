import {
  getUpdatedState,
  type StorePersistence,
  type StoreUpdate,
} from '../../storage/persistedStore';
import { useBasesStore } from '../bases/basesStore';
import { useTeamsStore } from '../boss-team/teamsStore';
import { useSavedChainStore } from '../breeding/savedChainStore';
import { PROGRESS_KINDS, type ProgressKind } from '../progress/progress';
import { useProgressStore } from '../progress/progressStore';
import { useRosterStore } from '../roster/rosterStore';
import { useServersStore } from '../servers/serversStore';

type RecordLabelKey =
  | `tracker.categories.${ProgressKind}`
  | `backup.records.${'worlds' | 'bases' | 'teams' | 'chains' | 'roster' | 'servers'}`;
type RecordCount = [labelKey: RecordLabelKey, count: number];

export type CountChange = { labelKey: RecordLabelKey; currentCount: number; incomingCount: number };

function compareCounts<State>(
  updates: readonly StoreUpdate[],
  store: StorePersistence<State>,
  countRecords: (state: State) => RecordCount[],
): CountChange[] {
  const incomingCounts = new Map(countRecords(getUpdatedState(updates, store)));
  return countRecords(store.getState()).map(([labelKey, currentCount]) => ({
    labelKey,
    currentCount,
    incomingCount: incomingCounts.get(labelKey) ?? 0,
  }));
}

/** Lists how many records of each kind exist now, and how many would exist after `updates`. */
export function listCountChanges(updates: readonly StoreUpdate[]): CountChange[] {
  return [
    ...compareCounts(updates, useProgressStore, (progress) =>
      PROGRESS_KINDS.map((kind) => [
        `tracker.categories.${kind}`,
        Object.values(progress[kind]).filter(({ done }) => done).length,
      ]),
    ),
    ...compareCounts(updates, useBasesStore, ({ worlds, bases }) => [
      ['backup.records.worlds', worlds.length],
      ['backup.records.bases', bases.length],
    ]),
    ...compareCounts(updates, useTeamsStore, ({ teams }) => [
      ['backup.records.teams', teams.length],
    ]),
    ...compareCounts(updates, useSavedChainStore, ({ chains }) => [
      ['backup.records.chains', chains.length],
    ]),
    ...compareCounts(updates, useServersStore, ({ servers }) => [
      ['backup.records.servers', servers.length],
    ]),
    ...compareCounts(updates, useRosterStore, ({ individuals }) => [
      ['backup.records.roster', individuals.length],
    ]),
  ];
}
