import { z } from 'zod';

import { LANGUAGES } from '../../constants/languages';
import { createPersistedStore } from '../../storage/persistedStore';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  version: 1,
  schema: z.object({ language: z.enum(LANGUAGE_PREFERENCES), theme: z.enum(THEME_PREFERENCES) }),
  initialState: { language: 'system', theme: 'system' },
});
