import { sortBy } from 'es-toolkit';

import type { ExportRow } from '../export/ExportRow';
import { ExportTable } from '../export/ExportTable';
import type { ExportTexts, TextReference } from '../text/ExportTexts';

/** Species that share their tribe, name and number with another species. */
const COLOR_VARIANT_IDS = ['PlantSlime_Flower', 'ChickenPal_Gold'];
/** The crossover species are released but have no index number. */
const UNNUMBERED_SPECIES_PREFIX = 'Yakushima';
const BOSS_FLAG_COLUMNS = ['IsBoss', 'IsTowerBoss', 'IsRaidBoss'];

export function isColorVariant(row: ExportRow): boolean {
  return COLOR_VARIANT_IDS.includes(row.key);
}

export function getIndexNumber(row: ExportRow): number | null {
  const indexNumber = row.getNumber('ZukanIndex');
  return indexNumber > 0 ? indexNumber : null;
}

export function isVariant(row: ExportRow): boolean {
  return isColorVariant(row) || row.findString('ZukanIndexSuffix') !== undefined;
}

function isSpecies(row: ExportRow): boolean {
  const isBoss = BOSS_FLAG_COLUMNS.some((column) => row.getBoolean(column));
  const isTribeRow = row.key.toLowerCase() === row.getString('Tribe').toLowerCase();
  const isReleased = getIndexNumber(row) !== null || row.key.startsWith(UNNUMBERED_SPECIES_PREFIX);
  return (
    !isBoss && (isTribeRow || isColorVariant(row)) && isReleased && row.getNumber('RunSpeed') > 0
  );
}

/** Keeps the catchable species, in index order, and drops humans, bosses and quest copies. */
export function selectSpecies(monsters: ExportTable): ExportTable {
  const rows = sortBy(monsters.rows.filter(isSpecies), [
    (row) => getIndexNumber(row) ?? Infinity,
    (row) => Number(isVariant(row)),
  ]);
  return new ExportTable(`the species in ${monsters.name}`, rows);
}

/** Resolves the id of a species or of its alpha form to the species' row. */
export function findSpeciesRow(species: ExportTable, monsterId: string): ExportRow | undefined {
  return species.findRow(monsterId.replace(/^BOSS_/i, ''));
}

export function getSpeciesRowOfBoss(species: ExportTable, bossRow: ExportRow): ExportRow {
  return (
    findSpeciesRow(species, bossRow.key) ?? species.getRow(bossRow.getString('Tribe'), bossRow)
  );
}

type MonsterTextSource = { table: string; overrideColumn: string; keyPrefix: string };

/** Returns the monster's own text, or its tribe's if it has none in English. */
export function getMonsterTextReference(
  texts: ExportTexts,
  row: ExportRow,
  { table, overrideColumn, keyPrefix }: MonsterTextSource,
): TextReference {
  const ownReference = { table, key: row.findString(overrideColumn) ?? keyPrefix + row.key };
  return texts.hasEnglishText(ownReference)
    ? ownReference
    : { table, key: keyPrefix + row.getString('Tribe') };
}

export function getMonsterNameReference(texts: ExportTexts, row: ExportRow): TextReference {
  return getMonsterTextReference(texts, row, {
    table: 'DT_PalNameText_Common',
    overrideColumn: 'OverrideNameTextID',
    keyPrefix: 'PAL_NAME_',
  });
}
