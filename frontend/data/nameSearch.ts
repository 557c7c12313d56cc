import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { normalizeSearchText } from '../utils/normalizeSearchText';
import type { GameTexts, NamedRecord } from './gameTexts';

/** Lower ranks sort first. */
export const MATCH_RANK = { exact: 0, prefix: 1, substring: 2 } as const;
export type MatchRank = (typeof MATCH_RANK)[keyof typeof MATCH_RANK];

export type NameMatch<Row> = { record: Row; rank: MatchRank };

type SearchEntry = { localName: string; englishName: string };

const getEntryLoader = memoizeByIdentity((texts: GameTexts) =>
  memoizeByIdentity((records: readonly NamedRecord[]): SearchEntry[] =>
    records.map((record) => createSearchEntry(texts.getName(record), texts.getEnglishName(record))),
  ),
);

function createSearchEntry(name: string, englishName: string): SearchEntry {
  const localName = normalizeSearchText(name);
  return {
    localName,
    englishName: name === englishName ? localName : normalizeSearchText(englishName),
  };
}

function getMatchRank({ localName, englishName }: SearchEntry, query: string): MatchRank {
  if (localName === query || englishName === query) {
    return MATCH_RANK.exact;
  }
  if (localName.startsWith(query) || englishName.startsWith(query)) {
    return MATCH_RANK.prefix;
  }
  return MATCH_RANK.substring;
}

/**
 * Returns the records whose name, in the current language or English, contains `query`, in table
 * order. Normalized names are cached per `records` array, so pass a whole table and filter after.
 */
export function findNameMatches<Row extends NamedRecord>(
  records: readonly Row[],
  texts: GameTexts,
  query: string,
): NameMatch<Row>[] {
  const normalizedQuery = normalizeSearchText(query);
  const entries = getEntryLoader(texts)(records);
  const matches: NameMatch<Row>[] = [];

  records.forEach((record, index) => {
    const entry = entries[index];
    if (
      entry &&
      (entry.localName.includes(normalizedQuery) || entry.englishName.includes(normalizedQuery))
    ) {
      matches.push({ record, rank: getMatchRank(entry, normalizedQuery) });
    }
  });
  return matches;
}

/** Like `findNameMatches`, with exact and prefix matches first. A blank query keeps every record. */
export function searchByName<Row extends NamedRecord>(
  records: readonly Row[],
  texts: GameTexts,
  query: string,
): readonly Row[] {
  if (query.trim() === '') {
    return records;
  }
  const recordsByRank: [Row[], Row[], Row[]] = [[], [], []];
  for (const match of findNameMatches(records, texts, query)) {
    recordsByRank[match.rank].push(match.record);
  }
  return recordsByRank.flat();
}
