import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, BUTTON_EDGE_WIDTH, RADIUS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import { type ButtonVariant, useButtonColors } from './useButtonColors';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: Props) {
  const { color, ...surfaceColors } = useButtonColors(variant);

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, surfaceColors, style]}
    >
      {isLoading && <ActivityIndicator size="small" color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyBold" align="center" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BUTTON_EDGE_WIDTH,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
