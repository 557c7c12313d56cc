import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import AppText from './AppText';
import {
  BORDER_WIDTH,
  FONTS,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
} from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  /** Shown opposite the label, such as a character counter. */
  labelDetail?: string;
  /** A control inside the field, such as a reveal button. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  hint,
  error,
  labelDetail,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.textMuted : colors.border;

  return (
    <View style={styles.container}>
      <View style={styles.labelRow}>
        <AppText variant="smallBold" style={styles.label}>
          {label}
        </AppText>
        {labelDetail !== undefined && (
          <AppText variant="caption" color={error ? 'danger' : 'textMuted'}>
            {labelDetail}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
