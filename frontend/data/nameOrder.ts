import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import type { GameTexts, NamedRecord } from './gameTexts';

const getCollator = memoizeByIdentity((texts: GameTexts) => new Intl.Collator(texts.language));

/** Returns a copy of `records` in the alphabetical order of the current language. */
export function sortByName<Row extends NamedRecord>(
  records: readonly Row[],
  texts: GameTexts,
): Row[] {
  const collator = getCollator(texts);
  return records
    .map((record) => ({ record, name: texts.getName(record) }))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ record }) => record);
}
