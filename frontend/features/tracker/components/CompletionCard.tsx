import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { getOverallCompletion } from '../../progress/completion';
import { useProgressStore } from '../../progress/progressStore';
import CompletionRing from './CompletionRing';

export default function CompletionCard() {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const completion = getOverallCompletion(pack, useProgressStore());
  const { doneCount, totalCount } = completion;

  function getHint(): string {
    if (doneCount === 0) {
      return t('tracker.begin');
    }
    return doneCount === totalCount
      ? t('tracker.complete')
      : t('tracker.remaining', { total: totalCount - doneCount });
  }

  return (
    <Card style={styles.card}>
      <CompletionRing completion={completion} />
      <View style={styles.labels}>
        <AppText variant="heading">
          {t('tracker.summary', { done: doneCount, total: totalCount })}
        </AppText>
        <AppText variant="small" color="textMuted">
          {getHint()}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1 },
});
