import type { TFunction } from 'i18next';

import type { PointType } from '../../constants/game';
import type { ToneName } from '../../constants/theme';
import type { GameTexts } from '../../data/gameTexts';
import type { PackSource } from '../../data/packSource';
import type { Technology } from '../../data/schema/technology';
import { joinDetails } from '../../utils/joinDetails';
import { isItem } from './products';
import { getRewards } from './technologyRewards';

export type Cost = Pick<Technology, 'pointType' | 'cost'>;

/** The element tones nearest to the game's blue and purple points. */
export const POINT_TONES: Record<PointType, ToneName> = { normal: 'Water', ancient: 'Dark' };

/** Returns text such as "2 ancient points". */
export function getCostLabel(t: TFunction, { pointType, cost }: Cost): string {
  return t(`technology.cost.${pointType}`, { count: cost });
}

/** Returns text such as "Lv. 19 · 2 ancient points". */
export function getTechnologySummary(t: TFunction, technology: Technology): string {
  return joinDetails(t('common.level', { level: technology.level }), getCostLabel(t, technology));
}

/** Lists the rewards. A sole reward that would repeat the technology's name gives its category. */
export function getRewardSummary(
  t: TFunction,
  pack: PackSource,
  texts: GameTexts,
  technology: Technology,
): string {
  const rewards = getRewards(pack, technology);
  const soleReward = rewards.length === 1 ? rewards[0] : undefined;
  if (!soleReward || texts.getName(soleReward) !== texts.getName(technology)) {
    return joinDetails(...rewards.map(texts.getName));
  }
  return isItem(soleReward)
    ? t(`items.categories.${soleReward.category}`)
    : t('screens.StructureDetail');
}
