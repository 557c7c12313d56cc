import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Item } from '../../data/schema/item';
import type { Structure, Technology } from '../../data/schema/technology';

/** Returns the items that `technology` unlocks, then the structures. */
export function getRewards(pack: PackSource, technology: Technology): (Item | Structure)[] {
  return [
    ...technology.rewardIds.map((id) => getRecord(pack, 'items', id)),
    ...technology.rewardStructureIds.map((id) => getRecord(pack, 'structures', id)),
  ];
}
