import { ELEMENTS } from '@hatchlore/frontend/constants/game';
import type {
  ActiveSkill,
  Effect,
  PartnerSkill,
  PassiveSkill,
  Skill,
} from '@hatchlore/frontend/data/schema/skill';
import { round } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';
import { getActiveSkillNameReference } from '../text/ExportTexts';
import { readCreatureEffects, readStatusEffects } from './effects';
import { addStatusNames } from './effectTypes';
import { getMonsterTextReference } from './monsterRows';
import { createPartnerAbilityReader } from './partnerAbilities';

const SKILL_NAME_TABLE = 'DT_SkillNameText_Common';
const CENTIMETERS_PER_METER = 100;

/** Species whose own row has no skills, and the row that the game uses when it joins a party. */
const SKILL_SOURCE_IDS: Record<string, string> = { WorldTreeDragon: 'BOSS_WorldTreeDragon_otomo' };

/** Effects of active skills that the game implements in code, not in a table. */
const SCRIPTED_EFFECTS: Record<string, Effect[]> = {
  Unique_LilyQueen_LilyHealing: [{ type: 'HealAllies', value: 0, target: 'ToSelf' }],
};

/** By passive row: what its description requires, where the export has only default values. */
const MISSING_REQUIREMENTS: Record<string, Pick<Effect, 'activation' | 'condition'>> = {
  DesertBoss_CrimeDisable: { activation: 'Deployed' },
  GrassBoss: { activation: 'InParty' },
  GYM_BlackGriffon_otomo_SurgeryCost: { activation: 'InParty' },
  GYM_ElecPanda_Otomo_DropMoney: { activation: 'InParty' },
  GYM_Horus_otomo: { activation: 'InParty' },
  GYM_Horus_otomo_CrimeDisable: { activation: 'Deployed' },
  GYM_MoonQueen_otomo: { condition: 'Night' },
  SakurajimaBoss: { condition: 'Night' },
  SakurajimaBoss_Melee: { activation: 'Deployed' },
};

export function getSkillSourceRow(gameExport: GameExport, monsterRow: ExportRow): ExportRow {
  const sourceId = SKILL_SOURCE_IDS[monsterRow.key];
  return sourceId ? gameExport.getTable('monsters').getRow(sourceId, monsterRow) : monsterRow;
}

export function getPartnerSkillId(speciesId: string): string {
  return `PARTNERSKILL_${speciesId}`;
}

function readMeters(row: ExportRow, column: string): number {
  return round(row.getNumber(column) / CENTIMETERS_PER_METER, 1);
}

function buildActiveSkills({ gameExport, texts, locales }: BuildContext): ActiveSkill[] {
  return gameExport.getTable('activeSkills').rows.flatMap((row): ActiveSkill[] => {
    const id = row.getString('WazaType');
    const nameReference = getActiveSkillNameReference(id);
    if (row.getBoolean('DisabledData') || !texts.hasEnglishText(nameReference)) {
      return [];
    }
    return [
      {
        id,
        kind: 'active',
        nameKey: locales.addText(`skill.${id}`, nameReference, row.location),
        element: row.findEnum('Element', ELEMENTS),
        power: row.getNumber('DisplayPower'),
        cooldown: row.getNumber('CoolTime'),
        category: row.findEnum('Category', ['Melee', 'Shot']),
        range: { min: readMeters(row, 'MinRange'), max: readMeters(row, 'MaxRange') },
        effects: SCRIPTED_EFFECTS[id] ?? readStatusEffects(row),
      },
    ];
  });
}

function isDisplayable(passiveRow: ExportRow): boolean {
  return passiveRow.getString('Category') === 'SortDisplayable';
}

/**
 * A passive keeps further effects in hidden rows named `<id>_<word>`, which no column links.
 * `<id>_Buff` is the temporary state that one of those effects applies, so it would be a duplicate.
 */
function isContinuationRow(row: ExportRow, passiveId: string): boolean {
  const [, ownerId, suffix] = /^(.+)_([a-z]+)$/i.exec(row.key) ?? [];
  return ownerId === passiveId && suffix !== 'Buff' && !isDisplayable(row);
}

function readPassiveEffects(passiveRow: ExportRow, allRows: readonly ExportRow[]): Effect[] {
  const continuationRows = allRows.filter((row) => isContinuationRow(row, passiveRow.key));
  return [passiveRow, ...continuationRows].flatMap((row) =>
    readCreatureEffects(row).map((effect) => ({ ...effect, ...MISSING_REQUIREMENTS[row.key] })),
  );
}

function buildPassiveSkills({ gameExport, locales }: BuildContext): PassiveSkill[] {
  const { rows } = gameExport.getTable('passiveSkills');
  return rows.filter(isDisplayable).map((row) => {
    const key = row.findString('OverrideNameTextID') ?? `PASSIVE_${row.key}`;
    return {
      id: row.key,
      kind: 'passive',
      nameKey: locales.addText(`skill.${row.key}`, { table: SKILL_NAME_TABLE, key }, row.location),
      rank: row.getNumber('Rank'),
      effects: readPassiveEffects(row, rows),
    };
  });
}

function buildPartnerSkills(context: BuildContext, activeSkills: ActiveSkill[]): PartnerSkill[] {
  const { gameExport, species, texts, locales } = context;
  const readAbilities = createPartnerAbilityReader(context, activeSkills);

  return species.rows.map((row) => {
    const id = getPartnerSkillId(row.key);
    const nameReference = getMonsterTextReference(texts, row, {
      table: SKILL_NAME_TABLE,
      overrideColumn: 'OverridePartnerSkillNameTextID',
      keyPrefix: 'PARTNERSKILL_',
    });
    return {
      id,
      kind: 'partner',
      nameKey: locales.addText(`skill.${id}`, nameReference, row.location),
      element: row.findEnum('ElementType1', ELEMENTS),
      ...readAbilities(row, getSkillSourceRow(gameExport, row).key),
    };
  });
}

export function buildSkills(context: BuildContext): Skill[] {
  addStatusNames(context);
  const activeSkills = buildActiveSkills(context);
  return [
    ...activeSkills,
    ...buildPassiveSkills(context),
    ...buildPartnerSkills(context, activeSkills),
  ];
}
