import { z } from 'zod';

import type { BreedCombo } from '../../data/schema/breedCombo';
import { type BreedingTable, findChildren } from './breedingTable';
import type { ChainStep } from './chainSearch';
import { goalSchema, planStepSchema } from './planner/plan';

export const MAX_NOTE_LENGTH = 500;
/** Keeps the stored chains under `MAX_STORED_VALUE_BYTES`. */
export const MAX_SAVED_CHAIN_COUNT = 100;

const chainStepSchema = planStepSchema.pick({ parentA: true, parentB: true, child: true });

const chainContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('species'),
    targetId: z.string(),
    isCaughtOnly: z.boolean(),
    steps: z.array(chainStepSchema),
  }),
  z.object({
    kind: z.literal('plan'),
    targetId: z.string(),
    goal: goalSchema,
    steps: z.array(planStepSchema),
  }),
]);

export const savedChainSchema = chainContentSchema.and(
  z.object({ id: z.string(), note: z.string() }),
);

export type ChainContent = z.infer<typeof chainContentSchema>;
export type SavedChain = z.infer<typeof savedChainSchema>;

/** Returns undefined if the step's parents do not produce its child in `breedingTable`. */
export function findStepCombo(
  breedingTable: BreedingTable,
  step: ChainStep,
): BreedCombo | undefined {
  const combos = findChildren(breedingTable, step.parentA, step.parentB);
  return combos.find((combo) => combo.child === step.child);
}

export function isChainOutdated(
  breedingTable: BreedingTable,
  steps: readonly ChainStep[],
): boolean {
  return steps.some((step) => !findStepCombo(breedingTable, step));
}
