import { ELEMENTS, WORK_TYPES } from '@hatchlore/frontend/constants/game';
import { getElementNameKey, getWorkNameKey } from '@hatchlore/frontend/data/gameTexts';
import { assertReferencesResolve } from '@hatchlore/frontend/data/packReferences';
import {
  type Pack,
  PACK_SCHEMA_VERSION,
  packSchema,
  type PackTables,
} from '@hatchlore/frontend/data/schema/pack';
import { z } from 'zod';

import { type BuildContext, createBuildContext } from './buildContext';
import { parseExportValue } from './export/ExportRow';
import { addMedia } from './media/addMedia';
import { buildBreedCombos } from './tables/breedCombos';
import { buildCreatures } from './tables/creatures';
import { buildDungeons } from './tables/dungeons';
import { buildEncounters } from './tables/encounters';
import { buildItems } from './tables/items';
import { buildMaps } from './tables/maps';
import { buildMarkers, buildRegions } from './tables/markers';
import { buildRecipes } from './tables/recipes';
import { buildRules } from './tables/rules';
import { buildShops } from './tables/shops';
import { buildSkills } from './tables/skills';
import { buildSpawners } from './tables/spawners';
import { buildStructures } from './tables/structures';
import { buildTechnologies } from './tables/technologies';

export type BuildOptions = {
  exportDirectory: string;
  /** Distinguishes packs of one game patch. */
  revision: number;
  /** Adds the game's own descriptions and icons. */
  includesMedia?: boolean;
};

function buildManifest({ gameExport }: BuildContext, revision: number): PackTables['manifest'] {
  const { gamePatch } = gameExport.readJson('export.json', z.object({ gamePatch: z.string() }));
  return { schemaVersion: PACK_SCHEMA_VERSION, version: `${gamePatch}.${revision}`, gamePatch };
}

function addEnumNames({ locales }: BuildContext): void {
  const table = 'DT_UI_Common_Text_Common';
  for (const element of ELEMENTS) {
    locales.addText(
      getElementNameKey(element),
      { table, key: `COMMON_ELEMENT_NAME_${element}` },
      `element ${element}`,
    );
  }
  for (const workType of WORK_TYPES) {
    locales.addText(
      getWorkNameKey(workType),
      { table, key: `COMMON_WORK_SUITABILITY_${workType}` },
      `work type ${workType}`,
    );
  }
}

function buildTables(context: BuildContext, revision: number): PackTables {
  const breedCombos = buildBreedCombos(context);
  const skills = buildSkills(context);
  const structures = buildStructures(context);
  const encounters = buildEncounters(context);
  const maps = buildMaps(context);
  const markers = buildMarkers(context);
  const spawners = buildSpawners(context, maps);
  const dungeons = buildDungeons(context, markers);

  return {
    manifest: buildManifest(context, revision),
    rules: buildRules(context),
    creatures: buildCreatures(context, { breedCombos, skills, encounters, spawners, dungeons }),
    breedCombos,
    skills,
    items: buildItems(context, skills),
    recipes: buildRecipes(context),
    structures,
    technologies: buildTechnologies(context, structures),
    encounters,
    maps,
    markers,
    regions: buildRegions(context),
    spawners,
    dungeons,
    shops: buildShops(context, markers),
    icons: [],
  };
}

/** Compiles a game export into a validated pack, without writing anything. */
export function buildPack({ exportDirectory, revision, includesMedia }: BuildOptions): Pack {
  const context = createBuildContext(exportDirectory);
  addEnumNames(context);
  const factTables = buildTables(context, revision);
  const tables = includesMedia ? addMedia(context, factTables) : factTables;

  const pack = parseExportValue(
    packSchema,
    { tables, locales: context.locales.buildLocales() },
    'built pack',
  );
  assertReferencesResolve(pack);
  return pack;
}
