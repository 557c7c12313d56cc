import type { Species } from '../breedingTable';
import { type BredCandidate, createBredCandidate, type Pairing } from './candidate';
import { CostLimits } from './CostLimits';
import { PriorityQueue } from './PriorityQueue';
import type { SpeciesClusters } from './speciesClusters';
import type { PassiveOption, StepCosts } from './StepCosts';
import { PASSIVE_TRAITS, type TraitMask } from './traits';

/** Most parents need one particular gender, which doubles the eggs of their last step. */
const TYPICAL_GENDER_FACTOR = 2;

export type SearchProblem = {
  target: Species;
  goalTraits: TraitMask;
  clusters: SpeciesClusters;
  /** Children whose dilutions round up to the same multiple of this compete as equals. */
  dilutionStep: number;
  /** Whether two bred parents may carry the same desired passive, which seldom saves eggs. */
  allowsOverlap: boolean;
  stepCosts: StepCosts;
};

type Entry = { child: BredCandidate; cluster: number; priority: number };

/** Holds the children that wait to become parents, and the best one that meets the goal. */
export class ChildQueue {
  bestChild: BredCandidate | undefined;
  /** The cost of `bestChild`. Whatever cannot beat it is pruned. */
  bestEggCount = Infinity;
  private readonly entries = new PriorityQueue<Entry>();
  private readonly limitsByTraits: CostLimits[] = [];
  private poppedCount = 0;

  constructor(private readonly problem: SearchProblem) {}

  /** Returns 0 to 1. The costlier half of all children is pruned in almost no time. */
  estimateProgress(): number {
    const poppedShare = this.poppedCount / (this.poppedCount + this.entries.size);
    return Math.min(2 * poppedShare, 1);
  }

  /** Adds a child with the desired passives of both parents for each choice of other conditions. */
  addChildren(pairing: Pairing, cluster: number, passiveOptions: readonly PassiveOption[]): void {
    const { target, goalTraits, clusters, dilutionStep, stepCosts } = this.problem;
    const { parentA, parentB } = pairing;
    const passiveTraits = (parentA.traits | parentB.traits) & PASSIVE_TRAITS;

    for (const ivOption of stepCosts.listIvOptions(parentA.traits, parentB.traits)) {
      const traits = passiveTraits | ivOption.traits;
      const limits = (this.limitsByTraits[traits] ??= new CostLimits(clusters.count));
      const meetsGoal = pairing.child === target && traits === goalTraits;
      const otherEggCount = pairing.eggCount + (meetsGoal ? 0 : stepCosts.minFinalEggCount);

      for (const option of passiveOptions) {
        const stepEggCount = option.eggCount * ivOption.eggFactor;
        if (otherEggCount + stepEggCount >= this.bestEggCount) {
          break;
        }
        const priority = pairing.eggCount + TYPICAL_GENDER_FACTOR * stepEggCount;
        if (meetsGoal) {
          this.bestChild = createBredCandidate(pairing, traits, option, stepEggCount);
          this.bestEggCount = this.bestChild.eggCount;
        } else if (
          limits.tryRecord(cluster, Math.ceil(option.extras.dilution / dilutionStep), priority)
        ) {
          const child = createBredCandidate(pairing, traits, option, stepEggCount);
          this.entries.push({ child, cluster, priority });
        }
      }
    }
  }

  /** Removes and returns the cheapest child that no other has superseded. */
  popCheapest(): BredCandidate | undefined {
    const { dilutionStep } = this.problem;
    for (let entry = this.entries.pop(); entry; entry = this.entries.pop()) {
      this.poppedCount += 1;
      const { child, cluster, priority } = entry;
      const limits = this.limitsByTraits[child.traits];
      if (
        !limits?.isSuperseded(cluster, Math.ceil(child.extras.dilution / dilutionStep), priority)
      ) {
        return child;
      }
    }
    return undefined;
  }
}
