import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { getCategoryCompletion } from '../../progress/completion';
import type { ProgressKind } from '../../progress/progress';
import { useProgressStore } from '../../progress/progressStore';

type Props = {
  kind: ProgressKind;
  color: string;
};

export default function HubProgress({ kind, color }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { doneCount, totalCount } = getCategoryCompletion(pack, useProgressStore(), kind);

  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t(`progress.done.${kind}`)}
        value={doneCount}
        max={totalCount}
        color={color}
      />
      <AppText variant="captionBold" style={{ color }}>
        {t('tracker.fraction', { done: doneCount, total: totalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
