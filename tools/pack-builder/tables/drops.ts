import type { Drop } from '@hatchlore/frontend/data/schema/creature';
import { sortBy, uniqBy } from 'es-toolkit';

import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';
import { findLegalItemId } from './itemReferences';

function readRowDrops(gameExport: GameExport, row: ExportRow): Drop[] {
  const level = row.getNumber('Level');
  return row
    .listFilledSlots((slot) => `ItemId${slot}`)
    .flatMap((slot) => {
      const itemId = findLegalItemId(gameExport, row, `ItemId${slot}`);
      const rate = row.getNumber(`Rate${slot}`);
      if (itemId === undefined || rate === 0) {
        return [];
      }
      const minQty = row.getNumber(`min${slot}`);
      const maxQty = row.getNumber(`Max${slot}`);
      return [{ itemId, rate, minQty, maxQty, minLevel: level > 0 ? level : undefined }];
    });
}

/** Returns a function that lists the drops of one monster id. */
export function createDropReader(gameExport: GameExport): (monsterId: string) => Drop[] {
  const listRows = gameExport.getTable('drops').indexByColumn('CharacterID');

  return (monsterId) => {
    const rows = sortBy(listRows(monsterId), [(row) => row.getNumber('Level')]);
    // A higher level's row repeats the drops of the lower levels.
    return uniqBy(
      rows.flatMap((row) => readRowDrops(gameExport, row)),
      (drop) => [drop.itemId, drop.rate, drop.minQty, drop.maxQty].join(),
    );
  };
}
