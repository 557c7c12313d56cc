import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import type { Theme } from '../constants/theme';
import { useSettingsStore } from '../features/settings/settingsStore';

/** Applies the in-app theme to what the system draws: keyboards, pickers and the root view. */
export function useNativeTheme({ colors }: Theme): void {
  const preference = useSettingsStore((settings) => settings.theme);

  useEffect(() => {
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);
}
