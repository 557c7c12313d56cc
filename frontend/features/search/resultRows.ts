import type { SearchGroup, SearchKind } from './globalSearch';

const PREVIEW_ROW_COUNT = 4;

export type ResultRow = { key: string; kind: SearchKind } & (
  | { type: 'header'; matchCount: number; isTruncated: boolean }
  | { type: 'record'; recordId: string }
);

/** Flattens groups for a list. A single group is listed in full, and several as previews. */
export function buildResultRows(groups: readonly SearchGroup[]): ResultRow[] {
  const rowLimit = groups.length === 1 ? Infinity : PREVIEW_ROW_COUNT;
  const rows: ResultRow[] = [];
  for (const { kind, records } of groups) {
    const matchCount = records.length;
    rows.push({ type: 'header', key: kind, kind, matchCount, isTruncated: matchCount > rowLimit });
    for (const { id } of records.slice(0, rowLimit)) {
      rows.push({ type: 'record', key: `${kind}:${id}`, kind, recordId: id });
    }
  }
  return rows;
}
