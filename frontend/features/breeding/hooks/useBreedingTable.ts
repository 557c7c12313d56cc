import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { type BreedingTable, getBreedingTable } from '../breedingTable';

export function useBreedingTable(): BreedingTable {
  return getBreedingTable(useActivePack().pack);
}

/** Returns the species that `creatureId` breeds as, or undefined if the active pack lacks it. */
export function useSpecies(creatureId: string | undefined): Creature | undefined {
  const { speciesById } = useBreedingTable();
  return creatureId === undefined ? undefined : speciesById.get(creatureId)?.creature;
}
