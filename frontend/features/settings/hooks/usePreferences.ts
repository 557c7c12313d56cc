import { useLocales } from 'expo-localization';
import { useColorScheme } from 'react-native';

import type { Language } from '../../../constants/languages';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../../../constants/theme';
import { resolveDeviceLanguage } from '../deviceLanguage';
import { useSettingsStore } from '../settingsStore';

/** Returns the language and theme in effect, with "system" resolved against the device. */
export function usePreferences(): { language: Language; theme: Theme } {
  const settings = useSettingsStore();
  const deviceLanguage = resolveDeviceLanguage(useLocales().map((locale) => locale.languageTag));
  const deviceColorScheme = useColorScheme();
  const colorScheme = settings.theme === 'system' ? deviceColorScheme : settings.theme;

  return {
    language: settings.language === 'system' ? deviceLanguage : settings.language,
    theme: colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME,
  };
}
