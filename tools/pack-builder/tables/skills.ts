import { ELEMENTS } from '@hatchlore/frontend/constants/game';
import type {
  ActiveSkill,
  PartnerSkill,
  PassiveSkill,
  Skill,
} from '@hatchlore/frontend/data/schema/skill';

import type { BuildContext } from '../buildContext';
import { readEffects } from './effects';
import { getMonsterTextReference } from './monsterRows';
import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';
import { getActiveSkillNameReference } from '../text/ExportTexts';

const SKILL_NAME_TABLE = 'DT_SkillNameText_Common';

/** Species whose own row has no skills, and the row that the game uses when it joins a party. */
const SKILL_SOURCE_IDS: Record<string, string> = { WorldTreeDragon: 'BOSS_WorldTreeDragon_otomo' };

export function getSkillSourceRow(gameExport: GameExport, monsterRow: ExportRow): ExportRow {
  const sourceId = SKILL_SOURCE_IDS[monsterRow.key];
  return sourceId ? gameExport.getTable('monsters').getRow(sourceId, monsterRow) : monsterRow;
}

export function getPartnerSkillId(speciesId: string): string {
  return `PARTNERSKILL_${speciesId}`;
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
      },
    ];
  });
}

function buildPassiveSkills({ gameExport, locales }: BuildContext): PassiveSkill[] {
  return gameExport
    .getTable('passiveSkills')
    .rows.filter((row) => row.getString('Category') === 'SortDisplayable')
    .map((row) => {
      const key = row.findString('OverrideNameTextID') ?? `PASSIVE_${row.key}`;
      return {
        id: row.key,
        kind: 'passive',
        nameKey: locales.addText(
          `skill.${row.key}`,
          { table: SKILL_NAME_TABLE, key },
          row.location,
        ),
        rank: row.getNumber('Rank'),
        effects: readEffects(row),
      };
    });
}

function buildPartnerSkills({ species, texts, locales }: BuildContext): PartnerSkill[] {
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
    };
  });
}

export function buildSkills(context: BuildContext): Skill[] {
  return [
    ...buildActiveSkills(context),
    ...buildPassiveSkills(context),
    ...buildPartnerSkills(context),
  ];
}
