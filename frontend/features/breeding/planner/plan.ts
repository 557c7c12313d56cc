import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { type Gender, GENDERS } from '../../../constants/game';
import { individualSchema, ivsSchema, MAX_PASSIVE_COUNT } from '../../roster/individual';

/** The passives and minimum IVs that a creature must have. */
export const goalSchema = z.object({
  passiveIds: z.array(z.string()).max(MAX_PASSIVE_COUNT),
  minIvs: ivsSchema,
});

const parentSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('roster'), individual: individualSchema }),
  z.object({ kind: z.literal('step'), stepIndex: z.int().nonnegative() }),
]);

/** `opposite` is the gender that the child's mate, which is bred earlier, did not get. */
const genderRuleSchema = z.enum([...GENDERS, 'any', 'opposite']);

export const planStepSchema = z.object({
  parentA: z.string(),
  parentB: z.string(),
  child: z.string(),
  sourceA: parentSourceSchema,
  sourceB: parentSourceSchema,
  /** The step is repeated until a child meets all of these conditions. */
  keep: goalSchema.extend({
    gender: genderRuleSchema,
    /** The limit on passives outside `passiveIds`. */
    maxExtraCount: z.int().nonnegative(),
  }),
  expectedEggCount: z.number().positive(),
  /** The number of eggs within which the step succeeds 90% of the time. */
  p90EggCount: z.number().positive(),
});

export type Goal = z.infer<typeof goalSchema>;
export type ParentSource = z.infer<typeof parentSourceSchema>;
export type GenderRule = z.infer<typeof genderRuleSchema>;
export type PlanStep = z.infer<typeof planStepSchema>;

export const EMPTY_GOAL: Goal = { passiveIds: [], minIvs: {} };

export function isGoalEmpty({ passiveIds, minIvs }: Goal): boolean {
  return passiveIds.length === 0 && Object.keys(minIvs).length === 0;
}

export function getFixedGender(rule: GenderRule | undefined): Gender | undefined {
  return GENDERS.find((gender) => gender === rule);
}

export function getTotalEggCount(steps: readonly PlanStep[]): number {
  return sumBy(steps, (step) => step.expectedEggCount);
}

/** Returns the index of the step whose child is paired with the child of `stepIndex`, if any. */
export function findMateStepIndex(
  steps: readonly PlanStep[],
  stepIndex: number,
): number | undefined {
  return steps
    .map(({ sourceA, sourceB }) =>
      [sourceA, sourceB].flatMap((source) => (source.kind === 'step' ? [source.stepIndex] : [])),
    )
    .find((parentStepIndexes) => parentStepIndexes.includes(stepIndex))
    ?.find((parentStepIndex) => parentStepIndex !== stepIndex);
}
