import { Beam, type BeamWidths, type MateGroup } from './Beam';
import {
  type BredCandidate,
  type Candidate,
  countUnsharedExtras,
  createBredCandidate,
  getPairEggCount,
  type OwnedCandidate,
  type Pairing,
} from './candidate';
import { PairingLimits } from './PairingLimits';
import { PriorityQueue } from './PriorityQueue';
import { getStateIndex, type PassiveOption, type StepCosts } from './StepCosts';
import type { TargetDistances } from './targetDistances';
import { PASSIVE_TRAITS, type TraitMask } from './traits';
import type { Species } from '../breedingTable';
import type { IncrementalSearch } from '../incrementalSearch';

/** Most parents need one particular gender, which doubles the eggs of their last step. */
const TYPICAL_GENDER_FACTOR = 2;

type SearchProblem = {
  target: Species;
  goalTraits: TraitMask;
  distances: TargetDistances;
  stepCosts: StepCosts;
  beamWidths: BeamWidths;
};

/**
 * Visits candidates cheapest first and pairs each with the beam of earlier ones. The best complete
 * plan so far prunes whatever cannot beat it. See docs/breeding.md for the method.
 */
export class BeamSearch {
  private readonly beam: Beam;
  private readonly pairingLimits: PairingLimits;
  private readonly queue = new PriorityQueue<BredCandidate>();
  /** The lowest priority queued so far, by species, traits and dilution. */
  private readonly queuedPriorities = new Map<number, number>();
  private bestChild: BredCandidate | undefined;
  private bestEggCount = Infinity;

  constructor(private readonly problem: SearchProblem) {
    const { distances, beamWidths } = problem;
    const maxDistance = Math.max(...distances.map((distance) => distance ?? 0));
    this.beam = new Beam(distances.length, maxDistance + 1, beamWidths);
    this.pairingLimits = new PairingLimits(distances.length);
  }

  /** Returns the cheapest child found that meets the goal. `owned` is sorted by dilution. */
  *findBestChild(owned: readonly OwnedCandidate[]): IncrementalSearch<BredCandidate | undefined> {
    for (const candidate of owned) {
      this.visitCandidate(candidate);
      yield 0;
    }
    let visitedCount = 0;
    let progress = 0;
    for (let candidate = this.queue.pop(); candidate; candidate = this.queue.pop()) {
      this.visitCandidate(candidate);
      visitedCount += 1;
      progress = Math.max(progress, visitedCount / (visitedCount + this.queue.size));
      yield progress;
    }
    return this.bestChild;
  }

  private visitCandidate(candidate: Candidate): void {
    const { distances, stepCosts } = this.problem;
    const { species, traits, extras, eggCount } = candidate;
    const distance = distances[species.index];
    const lowerBound = eggCount + stepCosts.getParentLowerBound(traits, extras);
    if (
      distance === undefined ||
      lowerBound >= this.bestEggCount ||
      !this.beam.tryAdd(candidate, distance)
    ) {
      return;
    }
    for (const group of this.beam.groups) {
      const mate = group.cheapest;
      // Breeding the same passive into both parents costs eggs and adds nothing to the pool.
      const isRedundant =
        traits & mate.traits & PASSIVE_TRAITS && candidate.kind === 'bred' && mate.kind === 'bred';
      if (!isRedundant) {
        this.pairWithGroup(candidate, group);
      }
    }
    if (candidate.kind === 'owned') {
      // These pairs have a smaller pool than their groups suggest.
      for (const mate of this.beam.listSharingMates(candidate)) {
        this.pairCandidates(candidate, mate);
      }
    }
  }

  /** The inner loop of the search: it rejects most mates without building a pairing. */
  private pairWithGroup(candidate: Candidate, { cheapest, members }: MateGroup): void {
    const { species, traits, extras, eggCount } = candidate;
    const remainingEggCount = this.problem.stepCosts.getPairLowerBound(
      traits | cheapest.traits,
      extras,
      cheapest.extras,
    );
    const mateEggLimit = this.bestEggCount - eggCount - remainingEggCount;
    if (cheapest.eggCount >= mateEggLimit) {
      return;
    }
    const limitsByDilution = this.pairingLimits.getLimitsByDilution(traits, cheapest.traits);
    const limits = limitsByDilution[extras.dilution + cheapest.extras.dilution] ?? [];
    const children = species.childByMother;

    for (const mate of members) {
      const child = children[mate.species.index];
      if (
        child &&
        eggCount + mate.eggCount < (limits[child.index] ?? 0) &&
        mate.eggCount < mateEggLimit
      ) {
        this.pairCandidates(candidate, mate);
      }
    }
  }

