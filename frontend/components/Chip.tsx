import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import { useButtonColors } from './useButtonColors';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` and `radio` announce `isSelected`; a `button` opens or removes something. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
};

export default function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
}: Props) {
  const { color, ...surfaceColors } = useButtonColors(isSelected ? 'primary' : 'secondary');

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, surfaceColors]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="smallBold" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
