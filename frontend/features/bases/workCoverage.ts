import { sortBy, sumBy } from 'es-toolkit';

import { WORK_TYPES, type WorkType } from '../../constants/game';
import type { PackSource } from '../../data/packSource';
import { findRecord } from '../../data/records';
import type { Creature } from '../../data/schema/creature';
import type { Assignment } from './basesState';

const MAX_SUGGESTION_COUNT = 2;

/** The workers of one species at one base. */
export type WorkerGroup = { creature: Creature; qty: number };

export type WorkCoverage = {
  workType: WorkType;
  workerCount: number;
  totalLevel: number;
  bestLevel: number;
};

export type BaseWarning =
  'tooManyWorkers' | 'plantingWithoutWatering' | 'plantingWithoutGathering' | 'uncoveredWork';

export type BaseAnalysis = {
  workerCount: number;
  food: number;
  /** One entry per work type, in the game's order. */
  coverage: WorkCoverage[];
  uncoveredWorkTypes: WorkType[];
};

/** Omits the assignments whose species the pack lacks. */
export function listWorkerGroups(
  pack: PackSource,
  assignments: readonly Assignment[],
  baseId: string,
): WorkerGroup[] {
  return assignments
    .filter((assignment) => assignment.baseId === baseId)
    .flatMap(({ creatureId, qty }) => {
      const creature = findRecord(pack, 'creatures', creatureId);
      return creature ? [{ creature, qty }] : [];
    });
}

export function countWorkers(groups: readonly WorkerGroup[]): number {
  return sumBy(groups, ({ qty }) => qty);
}

function getWorkLevel(creature: Creature, workType: WorkType): number {
  return creature.work[workType] ?? 0;
}

function getWorkCoverage(groups: readonly WorkerGroup[], workType: WorkType): WorkCoverage {
  const suitedGroups = groups.filter(({ creature }) => workType in creature.work);
  return {
    workType,
    workerCount: countWorkers(suitedGroups),
    totalLevel: sumBy(suitedGroups, ({ creature, qty }) => getWorkLevel(creature, workType) * qty),
    bestLevel: Math.max(0, ...suitedGroups.map(({ creature }) => getWorkLevel(creature, workType))),
  };
}

export function analyzeBase(groups: readonly WorkerGroup[]): BaseAnalysis {
  const coverage = WORK_TYPES.map((workType) => getWorkCoverage(groups, workType));
  return {
    workerCount: countWorkers(groups),
    food: sumBy(groups, ({ creature, qty }) => creature.food * qty),
    coverage,
    uncoveredWorkTypes: coverage
      .filter(({ workerCount }) => workerCount === 0)
      .map(({ workType }) => workType),
  };
}

/** Returns the most serious warning first. A base without workers has none. */
export function listBaseWarnings(
  { workerCount, uncoveredWorkTypes }: BaseAnalysis,
  maxWorkerCount: number,
): BaseWarning[] {
  const isCovered = (workType: WorkType): boolean => !uncoveredWorkTypes.includes(workType);
  const warnings: BaseWarning[] = [];
  if (workerCount > maxWorkerCount) {
    warnings.push('tooManyWorkers');
  }
  if (isCovered('Seeding') && !isCovered('Watering')) {
    warnings.push('plantingWithoutWatering');
  }
  if (isCovered('Seeding') && !isCovered('Collection')) {
    warnings.push('plantingWithoutGathering');
  }
  if (workerCount > 0 && uncoveredWorkTypes.length > 0) {
    warnings.push('uncoveredWork');
  }
  return warnings;
}

/** Ranks by level in `workType`, then by how many of the gaps a creature fills, then by food. */
export function suggestWorkers(
  freeCreatures: readonly Creature[],
  workType: WorkType,
  uncoveredWorkTypes: readonly WorkType[],
): Creature[] {
  const candidates = freeCreatures.filter((creature) => workType in creature.work);
  return sortBy(candidates, [
    (creature) => -getWorkLevel(creature, workType),
    (creature) => -uncoveredWorkTypes.filter((type) => type in creature.work).length,
    'food',
  ]).slice(0, MAX_SUGGESTION_COUNT);
}
