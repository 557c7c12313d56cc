import { difference, uniq, uniqBy } from 'es-toolkit';

import type { Individual } from '../../roster/individual';
import type { Species } from '../breedingTable';
import type { OwnedCandidate } from './candidate';
import type { Goal } from './plan';
import type { SpeciesClusters } from './speciesClusters';
import type { StepCosts } from './StepCosts';
import { getTraits } from './traits';

export function createOwnedCandidate(
  individual: Individual,
  species: Species,
  goal: Goal,
  stepCosts: StepCosts,
): OwnedCandidate {
  const extraPassiveIds = difference(uniq(individual.passiveIds), goal.passiveIds);
  return {
    kind: 'owned',
    species,
    traits: getTraits(goal, individual),
    extras: stepCosts.getExactClass(extraPassiveIds.length),
    maleProbability: individual.gender === 'male' ? 1 : 0,
    eggCount: 0,
    maleEggCount: individual.gender === 'male' ? 0 : Infinity,
    femaleEggCount: individual.gender === 'female' ? 0 : Infinity,
    individual,
    extraPassiveIds,
  };
}

/** Keeps the candidate with the fewest extra passives for each cluster, gender and set of traits. */
export function selectBestOwned(
  owned: readonly OwnedCandidate[],
  { bySpecies }: SpeciesClusters,
): OwnedCandidate[] {
  const candidates = owned
    .filter(({ species }) => bySpecies[species.index] !== undefined)
    .sort((first, second) => first.extras.dilution - second.extras.dilution);
  return uniqBy(
    candidates,
    ({ species, individual, traits }) =>
      `${bySpecies[species.index]} ${individual.gender} ${traits}`,
  );
}
