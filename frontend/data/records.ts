import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import type { PackSource } from './packSource';
import type { PackTables } from './schema/pack';

type KeyedTableName =
  'creatures' | 'skills' | 'items' | 'structures' | 'technologies' | 'encounters' | 'markers';
type RecordOf<Name extends KeyedTableName> = PackTables[Name][number];

const getRowIndexById = memoizeByIdentity((records: readonly { id: string }[]) => {
  const rowIndexById = new Map<string, number>();
  records.forEach((record, rowIndex) => rowIndexById.set(record.id, rowIndex));
  return rowIndexById;
});

/** Looks up an id that the pack may lack, such as one from user data or a deep link. */
export function findRecord<Name extends KeyedTableName>(
  pack: PackSource,
  tableName: Name,
  id: string,
): RecordOf<Name> | undefined {
  const records = pack.getTable(tableName);
  const rowIndex = getRowIndexById(records).get(id);
  return rowIndex === undefined ? undefined : records[rowIndex];
}

/** Looks up an id that comes from the same pack, where validation guarantees a match. */
export function getRecord<Name extends KeyedTableName>(
  pack: PackSource,
  tableName: Name,
  id: string,
): RecordOf<Name> {
  const record = findRecord(pack, tableName, id);
  if (!record) {
    throw new Error(`pack table "${tableName}" has no record with id "${id}"`);
  }
  return record;
}
