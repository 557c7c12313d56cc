import type { TFunction } from 'i18next';

export type ValueFormat =
  /** A percentage of which more is better: 20 is +20%. */
  | 'bonus'
  /** A percentage of which less is better: -20 is −20%. */
  | 'cost'
  /** A percentage that the game subtracts: 20 is −20%. */
  | 'reduction'
  /** A chance or a part of a whole: 20 is 20%. */
  | 'share'
  /** An added amount: 2 is +2. */
  | 'amount'
  | 'multiplier'
  | 'power'
  | 'seconds'
  /** The effect is on or off, or the game does not say what its value measures. */
  | 'none';

function getSign(value: number): string {
  return value < 0 ? '−' : '+';
}

export function formatEffectValue(
  t: TFunction,
  format: ValueFormat,
  value: number,
): string | undefined {
  const magnitude = { value: Math.abs(value) };
  switch (format) {
    case 'bonus':
    case 'cost':
      return getSign(value) + t('effects.values.percent', magnitude);
    case 'reduction':
      return getSign(-value) + t('effects.values.percent', magnitude);
    case 'share':
      return t('effects.values.percent', magnitude);
    case 'amount':
      return getSign(value) + t('effects.values.amount', magnitude);
    case 'multiplier':
    case 'power':
    case 'seconds':
      // 0 means that the game's tables have no figure for this effect.
      return value === 0 ? undefined : t(`effects.values.${format}`, magnitude);
    case 'none':
      return undefined;
  }
}

export function isHarmfulValue(format: ValueFormat, value: number): boolean {
  return format === 'cost' ? value > 0 : value < 0;
}
