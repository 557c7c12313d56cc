import { StyleSheet } from 'react-native';

import { BORDER_WIDTH, BUTTON_EDGE_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import { type ButtonVariant, useButtonColors } from './useButtonColors';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Without a variant, the icon has no surface. */
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

export default function IconButton({ icon, label, onPress, variant, isDisabled }: Props) {
  const { color, ...surfaceColors } = useButtonColors(variant ?? 'secondary');

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, variant && [styles.raised, surfaceColors]]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {
    width: 48,
    height: 48,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BUTTON_EDGE_WIDTH,
    borderRadius: RADIUS.control,
  },
});
