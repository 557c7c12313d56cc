import type { Pack } from '@hatchlore/frontend/data/schema/pack';

/** File path, relative to the pack's root, to file content. */
export type PackFiles = Record<string, string>;

/** Writes one record or entry per line, so that a game patch gives a readable diff. */
function serializeTable(table: object): string {
  if (Array.isArray(table)) {
    return `[\n${table.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`;
  }
  const lines = Object.entries(table).map(
    ([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

export function serializePack({ tables, locales }: Pack): PackFiles {
  const files: PackFiles = {};
  for (const [tableName, table] of Object.entries(tables)) {
    files[`${tableName}.json`] = serializeTable(table);
  }
  for (const [language, textTable] of Object.entries(locales)) {
    files[`locales/${language}.json`] = serializeTable(textTable);
  }
  return files;
}
