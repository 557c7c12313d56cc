import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  DARK_THEME,
  FLOATING_SHADOW,
  LIGHT_THEME,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { hideToast, type ToastOptions } from './overlayStore';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a sheet's footer. */
const BOTTOM_OFFSET = 84;

type Props = {
  toast: ToastOptions;
};

export default function Toast({ toast }: Props) {
  const { message, tone = 'success', action } = toast;
  // The opposite theme sets the toast apart from any surface under it.
  const { colors } = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsMoreTime = toast.action !== undefined || toast.tone === 'danger';
    const timer = setTimeout(hideToast, needsMoreTime ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        { bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <View role="alert" style={[styles.toast, { backgroundColor: colors.surface }]}>
        <Icon
          name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          color={colors[tone]}
        />
        <AppText variant="smallBold" style={[styles.message, { color: colors.text }]}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <AppText variant="bodyBold" style={{ color: colors.success }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
