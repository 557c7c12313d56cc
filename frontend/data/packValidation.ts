import { chunk, zipObject } from 'es-toolkit';

import { TABLE_NAMES } from './packLayout';
import { assertReferencesResolve } from './packReferences';
import type { PackSource } from './packSource';
import { packSchema, type PackTables, packTablesSchema } from './schema/pack';
import { LANGUAGES } from '../constants/languages';
import { createTimeSlicer } from '../utils/timeSlicer';

/** Hermes validates this many records in less than one frame. */
const BATCH_ROW_COUNT = 50;

const textTableSchema = packSchema.shape.locales.valueType;

function splitIntoBatches(table: unknown): unknown[] {
  return Array.isArray(table) && table.length > 0 ? chunk(table, BATCH_ROW_COUNT) : [table];
}

function assertHasAllTables(tables: Partial<PackTables>): asserts tables is PackTables {
  const missingName = TABLE_NAMES.find((name) => tables[name] === undefined);
  if (missingName !== undefined) {
    throw new Error(`pack lacks the table "${missingName}"`);
  }
}

/** Applies the pack builder's checks to `pack` in time slices, and rejects if one fails. */
export async function validatePack(pack: PackSource): Promise<void> {
  const yieldIfDue = createTimeSlicer();

  const tables: Partial<PackTables> = {};
  for (const name of TABLE_NAMES) {
    const table = pack.getTable(name);
    for (const batch of splitIntoBatches(table)) {
      packTablesSchema.shape[name].parse(batch);
      await yieldIfDue();
    }
    Object.assign(tables, { [name]: table });
  }
  assertHasAllTables(tables);

  for (const language of LANGUAGES) {
    textTableSchema.parse(pack.getTextTable(language));
    await yieldIfDue();
  }

  const locales = zipObject(LANGUAGES, LANGUAGES.map(pack.getTextTable));
  assertReferencesResolve({ tables, locales });
}
