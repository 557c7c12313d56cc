import { range } from 'es-toolkit';

import type { Pairing } from './candidate';
import { MAX_DILUTION } from './StepCosts';
import { IV_TRAITS, TRAIT_MASK_COUNT, type TraitMask } from './traits';

/** A pairing replaces an equivalent one only below this share of its cost. */
const IMPROVEMENT_RATIO = 0.98;

/**
 * Two pairings are equivalent when they give the same species from the same pool of traits. This
 * table holds the cost that a new pairing must beat, so that most are rejected by one comparison.
 */
export class PairingLimits {
  /** By pool of traits, then by the sum of the parents' dilutions, then by child species index. */
  private readonly limitsByPool = new Map<number, Float32Array[]>();

  constructor(private readonly speciesCount: number) {}

  getLimitsByDilution(traitsA: TraitMask, traitsB: TraitMask): Float32Array[] {
    // An IV that both parents have is inherited more often, whereas a passive counts once.
    const poolKey = (traitsA | traitsB) * TRAIT_MASK_COUNT + (traitsA & traitsB & IV_TRAITS);
    let limits = this.limitsByPool.get(poolKey);
    if (!limits) {
      limits = range(2 * MAX_DILUTION + 1).map(() =>
        new Float32Array(this.speciesCount).fill(Infinity),
      );
      this.limitsByPool.set(poolKey, limits);
    }
    return limits;
  }

  /** Lowers the limits for `dilution` and above. Returns false if the pairing beats none. */
  tryRecord({ parentA, parentB, child, eggCount }: Pairing, dilution: number): boolean {
    const limitsByDilution = this.getLimitsByDilution(parentA.traits, parentB.traits);
    let index = dilution;
    let limits = limitsByDilution[index];
    while (limits && eggCount < (limits[child.index] ?? 0)) {
      limits[child.index] = eggCount * IMPROVEMENT_RATIO;
      index += 1;
      limits = limitsByDilution[index];
    }
    return index > dilution;
  }
}
