import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';

type Props = {
  isChecked: boolean;
};

export default function CheckMark({ isChecked }: Props) {
  const { colors } = useTheme();

  if (!isChecked) {
    return <View style={[styles.circle, styles.outline, { borderColor: colors.textMuted }]} />;
  }
  return (
    <View style={[styles.circle, { backgroundColor: colors.success }]}>
      <Icon name="checkmark" size={16} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outline: { borderWidth: 1.5, opacity: 0.75 },
});
