import { z } from 'zod';

import { GENDERS } from '../../constants/game';

/** Keeps the stored roster under `MAX_STORED_VALUE_BYTES`. */
export const MAX_ROSTER_SIZE = 5000;
export const MAX_PASSIVE_COUNT = 4;
export const MAX_IV = 100;

export const IV_STATS = ['hp', 'atk', 'def'] as const;
export type IvStat = (typeof IV_STATS)[number];

export const ivsSchema = z.partialRecord(z.enum(IV_STATS), z.int().min(0).max(MAX_IV));
export type Ivs = z.infer<typeof ivsSchema>;

/** One creature that the user owns. */
export const individualSchema = z.object({
  id: z.string(),
  /** A species id. */
  creatureId: z.string(),
  gender: z.enum(GENDERS),
  passiveIds: z.array(z.string()).max(MAX_PASSIVE_COUNT),
  /** A missing stat is unknown. */
  ivs: ivsSchema.optional(),
  level: z.int().positive().optional(),
  /** The world whose save import added it. A manual entry has none. */
  worldId: z.string().optional(),
});

export type Individual = z.infer<typeof individualSchema>;
