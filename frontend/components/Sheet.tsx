import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useScreenBlur } from '../hooks/useScreenBlur';
import AppText from './AppText';
import IconButton from './IconButton';
import OverlayHost from './overlay/OverlayHost';
import { cancelConfirmation } from './overlay/overlayStore';
import { useSheetMotion } from './useSheetMotion';

type Props = {
  title: string;
  /** Called by the close button, the backdrop, a downward drag, Android back and navigation. */
  onClose: () => void;
  /** `list` fills the screen and leaves padding and scrolling to a `VirtualList` child. */
  layout?: 'content' | 'list';
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A bottom sheet, open for as long as it is mounted. iOS presents one modal per parent, so render
 * a second sheet inside the first, not beside it.
 */
export default function Sheet({ title, onClose, layout = 'content', footer, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle } = useSheetMotion(onClose);
  // A native modal would stay above the screen that a row or a deep link opens.
  useScreenBlur(onClose);

  function handleBackPress() {
    const wasDialogOpen = cancelConfirmation();
    if (!wasDialogOpen) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleBackPress}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <OverlayHost>
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the bottom inset, which the panel pads itself.
            keyboardVerticalOffset={-insets.bottom}
            style={styles.fill}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              style={[layout === 'content' && styles.fill, { minHeight: insets.top + SPACING.xl }]}
            />
            <Animated.View
              style={[
                styles.panel,
                layout === 'list' && styles.fill,
                { backgroundColor: colors.background, paddingBottom: insets.bottom },
                panelStyle,
              ]}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                  <View style={[styles.handle, { backgroundColor: colors.border }]} />
                  <View style={styles.header}>
                    <AppText variant="heading" role="heading" style={styles.fill}>
                      {title}
                    </AppText>
                    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                  </View>
                </View>
              </GestureDetector>
              {layout === 'list' ? (
                children
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </KeyboardAvoidingView>
        </OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