  private pairCandidates(parentA: Candidate, parentB: Candidate): void {
    const childOfMaleA = parentA.species.childByMother[parentB.species.index];
    const childOfMaleB = parentB.species.childByMother[parentA.species.index];
    if (childOfMaleA === childOfMaleB) {
      this.addPairing(parentA, parentB, childOfMaleA, getPairEggCount(parentA, parentB));
    } else {
      this.addPairing(
        parentA,
        parentB,
        childOfMaleA,
        parentA.maleEggCount + parentB.femaleEggCount,
      );
      this.addPairing(
        parentA,
        parentB,
        childOfMaleB,
        parentB.maleEggCount + parentA.femaleEggCount,
      );
    }
  }

  private addPairing(
    parentA: Candidate,
    parentB: Candidate,
    child: Species | undefined,
    eggCount: number,
  ): void {
    const { target, stepCosts } = this.problem;
    if (!child || eggCount >= this.bestEggCount) {
      return;
    }
    const pairing = { parentA, parentB, child, eggCount };
    const extrasOfB =
      parentA.kind === 'owned' && parentB.kind === 'owned'
        ? stepCosts.getExactClass(countUnsharedExtras(parentB, parentA))
        : parentB.extras;
    // The target's pairings are all costed exactly. A special child has no limit either, because
    // `pairWithGroup` checks only one of the two children of a gender-dependent pair.
    const hasNoLimit = child === target || child.parentPairs[0]?.special;
    if (
      hasNoLimit ||
      this.pairingLimits.tryRecord(pairing, parentA.extras.dilution + extrasOfB.dilution)
    ) {
      const poolTraits = parentA.traits | parentB.traits;
      this.addChildren(
        pairing,
        stepCosts.listPassiveOptions(poolTraits, parentA.extras, extrasOfB),
      );
    }
  }

  /** Adds one child for each choice of what to keep: all desired passives, and more conditions. */
  private addChildren(pairing: Pairing, passiveOptions: readonly PassiveOption[]): void {
    const { target, goalTraits, stepCosts } = this.problem;
    const { parentA, parentB, child } = pairing;
    const passiveTraits = (parentA.traits | parentB.traits) & PASSIVE_TRAITS;

    for (const ivOption of stepCosts.listIvOptions(parentA.traits, parentB.traits)) {
      const traits = passiveTraits | ivOption.traits;
      const meetsGoal = child === target && traits === goalTraits;
      const otherEggCount = pairing.eggCount + (meetsGoal ? 0 : stepCosts.minFinalEggCount);
      for (const option of passiveOptions) {
        const stepEggCount = option.eggCount * ivOption.eggFactor;
        if (otherEggCount + stepEggCount >= this.bestEggCount) {
          break;
        }
        if (meetsGoal) {
          this.bestChild = createBredCandidate(pairing, traits, option, stepEggCount);
          this.bestEggCount = this.bestChild.eggCount;
        } else {
          this.enqueueChild(pairing, traits, option, stepEggCount);
        }
      }
    }
  }

  private enqueueChild(
    pairing: Pairing,
    traits: TraitMask,
    option: PassiveOption,
    stepEggCount: number,
  ): void {
    const { child } = pairing;
    const { dilution } = option.extras;
    const distance = this.problem.distances[child.index];
    if (distance === undefined || !this.beam.canAddChild(child, distance, traits, dilution)) {
      return;
    }
    const stateIndex = getStateIndex(child.index, traits, dilution);
    const priority = pairing.eggCount + TYPICAL_GENDER_FACTOR * stepEggCount;
    if (priority < (this.queuedPriorities.get(stateIndex) ?? Infinity)) {
      this.queuedPriorities.set(stateIndex, priority);
      this.queue.push(createBredCandidate(pairing, traits, option, stepEggCount), priority);
    }
  }
}
