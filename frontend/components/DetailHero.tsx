import { use, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING, type ToneName } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import AppText from './AppText';
import { getHeroTitleLayout } from './heroTitleLayout';
import { IsScrolledContext } from './scrollState';
import WrapRow from './WrapRow';

export const HERO_PORTRAIT_SIZE = 104;
const MAX_TITLE_FONT_SCALE = 1.3;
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
  const { width, fontScale } = useWindowDimensions();
  const labelsWidth = width - HERO_PORTRAIT_SIZE - 3 * SPACING.lg;
  const titleScale = Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  const { variant, isStacked } = getHeroTitleLayout(title, labelsWidth / titleScale);
  const headerTitle = use(IsScrolledContext) ? title : '';

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerTitle, headerStyle: { backgroundColor: surface } });
  }, [navigation, surface, title, headerTitle]);

  return (
    <View style={[styles.hero, isStacked && styles.stackedHero, { backgroundColor: surface }]}>
      <View style={[styles.overscroll, { backgroundColor: surface }]} />
      {portrait}
      <View style={isStacked ? styles.stackedLabels : styles.labels}>
        <AppText variant="smallBold" style={{ color: text }}>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={variant}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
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
  stackedHero: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm },
  // Fills the gap under the header while iOS bounces the content down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  labels: { flex: 1 },
  stackedLabels: { alignSelf: 'stretch' },
  title: { marginBottom: SPACING.xs },
});
