import { difference, uniq } from 'es-toolkit';

import { getBeamWidths } from './Beam';
import { BeamSearch } from './BeamSearch';
import type { OwnedCandidate } from './candidate';
import type { PassiveRules } from './inheritance';
import type { Goal, PlanStep } from './plan';
import { listPlanSteps } from './planSteps';
import { StepCosts } from './StepCosts';
import { getTargetDistances } from './targetDistances';
import { getGoalTraits, getTraits } from './traits';
import type { Individual } from '../../roster/individual';
import type { BreedingTable } from '../breedingTable';
import type { IncrementalSearch } from '../incrementalSearch';

export type PlanRequest = {
  breedingTable: BreedingTable;
  rules: PassiveRules;
  /** Individuals of a species that the table lacks are ignored. */
  roster: readonly Individual[];
  targetId: string;
  goal: Goal;
};

export type PlanResult =
  | { kind: 'plan'; steps: PlanStep[] }
  | { kind: 'alreadyOwned'; individual: Individual }
  | { kind: 'missingPassives'; passiveIds: string[] }
  | { kind: 'noParents' }
  | { kind: 'unreachable' };

/** Returns the roster as candidates, fewest extra passives first. */
function listOwnedCandidates(
  { breedingTable, roster, goal }: PlanRequest,
  stepCosts: StepCosts,
): OwnedCandidate[] {
  const candidates = roster.flatMap((individual): OwnedCandidate[] => {
    const species = breedingTable.speciesById.get(individual.creatureId);
    if (!species) {
      return [];
    }
    const extraPassiveIds = difference(uniq(individual.passiveIds), goal.passiveIds);
    return [
      {
        kind: 'owned',
        species,
        traits: getTraits(goal, individual),
        extras: stepCosts.getExactClass(extraPassiveIds.length),
        eggCount: 0,
        maleEggCount: individual.gender === 'male' ? 0 : Infinity,
        femaleEggCount: individual.gender === 'female' ? 0 : Infinity,
        individual,
        extraPassiveIds,
      },
    ];
  });
  return candidates.sort((first, second) => first.extras.dilution - second.extras.dilution);
}

/** Searches for the route from the roster to the target and goal with the fewest expected eggs. */
export function* searchPlan(request: PlanRequest): IncrementalSearch<PlanResult> {
  const { breedingTable, rules, targetId, goal } = request;
  const target = breedingTable.speciesById.get(targetId);
  if (!target) {
    return { kind: 'unreachable' };
  }
  const stepCosts = new StepCosts(rules, goal);
  const goalTraits = getGoalTraits(goal);
  const owned = listOwnedCandidates(request, stepCosts);

  const match = owned.find(({ species, traits }) => species === target && traits === goalTraits);
  if (match) {
    return { kind: 'alreadyOwned', individual: match.individual };
  }
  if (target.parentPairs.length === 0) {
    return { kind: 'noParents' };
  }
  const ownedPassiveIds = owned.flatMap(({ individual }) => individual.passiveIds);
  const missingPassiveIds = difference(goal.passiveIds, ownedPassiveIds);
  if (missingPassiveIds.length > 0) {
    return { kind: 'missingPassives', passiveIds: missingPassiveIds };
  }
  yield 0;

  const ownedSpecies = owned.map(({ species }) => species);
  const distances = getTargetDistances(breedingTable, ownedSpecies, target);
  const beamWidths = getBeamWidths(goalTraits);
  const search = new BeamSearch({ target, goalTraits, distances, stepCosts, beamWidths });
  const finalChild = yield* search.findBestChild(owned);
  return finalChild
    ? { kind: 'plan', steps: listPlanSteps(rules, goal, finalChild) }
    : { kind: 'unreachable' };
}
