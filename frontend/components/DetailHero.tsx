import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import WrapRow from './WrapRow';
import { RADIUS, SPACING, type ToneName } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAppNavigation } from '../hooks/useAppNavigation';

export const HERO_PORTRAIT_SIZE = 104;
/** A longer title drops to the smaller size, to avoid breaking inside a word. */
const MAX_LARGE_TITLE_LENGTH = 10;
const OVERSCROLL_HEIGHT = 600;

type Props = {
  tone: ToneName;
  portrait: ReactNode;
  /** A short line above the title. */
  overline: string;
  title: string;
  /** Badges under the title. */
  children?: ReactNode;
};

/** The tinted top of a detail screen: the first child of `ScrollContent`. It tints the header too. */
export default function DetailHero({ tone, portrait, overline, title, children }: Props) {
  const navigation = useAppNavigation();
  const { surface, text } = useTheme().tones[tone];

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerTitle: '', headerStyle: { backgroundColor: surface } });
  }, [navigation, surface, title]);

  return (
    <View style={[styles.hero, { backgroundColor: surface }]}>
      <View style={[styles.overscroll, { backgroundColor: surface }]} />
      {portrait}
      <View style={styles.labels}>
        <AppText variant="smallBold" style={{ color: text }}>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        <WrapRow>{children}</WrapRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  // Fills the gap under the header while iOS bounces the content down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  labels: { flex: 1 },
  title: { marginBottom: SPACING.xs },
});
