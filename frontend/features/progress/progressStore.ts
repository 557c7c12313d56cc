import { createPersistedStore } from '../../storage/persistedStore';
import {
  applyCatchCounts,
  applyDoneFlags,
  EMPTY_PROGRESS,
  type FlagKind,
  type ProgressKind,
  progressSchema,
} from './progress';

export const useProgressStore = createPersistedStore({
  name: 'progress',
  version: 1,
  schema: progressSchema,
  initialState: EMPTY_PROGRESS,
});

/** Screens use `useCatchCountEditor` instead, which also keeps bases and teams within the count. */
export function setCatchCount(speciesId: string, count: number): void {
  useProgressStore.setState((progress) => applyCatchCounts(progress, [[speciesId, count]]));
}

export function setDone(kind: FlagKind, refIds: readonly string[], done: boolean): void {
  useProgressStore.setState((progress) => applyDoneFlags(progress, kind, refIds, done));
}

export function useCatchCount(speciesId: string): number {
  return useProgressStore((progress) => progress.creature[speciesId]?.count ?? 0);
}

export function useIsDone(kind: ProgressKind, refId: string): boolean {
  return useProgressStore((progress) => progress[kind][refId]?.done ?? false);
}
