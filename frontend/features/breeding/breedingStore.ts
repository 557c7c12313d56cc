import { isEqual } from 'es-toolkit';
import { create } from 'zustand';

import type { PackSource } from '../../data/packSource';
import { findRecord } from '../../data/records';
import { EMPTY_GOAL, type Goal } from './planner/plan';
import type { SavedChain } from './savedChain';

export const BREEDING_MODES = ['parents', 'child', 'chain'] as const;
type BreedingMode = (typeof BREEDING_MODES)[number];

type BreedingState = {
  mode: BreedingMode;
  /** The child in Find parents and the target in Chain, so that it survives a change of mode. */
  targetId?: string;
  parentAId?: string;
  parentBId?: string;
  isCaughtOnly: boolean;
  goal: Goal;
};

/** The inputs of the Breeding screen. They last until the app closes. */
export const useBreedingStore = create<BreedingState>(() => ({
  mode: 'parents',
  isCaughtOnly: true,
  goal: EMPTY_GOAL,
}));

/** Applies route parameters. A deep link can carry any text as `mode`. */
export function applyBreedingPreset(preset: { mode?: string; creatureId?: string }): void {
  const mode = BREEDING_MODES.find((candidate) => candidate === preset.mode) ?? 'parents';
  const { creatureId } = preset;
  if (creatureId === undefined) {
    useBreedingStore.setState({ mode });
  } else if (mode === 'child') {
    useBreedingStore.setState({ mode, parentAId: creatureId });
  } else {
    useBreedingStore.setState({ mode, targetId: creatureId });
  }
}

export function updateGoal(changes: Partial<Goal>): void {
  const { goal } = useBreedingStore.getState();
  const nextGoal = { ...goal, ...changes };
  // An equal goal with a new identity would restart the planner.
  if (!isEqual(goal, nextGoal)) {
    useBreedingStore.setState({ goal: nextGoal });
  }
}

/** Restores the options that produced `chain`, without the passives that `pack` lacks. */
export function restoreChainInputs(pack: PackSource, chain: SavedChain): void {
  if (chain.kind === 'species') {
    useBreedingStore.setState({ goal: EMPTY_GOAL, isCaughtOnly: chain.isCaughtOnly });
  } else {
    const passiveIds = chain.goal.passiveIds.filter((id) => findRecord(pack, 'skills', id));
    updateGoal({ ...chain.goal, passiveIds });
  }
}
