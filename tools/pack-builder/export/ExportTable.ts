import { groupBy } from 'es-toolkit';

import { ExportError } from './ExportError';
import type { ExportRow } from './ExportRow';

/** The rows of one export file. The game compares keys without regard to case, and so does this. */
export class ExportTable {
  private readonly rowsByKey: Map<string, ExportRow>;

  constructor(
    readonly name: string,
    readonly rows: readonly ExportRow[],
  ) {
    this.rowsByKey = new Map(rows.map((row) => [row.key.toLowerCase(), row]));
  }

  findRow(key: string): ExportRow | undefined {
    return this.rowsByKey.get(key.toLowerCase());
  }

  /** Resolves a reference from `referrer`, which is named in the error if `key` has no row. */
  getRow(key: string, referrer: ExportRow): ExportRow {
    const row = this.findRow(key);
    if (!row) {
      throw new ExportError(referrer.location, `"${key}" is not a row of ${this.name}`);
    }
    return row;
  }

  /** Resolves the reference in `column` of `referrer`, or returns undefined if it is null. */
  findReferencedRow(referrer: ExportRow, column: string): ExportRow | undefined {
    const key = referrer.findString(column);
    return key === undefined ? undefined : this.getRow(key, referrer);
  }

  /** Returns a function that lists the rows whose `column` equals its argument. */
  indexByColumn(column: string): (value: string) => ExportRow[] {
    const rowsByValue = groupBy(this.rows, (row) => row.getString(column).toLowerCase());
    return (value) => rowsByValue[value.toLowerCase()] ?? [];
  }
}
