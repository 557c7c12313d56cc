import { partition } from 'es-toolkit';

import type { GameTexts } from '../../data/gameTexts';
import { searchByName } from '../../data/nameSearch';
import type { Creature } from '../../data/schema/creature';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

/** Matches normalized forms of "5", "005B", "#5" and "No. 5". */
const NUMBER_QUERY = /^(?:#|no)?(\d+[a-z]?)$/;

function searchByNumber(creatures: readonly Creature[], typedNumber: string): Creature[] {
  // "01" is the start of the printed number 012, whereas "1" is the start of 1, 12 and 123.
  const paddedLength = typedNumber.startsWith('0') ? 3 : 0;
  const matches = creatures.filter(({ number, numberSuffix = '' }) => {
    const digits = String(number).padStart(paddedLength, '0');
    return (
      number === Number(typedNumber) ||
      (digits + numberSuffix.toLowerCase()).startsWith(typedNumber)
    );
  });
  const [exactMatches, prefixMatches] = partition(
    matches,
    ({ number }) => number === Number(typedNumber),
  );
  return [...exactMatches, ...prefixMatches];
}

/** Searches by name or number, best matches first. `creatures` must be a stable array. */
export function searchCreatures(
  creatures: readonly Creature[],
  texts: GameTexts,
  query: string,
): readonly Creature[] {
  const typedNumber = NUMBER_QUERY.exec(normalizeSearchText(query))?.[1];
  return typedNumber
    ? searchByNumber(creatures, typedNumber)
    : searchByName(creatures, texts, query);
}
