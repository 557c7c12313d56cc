import type { GlyphName } from '../assets/glyphs.generated';
import type { ToneName } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import Portrait from './Portrait';

export type PortraitAppearance = {
  size?: number;
  /** Replaces the record's own tone. */
  tone?: ToneName;
  /** Uses a plain disc, for a background that already has the tone. */
  isOnTone?: boolean;
};

type Props = PortraitAppearance & {
  glyph: GlyphName;
  imageUri?: string;
  tone: ToneName;
  /** Colours the lower right half of the disc, unless `isOnTone` is set. */
  secondaryTone?: ToneName;
};

export default function TonedPortrait({
  glyph,
  imageUri,
  tone,
  secondaryTone,
  size = 44,
  isOnTone,
}: Props) {
  const { colors, tones } = useTheme();
  const { surface, text } = tones[tone];

  return (
    <Portrait
      glyph={glyph}
      imageUri={imageUri}
      tone={{ surface: isOnTone ? colors.surface : surface, text }}
      secondaryTone={secondaryTone && !isOnTone ? tones[secondaryTone] : undefined}
      size={size}
    />
  );
}
