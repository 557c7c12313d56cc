import { sumBy } from 'es-toolkit';

import { getTablePath, getTextTablePath, PACK_FILE_PATHS } from './packLayout';
import type { PackSource } from './packSource';
import type { Pack, PackTables } from './schema/pack';

/** Read access to the files of one stored pack. It is synchronous, as `PackSource` is. */
export type PackReader = {
  /** Returns 0 for a missing file. */
  getByteCount: (filePath: string) => number;
  readText: (filePath: string) => string;
};

export function countPackBytes(reader: PackReader): number {
  return sumBy(PACK_FILE_PATHS, (filePath) => reader.getByteCount(filePath));
}

/** Reads a stored pack without validating it. A missing or malformed file throws on first use. */
export function createInstalledPack(reader: PackReader): PackSource {
  const tables: Partial<PackTables> = {};
  const textTables: Partial<Pack['locales']> = {};

  return {
    getTable: (name) => {
      const table = tables[name] ?? JSON.parse(reader.readText(getTablePath(name)));
      tables[name] = table;
      return table;
    },
    getTextTable: (language) => {
      const table = textTables[language] ?? JSON.parse(reader.readText(getTextTablePath(language)));
      textTables[language] = table;
      return table;
    },
  };
}

/** Reads from `pack` until a read fails, then calls `onFailure` and reads from `fallbackPack`. */
export function addPackFallback(
  pack: PackSource,
  fallbackPack: PackSource,
  onFailure: () => void,
): PackSource {
  let currentPack = pack;

  function readTable<Table>(read: (source: PackSource) => Table): Table {
    try {
      return read(currentPack);
    } catch {
      currentPack = fallbackPack;
      onFailure();
      return read(fallbackPack);
    }
  }

  return {
    getTable: (name) => readTable((source) => source.getTable(name)),
    getTextTable: (language) => readTable((source) => source.getTextTable(language)),
  };
}
