import type { Language } from '../constants/languages';
import type { PackSource } from './packSource';
import type { PackTables, TableName, TextTable } from './schema/pack';

// Metro needs literal paths. The functions defer evaluating a file until its first use.
const TABLE_LOADERS: { [Name in TableName]: () => PackTables[Name] } = {
  manifest: () => require('./bundled/manifest.json'),
  rules: () => require('./bundled/rules.json'),
  creatures: () => require('./bundled/creatures.json'),
  breedCombos: () => require('./bundled/breedCombos.json'),
  skills: () => require('./bundled/skills.json'),
  items: () => require('./bundled/items.json'),
  recipes: () => require('./bundled/recipes.json'),
  structures: () => require('./bundled/structures.json'),
  technologies: () => require('./bundled/technologies.json'),
  encounters: () => require('./bundled/encounters.json'),
  maps: () => require('./bundled/maps.json'),
  markers: () => require('./bundled/markers.json'),
  regions: () => require('./bundled/regions.json'),
  spawners: () => require('./bundled/spawners.json'),
  dungeons: () => require('./bundled/dungeons.json'),
  shops: () => require('./bundled/shops.json'),
  icons: () => require('./bundled/icons.json'),
};

const TEXT_TABLE_LOADERS: Record<Language, () => TextTable> = {
  en: () => require('./bundled/locales/en.json'),
  de: () => require('./bundled/locales/de.json'),
  es: () => require('./bundled/locales/es.json'),
  'es-MX': () => require('./bundled/locales/es-MX.json'),
  fr: () => require('./bundled/locales/fr.json'),
  id: () => require('./bundled/locales/id.json'),
  it: () => require('./bundled/locales/it.json'),
  pl: () => require('./bundled/locales/pl.json'),
  'pt-BR': () => require('./bundled/locales/pt-BR.json'),
  vi: () => require('./bundled/locales/vi.json'),
  tr: () => require('./bundled/locales/tr.json'),
  ru: () => require('./bundled/locales/ru.json'),
  th: () => require('./bundled/locales/th.json'),
  ja: () => require('./bundled/locales/ja.json'),
  ko: () => require('./bundled/locales/ko.json'),
  'zh-Hans': () => require('./bundled/locales/zh-Hans.json'),
  'zh-Hant': () => require('./bundled/locales/zh-Hant.json'),
};

/** The pack that ships inside the app. The pack builder validated it. */
export const bundledPack: PackSource = {
  getTable: (name) => TABLE_LOADERS[name](),
  getTextTable: (language) => TEXT_TABLE_LOADERS[language](),
};
