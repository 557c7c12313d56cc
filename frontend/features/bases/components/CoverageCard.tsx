import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { joinDetails } from '../../../utils/joinDetails';
import WorkIcon from '../../catalog/components/WorkIcon';
import type { BaseAnalysis, WorkCoverage } from '../workCoverage';

/** The total level that fills a bar, unless some work type has a higher one. */
const MIN_BAR_SCALE = 10;

type Props = {
  analysis: BaseAnalysis;
};

export default function CoverageCard({ analysis: { coverage, uncoveredWorkTypes } }: Props) {
  const { t } = useTranslation();
  const { texts } = useActivePack();
  const barScale = Math.max(MIN_BAR_SCALE, ...coverage.map(({ totalLevel }) => totalLevel));

  function renderRow({ workType, workerCount, totalLevel, bestLevel }: WorkCoverage) {
    const workName = texts.getWorkName(workType);
    return (
      <View key={workType} accessible style={styles.row}>
        <WorkIcon workType={workType} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="smallBold">{workName}</AppText>
            {workerCount > 0 ? (
              <AppText variant="smallBold">{t('bases.coverage.total', { totalLevel })}</AppText>
            ) : (
              <Badge tone="warning" label={t('bases.coverage.none')} />
            )}
          </View>
          {workerCount > 0 && (
            <>
              <ProgressBar label={workName} value={totalLevel} max={barScale} />
              <AppText variant="caption" color="textMuted">
                {joinDetails(
                  t('bases.workerCount', { count: workerCount }),
                  t('bases.coverage.best', { bestLevel }),
                )}
              </AppText>
            </>
          )}
        </View>
      </View>
    );
  }

  return (
    <Card
      title={t('bases.coverage.title')}
      accessory={t('tracker.fraction', {
        done: coverage.length - uncoveredWorkTypes.length,
        total: coverage.length,
      })}
    >
      {coverage.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
  details: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
