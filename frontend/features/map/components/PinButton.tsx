import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/Touchable';
import { getMapColors, MARKER_SHADOW } from '../../../constants/mapColors';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

export const PIN_ICON_SIZE = 30;
export const SELECTED_PIN_ICON_SIZE = 46;
const SELECTED_RING_WIDTH = 4;
export const SELECTED_PIN_SIZE = SELECTED_PIN_ICON_SIZE + 2 * SELECTED_RING_WIDTH;

type Props = {
  /** Read by screen readers. */
  label: string;
  isSelected?: boolean;
  /** Overlaps the upper right of the disc. */
  badge?: ReactNode;
  onPress: () => void;
  children: ReactNode;
};

/** The raised disc around the icon of a marker or cluster. */
export default function PinButton({ label, isSelected, badge, onPress, children }: Props) {
  const theme = useTheme();
  const ringStyle = isSelected
    ? { padding: SELECTED_RING_WIDTH, backgroundColor: theme.colors.primary }
    : { padding: BORDER_WIDTH, backgroundColor: getMapColors(theme).pinRing };

  return (
    <Touchable
      testID="map-pin"
      aria-label={label}
      aria-expanded={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.disc, ringStyle]}>{children}</View>
      {badge && <View style={styles.badge}>{badge}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  disc: { borderRadius: RADIUS.pill, boxShadow: MARKER_SHADOW },
  badge: { position: 'absolute', top: -2, right: -3 },
});
