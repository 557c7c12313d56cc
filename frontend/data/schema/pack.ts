import { z } from 'zod';

import { LANGUAGES } from '../../constants/languages';
import { breedComboSchema } from './breedCombo';
import { creatureSchema } from './creature';
import { encounterSchema } from './encounter';
import { itemSchema, recipeSchema } from './item';
import {
  dungeonSchema,
  markerSchema,
  regionSchema,
  shopSchema,
  spawnerSchema,
  worldMapSchema,
} from './map';
import { rulesSchema } from './rules';
import { skillSchema } from './skill';
import { structureSchema, technologySchema } from './technology';

/** Incremented when a released app could not read the new tables. */
export const PACK_SCHEMA_VERSION = 1;

const manifestSchema = z.object({
  schemaVersion: z.literal(PACK_SCHEMA_VERSION),
  /** The game patch and a revision, as dot-separated integers: 1.1.0.2. */
  version: z.string().regex(/^\d+(\.\d+)*$/),
  gamePatch: z.string(),
});

/** Empty unless the pack was built with media. */
const iconSchema = z.object({
  dataUri: z.string().startsWith('data:image/'),
  creatureIds: z.array(z.string()),
  itemIds: z.array(z.string()),
});

/** Each table is stored as `<name>.json`. */
export const packTablesSchema = z.object({
  manifest: manifestSchema,
  rules: rulesSchema,
  creatures: z.array(creatureSchema).min(1),
  breedCombos: z.array(breedComboSchema),
  skills: z.array(skillSchema),
  items: z.array(itemSchema),
  recipes: z.array(recipeSchema),
  structures: z.array(structureSchema),
  technologies: z.array(technologySchema),
  encounters: z.array(encounterSchema),
  maps: z.array(worldMapSchema),
  markers: z.array(markerSchema),
  regions: z.array(regionSchema),
  spawners: z.array(spawnerSchema),
  dungeons: z.array(dungeonSchema),
  shops: z.array(shopSchema),
  icons: z.array(iconSchema),
});

/** Text key to text. Each language is stored as `locales/<language>.json`. */
const textTableSchema = z.record(z.string(), z.string().min(1));

export const packSchema = z.object({
  tables: packTablesSchema,
  locales: z.record(z.enum(LANGUAGES), textTableSchema),
});

export type Pack = z.infer<typeof packSchema>;
export type PackTables = z.infer<typeof packTablesSchema>;
export type TableName = keyof PackTables;
export type TextTable = z.infer<typeof textTableSchema>;
