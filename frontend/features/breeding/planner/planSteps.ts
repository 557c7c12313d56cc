import { isEqual } from 'es-toolkit';

import type { Species } from '../breedingTable';
import {
  assignGenders,
  type BredCandidate,
  type Candidate,
  countUnsharedExtras,
  type GenderedParent,
  getMaleProbability,
} from './candidate';
import { getExpectedEggCount, getP90EggCount, type Scenario } from './eggCounts';
import {
  addDistributions,
  createExactDistribution,
  type ExtraDistribution,
  forecastPassives,
  type PassiveForecast,
} from './extraPassives';
import type { PassiveRules } from './inheritance';
import {
  type GenderRule,
  getFixedGender,
  type Goal,
  type ParentSource,
  type PlanStep,
} from './plan';
import { countTraits, getIvTraitProbability, getPartialGoal, PASSIVE_TRAITS } from './traits';

function getExtras(rules: PassiveRules, candidate: Candidate): ExtraDistribution {
  return candidate.kind === 'owned'
    ? createExactDistribution(candidate.extraPassiveIds.length)
    : forecastCandidate(rules, candidate).childExtras;
}

/** Repeats the forecast from the roster up, without the rounding that the search uses. */
function forecastCandidate(
  rules: PassiveRules,
  { pairing, traits, maxExtraCount }: BredCandidate,
): PassiveForecast {
  const { parentA, parentB } = pairing;
  const extrasOfB =
    parentA.kind === 'owned' && parentB.kind === 'owned'
      ? createExactDistribution(countUnsharedExtras(parentB, parentA))
      : getExtras(rules, parentB);
  const poolExtras = addDistributions(getExtras(rules, parentA), extrasOfB);
  const desiredCount = countTraits(traits & PASSIVE_TRAITS);
  return forecastPassives(rules, poolExtras, { desiredCount, maxExtraCount });
}

function listGenderScenarios(
  gender: GenderRule,
  species: Species,
  mateSpecies: Species,
): Scenario[] {
  const maleProbability = getMaleProbability(species);
  const maleMateProbability = getMaleProbability(mateSpecies);
  switch (gender) {
    case 'any':
      return [{ weight: 1, eggProbability: 1 }];
    case 'male':
      return [{ weight: 1, eggProbability: maleProbability }];
    case 'female':
      return [{ weight: 1, eggProbability: 1 - maleProbability }];
    case 'opposite':
      return [
        { weight: maleMateProbability, eggProbability: 1 - maleProbability },
        { weight: 1 - maleMateProbability, eggProbability: maleProbability },
      ];
  }
}

/** Passives, gender and IVs are rolled independently. */
function combineScenarios(
  passiveScenarios: readonly Scenario[],
  genderScenarios: readonly Scenario[],
  ivProbability: number,
): Scenario[] {
  return passiveScenarios.flatMap((passives) =>
    genderScenarios.map((gender) => ({
      weight: passives.weight * gender.weight,
      eggProbability: passives.eggProbability * gender.eggProbability * ivProbability,
    })),
  );
}

/** Flattens the ancestry of `finalChild` into steps, in breeding order. */
export function listPlanSteps(
  rules: PassiveRules,
  goal: Goal,
  finalChild: BredCandidate,
): PlanStep[] {
  const steps: PlanStep[] = [];

  function addParent({ candidate, gender }: GenderedParent, mate: GenderedParent): ParentSource {
    if (candidate.kind === 'owned') {
      return { kind: 'roster', individual: candidate.individual };
    }
    const step = createStep(candidate, gender, mate.candidate.species);
    // Breeding does not use up a parent, so one child can serve several steps.
    const earlierIndex = getFixedGender(gender)
      ? steps.findIndex((earlier) => isEqual(earlier, step))
      : -1;
    if (earlierIndex >= 0) {
      return { kind: 'step', stepIndex: earlierIndex };
    }
    steps.push(step);
    return { kind: 'step', stepIndex: steps.length - 1 };
  }

  function createStep(child: BredCandidate, gender: GenderRule, mateSpecies: Species): PlanStep {
    const [parentA, parentB] = assignGenders(child.pairing);
    const scenarios = combineScenarios(
      forecastCandidate(rules, child).scenarios,
      listGenderScenarios(gender, child.species, mateSpecies),
      getIvTraitProbability(
        goal,
        [parentA.candidate.traits, parentB.candidate.traits],
        child.traits,
      ),
    );
    return {
      parentA: parentA.candidate.species.id,
      parentB: parentB.candidate.species.id,
      child: child.species.id,
      sourceA: addParent(parentA, parentB),
      sourceB: addParent(parentB, parentA),
      keep: { ...getPartialGoal(goal, child.traits), gender, maxExtraCount: child.maxExtraCount },
      expectedEggCount: getExpectedEggCount(scenarios),
      p90EggCount: getP90EggCount(scenarios),
    };
  }

  const finalStep = createStep(finalChild, 'any', finalChild.species);
  return [...steps, finalStep];
}
