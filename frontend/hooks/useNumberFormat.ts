import { memoize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

export type NumberFormat = {
  /** Up to two decimals. */
  formatNumber: (value: number) => string;
  /** Takes 0-100. Up to two decimals. */
  formatPercent: (percentage: number) => string;
};

// Constructing an Intl formatter is slow on Hermes, so every row of a list shares these.
const getNumberFormat = memoize((language: string): NumberFormat => {
  const decimalFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(language, {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  return {
    formatNumber: (value) => decimalFormat.format(value),
    formatPercent: (percentage) => percentFormat.format(percentage / 100),
  };
});

export function useNumberFormat(): NumberFormat {
  const { i18n } = useTranslation();
  return getNumberFormat(i18n.language);
}
