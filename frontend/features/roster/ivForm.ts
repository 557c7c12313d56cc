import { z } from 'zod';

import { IV_STATS, type Ivs, type IvStat, MAX_IV } from './individual';

export type IvTexts = Record<IvStat, string>;

export function formatIvTexts(ivs: Ivs = {}): IvTexts {
  return { hp: String(ivs.hp ?? ''), atk: String(ivs.atk ?? ''), def: String(ivs.def ?? '') };
}

function parseIvTexts(ivTexts: IvTexts): Ivs {
  const enteredStats = IV_STATS.filter((stat) => ivTexts[stat] !== '');
  return Object.fromEntries(enteredStats.map((stat) => [stat, Number(ivTexts[stat])]));
}

/** Parses three text fields, of which an empty one is left out of the result. */
export function createIvFormSchema(errorMessage: string): z.ZodType<Ivs, IvTexts> {
  // NFKC converts the full-width digits of East Asian keyboards.
  const ivText = z
    .string()
    .normalize('NFKC')
    .trim()
    .refine((text) => /^\d*$/.test(text) && Number(text) <= MAX_IV, errorMessage);
  return z.object({ hp: ivText, atk: ivText, def: ivText }).transform(parseIvTexts);
}
