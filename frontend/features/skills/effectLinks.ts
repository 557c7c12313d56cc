import { uniqBy } from 'es-toolkit';

import type { ActivePack } from '../../context/PackContext';
import { getRecord } from '../../data/records';
import type { Effect } from '../../data/schema/skill';

export type EffectLink = {
  table: 'creatures' | 'items' | 'structures' | 'skills';
  id: string;
  name: string;
};

/** Lists the records that an effect names. The rarities of one weapon share a name and a link. */
export function listEffectLinks({ pack, texts }: ActivePack, effect: Effect): EffectLink[] {
  function createLinks(table: EffectLink['table'], ids: readonly string[] = []): EffectLink[] {
    return ids.map((id) => ({ table, id, name: texts.getName(getRecord(pack, table, id)) }));
  }

  const links = [
    ...createLinks('creatures', effect.creatureIds),
    ...createLinks('items', effect.itemIds),
    ...createLinks('structures', effect.structureIds),
    ...createLinks('skills', effect.skillId ? [effect.skillId] : []),
  ];
  return uniqBy(links, (link) => link.name);
}
