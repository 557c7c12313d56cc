import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="smallBold"
                align="center"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? 'onPrimary' : 'textMuted'}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADIUS.control },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 2,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
});
