import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatTile from '../../../../components/StatTile';
import { SPACING } from '../../../../constants/theme';
import { useNumberFormat } from '../../../../hooks/useNumberFormat';
import type { PlanStep } from '../../planner/plan';

/** The smallest percentage that `formatPercent` does not round to 0. */
const MIN_VISIBLE_PERCENTAGE = 0.01;

type Props = {
  step: PlanStep;
};

export default function StepOdds({ step }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useNumberFormat();

  function formatChance(percentage: number): string {
    if (percentage < MIN_VISIBLE_PERCENTAGE) {
      return `< ${formatPercent(MIN_VISIBLE_PERCENTAGE)}`;
    }
    return formatPercent(percentage < 1 ? percentage : round(percentage, 1));
  }

  const figures = [
    { label: t('planner.eggChance'), value: formatChance(100 / step.expectedEggCount) },
    { label: t('planner.expectedEggs'), value: formatNumber(round(step.expectedEggCount, 1)) },
    { label: t('planner.confidentEggs'), value: formatNumber(step.p90EggCount) },
  ];

  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <View key={figure.label} style={styles.cell}>
          <StatTile {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
