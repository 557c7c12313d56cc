import type { TFunction } from 'i18next';

import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Creature, Drop } from '../../data/schema/creature';
import type { Encounter } from '../../data/schema/encounter';
import { formatCreatureNumber, getSpeciesId } from '../../data/species';
import { joinDetails } from '../../utils/joinDetails';
import { getCreatureForm, isColorVariant, isHardModeForm } from './creatureFamily';

export function getNumberLabel(t: TFunction, creature: Creature): string {
  const number = formatCreatureNumber(creature);
  return joinDetails(
    number === undefined ? t('catalog.unnumbered') : t('catalog.number', { number }),
    isColorVariant(creature) && t('catalog.colorVariant'),
  );
}

/** Distinguishes a form from another one that has the same name and number. */
export function findFormQualifier(
  t: TFunction,
  pack: PackSource,
  creature: Creature,
): string | undefined {
  if (isHardModeForm(pack, creature)) {
    return t('creatures.hardMode');
  }
  const species = getRecord(pack, 'creatures', getSpeciesId(creature));
  return isColorVariant(species) ? t('catalog.colorVariant') : undefined;
}

/** Returns text such as "Boss form · Hard mode". */
export function getFormLabel(t: TFunction, pack: PackSource, creature: Creature): string {
  return joinDetails(
    t(`creatures.forms.${getCreatureForm(creature)}`),
    findFormQualifier(t, pack, creature),
  );
}

/** Returns text such as "Field boss · Lv. 47". */
export function getEncounterSummary(t: TFunction, { kind, level }: Encounter): string {
  return joinDetails(t(`catalog.encounterKinds.${kind}`), t('common.level', { level }));
}

/** Returns text such as "×2–5 · From Lv. 70". */
export function getDropSummary(t: TFunction, { minQty: min, maxQty: max, minLevel }: Drop): string {
  return joinDetails(
    min === max
      ? t('creatures.drops.quantity', { min })
      : t('creatures.drops.quantityRange', { min, max }),
    minLevel !== undefined && t('creatures.drops.fromLevel', { level: minLevel }),
  );
}
