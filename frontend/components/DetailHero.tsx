import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import WrapRow from './WrapRow';
import { RADIUS, SPACING, TEXT_VARIANTS, type ToneName } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAppNavigation } from '../hooks/useAppNavigation';

export const HERO_PORTRAIT_SIZE = 104;
/** A longer title drops to the smaller size, to avoid breaking inside a word. */
const MAX_LARGE_TITLE_LENGTH = 10;
const MAX_TITLE_FONT_SCALE = 1.3;
const CHARACTER_WIDTH_EM = 0.58;
/** Latin and Cyrillic only, because Thai and CJK text wraps without spaces. */
const UNBREAKABLE_WORDS = /[A-Za-z\u00C0-\u04FF]+/g;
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

function estimateLongestWordWidth(text: string, fontSize: number): number {
  const wordLengths = text.match(UNBREAKABLE_WORDS)?.map((word) => word.length) ?? [0];
  return Math.max(...wordLengths) * CHARACTER_WIDTH_EM * fontSize;
}

/** The tinted top of a detail screen: the first child of `ScrollContent`. It tints the header too. */
export default function DetailHero({ tone, portrait, overline, title, children }: Props) {
  const navigation = useAppNavigation();
  const { surface, text } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title';
  const fontSize = TEXT_VARIANTS[titleVariant].fontSize * Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  // With this basis, the labels wrap under the portrait if a word does not fit beside it.
  const flexBasis = estimateLongestWordWidth(title, fontSize);

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerTitle: '', headerStyle: { backgroundColor: surface } });
  }, [navigation, surface, title]);

  return (
    <View style={[styles.hero, { backgroundColor: surface }]}>
      <View style={[styles.overscroll, { backgroundColor: surface }]} />
      {portrait}
      <View style={[styles.labels, { flexBasis }]}>
        <AppText variant="smallBold" style={{ color: text }}>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={titleVariant}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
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
  labels: { flexGrow: 1, flexShrink: 1 },
  title: { marginBottom: SPACING.xs },
});
