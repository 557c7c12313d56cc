import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const BAR_HEIGHT = 10;

type Props = {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  color?: string;
};

export default function ProgressBar({ label, value, max, color }: Props) {
  const { colors } = useTheme();
  const percentage = max > 0 ? clamp((100 * value) / max, 0, 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {value > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${percentage}%`, backgroundColor: color ?? colors.primaryBorder },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  fill: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
