import { range, uniq } from 'es-toolkit';

import { bundledPack } from '../data/bundledPack';
import { getBreedingTable } from '../features/breeding/breedingTable';
import type { IncrementalSearch } from '../features/breeding/incrementalSearch';
import type { Individual } from '../features/roster/individual';

/** Returns numbers from 0 up to 1, like `Math.random`. */
export type RandomSource = () => number;

export const breedingTable = getBreedingTable(bundledPack);
export const passiveRules = bundledPack.getTable('rules');
export const SPECIES_IDS = breedingTable.species.map(({ id }) => id);

/** About as many passives as wild creatures can have. */
const GENERATED_PASSIVE_IDS = range(60).map((index) => `Passive${index}`);

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 32;
  };
}

export function pickRandom<Value>(random: RandomSource, values: readonly Value[]): Value {
  const value = values[Math.floor(random() * values.length)];
  if (value === undefined) {
    throw new Error('values must not be empty');
  }
  return value;
}

export function rollIv(random: RandomSource): number {
  return Math.floor(random() * 101);
}

export function createIndividual(
  creatureId: string,
  gender: Individual['gender'],
  passiveIds: string[] = [],
  ivs?: Individual['ivs'],
): Individual {
  return { id: [creatureId, gender, ...passiveIds].join('-'), creatureId, gender, passiveIds, ivs };
}

export function generateRoster(random: RandomSource, size: number): Individual[] {
  return range(size).map((index) => {
    const passiveCount = pickRandom(random, [0, 1, 1, 2, 2, 3, 4]);
    return {
      id: `individual-${index}`,
      creatureId: pickRandom(random, SPECIES_IDS),
      gender: random() < 0.5 ? 'male' : 'female',
      passiveIds: uniq(range(passiveCount).map(() => pickRandom(random, GENERATED_PASSIVE_IDS))),
      ivs: { hp: rollIv(random), atk: rollIv(random), def: rollIv(random) },
    };
  });
}

/** Returns the first `count` distinct passives in `roster`. */
export function listCarriedPassiveIds(roster: readonly Individual[], count: number): string[] {
  return uniq(roster.flatMap(({ passiveIds }) => passiveIds)).slice(0, count);
}

export function runToCompletion<Result>(search: IncrementalSearch<Result>): Result {
  let iteration = search.next();
  while (!iteration.done) {
    iteration = search.next();
  }
  return iteration.value;
}
