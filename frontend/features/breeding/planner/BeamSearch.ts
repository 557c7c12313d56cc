import type { Species } from '../breedingTable';
import type { IncrementalSearch } from '../incrementalSearch';
import { Beam, type MateGroup } from './Beam';
import {
  type BredCandidate,
  type Candidate,
  countUnsharedExtras,
  getPairEggCount,
  type OwnedCandidate,
} from './candidate';
import { ChildQueue, type SearchProblem } from './ChildQueue';
import { CostLimits } from './CostLimits';
import { listChildClusters } from './speciesClusters';
import { IV_TRAITS, PASSIVE_TRAITS, TRAIT_MASK_COUNT, type TraitMask } from './traits';

/**
 * Visits candidates cheapest first, pairs each with the earlier ones and queues their children.
 * docs/breeding.md explains the method.
 */
export class BeamSearch {
  private readonly beam = new Beam();
  private readonly queue: ChildQueue;
  /** By the species indexes of the father and the mother. */
  private readonly childClusters: (number | undefined)[][] = [];
  private readonly limitsByPool = new Map<number, CostLimits>();

  constructor(private readonly problem: SearchProblem) {
    this.queue = new ChildQueue(problem);
  }

  /** Returns the cheapest child found that meets the goal. */
  *findBestChild(owned: readonly OwnedCandidate[]): IncrementalSearch<BredCandidate | undefined> {
    for (const candidate of owned) {
      this.visitCandidate(candidate);
      yield 0;
    }
    let progress = 0;
    for (let child = this.queue.popCheapest(); child; child = this.queue.popCheapest()) {
      this.visitCandidate(child);
      progress = Math.max(progress, this.queue.estimateProgress());
      yield progress;
    }
    return this.queue.bestChild;
  }

  private visitCandidate(candidate: Candidate): void {
    const { kind, traits, extras, eggCount } = candidate;
    const { stepCosts, allowsOverlap } = this.problem;
    const remainingEggCount = stepCosts.getParentLowerBound(traits, extras);
    if (eggCount + remainingEggCount >= this.queue.bestEggCount) {
      return;
    }
    for (const mate of this.beam.listIrregularMates(candidate)) {
      this.pairCandidates(candidate, mate);
    }
    this.beam.addCandidate(candidate);

    const passives = traits & PASSIVE_TRAITS;
    for (const group of this.beam.groups) {
      const mate = group.cheapest;
      const hasOverlap = passives & mate.traits && kind === 'bred' && mate.kind === 'bred';
      if (!hasOverlap || allowsOverlap) {
        this.pairWithGroup(candidate, group);
      }
    }
  }

  /** The inner loop of the search. It rejects most mates by a lower bound that ignores gender. */
  private pairWithGroup(candidate: Candidate, { cheapest, members }: MateGroup): void {
    const { stepCosts, clusters } = this.problem;
    const { species, traits, extras, eggCount } = candidate;
    const poolTraits = traits | cheapest.traits;
    const remainingEggCount = stepCosts.getPairLowerBound(poolTraits, extras, cheapest.extras);
    const maxMateEggCount = this.queue.bestEggCount - eggCount - remainingEggCount;
    if (cheapest.eggCount >= maxMateEggCount) {
      return;
    }
    const dilution = extras.dilution + cheapest.extras.dilution;
    const limitByCluster = this.getPairingLimits(traits, cheapest.traits).rows[dilution] ?? [];
    const clusterByMate = (this.childClusters[species.index] ??= listChildClusters(
      clusters,
      species,
    ));

    // This runs millions of times, and an index is much faster than an iterator without a JIT.
    for (let index = 0; index < members.length; index += 1) {
      const mate = members[index];
      if (!mate || mate.eggCount >= maxMateEggCount) {
        break;
      }
      const cluster = clusterByMate[mate.species.index];
      if (cluster !== undefined && eggCount + mate.eggCount < (limitByCluster[cluster] ?? 0)) {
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
        parentB,
        parentA,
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
    const { target, clusters, stepCosts } = this.problem;
    const cluster = child && clusters.bySpecies[child.index];
    if (!child || cluster === undefined || eggCount >= this.queue.bestEggCount) {
      return;
    }
    const extrasOfB =
      parentA.kind === 'owned' && parentB.kind === 'owned'
        ? stepCosts.getExactClass(countUnsharedExtras(parentB, parentA))
        : parentB.extras;
    const limits = this.getPairingLimits(parentA.traits, parentB.traits);
    const dilution = parentA.extras.dilution + extrasOfB.dilution;
    // The limits are approximate, so every pairing that gives the target is costed in full.
    if (child === target || limits.tryRecord(cluster, dilution, eggCount)) {
      const poolTraits = parentA.traits | parentB.traits;
      const options = stepCosts.listPassiveOptions(poolTraits, parentA.extras, extrasOfB);
      this.queue.addChildren({ parentA, parentB, child, eggCount }, cluster, options);
    }
  }

  private getPairingLimits(traitsA: TraitMask, traitsB: TraitMask): CostLimits {
    // An IV that both parents have is inherited more often, whereas a passive counts once.
    const poolKey = (traitsA | traitsB) * TRAIT_MASK_COUNT + (traitsA & traitsB & IV_TRAITS);
    let limits = this.limitsByPool.get(poolKey);
    if (!limits) {
      limits = new CostLimits(this.problem.clusters.count);
      this.limitsByPool.set(poolKey, limits);
    }
    return limits;
  }
}
