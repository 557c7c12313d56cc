import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';

type Props = {
  label: string;
  value: string;
  icon?: ReactNode;
};

/** A figure with its label. Inside a `TileGrid`, up to three share a line. */
export default function StatTile({ label, value, icon }: Props) {
  const { colors } = useTheme();

  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.figure}>
        {icon}
        <AppText variant="heading">{value}</AppText>
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '26%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
