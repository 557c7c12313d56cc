import { compact, once, uniq } from 'es-toolkit';

import type { PackSource } from '../../data/packSource';
import type { BreedCombo } from '../../data/schema/breedCombo';
import type { Creature } from '../../data/schema/creature';
import { getSpeciesId } from '../../data/species';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { isColorVariant } from '../catalog/creatureFamily';
import { listChildIdsByRank } from './rankRule';

/** A node of the breeding graph. Searches follow these references instead of looking up ids. */
export type Species = {
  id: string;
  /** The position in `BreedingTable.species`. */
  index: number;
  creature: Creature;
  /** The child of a male of this species, by the `index` of the female. */
  childByMother: (Species | undefined)[];
  /** The special combinations that produce this species. */
  specialPairs: ParentPair[];
  /** Returns every pair that produces this species, special pairs first. Cached after one call. */
  getParentPairs: () => readonly ParentPair[];
  /** Whether it is a parent in a pair whose child depends on the genders. */
  hasGenderedPair: boolean;
};

export type ParentPair = { parentA: Species; parentB: Species; special: boolean };

export type BreedingTable = {
  species: readonly Species[];
  /** Also maps the id of a boss form to its species. */
  speciesById: ReadonlyMap<string, Species>;
};

/** Lists the pairs that produce `child` by the rank formula. */
function listRankPairs(species: readonly Species[], child: Species): ParentPair[] {
  const pairs: ParentPair[] = [];
  const hasSpecialPairs = child.specialPairs.length > 0;

  for (const parentA of species) {
    // indexOf scans natively, which is many times faster than a loop without a JIT.
    let parentB = species[parentA.childByMother.indexOf(child)];
    while (parentB) {
      const isListedInReverse =
        parentB.index < parentA.index && parentB.childByMother[parentA.index] === child;
      if (!isListedInReverse && !(hasSpecialPairs && isSpecialPair(child, parentA, parentB))) {
        pairs.push({ parentA, parentB, special: false });
      }
      parentB = species[parentA.childByMother.indexOf(child, parentB.index + 1)];
    }
  }
  return pairs;
}

function createEmptyTable(creatures: readonly Creature[]): BreedingTable {
  const speciesRecords = creatures.filter((creature) => getSpeciesId(creature) === creature.id);
  const species: Species[] = speciesRecords.map((creature, index) => {
    const entry: Species = {
      id: creature.id,
      index,
      creature,
      childByMother: [],
      hasGenderedPair: false,
      specialPairs: [],
      getParentPairs: once(() => [...entry.specialPairs, ...listRankPairs(species, entry)]),
    };
    return entry;
  });
  const speciesById = new Map(species.map((entry) => [entry.id, entry]));
  for (const creature of creatures) {
    const entry = speciesById.get(getSpeciesId(creature));
    if (entry) {
      speciesById.set(creature.id, entry);
    }
  }
  return { species, speciesById };
}

function addSpecialPair(
  combo: BreedCombo,
  parentA: Species,
  parentB: Species,
  child: Species,
): void {
  if (combo.parentAGender !== 'female') {
    parentA.childByMother[parentB.index] = child;
  }
  if (combo.parentBGender !== 'female') {
    parentB.childByMother[parentA.index] = child;
  }
  if (combo.parentAGender) {
    parentA.hasGenderedPair = true;
    parentB.hasGenderedPair = true;
  }
  if (!isSpecialPair(child, parentA, parentB)) {
    child.specialPairs.push({ parentA, parentB, special: true });
  }
}

function addSpecialPairs(table: BreedingTable, breedCombos: readonly BreedCombo[]): void {
  const colorVariants = table.species.filter(({ creature }) => isColorVariant(creature));

  /** A tribe is a species and its colour variants, which share its rank and its combinations. */
  function listTribe(speciesId: string): Species[] {
    const species = table.speciesById.get(speciesId);
    if (!species) {
      return [];
    }
    const variants = colorVariants.filter(
      ({ creature }) =>
        creature.variantOf === speciesId && creature.breedRank === species.creature.breedRank,
    );
    return [species, ...variants];
  }

  for (const combo of breedCombos) {
    const child = table.speciesById.get(combo.child);
    if (!child) {
      continue;
    }
    for (const parentA of listTribe(combo.parentA)) {
      for (const parentB of listTribe(combo.parentB)) {
        addSpecialPair(combo, parentA, parentB, child);
      }
    }
  }
}

function applyRankFormula({ species, speciesById }: BreedingTable): void {
  const childIds = listChildIdsByRank(species.map(({ creature }) => creature));
  const childByRank = childIds.map((childId) => speciesById.get(childId));
  const ranks = species.map(({ creature }) => creature.breedRank);

  for (const father of species) {
    const fatherRank = father.creature.breedRank;
    // The shift is floor(sum / 2), without a function call for each of 90,000 ordered pairs.
    father.childByMother = ranks.map(
      (motherRank) => childByRank[(fatherRank + motherRank + 1) >> 1],
    );
  }
}

export function createBreedingTable(
  creatures: readonly Creature[],
  breedCombos: readonly BreedCombo[],
): BreedingTable {
  const breedingTable = createEmptyTable(creatures);
  applyRankFormula(breedingTable);
  // Special combinations overwrite the formula's result.
  addSpecialPairs(breedingTable, breedCombos);
  return breedingTable;
}

function isSpecialPair(child: Species, first: Species, second: Species): boolean {
  return child.specialPairs.some(
    ({ parentA, parentB }) =>
      (parentA === first && parentB === second) || (parentA === second && parentB === first),
  );
}

/** Converts a pair to its record form, with genders only where they decide the child. */
export function createCombo({ parentA, parentB, special }: ParentPair, child: Species): BreedCombo {
  const combo = { parentA: parentA.id, parentB: parentB.id, child: child.id, special };
  if (parentA.childByMother[parentB.index] !== child) {
    return { ...combo, parentAGender: 'female', parentBGender: 'male' };
  }
  if (parentB.childByMother[parentA.index] !== child) {
    return { ...combo, parentAGender: 'male', parentBGender: 'female' };
  }
  return combo;
}

/** Returns one child, two if the parents' genders decide, or none for an unknown id. */
export function findChildren(
  breedingTable: BreedingTable,
  parentAId: string,
  parentBId: string,
): BreedCombo[] {
  const parentA = breedingTable.speciesById.get(parentAId);
  const parentB = breedingTable.speciesById.get(parentBId);
  if (!parentA || !parentB) {
    return [];
  }
  const children = [parentA.childByMother[parentB.index], parentB.childByMother[parentA.index]];
  return uniq(compact(children)).map((child) => {
    const special = isSpecialPair(child, parentA, parentB);
    return createCombo({ parentA, parentB, special }, child);
  });
}

/** Returns every unordered pair that produces `childId`, special pairs first. */
export function findParentPairs(breedingTable: BreedingTable, childId: string): BreedCombo[] {
  const child = breedingTable.speciesById.get(childId);
  return child ? child.getParentPairs().map((pair) => createCombo(pair, child)) : [];
}

/** Returns the table of `pack`, which is built on first use. */
export const getBreedingTable = memoizeByIdentity((pack: PackSource) =>
  createBreedingTable(pack.getTable('creatures'), pack.getTable('breedCombos')),
);
