import type { GameTexts } from '../../data/gameTexts';
import { searchByName } from '../../data/nameSearch';
import type { PackSource } from '../../data/packSource';
import { getAllSpecies } from '../../data/species';
import { searchCreatures } from '../catalog/creatureSearch';
import type { Individual } from './individual';

/** Returns the individuals in Index order, without those whose species `pack` lacks. */
export function listKnownIndividuals(
  pack: PackSource,
  individuals: readonly Individual[],
): Individual[] {
  const individualsBySpecies = new Map<string, Individual[]>(
    getAllSpecies(pack).map(({ id }) => [id, []]),
  );
  for (const individual of individuals) {
    individualsBySpecies.get(individual.creatureId)?.push(individual);
  }
  return [...individualsBySpecies.values()].flat();
}

/** Keeps the individuals whose species or one of whose passives matches `query`. */
export function searchIndividuals(
  pack: PackSource,
  texts: GameTexts,
  individuals: readonly Individual[],
  query: string,
): Individual[] {
  const speciesIds = new Set(
    searchCreatures(getAllSpecies(pack), texts, query).map(({ id }) => id),
  );
  const skillIds = new Set(searchByName(pack.getTable('skills'), texts, query).map(({ id }) => id));
  return individuals.filter(
    ({ creatureId, passiveIds }) =>
      speciesIds.has(creatureId) || passiveIds.some((id) => skillIds.has(id)),
  );
}
