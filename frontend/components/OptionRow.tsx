import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import AppText from './AppText';
import CheckMark from './CheckMark';
import { playSelectionHaptic } from './haptics';
import Touchable from './Touchable';

type Props = {
  role: 'checkbox' | 'radio';
  label: string;
  /** Muted text before the check mark, such as a count. */
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

export default function OptionRow({ role, label, detail, leading, isSelected, onPress }: Props) {
  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable role={role} aria-checked={isSelected} onPress={handlePress} style={styles.row}>
      {leading}
      <AppText variant={isSelected ? 'bodyBold' : 'body'} style={styles.label}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textMuted">
          {detail}
        </AppText>
      )}
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
});
