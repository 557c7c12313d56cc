import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import CheckMark from './CheckMark';
import { playSelectionHaptic } from './haptics';
import Touchable from './Touchable';

type Props = {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
  /** Visible content after the check mark. */
  children?: ReactNode;
};

export default function Checkbox({ label, isChecked, onChange, style, children }: Props) {
  function handlePress() {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <CheckMark isChecked={isChecked} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
