import type { ResourceKey } from 'i18next';

import type { Language } from '../constants/languages';

// Metro needs literal paths. The functions defer evaluating a file until its first use.
export const MESSAGE_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => require('./en.json'),
  de: () => require('./de.json'),
  es: () => require('./es.json'),
  'es-MX': () => require('./es-MX.json'),
  fr: () => require('./fr.json'),
  id: () => require('./id.json'),
  it: () => require('./it.json'),
  pl: () => require('./pl.json'),
  'pt-BR': () => require('./pt-BR.json'),
  vi: () => require('./vi.json'),
  tr: () => require('./tr.json'),
  ru: () => require('./ru.json'),
  th: () => require('./th.json'),
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
  'zh-Hans': () => require('./zh-Hans.json'),
  'zh-Hant': () => require('./zh-Hant.json'),
};
