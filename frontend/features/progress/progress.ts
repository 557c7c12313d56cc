import { z } from 'zod';

export const PROGRESS_KINDS = ['creature', 'boss', 'tech', 'item'] as const;
export type ProgressKind = (typeof PROGRESS_KINDS)[number];
/** The kinds that have no count. */
export type FlagKind = Exclude<ProgressKind, 'creature'>;

const flagRecordSchema = z.object({
  done: z.boolean(),
  /** Milliseconds since the Unix epoch. */
  updatedAt: z.int(),
});

const catchRecordSchema = flagRecordSchema
  .extend({ count: z.int().nonnegative() })
  .refine(
    ({ done, count }) => done === count > 0,
    'done must be true exactly when count is above 0',
  );

/** Records by kind, then by species, encounter, technology or item id. */
export const progressSchema = z.object({
  creature: z.record(z.string(), catchRecordSchema),
  boss: z.record(z.string(), flagRecordSchema),
  tech: z.record(z.string(), flagRecordSchema),
  item: z.record(z.string(), flagRecordSchema),
});

export type Progress = z.infer<typeof progressSchema>;
export type CatchRecords = Progress['creature'];

export const EMPTY_PROGRESS: Progress = { creature: {}, boss: {}, tech: {}, item: {} };

export function applyCatchCounts(
  progress: Progress,
  catchCounts: Iterable<readonly [speciesId: string, count: number]>,
): Progress {
  const records = { ...progress.creature };
  const updatedAt = Date.now();
  for (const [speciesId, count] of catchCounts) {
    records[speciesId] = { done: count > 0, updatedAt, count };
  }
  return { ...progress, creature: records };
}

export function applyDoneFlags(
  progress: Progress,
  kind: FlagKind,
  refIds: readonly string[],
  done: boolean,
): Progress {
  const records = { ...progress[kind] };
  const updatedAt = Date.now();
  for (const refId of refIds) {
    records[refId] = { done, updatedAt };
  }
  return { ...progress, [kind]: records };
}
