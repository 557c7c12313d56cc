import { sumBy } from 'es-toolkit';

import type { PackSource } from '../../data/packSource';
import { getAllSpecies } from '../../data/species';
import { type Progress, PROGRESS_KINDS, type ProgressKind } from './progress';

export type TrackedRecord = { id: string; nameKey: string };
export type Completion = { doneCount: number; totalCount: number };

/** Variants count as creatures. Boss forms count only through their encounters. */
export function getTrackedRecords(pack: PackSource, kind: ProgressKind): readonly TrackedRecord[] {
  switch (kind) {
    case 'creature':
      return getAllSpecies(pack);
    case 'boss':
      return pack.getTable('encounters');
    case 'tech':
      return pack.getTable('technologies');
    case 'item':
      return pack.getTable('items');
  }
}

/** Counts the pack's records, so progress for ids that the pack lacks counts nowhere. */
export function getCategoryCompletion(
  pack: PackSource,
  progress: Progress,
  kind: ProgressKind,
): Completion {
  const records = getTrackedRecords(pack, kind);
  const progressById = progress[kind];
  return {
    doneCount: records.filter((record) => progressById[record.id]?.done).length,
    totalCount: records.length,
  };
}

export function getOverallCompletion(pack: PackSource, progress: Progress): Completion {
  const categories = PROGRESS_KINDS.map((kind) => getCategoryCompletion(pack, progress, kind));
  return {
    doneCount: sumBy(categories, (category) => category.doneCount),
    totalCount: sumBy(categories, (category) => category.totalCount),
  };
}

/** Returns 0-100, rounded to one decimal place. */
export function getCompletionPercentage({ doneCount, totalCount }: Completion): number {
  return Math.round((1000 * doneCount) / totalCount) / 10;
}
