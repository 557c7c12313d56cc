import type { Effect } from '@hatchlore/frontend/data/schema/skill';

import type { ExportRow } from '../export/ExportRow';
import { parseEffectType } from './effectTypes';

const EMPTY_EFFECT_TYPE = 'no';

/** Types whose own slot holds an internal value, and the slot that holds the percentage. */
const DISPLAY_VALUE_SLOTS: Record<string, number> = { AvoidDurationUp_PartnerSkill: 2 };

const ACTIVATIONS_BY_COLUMN = {
  InvokeRiding: 'Riding',
  InvokeActiveOtomo: 'Deployed',
  InvokeWorker: 'AtBase',
  InvokeInBaseCamp: 'AtBase',
  InvokeInOtomo: 'InParty',
  InvokeReserve: 'InParty',
};

function readSlot(passiveRow: ExportRow, slot: number): Effect {
  const gameType = passiveRow.getString(`EffectType${slot}`);
  const value = passiveRow.getNumber(`EffectValue${DISPLAY_VALUE_SLOTS[gameType] ?? slot}`);
  return {
    ...parseEffectType(gameType, value),
    value,
    target: passiveRow.getString(`TargetType${slot}`),
  };
}

/** A drop bonus is repeated in a second slot, for enemies that another party member defeats. */
function isRepeatedForParty(effect: Effect, effects: readonly Effect[]): boolean {
  return (
    effect.target.endsWith('Otomo') &&
    effects.some(({ type, target }) => type === effect.type && target === 'ToSelfAndTrainer')
  );
}

/** Reads the effect slots of a passive skill row. */
export function readEffects(passiveRow: ExportRow): Effect[] {
  const effects = passiveRow
    .listFilledSlots((slot) => `EffectType${slot}`)
    .map((slot) => readSlot(passiveRow, slot))
    .filter((effect) => effect.type !== EMPTY_EFFECT_TYPE);
  return effects.filter((effect) => !isRepeatedForParty(effect, effects));
}

function readActivation(passiveRow: ExportRow, effect: Effect): string | undefined {
  if (effect.target === 'ToBuildObject') {
    return 'AtBase';
  }
  if (passiveRow.getBoolean('InvokeAlways')) {
    return undefined;
  }
  const entries = Object.entries(ACTIVATIONS_BY_COLUMN);
  const [, activation] = entries.find(([column]) => passiveRow.getBoolean(column)) ?? [];
  return activation;
}

/** Like `readEffects`, with the circumstances in which the row applies to a creature. */
export function readCreatureEffects(passiveRow: ExportRow): Effect[] {
  return readEffects(passiveRow).map((effect) => ({
    ...effect,
    activation: readActivation(passiveRow, effect),
    condition: passiveRow.findString('AddInvokeTriggerType_1'),
  }));
}

/** Reads the status effect slots of an active skill row. */
export function readStatusEffects(activeRow: ExportRow): Effect[] {
  return activeRow
    .listFilledSlots((slot) => `EffectType${slot}`)
    .map((slot) => {
      const status = activeRow.getString(`EffectType${slot}`);
      const value = activeRow.getNumber(`EffectValue${slot}`);
      return { ...parseEffectType(`AdditionalEffect_${status}`, value), value, target: 'ToEnemy' };
    })
    .filter((effect) => effect.value > 0);
}
