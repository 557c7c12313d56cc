import type { Skill } from '@hatchlore/frontend/data/schema/skill';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import { getPartnerDescriptionReference } from '../tables/partnerDescription';
import { getPartnerSkillId, getSkillSourceRow } from '../tables/skills';
import { ITEM_DESCRIPTION_TABLE, type TextReference } from '../text/ExportTexts';
import {
  type ArgumentResolver,
  createPartnerArgumentResolver,
  createPassiveArgumentResolver,
} from './descriptionArguments';

export type DescriptionSource = {
  /** The first candidate that has an English text is used. */
  candidates: TextReference[];
  resolveArgument?: ArgumentResolver;
  /** Set where each line is one effect, rather than a wrapped part of a sentence. */
  keepsLineBreaks?: boolean;
};

const SKILL_DESCRIPTION_TABLE = 'DT_SkillDescText_Common';
const TECHNOLOGY_DESCRIPTION_TABLES = [
  'DT_TechnologyDescText_Common',
  ITEM_DESCRIPTION_TABLE,
  'DT_BuildObjectDescText_Common',
];

export function getSpeciesSource(row: ExportRow): DescriptionSource {
  return {
    candidates: [row.key, row.getString('Tribe')].map((id) => ({
      table: 'DT_PalLongDescriptionText',
      key: `PAL_LONG_DESC_${id}`,
    })),
  };
}

export function getItemSource(row: ExportRow): DescriptionSource {
  const key = row.findString('OverrideDescription') ?? `ITEM_DESC_${row.key}`;
  return { candidates: [{ table: ITEM_DESCRIPTION_TABLE, key }] };
}

export function getTechnologySource(row: ExportRow): DescriptionSource {
  const key = row.getString('Description');
  return { candidates: TECHNOLOGY_DESCRIPTION_TABLES.map((table) => ({ table, key })) };
}

function getPassiveSource({ gameExport }: BuildContext, row: ExportRow): DescriptionSource {
  const key = row.findString('OverrideDescMsgID') ?? `PASSIVE_${row.key}`;
  return {
    candidates: [{ table: SKILL_DESCRIPTION_TABLE, key }],
    resolveArgument: createPassiveArgumentResolver(gameExport.getTable('passiveSkills'), row),
    keepsLineBreaks: true,
  };
}

function getPartnerSource({ gameExport, texts }: BuildContext, row: ExportRow): DescriptionSource {
  const parameters = gameExport.getTable('partnerParameters');
  const parameterRow =
    parameters.findRow(getSkillSourceRow(gameExport, row).key) ??
    parameters.findRow(row.getString('Tribe'));
  const passives = gameExport.getTable('passiveSkills');
  return {
    candidates: [getPartnerDescriptionReference(texts, row)],
    resolveArgument: parameterRow && createPartnerArgumentResolver(texts, passives, parameterRow),
  };
}

export function findSkillSource(
  context: BuildContext,
  { id, kind }: Pick<Skill, 'id' | 'kind'>,
): DescriptionSource | undefined {
  switch (kind) {
    case 'active':
      return { candidates: [{ table: SKILL_DESCRIPTION_TABLE, key: `ACTION_SKILL_${id}` }] };
    case 'passive': {
      const passiveRow = context.gameExport.getTable('passiveSkills').findRow(id);
      return passiveRow && getPassiveSource(context, passiveRow);
    }
    case 'partner': {
      const speciesRow = context.species.rows.find(({ key }) => getPartnerSkillId(key) === id);
      return speciesRow && getPartnerSource(context, speciesRow);
    }
  }
}
