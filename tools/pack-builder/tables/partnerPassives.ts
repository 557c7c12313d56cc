import type { Effect, RankedEffect } from '@hatchlore/frontend/data/schema/skill';
import { isEqual, omit, uniqWith } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import { readCreatureEffects, readEffects } from './effects';
import { applyRestrictions, readRowKeys } from './partnerRestrictions';

/** By species id: scripted passives that the game gives to someone other than their owner. */
const SCRIPTED_OVERRIDES: Record<string, Partial<Effect>> = {
  KendoFrog: { target: 'ToTrainer', condition: 'Airborne' },
  WhiteDeer_Dark: { target: 'ToActiveOtomo', activation: 'InParty' },
};

function omitValue(effect: Effect): RankedEffect {
  return omit(effect, ['value']);
}

/** Merges one list of effects per rank. An effect that a rank lacks has the value 0 there. */
export function mergeRanks(effectsByRank: readonly Effect[][]): RankedEffect[] {
  const distinctEffects = uniqWith(effectsByRank.flat().map(omitValue), isEqual);
  return distinctEffects.map((distinctEffect) => ({
    ...distinctEffect,
    valueByRank: effectsByRank.map(
      (effects) => effects.find((effect) => isEqual(omitValue(effect), distinctEffect))?.value ?? 0,
    ),
  }));
}

function readAssignedEffects(context: BuildContext, assignment: ExportRow): Effect[] {
  const passiveId = assignment.getStruct('SkillName').getString('Key');
  const passiveRow = context.gameExport.getTable('passiveSkills').getRow(passiveId, assignment);
  return readCreatureEffects(passiveRow).map((effect) => ({
    ...applyRestrictions(context, effect, passiveRow, assignment.getStruct('Parameters')),
    // The game assigns even an unconditional passive only while its owner is in the party.
    activation: effect.activation ?? 'InParty',
  }));
}

/** Reads the passives that a row of the partner parameter table assigns. */
export function readPassiveEffects(context: BuildContext, parameterRow: ExportRow): RankedEffect[] {
  const effectsByRank = parameterRow.getStructs('PassiveSkills').map((rank) => {
    const assignments = rank.getStructs('SkillAndParametersArray');
    return assignments.flatMap((assignment) => readAssignedEffects(context, assignment));
  });
  return mergeRanks(effectsByRank);
}

/**
 * Reads the passives that the game applies in code. Their list also holds outdated entries, so it
 * counts only if the description, given as `markup`, takes a value from it.
 */
export function readScriptedEffects(
  { gameExport }: BuildContext,
  parameterRow: ExportRow,
  markup: string,
): RankedEffect[] {
  if (!markup.includes('{ReferencePassive')) {
    return [];
  }
  const passives = gameExport.getTable('passiveSkills');
  const effectsByRank = parameterRow.getStructs('TextReferencePassiveSkills').map((rank) => {
    const passiveIds = readRowKeys(rank, 'PassiveSkillIds');
    return passiveIds.flatMap((passiveId) => readEffects(passives.getRow(passiveId, rank)));
  });
  return mergeRanks(effectsByRank).map((effect) => ({
    ...effect,
    activation: 'OnUse',
    ...SCRIPTED_OVERRIDES[parameterRow.key],
  }));
}
