import type { Language } from '../constants/languages';
import type { PackTables, TableName, TextTable } from './schema/pack';

/**
 * Read access to one validated data pack. An implementation loads a table on first use and
 * returns the same object afterwards.
 */
export type PackSource = {
  getTable: <Name extends TableName>(name: Name) => PackTables[Name];
  getTextTable: (language: Language) => TextTable;
};
