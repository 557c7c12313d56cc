import { clamp } from 'es-toolkit';

import type { Individual } from '../../roster/individual';
import type { Species } from '../breedingTable';
import type { GenderRule } from './plan';
import type { ExtraClass, PassiveOption } from './StepCosts';
import type { TraitMask } from './traits';

/** Keeps egg counts finite if a pack has a species of only one gender. */
const MIN_GENDER_PROBABILITY = 1e-6;

type CandidateFields = {
  species: Species;
  traits: TraitMask;
  extras: ExtraClass;
  maleProbability: number;
  /** The expected eggs to obtain it in either gender, including all of its ancestors. */
  eggCount: number;
  /** The same for one gender. It is infinite for the gender that an owned individual lacks. */
  maleEggCount: number;
  femaleEggCount: number;
};

export type OwnedCandidate = CandidateFields & {
  kind: 'owned';
  individual: Individual;
  extraPassiveIds: readonly string[];
};

export type BredCandidate = CandidateFields & {
  kind: 'bred';
  pairing: Pairing;
  maxExtraCount: number;
};

/** A creature that the user owns or could breed, with the cost of obtaining it. */
export type Candidate = OwnedCandidate | BredCandidate;

export type Pairing = {
  parentA: Candidate;
  parentB: Candidate;
  child: Species;
  /** The expected eggs to obtain both parents in opposite genders. */
  eggCount: number;
};

export type GenderedParent = { candidate: Candidate; gender: GenderRule };

export function getMaleProbability({ creature }: Species): number {
  return clamp(creature.maleProbability / 100, MIN_GENDER_PROBABILITY, 1 - MIN_GENDER_PROBABILITY);
}

/** `stepEggCount` is the expected eggs of the last step alone, for a child of either gender. */
export function createBredCandidate(
  pairing: Pairing,
  traits: TraitMask,
  { extras, maxExtraCount }: PassiveOption,
  stepEggCount: number,
): BredCandidate {
  const maleProbability = getMaleProbability(pairing.child);
  return {
    kind: 'bred',
    species: pairing.child,
    traits,
    extras,
    maleProbability,
    eggCount: pairing.eggCount + stepEggCount,
    maleEggCount: pairing.eggCount + stepEggCount / maleProbability,
    femaleEggCount: pairing.eggCount + stepEggCount / (1 - maleProbability),
    pairing,
    maxExtraCount,
  };
}

/** The cost of keeping `first` in whichever gender hatches, then breeding `second` to match. */
function getSequentialEggCount(first: Candidate, second: Candidate): number {
  const { maleProbability } = first;
  return (
    first.eggCount +
    maleProbability * second.femaleEggCount +
    (1 - maleProbability) * second.maleEggCount
  );
}

/** Returns the lowest cost of obtaining two candidates in opposite genders, in either order. */
export function getPairEggCount(parentA: Candidate, parentB: Candidate): number {
  const fixedEggCount = Math.min(
    parentA.maleEggCount + parentB.femaleEggCount,
    parentA.femaleEggCount + parentB.maleEggCount,
  );
  if (parentA.kind === 'owned' || parentB.kind === 'owned') {
    return fixedEggCount;
  }
  return Math.min(
    fixedEggCount,
    getSequentialEggCount(parentA, parentB),
    getSequentialEggCount(parentB, parentA),
  );
}

/** Returns the parents in breeding order, with the gender rules that cost `pairing.eggCount`. */
export function assignGenders({
  parentA,
  parentB,
  child,
  eggCount,
}: Pairing): [GenderedParent, GenderedParent] {
  for (const [father, mother] of [
    [parentA, parentB],
    [parentB, parentA],
  ] as const) {
    const producesChild = father.species.childByMother[mother.species.index] === child;
    if (producesChild && father.maleEggCount + mother.femaleEggCount <= eggCount) {
      return [
        { candidate: father, gender: 'male' },
        { candidate: mother, gender: 'female' },
      ];
    }
  }
  const [first, second] =
    getSequentialEggCount(parentA, parentB) <= eggCount ? [parentA, parentB] : [parentB, parentA];
  return [
    { candidate: first, gender: 'any' },
    { candidate: second, gender: 'opposite' },
  ];
}

/** Counts the extra passives that `parent` adds to the pool. A shared passive counts only once. */
export function countUnsharedExtras(parent: OwnedCandidate, mate: OwnedCandidate): number {
  return parent.extraPassiveIds.filter((passiveId) => !mate.extraPassiveIds.includes(passiveId))
    .length;
}
