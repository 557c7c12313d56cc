import { z } from 'zod';

import { POINT_TYPES } from '../../constants/game';
import { ingredientSchema } from './item';

export const technologySchema = z.object({
  id: z.string(),
  nameKey: z.string(),
  /** Present only in a pack built with media. */
  descKey: z.string().optional(),
  level: z.int().nonnegative(),
  cost: z.int().nonnegative(),
  pointType: z.enum(POINT_TYPES),
  /** The items that become craftable. */
  rewardIds: z.array(z.string()),
  /** Separate from `rewardIds`, because an item and a structure can share an id. */
  rewardStructureIds: z.array(z.string()),
  requiredTechId: z.string().optional(),
  requiredEncounterId: z.string().optional(),
});

/** An object that players build, such as a workbench. */
export const structureSchema = z.object({
  id: z.string(),
  nameKey: z.string(),
  /** The game's build menu group. It selects a glyph and is never displayed. */
  subtype: z.string(),
  ingredients: z.array(ingredientSchema),
  schematicItemId: z.string().optional(),
});

export type Technology = z.infer<typeof technologySchema>;
export type Structure = z.infer<typeof structureSchema>;
