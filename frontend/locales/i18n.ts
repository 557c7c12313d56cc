// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { FALLBACK_LANGUAGE, type Language } from '../constants/languages';
import type englishMessages from './en.json';
import { MESSAGE_LOADERS } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    load: 'currentOnly',
    resources: {
      [FALLBACK_LANGUAGE]: { translation: MESSAGE_LOADERS[FALLBACK_LANGUAGE]() },
      [language]: { translation: MESSAGE_LOADERS[language]() },
    },
    initAsync: false,
    // React Native renders text as text, so HTML escaping would only corrupt it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
