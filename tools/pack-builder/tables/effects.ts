import type { Effect } from '@hatchlore/frontend/data/schema/skill';

import type { ExportRow } from '../export/ExportRow';

const EMPTY_EFFECT_TYPE = 'no';

/** Reads the effect slots of a passive skill row. */
export function readEffects(passiveRow: ExportRow): Effect[] {
  return passiveRow
    .listFilledSlots((slot) => `EffectType${slot}`)
    .map((slot) => ({
      type: passiveRow.getString(`EffectType${slot}`),
      value: passiveRow.getNumber(`EffectValue${slot}`),
      target: passiveRow.getString(`TargetType${slot}`),
    }))
    .filter((effect) => effect.type !== EMPTY_EFFECT_TYPE);
}
