import { ELEMENTS, WORK_TYPES } from '@hatchlore/frontend/constants/game';
import { getElementNameKey, getWorkNameKey } from '@hatchlore/frontend/data/gameTexts';
import type { Effect } from '@hatchlore/frontend/data/schema/skill';

import type { BuildContext } from '../buildContext';

const STATUS_EFFECTS = [
  'Burn',
  'Darkness',
  'Electrical',
  'Freeze',
  'IvyCling',
  'Muddy',
  'Poison',
  'Stun',
  'Wetness',
];

/** Types that do not follow the game's usual `<type>_<subject>` pattern. */
const REGULAR_TYPE_NAMES: Record<string, string> = {
  ...Object.fromEntries(ELEMENTS.map((id) => [`Element${id}`, `AttackElement_${id}`])),
  PlayerInflictEffect_AttackBurning_ApplyExplosion: 'ApplyExplosion_Burn',
  PlayerInflictEffect_AttackIvyCling_ApplyExplosion: 'ApplyExplosion_IvyCling',
  PlayerInflictEffect_AttackBurning_ApplyFireVortex: 'ApplyAreaDamage_Burn',
  PlayerInflictEffect_AttackElectrified_ApplySpark: 'ApplyAreaDamage_Electrical',
  PlayerInflictEffect_AttackPoisoned_ApplyAttackDown: 'ApplyAttackDown_Poison',
  PlayerInflictEffect_AttackWet_ApplyFreeze: 'ApplyFreeze_Wetness',
  FastRegene_HP_Rate_IfBurn: 'FastRegeneration_Burn',
};

/** The value of a CurveType effect is the id of a sphere trajectory, not an amount. */
const TRAJECTORY_TYPES: Record<number, string> = {
  1: 'SphereLongRange',
  2: 'SphereLongRange',
  7: 'SphereCurve',
  8: 'SphereCurve',
  16: 'SphereShortRange',
  19: 'SphereHoming',
};

function getStatusNameKey(status: string): string {
  return `status.${status}`;
}

const SUBJECT_KEYS: Record<string, string> = Object.fromEntries([
  ...ELEMENTS.map((element) => [element, getElementNameKey(element)]),
  ...WORK_TYPES.map((workType) => [workType, getWorkNameKey(workType)]),
  ...STATUS_EFFECTS.map((status) => [status, getStatusNameKey(status)]),
]);

/** Adds the names that the export has. Pack validation reports a missing name that is in use. */
export function addStatusNames({ texts, locales }: BuildContext): void {
  for (const status of STATUS_EFFECTS) {
    const reference = { table: 'DT_UI_Common_Text_Common', key: `ADDITIONAL_EFFECT_${status}` };
    if (texts.hasEnglishText(reference)) {
      locales.addText(getStatusNameKey(status), reference, `status effect ${status}`);
    }
  }
}

/** Splits a type such as ElementBoost_Fire, so that the app needs one label for all elements. */
export function parseEffectType(
  gameType: string,
  value: number,
): Pick<Effect, 'type' | 'subjectKey'> {
  if (gameType === 'CurveType') {
    return { type: TRAJECTORY_TYPES[value] ?? gameType };
  }
  const regularName = REGULAR_TYPE_NAMES[gameType] ?? gameType;
  const [, type, subject = ''] = /^(.+)_(.+)$/.exec(regularName) ?? [];
  const subjectKey = SUBJECT_KEYS[subject];
  return type && subjectKey ? { type, subjectKey } : { type: gameType };
}
