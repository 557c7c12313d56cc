import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useTypeface } from '../context/TypefaceContext';

/** Android shows no keyboard for a field that takes focus before the window of its sheet does. */
const ANDROID_AUTO_FOCUS_DELAY_MS = 250;

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput | null> };

export default function AppTextInput({ ref, autoFocus, style, ...inputProps }: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  const typeface = useTypeface();
  const inputRef = useRef<TextInput>(null);
  const isFocusDelayed = autoFocus === true && Platform.OS === 'android';

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, typeface.regular, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
