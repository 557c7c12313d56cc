import { TEXT_VARIANTS } from '../constants/theme';

/** A longer title takes the smaller variant, to need fewer lines. */
const MAX_LARGE_TITLE_LENGTH = 10;
/** Text is not measured, so its width is an estimate. */
const CHARACTER_WIDTH_EM = 0.56;
/** Latin and Cyrillic only, because Thai and CJK text wraps without spaces. */
const UNBREAKABLE_WORDS = /[A-Za-z\u00C0-\u04FF]+/g;

type HeroTitleLayout = {
  variant: 'title' | 'subtitle';
  /** Whether the title goes under the portrait instead of beside it. */
  isStacked: boolean;
};

/** Keeps the words of `title` whole, given the `availableWidth` in points beside the portrait. */
export function getHeroTitleLayout(title: string, availableWidth: number): HeroTitleLayout {
  const wordLengths = title.match(UNBREAKABLE_WORDS)?.map((word) => word.length) ?? [];
  const maxFontSize = availableWidth / (Math.max(1, ...wordLengths) * CHARACTER_WIDTH_EM);
  const isLarge =
    title.length <= MAX_LARGE_TITLE_LENGTH && maxFontSize >= TEXT_VARIANTS.title.fontSize;

  return {
    variant: isLarge ? 'title' : 'subtitle',
    isStacked: maxFontSize < TEXT_VARIANTS.subtitle.fontSize,
  };
}
