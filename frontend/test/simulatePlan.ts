import { union } from 'es-toolkit';

import type { Gender } from '../constants/game';
import {
  findMateStepIndex,
  type ParentSource,
  type PlanStep,
} from '../features/breeding/planner/plan';
import { type Individual, IV_STATS, type IvStat } from '../features/roster/individual';
import { breedingTable, pickRandom, type RandomSource, rollIv } from './breedingFixtures';

// This module rolls the game's dice directly and shares no probability code with the planner.

type Hatchling = Pick<Individual, 'gender' | 'passiveIds' | 'ivs'>;

/** Each value appears as often as its weight. */
const PASSIVE_ROLLS = [1, 1, 1, 1, 2, 2, 2, 3, 3, 4];
const STAT_ROLLS = [
  ...Array<IvStat[]>(3).fill(['hp']),
  ...Array<IvStat[]>(3).fill(['atk']),
  ...Array<IvStat[]>(3).fill(['def']),
  ...Array<IvStat[]>(2).fill(['hp', 'atk']),
  ...Array<IvStat[]>(2).fill(['hp', 'def']),
  ...Array<IvStat[]>(5).fill(['hp', 'atk', 'def']),
];

function rollPassives(random: RandomSource, pool: string[]): string[] {
  const passiveIds = new Set<string>();
  const inheritedCount = Math.min(pickRandom(random, PASSIVE_ROLLS), pool.length);
  const totalCount = Math.min(inheritedCount + pickRandom(random, PASSIVE_ROLLS) - 1, 4);
  while (passiveIds.size < totalCount) {
    passiveIds.add(
      passiveIds.size < inheritedCount ? pickRandom(random, pool) : `Random${random()}`,
    );
  }
  return [...passiveIds];
}

function hatchEgg(
  random: RandomSource,
  childId: string,
  parentA: Hatchling,
  parentB: Hatchling,
): Hatchling {
  const maleProbability = breedingTable.speciesById.get(childId)?.creature.maleProbability ?? 50;
  const inheritedStats = pickRandom(random, STAT_ROLLS);
  const rollStat = (stat: IvStat) =>
    inheritedStats.includes(stat)
      ? (pickRandom(random, [parentA, parentB]).ivs?.[stat] ?? 0)
      : rollIv(random);

  return {
    gender: 100 * random() < maleProbability ? 'male' : 'female',
    passiveIds: rollPassives(random, union(parentA.passiveIds, parentB.passiveIds)),
    ivs: { hp: rollStat('hp'), atk: rollStat('atk'), def: rollStat('def') },
  };
}

function meetsConditions(child: Hatchling, keep: PlanStep['keep'], mateGender?: Gender): boolean {
  const hasGender =
    keep.gender === 'opposite'
      ? child.gender !== mateGender
      : ['any', child.gender].includes(keep.gender);
  return (
    hasGender &&
    keep.passiveIds.every((passiveId) => child.passiveIds.includes(passiveId)) &&
    child.passiveIds.length <= keep.passiveIds.length + keep.maxExtraCount &&
    IV_STATS.every((stat) => (child.ivs?.[stat] ?? 0) >= (keep.minIvs[stat] ?? 0))
  );
}

/** Follows a plan once, egg by egg, and returns the number of eggs that it took. */
export function simulatePlan(random: RandomSource, steps: readonly PlanStep[]): number {
  const keptChildren: Hatchling[] = [];
  let eggCount = 0;
  const findParent = (source: ParentSource) =>
    source.kind === 'roster' ? source.individual : keptChildren[source.stepIndex];

  steps.forEach((step, stepIndex) => {
    const parentA = findParent(step.sourceA);
    const parentB = findParent(step.sourceB);
    if (!parentA || !parentB || parentA.gender === parentB.gender) {
      throw new Error(`step ${stepIndex} does not have a male and a female parent`);
    }
    const mate = keptChildren[findMateStepIndex(steps, stepIndex) ?? -1];
    let child;
    do {
      child = hatchEgg(random, step.child, parentA, parentB);
      eggCount += 1;
    } while (!meetsConditions(child, step.keep, mate?.gender));
    keptChildren.push(child);
  });
  return eggCount;
}
