import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Creature } from '../../data/schema/creature';
import type { Encounter } from '../../data/schema/encounter';
import { getSpeciesId } from '../../data/species';

export const CREATURE_FORMS = ['base', 'variant', 'boss'] as const;
export type CreatureForm = (typeof CREATURE_FORMS)[number];

export function getCreatureForm(creature: Creature): CreatureForm {
  if (creature.isBoss) {
    return 'boss';
  }
  return creature.variantOf ? 'variant' : 'base';
}

/** A colour variant has the same name and printed number as its base form. */
export function isColorVariant(creature: Creature): boolean {
  return getCreatureForm(creature) === 'variant' && creature.numberSuffix === undefined;
}

/** Returns the id of the base form, from any form of the same family. */
export function getBaseFormId(pack: PackSource, creature: Creature): string {
  const species = getRecord(pack, 'creatures', getSpeciesId(creature));
  return species.variantOf ?? species.id;
}

export function listOtherForms(pack: PackSource, creature: Creature): Creature[] {
  const baseFormId = getBaseFormId(pack, creature);
  return pack
    .getTable('creatures')
    .filter((other) => other !== creature && getBaseFormId(pack, other) === baseFormId);
}

export function listEncountersOfBoss(pack: PackSource, { id }: Creature): Encounter[] {
  return pack
    .getTable('encounters')
    .filter(({ bossCreatureId, additionalCreatureIds, hardMode }) =>
      [bossCreatureId, hardMode?.bossCreatureId, ...additionalCreatureIds].includes(id),
    );
}

/** A tower boss has a second form for hard mode, with the same name. */
export function isHardModeForm(pack: PackSource, { id, isBoss }: Creature): boolean {
  return (
    isBoss && pack.getTable('encounters').some(({ hardMode }) => hardMode?.bossCreatureId === id)
  );
}
