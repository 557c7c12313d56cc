import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Completion } from '../../progress/completion';
import { usePlayerLevel } from '../playerLevelStore';

type Props = {
  level: number;
  completion: Completion;
  /** The sticky header is a second copy, which the list draws outside its gutter. */
  isSticky: boolean;
};

export default function LevelHeader({ level, completion, isSticky }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playerLevel = usePlayerLevel();
  const { doneCount, totalCount } = completion;

  return (
    <View
      aria-hidden={isSticky}
      style={[styles.header, isSticky && styles.sticky, { backgroundColor: colors.background }]}
    >
      <AppText variant="heading" role="heading">
        {t('technology.level', { level })}
      </AppText>
      {level === playerLevel && <Badge tone="primary" label={t('technology.yourLevel')} />}
      {level > playerLevel && (
        <Badge icon="lock-closed" label={t('technology.aboveYourLevel')} isLabelHidden />
      )}
      <AppText
        variant="small"
        align="right"
        color={doneCount === totalCount ? 'success' : 'textMuted'}
        style={styles.count}
      >
        {t('tracker.fraction', { done: doneCount, total: totalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  sticky: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  count: { flexGrow: 1 },
});
