import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
};

/** A "see all" link for the trailing edge of a section header. */
export default function TextLink({ label, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <AppText variant="small" color="textMuted" align="right" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from making the header taller.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '50%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
  },
  label: { flexShrink: 1 },
});
