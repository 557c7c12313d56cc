import { z } from 'zod';

import { ITEM_CATEGORIES, ITEM_STAT_NAMES } from '../../constants/game';
import { effectSchema } from './skill';

export const itemSchema = z.object({
  id: z.string(),
  nameKey: z.string(),
  /** Present only in a pack built with media. */
  descKey: z.string().optional(),
  category: z.enum(ITEM_CATEGORIES),
  /** The game's finer item type, such as WeaponBow. It selects a glyph and is never displayed. */
  subtype: z.string(),
  /** 0 is common and 4 is legendary. */
  rarity: z.int().nonnegative(),
  /** Holds only values other than 0. */
  stats: z.partialRecord(z.enum(ITEM_STAT_NAMES), z.number()),
  /** Effects while the item is equipped. */
  effects: z.array(effectSchema).optional(),
  /** The active skill that a skill fruit teaches. */
  taughtSkillId: z.string().optional(),
  /** The passive skill that an implant adds. */
  implantSkillId: z.string().optional(),
});

export const ingredientSchema = z.object({ itemId: z.string(), qty: z.int().positive() });

export const recipeSchema = z.object({
  id: z.string(),
  outputItemId: z.string(),
  outputQty: z.int().positive(),
  ingredients: z.array(ingredientSchema),
  /** Structure ids, lowest rank first. */
  workbenchIds: z.array(z.string()).min(1),
  techId: z.string().optional(),
  schematicItemId: z.string().optional(),
});

export type Item = z.infer<typeof itemSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
