import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import { SPACING } from '../../../constants/theme';
import type { Completion } from '../../progress/completion';

type Props = Completion;

export default function CollectedSummary({ doneCount, totalCount }: Props) {
  const { t } = useTranslation();

  if (totalCount === 0) {
    return null;
  }
  return (
    <View style={styles.summary}>
      <AppText variant="small" color="textMuted" style={styles.label}>
        {t('items.collectedSummary', { done: doneCount, total: totalCount })}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={t('progress.done.item')} value={doneCount} max={totalCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  label: { flexShrink: 1 },
  bar: { flexGrow: 1, minWidth: '20%' },
});
