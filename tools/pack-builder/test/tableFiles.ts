import { type Language, LANGUAGES } from '@hatchlore/frontend/constants/languages';
import { mapValues } from 'es-toolkit';

import { type DataTableName, getDataTablePath } from '../export/GameExport';
import { getTextTablePath } from '../text/ExportTexts';

type Files = Record<string, string>;
type Rows = Record<string, object>;

function serializeRows(rows: Rows): string {
  return JSON.stringify([{ Rows: rows }]);
}

export function createDataTableFile(name: DataTableName, rows: Rows): Files {
  return { [getDataTablePath(name)]: serializeRows(rows) };
}

/** Returns the file of `table` in every language. An omitted language has no rows. */
export function createTextTableFiles(
  table: string,
  textsByLanguage: Partial<Record<Language, Record<string, string>>> = {},
): Files {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const rows = mapValues(textsByLanguage[language] ?? {}, (text) => ({
        TextData: { LocalizedString: text },
      }));
      return [getTextTablePath(table, language), serializeRows(rows)];
    }),
  );
}
