import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ExportError } from './ExportError';
import { columnsSchema, ExportRow, parseExportValue } from './ExportRow';
import { ExportTable } from './ExportTable';

const DATA_TABLE_PATHS = {
  monsters: 'Character/DT_PalMonsterParameter',
  combos: 'Character/DT_PalCombiUnique',
  drops: 'Character/DT_PalDropItem',
  items: 'Item/DT_ItemDataTable',
  recipes: 'Item/DT_ItemRecipeDataTable',
  technologies: 'Technology/DT_TechnologyRecipeUnlock',
  buildObjects: 'MapObject/Building/DT_BuildObjectDataTable',
  activeSkills: 'Waza/DT_WazaDataTable',
  learnsets: 'Waza/DT_WazaMasterLevel',
  passiveSkills: 'PassiveSkill/DT_PassiveSkill_Main',
  partnerParameters: 'PassiveSkill/DT_PartnerSkillParameter',
  partnerActions: 'PartnerSkill/DT_PartnerSkill',
  itemShops: 'ItemShop/DT_ItemShopCreateData',
  itemShopSettings: 'ItemShop/DT_ItemShopSettingData',
  palShops: 'PalShop/DT_PalShopCreateData',
  baseLevels: 'BaseCamp/DT_BaseCampLevelData',
  spawners: 'Spawner/DT_PalWildSpawner',
  spawnerPlacements: 'Spawner/DT_PalSpawnerPlacement',
  worldMaps: 'WorldMapUIData/DT_WorldMapUIData',
};

export type DataTableName = keyof typeof DATA_TABLE_PATHS;

const dataTableFileSchema = z.tuple(
  [z.object({ Rows: z.record(z.string(), columnsSchema) })],
  z.unknown(),
);

export function getDataTablePath(name: DataTableName): string {
  return `Pal/Content/Pal/DataTable/${DATA_TABLE_PATHS[name]}.json`;
}

/** Reads the files of an FModel export directory. Paths are relative to that directory. */
export class GameExport {
  private readonly tableCache = new Map<string, ExportTable>();

  constructor(private readonly directory: string) {}

  readBytes(filePath: string): Buffer {
    const absolutePath = path.join(this.directory, filePath);
    if (!existsSync(absolutePath)) {
      throw new ExportError(filePath, `file not found in ${this.directory}`);
    }
    return readFileSync(absolutePath);
  }

  readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
    const text = new TextDecoder().decode(this.readBytes(filePath));
    let json: unknown;
    try {
      json = JSON.parse(text);
    } catch (error) {
      throw new ExportError(filePath, `not valid UTF-8 JSON (${String(error)})`);
    }
    return parseExportValue(schema, json, filePath);
  }

  getTable(name: DataTableName): ExportTable {
    return this.getTableAtPath(getDataTablePath(name));
  }

  getTableAtPath(filePath: string): ExportTable {
    let table = this.tableCache.get(filePath);
    if (!table) {
      const [{ Rows }] = this.readJson(filePath, dataTableFileSchema);
      table = createTable(filePath, Object.entries(Rows));
      this.tableCache.set(filePath, table);
    }
    return table;
  }

  /** Reads a file that holds an array of records, using `keyColumn` as the row key. */
  readRecords(filePath: string, keyColumn: string): ExportTable {
    const records = this.readJson(filePath, z.array(columnsSchema));
    return createTable(
      filePath,
      records.map((columns) => [String(columns[keyColumn]), columns]),
    );
  }
}

function createTable(filePath: string, entries: [string, Record<string, unknown>][]): ExportTable {
  const rows = entries.map(
    ([key, columns]) => new ExportRow(key, `${filePath}, row ${key}`, columns),
  );
  return new ExportTable(path.basename(filePath), rows);
}
