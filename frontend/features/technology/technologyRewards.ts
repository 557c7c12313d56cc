import type { PackSource } from '../../data/packSource';
import { getRecord } from '../../data/records';
import type { Item } from '../../data/schema/item';
import type { Structure, Technology } from '../../data/schema/technology';

export type Rewards = { items: Item[]; structures: Structure[] };

export function getRewards(pack: PackSource, technology: Technology): Rewards {
  return {
    items: technology.rewardIds.map((id) => getRecord(pack, 'items', id)),
    structures: technology.rewardStructureIds.map((id) => getRecord(pack, 'structures', id)),
  };
}
