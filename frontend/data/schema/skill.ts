import { z } from 'zod';

import { ELEMENTS } from '../../constants/game';

export const effectSchema = z.object({
  /** The game's effect type, such as ShotAttack. */
  type: z.string(),
  value: z.number(),
  /** The game's target type, such as ToTrainer. */
  target: z.string(),
});

const commonFields = {
  id: z.string(),
  nameKey: z.string(),
  /** Present only in a pack built with media. */
  descKey: z.string().optional(),
  element: z.enum(ELEMENTS).optional(),
};

const activeSkillSchema = z.object({
  ...commonFields,
  kind: z.literal('active'),
  power: z.int(),
  /** Seconds. */
  cooldown: z.number(),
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
});

export const skillSchema = z.discriminatedUnion('kind', [
  activeSkillSchema,
  passiveSkillSchema,
  partnerSkillSchema,
]);

export type Effect = z.infer<typeof effectSchema>;
export type ActiveSkill = z.infer<typeof activeSkillSchema>;
export type PassiveSkill = z.infer<typeof passiveSkillSchema>;
export type PartnerSkill = z.infer<typeof partnerSkillSchema>;
export type Skill = z.infer<typeof skillSchema>;
