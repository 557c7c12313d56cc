// No table says whether a species flies, glides or works a ranch. These facts are recognized in
// the English description of its partner skill; the text itself is not copied.
import { ELEMENTS, type ElementType } from '@hatchlore/frontend/constants/game';
import { FALLBACK_LANGUAGE } from '@hatchlore/frontend/constants/languages';
import type { RankedEffect } from '@hatchlore/frontend/data/schema/skill';

import type { BuildContext } from '../buildContext';
import type { ExportRow } from '../export/ExportRow';
import { type ExportTexts, getTextTablePath, type TextReference } from '../text/ExportTexts';
import { getMonsterTextReference } from './monsterRows';
import { resolveItemIds } from './partnerRestrictions';

type Trait = { pattern: RegExp; effect: Omit<RankedEffect, 'target'> };

/** Only the first match applies. */
const MOUNT_TRAITS: Trait[] = [
  { pattern: /flying mount|fly through/i, effect: { type: 'FlyingMount' } },
  { pattern: /travel on water/i, effect: { type: 'WaterMount' } },
  { pattern: /be ridden/i, effect: { type: 'Mount' } },
];

const OTHER_TRAITS: Trait[] = [
  {
    pattern: /double jump/i,
    effect: { type: 'JumpCount_Increase', activation: 'Riding', valueByRank: [1] },
  },
  {
    pattern: /triple jump/i,
    effect: { type: 'JumpCount_Increase', activation: 'Riding', valueByRank: [2] },
  },
  { pattern: /jump high/i, effect: { type: 'HighJump', activation: 'Riding' } },
  { pattern: /glider/i, effect: { type: 'Glider', activation: 'InParty' } },
  { pattern: /picks up nearby/i, effect: { type: 'CollectItems', activation: 'InParty' } },
  { pattern: /attacks hostile|follows up/i, effect: { type: 'FollowUp', activation: 'InParty' } },
  { pattern: /all status/i, effect: { type: 'ResistAdditionalEffect_All', valueByRank: [100] } },
  { pattern: /patrols/i, effect: { type: 'GuardBase', activation: 'AtBase' } },
];

const RANCH_PATTERN = /assigned to .*(MonsterFarm|Ranch)/i;
const ITEM_TAG_ID = /(?<=<itemName id=\|)\w+/gi;

export function getPartnerDescriptionReference(
  texts: ExportTexts,
  speciesRow: ExportRow,
): TextReference {
  return getMonsterTextReference(texts, speciesRow, {
    table: 'DT_PalFirstActivatedInfoText',
    overrideColumn: 'OverridePartnerSkillDescTextID',
    keyPrefix: 'PAL_FIRST_SPAWN_DESC_',
  });
}

/** Returns the description with its tags and arguments, or an empty string if there is none. */
export function readDescriptionMarkup(
  { gameExport, texts }: BuildContext,
  speciesRow: ExportRow,
): string {
  const { table, key } = getPartnerDescriptionReference(texts, speciesRow);
  const row = gameExport.getTableAtPath(getTextTablePath(table, FALLBACK_LANGUAGE)).findRow(key);
  return row?.getStruct('TextData').getString('LocalizedString').replace(/\s+/g, ' ') ?? '';
}

export function findDescribedElement(markup: string): ElementType | undefined {
  return ELEMENTS.find((element) => markup.includes(`COMMON_ELEMENT_NAME_${element}`));
}

export function readTraitEffects(markup: string): RankedEffect[] {
  const isDescribed = ({ pattern }: Trait): boolean => pattern.test(markup);
  const mountTraits = MOUNT_TRAITS.filter(isDescribed).slice(0, 1);
  const traits = [...mountTraits, ...OTHER_TRAITS.filter(isDescribed)];
  return traits.map(({ effect }) => ({ ...effect, target: 'ToSelf' }));
}

export function readRanchEffects(context: BuildContext, markup: string): RankedEffect[] {
  return markup
    .split('.')
    .filter((sentence) => RANCH_PATTERN.test(sentence))
    .map((sentence) => ({
      type: 'RanchProduce',
      target: 'ToSelf',
      activation: 'AtBase',
      itemIds: resolveItemIds(context, sentence.match(ITEM_TAG_ID) ?? []),
    }));
}
