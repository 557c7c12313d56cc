import { sumBy, uniq } from 'es-toolkit';

import type { Creature } from '../../../data/schema/creature';
import { mergeMaxCounts } from '../../../utils/counts';
import type { Progress } from '../../progress/progress';
import type { Individual } from '../../roster/individual';
import type { BasesState, World, WorldSource } from '../basesState';
import type { ResolvedSummary, ResolvedWorld } from './resolveSummary';

/** The user data that a save import reads and replaces. */
export type ImportTarget = {
  basesState: BasesState;
  progress: Progress;
  individuals: Individual[];
};

export type WorldImport = ResolvedWorld & { replacedWorld?: World };
export type CatchCountChange = { species: Creature; currentCount: number; newCount: number };

/** What an import changes. The preview shows it, and `applyImportPlan` executes it. */
export type ImportPlan = {
  worlds: WorldImport[];
  catchCountChanges: CatchCountChange[];
  newEncounterIds: string[];
  newTechIds: string[];
  retainedIndividuals: Individual[];
  addedIndividualCount: number;
  removedIndividualCount: number;
  /** The number of individuals after the import. It can exceed `MAX_ROSTER_SIZE`. */
  rosterSize: number;
  unknownIdCount: number;
};

function normalizeName(name: string): string {
  return name.normalize().toLowerCase();
}

/** Matches by `saveId` where both sides have one, then by imported name, then by current name. */
function findMatchingWorld(worlds: readonly World[], source: WorldSource): World | undefined {
  const name = normalizeName(source.name);
  const nameCandidates = worlds.filter((world) => !source.saveId || !world.source?.saveId);
  return (
    worlds.find((world) => source.saveId && world.source?.saveId === source.saveId) ??
    nameCandidates.find((world) => world.source && normalizeName(world.source.name) === name) ??
    nameCandidates.find((world) => normalizeName(world.name) === name)
  );
}

/** Each existing world is replaced at most once, even if the summary repeats a name. */
function matchWorlds(
  resolvedWorlds: readonly ResolvedWorld[],
  existingWorlds: readonly World[],
): WorldImport[] {
  let unmatchedWorlds = existingWorlds;
  return resolvedWorlds.map((resolvedWorld) => {
    const replacedWorld = findMatchingWorld(unmatchedWorlds, resolvedWorld.source);
    unmatchedWorlds = unmatchedWorlds.filter((world) => world !== replacedWorld);
    return { ...resolvedWorld, replacedWorld };
  });
}

function listCatchCountChanges(
  worlds: readonly WorldImport[],
  progress: Progress,
): CatchCountChange[] {
  const catchCounts = mergeMaxCounts(worlds.map((world) => world.catchCounts));
  const changes = Array.from(catchCounts, ([species, newCount]) => ({
    species,
    currentCount: progress.creature[species.id]?.count ?? 0,
    newCount,
  }));
  return changes.filter(({ currentCount, newCount }) => newCount > currentCount);
}

function listRetainedIndividuals(
  worlds: readonly WorldImport[],
  individuals: readonly Individual[],
): Individual[] {
  const replacedWorldIds = new Set(
    worlds.filter((world) => world.individuals).map((world) => world.replacedWorld?.id),
  );
  return individuals.filter(({ worldId }) => !worldId || !replacedWorldIds.has(worldId));
}

export function createImportPlan(
  summary: ResolvedSummary,
  { basesState, progress, individuals }: ImportTarget,
): ImportPlan {
  const worlds = matchWorlds(summary.worlds, basesState.worlds);
  const encounterIds = uniq(worlds.flatMap((world) => world.encounterIds));
  const techIds = uniq(worlds.flatMap((world) => world.techIds));
  const retainedIndividuals = listRetainedIndividuals(worlds, individuals);
  const addedIndividualCount = sumBy(worlds, (world) => world.individuals?.length ?? 0);

  return {
    worlds,
    catchCountChanges: listCatchCountChanges(worlds, progress),
    newEncounterIds: encounterIds.filter((id) => !progress.boss[id]?.done),
    newTechIds: techIds.filter((id) => !progress.tech[id]?.done),
    retainedIndividuals,
    addedIndividualCount,
    removedIndividualCount: individuals.length - retainedIndividuals.length,
    rosterSize: retainedIndividuals.length + addedIndividualCount,
    unknownIdCount: summary.unknownIdCount,
  };
}
