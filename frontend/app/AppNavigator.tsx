import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, SPACING, TEXT_VARIANTS, type Theme } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useTypeface } from '../context/TypefaceContext';
import type { TabParamList } from '../types/navigation';
import { linking } from './linking';
import TabIcon, { TAB_ICON_SIZE } from './TabIcon';
import { TABS } from './tabs';
import TabStack from './TabStack';

const TAB_BAR_HEIGHT = 68;

const Tab = createBottomTabNavigator<TabParamList>();

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export default function AppNavigator() {
  const { t } = useTranslation();
  const theme = useTheme();
  const typeface = useTypeface();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / TABS.length;

  return (
    <NavigationContainer linking={linking} theme={createNavigationTheme(theme)}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: theme.colors.textMuted,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          // The label extends through the tab's padding, which would truncate long translations.
          tabBarLabelStyle: [
            styles.tabLabel,
            typeface.bold,
            { width: tabWidth, maxWidth: tabWidth },
          ],
          tabBarIconStyle: TAB_ICON_SIZE,
          tabBarStyle: [
            styles.tabBar,
            { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: theme.colors.surface },
          ],
        }}
      >
        {TABS.map((tab) => (
          <Tab.Screen
            key={tab.name}
            name={tab.name}
            options={{
              title: t(`screens.${tab.rootScreenName}`),
              tabBarIcon: ({ focused }) => <TabIcon tab={tab} isFocused={focused} />,
            }}
          >
            {() => <TabStack tab={tab} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: SPACING.xs, borderTopWidth: BORDER_WIDTH, elevation: 0 },
  tabLabel: {
    fontSize: TEXT_VARIANTS.caption.fontSize,
    lineHeight: TEXT_VARIANTS.caption.lineHeight,
    marginTop: 2,
  },
});
