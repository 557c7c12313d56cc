import { z } from 'zod';

import { ENCOUNTER_KINDS } from '../../constants/game';

export const encounterSchema = z.object({
  id: z.string(),
  kind: z.enum(ENCOUNTER_KINDS),
  /** Resolves to the name of the boss without its title. */
  nameKey: z.string(),
  bossCreatureId: z.string(),
  /** Other bosses in the same fight. */
  additionalCreatureIds: z.array(z.string()),
  level: z.int().positive(),
  hardMode: z.object({ bossCreatureId: z.string(), level: z.int().positive() }).optional(),
  markerId: z.string(),
  /** The key of the defeat flag in a player save. Two encounters can share one. */
  saveKey: z.string(),
});

export type Encounter = z.infer<typeof encounterSchema>;
