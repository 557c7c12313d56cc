import { StyleSheet, View } from 'react-native';

import Icon from '../components/Icon';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import type { TabDefinition } from './tabs';

export const TAB_ICON_SIZE = { width: 54, height: 30 };

type Props = {
  tab: TabDefinition;
  isFocused: boolean;
};

export default function TabIcon({ tab, isFocused }: Props) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, isFocused && { backgroundColor: colors.primary }]}>
      <Icon
        name={isFocused ? tab.icon : `${tab.icon}-outline`}
        size={22}
        color={isFocused ? colors.onPrimary : colors.textMuted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...TAB_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
