import { z } from 'zod';

import { GENDERS } from '../../constants/game';

export const breedComboSchema = z.object({
  parentA: z.string(),
  parentB: z.string(),
  child: z.string(),
  special: z.boolean(),
  /** The genders are present only when they decide the child. */
  parentAGender: z.enum(GENDERS).optional(),
  parentBGender: z.enum(GENDERS).optional(),
});

export type BreedCombo = z.infer<typeof breedComboSchema>;
