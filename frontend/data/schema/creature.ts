import { z } from 'zod';

import { CREATURE_SIZES, ELEMENTS, STAT_NAMES, WORK_TYPES } from '../../constants/game';

const dropSchema = z.object({
  itemId: z.string(),
  /** Percentage, 0-100. */
  rate: z.number().positive().max(100),
  minQty: z.int().nonnegative(),
  maxQty: z.int().nonnegative(),
  /** Present when only creatures of at least this level drop the item. */
  minLevel: z.int().positive().optional(),
});

export const creatureSchema = z.object({
  id: z.string(),
  /** The in-game index number, shared by a species' forms; null when the game assigns none. */
  number: z.int().positive().nullable(),
  /** Printed after `number`, as in 005B. */
  numberSuffix: z.string().optional(),
  /** The species of a variant or boss form. The species of a boss form can itself be a variant. */
  variantOf: z.string().optional(),
  isBoss: z.boolean(),
  /** Resolves to the full display name, including the title of a boss form. */
  nameKey: z.string(),
  /** Present only in a pack built with media. */
  descKey: z.string().optional(),
  elements: z.array(z.enum(ELEMENTS)).max(2),
  rarity: z.int().nonnegative(),
  size: z.enum(CREATURE_SIZES),
  stats: z.record(z.enum(STAT_NAMES), z.int()),
  /** Holds only work types with a level above 0. */
  work: z.partialRecord(z.enum(WORK_TYPES), z.int().positive()),
  food: z.int().nonnegative(),
  isNocturnal: z.boolean(),
  drops: z.array(dropSchema),
  breedRank: z.int().nonnegative(),
  /** Whether the rank formula can produce this creature. Default: neither variant nor boss. */
  isRankCandidate: z.boolean().optional(),
  /** The higher value wins a rank tie. Default: the lower `number` wins. */
  breedPriority: z.int().optional(),
  /** Percentage, 0-100. */
  maleProbability: z.number().min(0).max(100),
  /** The lowest level in the overworld, a dungeon or a field encounter; absent if never wild. */
  minWildLevel: z.int().positive().optional(),
  activeSkills: z.array(z.object({ skillId: z.string(), level: z.int().nonnegative() })),
  passiveIds: z.array(z.string()),
  partnerSkillId: z.string(),
});

export type Creature = z.infer<typeof creatureSchema>;
export type Drop = z.infer<typeof dropSchema>;
