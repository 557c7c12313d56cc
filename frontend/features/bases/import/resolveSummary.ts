import { compact, uniq } from 'es-toolkit';

import type { PackSource } from '../../../data/packSource';
import type { Creature } from '../../../data/schema/creature';
import { countOccurrences, mergeMaxCounts } from '../../../utils/counts';
import { type Individual, MAX_PASSIVE_COUNT } from '../../roster/individual';
import { MAX_NAME_LENGTH, type WorldSource } from '../basesState';
import type { SaveSummary, SummaryIndividual, SummaryWorld } from '../saveSummary';
import type { WorkerGroup } from '../workCoverage';
import { createIdResolver, type IdResolver } from './idResolver';

// Truncation, by the game or by sanitizeName, can split a surrogate pair.
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export type ResolvedBase = { name: string; workerGroups: WorkerGroup[] };
type ResolvedIndividual = Omit<Individual, 'id' | 'worldId'>;

export type ResolvedWorld = {
  source: WorldSource;
  bases: ResolvedBase[];
  /** Undefined if the summary does not list the individuals of this world. */
  individuals?: ResolvedIndividual[];
  /** The lowest catch count of each species that is consistent with this world. */
  catchCounts: Map<Creature, number>;
  encounterIds: string[];
  techIds: string[];
};

/** A save summary in which every id is one of the pack's. */
export type ResolvedSummary = { worlds: ResolvedWorld[]; unknownIdCount: number };

function sanitizeName(name: string, defaultName: string): string {
  const truncatedName = name.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH);
  return truncatedName.replace(TRAILING_HIGH_SURROGATE, '').trim() || defaultName;
}

function groupWorkers(workers: readonly Creature[]): WorkerGroup[] {
  return Array.from(countOccurrences(workers), ([creature, qty]) => ({ creature, qty }));
}

function resolveIndividuals(
  resolver: IdResolver,
  summaryIndividuals: readonly SummaryIndividual[],
): { ownedSpecies: Creature[]; individuals: ResolvedIndividual[] } {
  const ownedSpecies: Creature[] = [];
  const individuals: ResolvedIndividual[] = [];

  for (const { creatureId, gender, passiveIds = [], ivs, level } of summaryIndividuals) {
    const species = resolver.findSpecies(creatureId);
    if (!species) {
      continue;
    }
    ownedSpecies.push(species);
    if (gender) {
      const knownPassiveIds = uniq(compact(passiveIds.map(resolver.findPassiveId)));
      individuals.push({
        creatureId: species.id,
        gender,
        passiveIds: knownPassiveIds.slice(0, MAX_PASSIVE_COUNT),
        ivs,
        level,
      });
    }
  }
  return { ownedSpecies, individuals };
}

function resolveWorld(
  resolver: IdResolver,
  world: SummaryWorld,
  defaultName: string,
): ResolvedWorld {
  const { capturedSpecies = [], beatenBosses = [], technologies = [] } = world;
  const bases = world.bases.map((base) => ({
    name: sanitizeName(base.name, defaultName),
    workers: compact(base.creatures.map(resolver.findSpecies)),
  }));
  const { ownedSpecies, individuals } = resolveIndividuals(resolver, world.individuals ?? []);

  return {
    source: { name: sanitizeName(world.name, defaultName), saveId: world.saveId },
    bases: bases.map(({ name, workers }) => ({ name, workerGroups: groupWorkers(workers) })),
    individuals: world.individuals && individuals,
    // The three lists describe the same creatures, so their counts are not added.
    catchCounts: mergeMaxCounts([
      countOccurrences(bases.flatMap(({ workers }) => workers)),
      countOccurrences(ownedSpecies),
      countOccurrences(uniq(compact(capturedSpecies.map(resolver.findSpecies)))),
    ]),
    encounterIds: beatenBosses.flatMap(resolver.findEncounters).map(({ id }) => id),
    techIds: compact(technologies.map(resolver.findTechId)),
  };
}

/** Skips and counts the ids that `pack` lacks. `defaultName` replaces a blank name. */
export function resolveSummary(
  pack: PackSource,
  summary: SaveSummary,
  defaultName: string,
): ResolvedSummary {
  const resolver = createIdResolver(pack);
  const worlds = summary.worlds.map((world) => resolveWorld(resolver, world, defaultName));
  return { worlds, unknownIdCount: resolver.getUnknownIdCount() };
}
