import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';

type Props = {
  message: string;
};

export default function LoadingState({ message }: Props) {
  const { colors } = useTheme();

  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primaryBorder} aria-hidden />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
