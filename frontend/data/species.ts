import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import type { PackSource } from './packSource';
import type { Creature } from './schema/creature';

/** Returns the creatures that can be caught and bred: base forms and variants, in index order. */
export const getAllSpecies = memoizeByIdentity((pack: PackSource): Creature[] =>
  pack.getTable('creatures').filter((creature) => !creature.isBoss),
);

/** A boss form is caught and bred as its species. A variant is a species of its own. */
export function getSpeciesId(creature: Creature): string {
  return creature.isBoss && creature.variantOf ? creature.variantOf : creature.id;
}

/** Returns the number as the game prints it, such as 005B, or undefined if there is none. */
export function formatCreatureNumber({ number, numberSuffix = '' }: Creature): string | undefined {
  return number === null ? undefined : String(number).padStart(3, '0') + numberSuffix;
}
