import type { TFunction } from 'i18next';

import { IV_STATS, type Ivs, type IvStat, MAX_PASSIVE_COUNT } from '../roster/individual';
import type { PlanStep } from './planner/plan';

/** Returns labels such as "Attack 90+". */
export function listMinIvLabels(t: TFunction, minIvs: Ivs): { stat: IvStat; label: string }[] {
  return IV_STATS.filter((stat) => minIvs[stat] !== undefined).map((stat) => ({
    stat,
    label: t('planner.minIv', { stat: t(`catalog.stats.${stat}`), value: minIvs[stat] }),
  }));
}

/** Returns undefined when the desired passives leave no slot for another one. */
export function getExtraLimitLabel(
  t: TFunction,
  { passiveIds, maxExtraCount }: PlanStep['keep'],
): string | undefined {
  const freeSlotCount = MAX_PASSIVE_COUNT - passiveIds.length;
  if (freeSlotCount === 0) {
    return undefined;
  }
  if (maxExtraCount >= freeSlotCount) {
    return t('planner.keep.anyExtras');
  }
  return maxExtraCount === 0
    ? t('planner.keep.noExtras')
    : t('planner.keep.maxExtras', { limit: maxExtraCount });
}
