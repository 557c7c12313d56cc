import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export type ListRowProps = {
  title: string;
  /** A string is shown as muted text. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Static content at the trailing edge, inside the pressable area. */
  value?: ReactNode;
  /** Controls at the trailing edge, outside the pressable area. They replace the chevron. */
  controls?: ReactNode;
  onPress?: () => void;
  /** `plain` goes inside a card or sheet. `card` and `completed` stand alone in a list. */
  variant?: 'plain' | 'card' | 'completed';
};

export default function ListRow({
  title,
  subtitle,
  leading,
  value,
  controls,
  onPress,
  variant = 'plain',
}: ListRowProps) {
  const { colors } = useTheme();
  const Content = onPress ? Touchable : View;
  const surfaceStyles = {
    plain: undefined,
    card: [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }],
    completed: [
      styles.card,
      { backgroundColor: colors.successSurface, borderColor: colors.successBorder },
    ],
  };

  return (
    <View style={[styles.row, surfaceStyles[variant]]}>
      <Content
        onPress={onPress}
        style={[styles.content, variant !== 'plain' && styles.cardContent]}
      >
        {leading}
        <View style={styles.labels}>
          <AppText variant="bodyBold">{title}</AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="small" color="textMuted">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {typeof value === 'string' ? (
          <AppText variant="small" color="textMuted" align="right" style={styles.value}>
            {value}
          </AppText>
        ) : (
          value
        )}
        {onPress && !controls && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={18} />
          </View>
        )}
      </Content>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  cardContent: { minHeight: 60, paddingVertical: SPACING.sm },
  labels: { flex: 1 },
  value: { maxWidth: '40%', marginLeft: -SPACING.xs },
  chevron: { marginLeft: -SPACING.sm },
});
