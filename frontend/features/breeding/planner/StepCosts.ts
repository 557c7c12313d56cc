import { range, rangeRight, sum } from 'es-toolkit';

import { MAX_PASSIVE_COUNT } from '../../roster/individual';
import { getExpectedEggCount } from './eggCounts';
import {
  addDistributions,
  createExactDistribution,
  type ExtraDistribution,
  forecastPassives,
  getMeanExtraCount,
} from './extraPassives';
import { listPassiveProbabilities, type PassiveRules } from './inheritance';
import type { Goal } from './plan';
import {
  countTraits,
  getGoalTraits,
  getIvTraitProbability,
  IV_TRAITS,
  PASSIVE_TRAITS,
  TRAIT_MASK_COUNT,
  type TraitMask,
} from './traits';

const DILUTION_PER_EXTRA_PASSIVE = 4;
export const MAX_DILUTION = DILUTION_PER_EXTRA_PASSIVE * MAX_PASSIVE_COUNT;
const EXTRA_CLASS_COUNT = (MAX_DILUTION + 1) * (MAX_PASSIVE_COUNT + 1);

/** Stands for all distributions with the same maximum and about the same mean. */
export type ExtraClass = {
  id: number;
  /** The mean number of extra passives, in quarters. Lower is better. */
  dilution: number;
  distribution: ExtraDistribution;
};

/** One limit on the extra passives of the kept child, and the eggs that meeting it takes. */
export type PassiveOption = { maxExtraCount: number; eggCount: number; extras: ExtraClass };

/** One set of IV traits to require of the kept child, and the factor by which it adds eggs. */
export type IvOption = { traits: TraitMask; eggFactor: number };

/** Caches the costs of one breeding step for the search. They do not depend on species. */
export class StepCosts {
  /** The cost of the last step with perfect parents. No plan ends with a cheaper one. */
  readonly minFinalEggCount: number;
  private readonly minFinalIvFactor: number;
  private readonly goalTraits: TraitMask;
  private readonly extraClasses: ExtraClass[] = [];
  private readonly exactClasses: ExtraClass[] = [];
  private readonly passiveOptions = new Map<number, PassiveOption[]>();
  private readonly ivOptions = new Map<number, IvOption[]>();

  constructor(
    private readonly rules: PassiveRules,
    private readonly goal: Goal,
  ) {
    const goalTraits = getGoalTraits(goal);
    const passiveCount = goal.passiveIds.length;
    const passiveProbability = sum(listPassiveProbabilities(rules, passiveCount, passiveCount));
    this.goalTraits = goalTraits;
    this.minFinalIvFactor = 1 / getIvTraitProbability(goal, [goalTraits, goalTraits], goalTraits);
    this.minFinalEggCount = this.minFinalIvFactor / passiveProbability;
  }

  /** Returns a lower bound on the eggs from breeding a pair with `poolTraits` to the goal. */
  getPairLowerBound(poolTraits: TraitMask, extrasA: ExtraClass, extrasB: ExtraClass): number {
    const stepEggCount =
      this.listPassiveOptions(poolTraits, extrasA, extrasB)[0]?.eggCount ?? Infinity;
    const asEarlierStep = stepEggCount + this.minFinalEggCount;
    const lacksPassives = this.goalTraits & PASSIVE_TRAITS & ~poolTraits;
    return lacksPassives
      ? asEarlierStep
      : Math.min(asEarlierStep, stepEggCount * this.minFinalIvFactor);
  }

  /** The same for one parent, whose best mate adds either no passive or all the missing ones. */
  getParentLowerBound(traits: TraitMask, extras: ExtraClass): number {
    const noExtras = this.getExactClass(0);
    return Math.min(
      this.getPairLowerBound(traits, extras, noExtras),
      this.getPairLowerBound(this.goalTraits, extras, noExtras),
    );
  }

  getExactClass(extraCount: number): ExtraClass {
    return (this.exactClasses[extraCount] ??= this.getExtraClass(
      createExactDistribution(extraCount),
    ));
  }

  /** Lists the ways to keep a child with the passives in `traits`, cheapest first. */
  listPassiveOptions(traits: TraitMask, extrasA: ExtraClass, extrasB: ExtraClass): PassiveOption[] {
    const desiredCount = countTraits(traits & PASSIVE_TRAITS);
    const key = (desiredCount * EXTRA_CLASS_COUNT + extrasA.id) * EXTRA_CLASS_COUNT + extrasB.id;
    let options = this.passiveOptions.get(key);
    if (!options) {
      const poolExtras = addDistributions(extrasA.distribution, extrasB.distribution);
      options = this.computePassiveOptions(desiredCount, poolExtras);
      this.passiveOptions.set(key, options);
    }
    return options;
  }

  /** Lists the IV traits worth keeping: one parent's, both parents', or more from new rolls. */
  listIvOptions(traitsA: TraitMask, traitsB: TraitMask): IvOption[] {
    const key = (traitsA & IV_TRAITS) * TRAIT_MASK_COUNT + (traitsB & IV_TRAITS);
    let options = this.ivOptions.get(key);
    if (!options) {
      options = this.computeIvOptions(traitsA & IV_TRAITS, traitsB & IV_TRAITS);
      this.ivOptions.set(key, options);
    }
    return options;
  }

  private getExtraClass(distribution: ExtraDistribution): ExtraClass {
    const dilution = Math.round(DILUTION_PER_EXTRA_PASSIVE * getMeanExtraCount(distribution));
    const id = dilution * (MAX_PASSIVE_COUNT + 1) + distribution.length - 1;
    return (this.extraClasses[id] ??= { id, dilution, distribution });
  }

  private computePassiveOptions(
    desiredCount: number,
    poolExtras: ExtraDistribution,
  ): PassiveOption[] {
    const options: PassiveOption[] = [];
    const freeSlotCount = MAX_PASSIVE_COUNT - desiredCount;
    for (const maxExtraCount of rangeRight(freeSlotCount + 1)) {
      const forecast = forecastPassives(this.rules, poolExtras, { desiredCount, maxExtraCount });
      const eggCount = getExpectedEggCount(forecast.scenarios);
      // A child inherits at least one passive, so it cannot always be free of extra ones.
      if (Number.isFinite(eggCount)) {
        options.push({ maxExtraCount, eggCount, extras: this.getExtraClass(forecast.childExtras) });
      }
    }
    return options;
  }

  private computeIvOptions(traitsA: TraitMask, traitsB: TraitMask): IvOption[] {
    const goalIvTraits = this.goalTraits & IV_TRAITS;
    const poolTraits = traitsA | traitsB;
    return range(TRAIT_MASK_COUNT)
      .filter((traits) => (traits & goalIvTraits) === traits)
      .filter(
        (traits) =>
          traits === traitsA || traits === traitsB || (traits & poolTraits) === poolTraits,
      )
      .map((traits) => ({
        traits,
        eggFactor: 1 / getIvTraitProbability(this.goal, [traitsA, traitsB], traits),
      }));
  }
}
