import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import SectionHeader from './SectionHeader';

type Props = {
  title?: string;
  /** Shown at the trailing edge of the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export default function Card({ title, accessory, style, children }: Props) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {title !== undefined && <SectionHeader title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
});
