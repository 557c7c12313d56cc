import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';

export type TextFieldProps = AppTextInputProps & {
  label: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  /** Shown opposite the label, such as a character counter. */
  labelDetail?: string;
  /** A control inside the field, such as a reveal button. */
  accessory?: ReactNode;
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
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.textMuted : colors.border;
  useAnnouncement(error);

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
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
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
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
