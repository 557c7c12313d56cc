import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './ErrorBoundary';
import StorageProblemBanner from './StorageProblemBanner';
import { useNativeTheme } from './useNativeTheme';
import { useQueryFocus } from './useQueryFocus';
import { createQueryClient } from '../api/queryClient';
import OverlayHost from '../components/overlay/OverlayHost';
import { PackContext } from '../context/PackContext';
import { ServicesContext } from '../context/ServicesContext';
import { ThemeContext } from '../context/ThemeContext';
import { createGameTexts } from '../data/gameTexts';
import { useActivePackStore } from '../features/data-update/activePackStore';
import { usePreferences } from '../features/settings/hooks/usePreferences';
import { createI18n } from '../locales/i18n';
import type { Services } from '../services/services';

type Props = {
  services: Services;
  children: ReactNode;
};

export default function AppProviders({ services, children }: Props) {
  const { language, theme } = usePreferences();
  const [queryClient] = useState(createQueryClient);
  const i18n = useMemo(() => createI18n(language), [language]);
  const pack = useActivePackStore((state) => state.pack);
  const activePack = useMemo(
    () => ({ pack, texts: createGameTexts(pack, language) }),
    [pack, language],
  );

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
                <I18nextProvider i18n={i18n}>
                  <PackContext value={activePack}>
                    <ErrorBoundary resetKey={pack}>
                      <OverlayHost>
                        {children}
                        <StorageProblemBanner />
                      </OverlayHost>
                    </ErrorBoundary>
                  </PackContext>
                </I18nextProvider>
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
