/** The languages of the game's localization. The codes name the pack and interface text files. */
export const LANGUAGES = [
  'en',
  'de',
  'es',
  'es-MX',
  'fr',
  'id',
  'it',
  'pl',
  'pt-BR',
  'vi',
  'tr',
  'ru',
  'th',
  'ja',
  'ko',
  'zh-Hans',
  'zh-Hant',
] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE = 'en' satisfies Language;

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español (España)',
  'es-MX': 'Español (Latinoamérica)',
  fr: 'Français',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  ru: 'Русский',
  th: 'ไทย',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};
