import type { TFunction } from 'i18next';

import type { Creature, Drop } from '../../data/schema/creature';
import type { Encounter } from '../../data/schema/encounter';
import { formatCreatureNumber } from '../../data/species';
import { joinDetails } from '../../utils/joinDetails';
import { isColorVariant } from './creatureFamily';

export function getNumberLabel(t: TFunction, creature: Creature): string {
  const number = formatCreatureNumber(creature);
  return joinDetails(
    number === undefined ? t('catalog.unnumbered') : t('catalog.number', { number }),
    isColorVariant(creature) && t('catalog.colorVariant'),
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
