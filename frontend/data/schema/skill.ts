import { z } from 'zod';

import { ELEMENTS } from '../../constants/game';

export const PARTNER_RANK_COUNT = 5;

// The vocabulary fields are strings, not enums, so that a released app accepts a later pack.
export const effectSchema = z.object({
  /** The game's effect type without its subject, such as ElementBoost, or one of the builder's. */
  type: z.string(),
  value: z.number(),
  /** Who receives the effect, such as ToTrainer. */
  target: z.string(),
  /** The text key of the element, work type or status effect that `type` applies to. */
  subjectKey: z.string().optional(),
  /** Where the creature must be or what it must do, such as Riding. Absent: always. */
  activation: z.string().optional(),
  /** A further requirement, such as Night. */
  condition: z.string().optional(),
  /** The elements that `target` or `condition` refers to. */
  elements: z.array(z.enum(ELEMENTS)).optional(),
  /** The species that `target` or `condition` refers to. */
  creatureIds: z.array(z.string()).optional(),
  /** The game's item type that the effect is limited to, such as WeaponBow. */
  itemType: z.string().optional(),
  /** The items that the effect produces or is limited to. */
  itemIds: z.array(z.string()).optional(),
  /** The structures that the effect is limited to. */
  structureIds: z.array(z.string()).optional(),
  /** The active skill that the effect uses. */
  skillId: z.string().optional(),
});

/** Indexed by partner skill rank, from 0. The last value also applies to all higher ranks. */
const rankValuesSchema = z.array(z.number()).min(1).max(PARTNER_RANK_COUNT);

const rankedEffectSchema = effectSchema.omit({ value: true }).extend({
  /** Absent for an effect without a value. */
  valueByRank: rankValuesSchema.optional(),
});

const commonFields = {
  id: z.string(),
  nameKey: z.string(),
  /** Present only in a pack built with media. */
  descKey: z.string().optional(),
  /** For a partner skill, the first element of its species. */
  element: z.enum(ELEMENTS).optional(),
};

const activeSkillSchema = z.object({
  ...commonFields,
  kind: z.literal('active'),
  power: z.int(),
  /** Seconds. */
  cooldown: z.number(),
  category: z.enum(['Melee', 'Shot']).optional(),
  /** The distances in metres at which a creature uses the skill. */
  range: z.object({ min: z.number(), max: z.number() }),
  effects: z.array(effectSchema),
});

const passiveSkillSchema = z.object({
  ...commonFields,
  kind: z.literal('passive'),
  /** Negative for a harmful passive. */
  rank: z.int(),
  effects: z.array(effectSchema),
});

const partnerSkillSchema = z.object({
  ...commonFields,
  kind: z.literal('partner'),
  /** The saddle or other gear that unlocks the skill. */
  gearItemId: z.string().optional(),
  /** Seconds. */
  cooldownByRank: rankValuesSchema.optional(),
  /** Seconds. */
  durationByRank: rankValuesSchema.optional(),
  effects: z.array(rankedEffectSchema),
});

export const skillSchema = z.discriminatedUnion('kind', [
  activeSkillSchema,
  passiveSkillSchema,
  partnerSkillSchema,
]);

export type Effect = z.infer<typeof effectSchema>;
export type RankedEffect = z.infer<typeof rankedEffectSchema>;
export type ActiveSkill = z.infer<typeof activeSkillSchema>;
export type PassiveSkill = z.infer<typeof passiveSkillSchema>;
export type PartnerSkill = z.infer<typeof partnerSkillSchema>;
export type Skill = z.infer<typeof skillSchema>;
