import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useTypeface } from '../context/TypefaceContext';

type Props = TextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: 'center' | 'right';
};

export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const typeface = useTypeface();
  const { weight, ...metrics } = TEXT_VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typeface[weight],
        metrics,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
