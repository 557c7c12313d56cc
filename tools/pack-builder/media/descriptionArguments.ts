import type { Language } from '@hatchlore/frontend/constants/languages';
import { round } from 'es-toolkit';
import { z } from 'zod';

import type { ExportRow } from '../export/ExportRow';
import type { ExportTable } from '../export/ExportTable';
import type { ExportTexts } from '../text/ExportTexts';

/** Returns the text for an argument such as `{EffectValue1}`, or undefined if it has no value. */
export type ArgumentResolver = (name: string, language: Language) => string | undefined;

const PASSIVE_ARGUMENT = /^(?:Group_(\w+)_)?(EffectValue\d)$/;
const PARTNER_PASSIVE_ARGUMENT = /^(Passive|ReferencePassive)(\d+)_(EffectValue\d)$/;
const SUFFIX_ARGUMENT = /^ReferenceMsgId_(\w+)$/;

const ACTION_COLUMNS_BY_ARGUMENT: Record<string, string> = {
  ActiveSkillMainValueByRank: 'ActiveSkill_MainValueByRank',
  ActiveSkillOverWriteEffectTime: 'ActiveSkill_OverWriteEffectTimeByRank',
};

/** Rounding removes the error of the game's single-precision values. */
function formatValue(value: number): string {
  return String(round(value, 3));
}

export function createPassiveArgumentResolver(
  passives: ExportTable,
  passiveRow: ExportRow,
): ArgumentResolver {
  return (name) => {
    const [, passiveId = passiveRow.key, column] = PASSIVE_ARGUMENT.exec(name) ?? [];
    return column && formatValue(passives.getRow(passiveId, passiveRow).getNumber(column));
  };
}

function listAssignedPassives(parameterRow: ExportRow): ExportRow[] {
  const [firstRank] = parameterRow.getStructs('PassiveSkills');
  const assignments = firstRank?.getStructs('SkillAndParametersArray') ?? [];
  return assignments.map((assignment) => assignment.getStruct('SkillName'));
}

function listReferencedPassives(parameterRow: ExportRow): ExportRow[] {
  const [firstRank] = parameterRow.getStructs('TextReferencePassiveSkills');
  return firstRank?.getStructs('PassiveSkillIds') ?? [];
}

function findPartnerValue(
  passives: ExportTable,
  parameterRow: ExportRow,
  name: string,
): number | undefined {
  const actionColumn = ACTION_COLUMNS_BY_ARGUMENT[name];
  if (actionColumn) {
    return parameterRow.getStruct('ActiveSkill').getValue(actionColumn, z.array(z.number()))[0];
  }

  const [, listName, position, column] = PARTNER_PASSIVE_ARGUMENT.exec(name) ?? [];
  if (column === undefined) {
    return undefined;
  }
  const listPassives = listName === 'Passive' ? listAssignedPassives : listReferencedPassives;
  const entry = listPassives(parameterRow)[Number(position) - 1];
  return entry && passives.getRow(entry.getString('Key'), entry).getNumber(column);
}

/** Resolves the arguments of a partner skill at its first rank, as the game's index shows it. */
export function createPartnerArgumentResolver(
  texts: ExportTexts,
  passives: ExportTable,
  parameterRow: ExportRow,
): ArgumentResolver {
  return (name, language) => {
    const [, suffixName] = SUFFIX_ARGUMENT.exec(name) ?? [];
    if (suffixName !== undefined) {
      const reference = { table: 'DT_PartnerSkillAppendText', key: `${suffixName}_Rank_1` };
      // Most suffixes describe a rank bonus, so they have no row for the first rank.
      return texts.findTextWithFallback(reference, language) ?? '';
    }
    const value = findPartnerValue(passives, parameterRow, name);
    if (value === undefined) {
      return undefined;
    }
    // Japanese expresses a reduction by the sign. The translations use a verb.
    return formatValue(language === 'ja' ? value : Math.abs(value));
  };
}
