import { CREATURE_SIZES, ELEMENTS, WORK_TYPES } from '@hatchlore/frontend/constants/game';
import type { Creature } from '@hatchlore/frontend/data/schema/creature';
import type { PackTables } from '@hatchlore/frontend/data/schema/pack';
import { compact, uniq } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import { createDropReader } from './drops';
import { createLearnsetReader } from './learnsets';
import {
  getIndexNumber,
  getMonsterNameReference,
  getSpeciesRowOfBoss,
  isColorVariant,
  isVariant,
} from './monsterRows';
import { getPartnerSkillId, getSkillSourceRow } from './skills';
import { findMinWildLevels } from './wildLevels';

type BuiltTables = Pick<
  PackTables,
  'breedCombos' | 'skills' | 'encounters' | 'spawners' | 'dungeons'
>;

function addName({ texts, locales }: BuildContext, row: ExportRow, isBoss: boolean): string {
  const nameReference = getMonsterNameReference(texts, row);
  const nameKey = locales.addText(`creature.${row.key}`, nameReference, row.location);
  const titleKey = isBoss ? row.findString('NamePrefixID') : undefined;
  if (titleKey === undefined) {
    return nameKey;
  }
  const references = [{ table: 'DT_NamePrefixText_Common', key: titleKey }, nameReference];
  return locales.addComputedText(nameKey, (language) =>
    compact(references.map((reference) => texts.findTextWithFallback(reference, language))).join(
      ' ',
    ),
  );
}

function readWorkLevels(row: ExportRow): Creature['work'] {
  const work: Creature['work'] = {};
  for (const workType of WORK_TYPES) {
    const level = row.getNumber(`WorkSuitability_${workType}`);
    if (level > 0) {
      work[workType] = level;
    }
  }
  return work;
}

/** Returns the alpha form of every species, then the other bosses of the encounters. */
function listBossRows(
  { gameExport, species }: BuildContext,
  { encounters }: BuiltTables,
): ExportRow[] {
  const monsters = gameExport.getTable('monsters');
  const alphaIds = species.rows.map((row) => `BOSS_${row.key}`);
  const encounterBossIds = encounters.flatMap((encounter) =>
    compact([
      encounter.bossCreatureId,
      ...encounter.additionalCreatureIds,
      encounter.hardMode?.bossCreatureId,
    ]),
  );
  return uniq(compact([...alphaIds, ...encounterBossIds].map((id) => monsters.findRow(id))));
}

function findBaseSpeciesId({ species }: BuildContext, row: ExportRow): string | undefined {
  if (!isVariant(row)) {
    return undefined;
  }
  return species.rows.find(
    (candidate) => getIndexNumber(candidate) === getIndexNumber(row) && !isVariant(candidate),
  )?.key;
}

export function buildCreatures(context: BuildContext, tables: BuiltTables): Creature[] {
  const { gameExport, species } = context;
  const passiveSkills = gameExport.getTable('passiveSkills');
  const readDrops = createDropReader(gameExport);
  const readLearnset = createLearnsetReader(gameExport, tables.skills);
  const minWildLevels = findMinWildLevels(context, tables);
  const comboChildIds = new Set(tables.breedCombos.map((combo) => combo.child));

  function buildCreature(row: ExportRow, speciesRow: ExportRow): Creature {
    const isBoss = row !== speciesRow;
    // Breeding reads the tribe's row, so a colour variant or boss form breeds as its species.
    const tribeRow = species.getRow(row.getString('Tribe'), row);
    const skillRow = getSkillSourceRow(gameExport, row);
    const passiveSlots = skillRow.listFilledSlots((slot) => `PassiveSkill${slot}`);
    const isExcludedFromRank =
      isColorVariant(row) || comboChildIds.has(row.key) || row.getBoolean('IgnoreCombi');

    return {
      id: row.key,
      number: getIndexNumber(speciesRow),
      numberSuffix: speciesRow.findString('ZukanIndexSuffix'),
      variantOf: isBoss ? speciesRow.key : findBaseSpeciesId(context, row),
      isBoss,
      nameKey: addName(context, row, isBoss),
      elements: compact([
        row.findEnum('ElementType1', ELEMENTS),
        row.findEnum('ElementType2', ELEMENTS),
      ]),
      rarity: row.getNumber('Rarity'),
      size: row.getEnum('Size', CREATURE_SIZES),
      stats: {
        hp: row.getNumber('Hp'),
        atk: row.getNumber('ShotAttack'),
        def: row.getNumber('Defense'),
        speed: row.getNumber('RunSpeed'),
      },
      work: readWorkLevels(row),
      food: row.getNumber('FoodAmount'),
      isNocturnal: row.getBoolean('Nocturnal'),
      drops: readDrops(row.key),
      breedRank: tribeRow.getNumber('CombiRank'),
      isRankCandidate: !isBoss && !isExcludedFromRank,
      breedPriority: tribeRow.getNumber('CombiDuplicatePriority'),
      maleProbability: tribeRow.getNumber('MaleProbability'),
      minWildLevel: minWildLevels.get(row.key),
      activeSkills: readLearnset(skillRow.key),
      passiveIds: passiveSlots.map(
        (slot) => passiveSkills.getRow(skillRow.getString(`PassiveSkill${slot}`), skillRow).key,
      ),
      partnerSkillId: getPartnerSkillId(speciesRow.key),
    };
  }

  return [
    ...species.rows.map((row) => buildCreature(row, row)),
    ...listBossRows(context, tables).map((row) =>
      buildCreature(row, getSpeciesRowOfBoss(species, row)),
    ),
  ];
}
