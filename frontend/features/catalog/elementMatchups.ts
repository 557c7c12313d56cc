import { sumBy } from 'es-toolkit';

import type { ElementType } from '../../constants/game';
import type { ElementChart } from '../../data/schema/rules';

/** Returns the damage factor of an attack against a creature that has `defendingElements`. */
export function getDamageMultiplier(
  chart: ElementChart,
  attackingElement: ElementType,
  defendingElements: readonly ElementType[],
): number {
  const score = sumBy(defendingElements, (element) => {
    const isStrong = chart.strongAgainst[attackingElement].includes(element);
    const isWeak = chart.weakAgainst[attackingElement].includes(element);
    return Number(isStrong) - Number(isWeak);
  });
  return chart.multiplierByScore[score] ?? 1;
}
