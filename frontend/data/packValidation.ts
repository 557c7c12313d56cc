import { chunk, isPlainObject, pick } from 'es-toolkit';

import { FALLBACK_LANGUAGE, LANGUAGES } from '../constants/languages';
import { createTimeSlicer } from '../utils/timeSlicer';
import { TABLE_NAMES } from './packLayout';
import { assertEntryResolves, collectTargetIds, listReferences } from './packReferences';
import type { PackSource } from './packSource';
import { packSchema, type PackTables, packTablesSchema, type TextTable } from './schema/pack';

// Batches are sized to fit in one time slice without a JIT compiler.
const BATCH_ROW_COUNT = 50;
const BATCH_TEXT_COUNT = 500;

const textTableSchema = packSchema.shape.locales.valueType;

type YieldIfDue = ReturnType<typeof createTimeSlicer>;

function splitIntoBatches(table: unknown): unknown[] {
  return Array.isArray(table) && table.length > 0 ? chunk(table, BATCH_ROW_COUNT) : [table];
}

function assertHasAllTables(tables: Partial<PackTables>): asserts tables is PackTables {
  const missingName = TABLE_NAMES.find((name) => tables[name] === undefined);
  if (missingName !== undefined) {
    throw new Error(`pack lacks the table "${missingName}"`);
  }
}

async function validateTables(pack: PackSource, yieldIfDue: YieldIfDue): Promise<PackTables> {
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
  return tables;
}

async function validateTextTables(pack: PackSource, yieldIfDue: YieldIfDue): Promise<void> {
  for (const language of LANGUAGES) {
    const textTable = pack.getTextTable(language);
    if (!isPlainObject(textTable)) {
      throw new Error(`text table "${language}" is not an object`);
    }
    for (const keys of chunk(Object.keys(textTable), BATCH_TEXT_COUNT)) {
      textTableSchema.parse(pick(textTable, keys));
      await yieldIfDue();
    }
  }
}

async function validateReferences(
  tables: PackTables,
  englishTexts: TextTable,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const idsByTarget = collectTargetIds(tables, englishTexts);
  for (const entry of listReferences(tables)) {
    assertEntryResolves(entry, idsByTarget);
    await yieldIfDue();
  }
}

/** Applies the pack builder's checks to `pack` in time slices, and rejects if one fails. */
export async function validatePack(pack: PackSource): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const tables = await validateTables(pack, yieldIfDue);
  await validateTextTables(pack, yieldIfDue);
  await validateReferences(tables, pack.getTextTable(FALLBACK_LANGUAGE), yieldIfDue);
}
