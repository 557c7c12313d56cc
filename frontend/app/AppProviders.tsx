import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '../api/queryClient';
import OverlayHost from '../components/overlay/OverlayHost';
import { ServicesContext } from '../context/ServicesContext';
import { ThemeContext } from '../context/ThemeContext';
import { useActivePackStore } from '../features/data-update/activePackStore';
import { usePreferences } from '../features/settings/hooks/usePreferences';
import type { Services } from '../services/services';
import ContentProviders from './ContentProviders';
import ErrorBoundary from './ErrorBoundary';
import StorageProblemBanner from './StorageProblemBanner';
import { useNativeTheme } from './useNativeTheme';
import { useQueryFocus } from './useQueryFocus';

type Props = {
  services: Services;
  children: ReactNode;
};

export default function AppProviders({ services, children }: Props) {
  const { language, theme } = usePreferences();
  const [queryClient] = useState(createQueryClient);
  const pack = useActivePackStore((state) => state.pack);

  useNativeTheme(theme);
  useQueryFocus();

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeContext value={theme}>
                <ContentProviders pack={pack} language={language}>
                  <ErrorBoundary resetKey={pack}>
                    <OverlayHost>
                      {children}
                      <StorageProblemBanner />
                    </OverlayHost>
                  </ErrorBoundary>
                </ContentProviders>
              </ThemeContext>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
