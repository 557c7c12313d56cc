import { z } from 'zod';

import { ExportError } from './ExportError';

const NULL_NAME = 'None';

const stringSchema = z.string();
const nullableStringSchema = stringSchema.nullable();
const numberSchema = z.number();
const booleanSchema = z.boolean();
const stringArraySchema = z.array(stringSchema);
export const columnsSchema = z.record(z.string(), z.unknown());

export function parseExportValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  location: string,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ExportError(location, z.prettifyError(result.error));
  }
  return result.data;
}

/** Turns `EPalElementType::Leaf` into `Leaf`. */
function stripEnumPrefix(value: string): string {
  return value.replace(/^\w+::/, '');
}

/** One row of an export table. Every getter validates its column and names it on failure. */
export class ExportRow {
  constructor(
    readonly key: string,
    readonly location: string,
    private readonly columns: Record<string, unknown>,
  ) {}

  getValue<Value>(column: string, schema: z.ZodType<Value>): Value {
    return parseExportValue(schema, this.columns[column], this.getColumnLocation(column));
  }

  getNumber(column: string): number {
    return this.getValue(column, numberSchema);
  }

  getBoolean(column: string): boolean {
    return this.getValue(column, booleanSchema);
  }

  /** Returns an id or an enum member without its prefix. */
  getString(column: string): string {
    return stripEnumPrefix(this.getValue(column, stringSchema));
  }

  getStrings(column: string): string[] {
    return this.getValue(column, stringArraySchema).map(stripEnumPrefix);
  }

  /** Like `getString`, with undefined for the export's null values: null, "" and "None". */
  findString(column: string): string | undefined {
    const value = stripEnumPrefix(this.getValue(column, nullableStringSchema) ?? '');
    return value === '' || value === NULL_NAME ? undefined : value;
  }

  getEnum<Member extends string>(column: string, members: readonly Member[]): Member {
    const value = this.getString(column);
    const member = members.find((candidate) => candidate.toLowerCase() === value.toLowerCase());
    if (!member) {
      throw new ExportError(
        this.getColumnLocation(column),
        `"${value}" is not one of ${members.join(', ')}`,
      );
    }
    return member;
  }

  findEnum<Member extends string>(column: string, members: readonly Member[]): Member | undefined {
    return this.findString(column) === undefined ? undefined : this.getEnum(column, members);
  }

  /** Returns the numbers n for which the row has a non-null column `getColumnName(n)`. */
  listFilledSlots(getColumnName: (slot: number) => string): number[] {
    const slots: number[] = [];
    for (let slot = 1; getColumnName(slot) in this.columns; slot += 1) {
      if (this.findString(getColumnName(slot)) !== undefined) {
        slots.push(slot);
      }
    }
    return slots;
  }

  getStruct(column: string): ExportRow {
    return new ExportRow(
      this.key,
      this.getColumnLocation(column),
      this.getValue(column, columnsSchema),
    );
  }

  getStructs(column: string): ExportRow[] {
    return this.getValue(column, z.array(columnsSchema)).map(
      (columns, index) =>
        new ExportRow(this.key, `${this.getColumnLocation(column)}[${index}]`, columns),
    );
  }

  private getColumnLocation(column: string): string {
    return `${this.location}, column ${column}`;
  }
}
