import { minBy } from 'es-toolkit';

import type { Individual } from '../../roster/individual';
import type { BreedingTable, Species } from '../breedingTable';
import type { IncrementalSearch } from '../incrementalSearch';
import { BeamSearch } from './BeamSearch';
import type { BredCandidate, OwnedCandidate } from './candidate';
import type { PassiveRules } from './inheritance';
import { createOwnedCandidate, selectBestOwned } from './ownedCandidates';
import type { Goal, PlanStep } from './plan';
import { listPlanSteps } from './planSteps';
import {
  collectAncestors,
  createRouteMap,
  getTargetDistance,
  listRouteSpecies,
  type RouteMap,
} from './routeMap';
import { clusterSpecies, groupSpeciesByDistance, listScarceSpecies } from './speciesClusters';
import { StepCosts } from './StepCosts';
import { countTraits, getGoalTraits, type TraitMask } from './traits';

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

/** The widths are clusters for each distance from the target. */
type Resolution = { bredWidth: number; ownedWidth: number; dilutionStep: number };

const FINEST_RESOLUTION: Resolution = { bredWidth: 96, ownedWidth: Infinity, dilutionStep: 1 };

/** Each trait doubles the number of candidates, so a larger goal is searched more coarsely. */
const RESOLUTION_BY_TRAIT_COUNT: Record<number, Resolution> = {
  3: { bredWidth: 40, ownedWidth: Infinity, dilutionStep: 2 },
  4: { bredWidth: 24, ownedWidth: Infinity, dilutionStep: 2 },
  5: { bredWidth: 16, ownedWidth: 32, dilutionStep: 4 },
  6: { bredWidth: 6, ownedWidth: 12, dilutionStep: 4 },
  7: { bredWidth: 3, ownedWidth: 4, dilutionStep: 4 },
};

const MAX_THOROUGH_SPECIES_COUNT = 25;
/** With more traits, the thorough search takes about eight times as long as the fast one. */
const MAX_THOROUGH_TRAIT_COUNT = 5;

/** A small roster has few routes, and the second best can cost several times the best. */
function prefersThoroughSearch(owned: readonly OwnedCandidate[], goalTraits: TraitMask): boolean {
  const speciesCount = new Set(owned.map(({ species }) => species)).size;
  return (
    speciesCount <= MAX_THOROUGH_SPECIES_COUNT &&
    countTraits(goalTraits) <= MAX_THOROUGH_TRAIT_COUNT
  );
}

function listCarriers(owned: readonly OwnedCandidate[], passiveId: string): OwnedCandidate[] {
  return owned.filter(({ individual }) => individual.passiveIds.includes(passiveId));
}

/** Returns the species on the shortest route from any of `carriers`: none if there is no route. */
function listCarrierRoute(routeMap: RouteMap, carriers: readonly OwnedCandidate[]): Species[] {
  const getDistance = ({ species }: OwnedCandidate): number => getTargetDistance(routeMap, species);
  const nearest = minBy(carriers, getDistance);
  return nearest && getDistance(nearest) < Infinity
    ? listRouteSpecies(routeMap, nearest.species)
    : [];
}

function* searchFinalChild(
  target: Species,
  goal: Goal,
  owned: readonly OwnedCandidate[],
  stepCosts: StepCosts,
): IncrementalSearch<BredCandidate | undefined> {
  const routeMap = createRouteMap(owned, target);
  const carrierRoutes = goal.passiveIds.map((id) =>
    listCarrierRoute(routeMap, listCarriers(owned, id)),
  );
  if (carrierRoutes.some((route) => route.length === 0)) {
    return undefined;
  }
  const goalTraits = getGoalTraits(goal);
  const { bredWidth, ownedWidth, dilutionStep } =
    RESOLUTION_BY_TRAIT_COUNT[countTraits(goalTraits)] ?? FINEST_RESOLUTION;

  function* runSearch(
    essentialSpecies: readonly Species[],
    options: { allowsOverlap: boolean },
  ): IncrementalSearch<BredCandidate | undefined> {
    yield 0;
    const groups = groupSpeciesByDistance(routeMap, collectAncestors(routeMap, essentialSpecies));
    const clusters = clusterSpecies(groups, bredWidth);
    const search = new BeamSearch({
      target,
      goalTraits,
      clusters,
      dilutionStep,
      stepCosts,
      ...options,
    });
    return yield* search.findBestChild(selectBestOwned(owned, clusterSpecies(groups, ownedWidth)));
  }

  const scarceSpecies = listScarceSpecies(target);
  if (!prefersThoroughSearch(owned, goalTraits)) {
    const finalChild = yield* runSearch(scarceSpecies, { allowsOverlap: false });
    if (finalChild) {
      return finalChild;
    }
  }
  // Clustering or the ban on overlap can remove every route. The thorough search is slower, but
  // preserves one route for each passive.
  return yield* runSearch([...scarceSpecies, ...carrierRoutes.flat()], { allowsOverlap: true });
}

/** Searches for the route from the roster to the target and goal with the fewest expected eggs. */
export function* searchPlan(request: PlanRequest): IncrementalSearch<PlanResult> {
  const { breedingTable, rules, roster, targetId, goal } = request;
  const target = breedingTable.speciesById.get(targetId);
  const goalTraits = getGoalTraits(goal);
  const stepCosts = new StepCosts(rules, goal);

  const owned: OwnedCandidate[] = [];
  for (const individual of roster) {
    const species = breedingTable.speciesById.get(individual.creatureId);
    if (species) {
      owned.push(createOwnedCandidate(individual, species, goal, stepCosts));
    }
    yield 0;
  }

  const match = owned.find(({ species, traits }) => species === target && traits === goalTraits);
  if (match) {
    return { kind: 'alreadyOwned', individual: match.individual };
  }
  if (!target || target.getParentPairs().length === 0) {
    return { kind: 'noParents' };
  }
  const missingPassiveIds = goal.passiveIds.filter((id) => listCarriers(owned, id).length === 0);
  if (missingPassiveIds.length > 0) {
    return { kind: 'missingPassives', passiveIds: missingPassiveIds };
  }
  const finalChild = yield* searchFinalChild(target, goal, owned, stepCosts);
  return finalChild
    ? { kind: 'plan', steps: listPlanSteps(rules, goal, finalChild) }
    : { kind: 'unreachable' };
}
