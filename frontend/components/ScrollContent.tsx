import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../constants/theme';
import { IsScrolledContext, useScrollState } from './scrollState';

/** Leaves room for a field's error and the button under it. */
const KEYBOARD_CLEARANCE = 120;

type Props = Pick<ScrollViewProps, 'children' | 'refreshControl'>;

/** The scrolling body of a detail or form screen. It keeps the focused field above the keyboard. */
export default function ScrollContent({ children, refreshControl }: Props) {
  const { isScrolled, handleScroll } = useScrollState();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={handleScroll}
    >
      <View style={styles.content}>
        <IsScrolledContext value={isScrolled}>{children}</IsScrolledContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
