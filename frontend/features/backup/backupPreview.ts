import {
  getUpdatedState,
  type StorePersistence,
  type StoreUpdate,
} from '../../storage/persistedStore';
import { PROGRESS_KINDS, type ProgressKind } from '../progress/progress';
import { useProgressStore } from '../progress/progressStore';
import { useRosterStore } from '../roster/rosterStore';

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
    ...compareCounts(updates, useRosterStore, ({ individuals }) => [
      ['backup.records.roster', individuals.length],
    ]),
  ];
}
