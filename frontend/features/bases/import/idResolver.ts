import { groupBy } from 'es-toolkit';

import type { PackSource } from '../../../data/packSource';
import { getRecord } from '../../../data/records';
import type { Creature } from '../../../data/schema/creature';
import type { Encounter } from '../../../data/schema/encounter';
import { getSpeciesId } from '../../../data/species';
import { memoizeByIdentity } from '../../../utils/memoizeByIdentity';

const ALPHA_PREFIX = 'boss_';
const WHITESPACE = /\s/g;

/** Looks up the ids of a save summary in a pack, and counts the lookups that fail. */
export type IdResolver = {
  findSpecies: (id: string) => Creature | undefined;
  findPassiveId: (id: string) => string | undefined;
  findTechId: (id: string) => string | undefined;
  findEncounters: (saveKey: string) => Encounter[];
  getUnknownIdCount: () => number;
};

function normalizeId(id: string): string {
  return id.replace(WHITESPACE, '').toLowerCase();
}

function indexIds(records: readonly { id: string }[]): Map<string, string> {
  return new Map(records.map(({ id }) => [normalizeId(id), id]));
}

const getSpeciesIndex = memoizeByIdentity((pack: PackSource) => {
  const index = new Map<string, Creature>();
  for (const creature of pack.getTable('creatures')) {
    const key = normalizeId(creature.id);
    if (!creature.isBoss) {
      index.set(key, creature).set(ALPHA_PREFIX + key, creature);
    } else if (key.startsWith(ALPHA_PREFIX)) {
      index.set(key, getRecord(pack, 'creatures', getSpeciesId(creature)));
    }
  }
  return index;
});

const getPassiveIndex = memoizeByIdentity((pack: PackSource) =>
  indexIds(pack.getTable('skills').filter(({ kind }) => kind === 'passive')),
);

const getTechIndex = memoizeByIdentity((pack: PackSource) =>
  indexIds(pack.getTable('technologies')),
);

const getEncounterIndex = memoizeByIdentity((pack: PackSource) => {
  const groups = groupBy(pack.getTable('encounters'), ({ saveKey }) => normalizeId(saveKey));
  return new Map(Object.entries(groups));
});

export function createIdResolver(pack: PackSource): IdResolver {
  let unknownIdCount = 0;

  function findValue<Value>(index: ReadonlyMap<string, Value>, id: string): Value | undefined {
    const value = index.get(normalizeId(id));
    if (value === undefined) {
      unknownIdCount += 1;
    }
    return value;
  }

  return {
    findSpecies: (id) => findValue(getSpeciesIndex(pack), id),
    findPassiveId: (id) => findValue(getPassiveIndex(pack), id),
    findTechId: (id) => findValue(getTechIndex(pack), id),
    findEncounters: (saveKey) => findValue(getEncounterIndex(pack), saveKey) ?? [],
    getUnknownIdCount: () => unknownIdCount,
  };
}
