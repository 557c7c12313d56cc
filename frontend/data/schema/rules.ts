import { z } from 'zod';

import { ELEMENTS } from '../../constants/game';

const elementListsSchema = z.record(z.enum(ELEMENTS), z.array(z.enum(ELEMENTS)));

export const elementChartSchema = z.object({
  /** Attacking element to defending elements. */
  strongAgainst: elementListsSchema,
  weakAgainst: elementListsSchema,
  /** The score adds 1 per strong and subtracts 1 per weak defending element. */
  multiplierByScore: z.record(z.string(), z.number().positive()),
});

export const rulesSchema = z.object({
  elementChart: elementChartSchema,
  /** Relative weights of inheriting 1, 2, 3 and 4 passives. */
  inheritedPassiveWeights: z.array(z.number().nonnegative()),
  /** Relative weights of adding 0, 1, 2 and 3 random passives. */
  randomPassiveWeights: z.array(z.number().nonnegative()),
  maxLevel: z.int().positive(),
  maxBaseWorkerCount: z.int().positive(),
});

export type ElementChart = z.infer<typeof elementChartSchema>;
export type Rules = z.infer<typeof rulesSchema>;
