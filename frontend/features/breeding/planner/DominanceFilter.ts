import type { Candidate } from './candidate';
import { getStateIndex, MAX_DILUTION } from './StepCosts';
import type { TraitMask } from './traits';

/**
 * Limits how many candidates with the same traits each bucket admits. Candidates arrive cheapest
 * first, so an earlier one dominates a later one unless it has more extra passives.
 */
export class DominanceFilter {
  /** By bucket, traits and dilution: the admitted candidates with at most that dilution. */
  private readonly dominatorCounts: Uint16Array;

  constructor(
    bucketCount: number,
    private readonly capacity: number,
  ) {
    this.dominatorCounts = new Uint16Array(getStateIndex(bucketCount, 0, 0));
  }

  canAdmit(bucketIndex: number, traits: TraitMask, dilution: number): boolean {
    return (
      (this.dominatorCounts[getStateIndex(bucketIndex, traits, dilution)] ?? 0) < this.capacity
    );
  }

  /** Admits the candidate and returns true, unless `capacity` admitted ones dominate it. */
  tryAdmit(bucketIndex: number, { traits, extras }: Candidate): boolean {
    if (!this.canAdmit(bucketIndex, traits, extras.dilution)) {
      return false;
    }
    for (let dilution = extras.dilution; dilution <= MAX_DILUTION; dilution += 1) {
      const index = getStateIndex(bucketIndex, traits, dilution);
      this.dominatorCounts[index] = (this.dominatorCounts[index] ?? 0) + 1;
    }
    return true;
  }
}
