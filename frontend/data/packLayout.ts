import { type Language, LANGUAGES } from '../constants/languages';
import { packTablesSchema, type TableName } from './schema/pack';

export const TABLE_NAMES = packTablesSchema.keyof().options;

export function getTablePath(name: TableName): string {
  return `${name}.json`;
}

export function getTextTablePath(language: Language): string {
  return `locales/${language}.json`;
}

/** Every file of a pack, relative to its root. */
export const PACK_FILE_PATHS = [
  ...TABLE_NAMES.map(getTablePath),
  ...LANGUAGES.map(getTextTablePath),
];
