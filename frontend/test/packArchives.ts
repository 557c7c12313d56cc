import { createHash } from 'node:crypto';

import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import type { PackRelease } from '../api/backendSchemas';
import { LANGUAGES } from '../constants/languages';
import { bundledPack } from '../data/bundledPack';
import { getTablePath, getTextTablePath, TABLE_NAMES } from '../data/packLayout';
import { PACK_SCHEMA_VERSION } from '../data/schema/pack';

/** File path to the value that the file holds as JSON. */
export type PackContent = Record<string, unknown>;

export const UPDATE_MANIFEST = {
  schemaVersion: PACK_SCHEMA_VERSION,
  version: '9.0.0.1',
  gamePatch: '9.0.0',
};

/** Returns the bundled pack as a newer version that renames Lamball to Woolball. */
export function createPackContent(replacedFiles: PackContent = {}): PackContent {
  const content: PackContent = {};
  for (const name of TABLE_NAMES) {
    content[getTablePath(name)] = bundledPack.getTable(name);
  }
  for (const language of LANGUAGES) {
    content[getTextTablePath(language)] = {};
  }
  const englishTexts = mapValues(bundledPack.getTextTable('en'), (text) =>
    text === 'Lamball' ? 'Woolball' : text,
  );
  return {
    ...content,
    'manifest.json': UPDATE_MANIFEST,
    'locales/en.json': englishTexts,
    ...replacedFiles,
  };
}

export function createArchive(content = createPackContent()): Uint8Array<ArrayBuffer> {
  const files = mapValues(content, (value) => strToU8(JSON.stringify(value)));
  return new Uint8Array(zipSync(files, { level: 1 }));
}

export function createRelease(archive: Uint8Array): PackRelease {
  return {
    version: UPDATE_MANIFEST.version,
    gamePatch: UPDATE_MANIFEST.gamePatch,
    checksum: createHash('sha256').update(archive).digest('hex'),
    url: 'https://backend.test/pack.zip',
  };
}
