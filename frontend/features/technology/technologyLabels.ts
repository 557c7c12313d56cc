import type { TFunction } from 'i18next';

import type { PointType } from '../../constants/game';
import type { ToneName } from '../../constants/theme';
import type { Technology } from '../../data/schema/technology';
import { joinDetails } from '../../utils/joinDetails';

/** The element tones nearest to the game's blue and purple points. */
export const POINT_TONES: Record<PointType, ToneName> = { normal: 'Water', ancient: 'Dark' };

/** Returns text such as "2 ancient points". */
export function getCostLabel(t: TFunction, { pointType, cost }: Technology): string {
  return t(`technology.cost.${pointType}`, { count: cost });
}

/** Returns text such as "Lv. 19 · 2 ancient points". */
export function getTechnologySummary(t: TFunction, technology: Technology): string {
  return joinDetails(t('common.level', { level: technology.level }), getCostLabel(t, technology));
}
