import { once } from 'es-toolkit';
import { z } from 'zod';

import { GENDERS } from '../../constants/game';
import { parseJson } from '../../utils/parseJson';
import { individualSchema, MAX_IV } from '../roster/individual';

// The compression tag at bytes 8-11 of a .sav file. Decoding as UTF-8 can merge the bytes before it.
const RAW_SAVE_HEADER = /^[^]{0,8}(PlM1|PlZ1|PlZ2|CNK0)/;

const ivSchema = z.int().min(0).max(MAX_IV).optional();

const summaryIndividualSchema = z.object({
  creatureId: z.string(),
  /** An individual without a gender counts as caught but stays out of the roster. */
  gender: z.enum(GENDERS).optional(),
  /** The import keeps the first `MAX_PASSIVE_COUNT` ids that the pack has. */
  passiveIds: z.array(z.string()).optional(),
  ivs: z.object({ hp: ivSchema, atk: ivSchema, def: ivSchema }).optional(),
  level: individualSchema.shape.level,
});

const summaryBaseSchema = z.object({
  name: z.string(),
  /** One id per worker, so ids repeat. */
  creatures: z.array(z.string()),
});

const summaryWorldSchema = z.object({
  name: z.string(),
  bases: z.array(summaryBaseSchema),
  /** Constant across conversions of one world. It distinguishes worlds that share a name. */
  saveId: z.string().optional(),
  /** Every creature that the player owns, base workers included. */
  individuals: z.array(summaryIndividualSchema).optional(),
  /** Ids of the species that the player has captured at least once. */
  capturedSpecies: z.array(z.string()).optional(),
  /** The `saveKey` of each beaten encounter. */
  beatenBosses: z.array(z.string()).optional(),
  /** Ids of the unlocked technologies. */
  technologies: z.array(z.string()).optional(),
});

export const saveSummarySchema = z.object({ worlds: z.array(summaryWorldSchema) });

// The uncompiled parser takes over ten times as long on a large roster. Compiling on first use
// keeps that work out of the app's start-up.
const getCompiledSchema = once(() => z.compile(saveSummarySchema));

export type SaveSummary = z.infer<typeof saveSummarySchema>;
export type SummaryWorld = z.infer<typeof summaryWorldSchema>;
export type SummaryBase = z.infer<typeof summaryBaseSchema>;
export type SummaryIndividual = z.infer<typeof summaryIndividualSchema>;

export type SummaryFailure = {
  reason: 'empty' | 'rawSave' | 'invalidJson' | 'missingWorlds' | 'invalidField';
  /** Present for `invalidField`, in the form `worlds[0].bases[1].name`. */
  fieldPath?: string;
};

export type SummaryParseResult =
  { success: true; summary: SaveSummary } | ({ success: false } & SummaryFailure);

function getSyntaxFailure(jsonText: string): SummaryFailure {
  if (jsonText.trim() === '') {
    return { reason: 'empty' };
  }
  return { reason: RAW_SAVE_HEADER.test(jsonText) ? 'rawSave' : 'invalidJson' };
}

function getSchemaFailure(error: z.ZodError): SummaryFailure {
  const path = error.issues[0]?.path ?? [];
  return path.length > 1
    ? { reason: 'invalidField', fieldPath: z.core.toDotPath(path) }
    : { reason: 'missingWorlds' };
}

/** Validates the structure of a save summary and drops unknown fields. Ids stay as written. */
export function parseSaveSummary(jsonText: string): SummaryParseResult {
  const json = parseJson(jsonText);
  if (json === undefined) {
    return { success: false, ...getSyntaxFailure(jsonText) };
  }
  const result = getCompiledSchema().safeParse(json);
  return result.success
    ? { success: true, summary: result.data }
    : { success: false, ...getSchemaFailure(result.error) };
}
