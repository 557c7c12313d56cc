import { sortBy } from 'es-toolkit';

import type { PackSource } from '../../data/packSource';
import type { Creature } from '../../data/schema/creature';
import { getSpeciesId } from '../../data/species';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';

/** A creature that has a skill. `level` is the level at which it learns an active skill. */
export type SkillHolder = { creature: Creature; level?: number };

const getHoldersBySkillId = memoizeByIdentity((pack: PackSource) => {
  const holdersBySkillId = new Map<string, SkillHolder[]>();

  function addHolder(skillId: string, holder: SkillHolder): void {
    const holders = holdersBySkillId.get(skillId) ?? [];
    holders.push(holder);
    holdersBySkillId.set(skillId, holders);
  }

  for (const creature of pack.getTable('creatures')) {
    addHolder(creature.partnerSkillId, { creature });
    creature.passiveIds.forEach((skillId) => addHolder(skillId, { creature }));
    creature.activeSkills.forEach(({ skillId, level }) => addHolder(skillId, { creature, level }));
  }
  return holdersBySkillId;
});

/** Lists by learn level, then in index order. A boss form appears only if its species does not. */
export function listSkillHolders(pack: PackSource, skillId: string): SkillHolder[] {
  const holders = getHoldersBySkillId(pack).get(skillId) ?? [];
  const holderIds = new Set(holders.map(({ creature }) => creature.id));
  const distinctHolders = holders.filter(
    ({ creature }) => !creature.isBoss || !holderIds.has(getSpeciesId(creature)),
  );
  return sortBy(distinctHolders, [({ level = 0 }) => level]);
}

/** Returns the species that a partner skill belongs to. */
export function findPartnerSpecies(pack: PackSource, skillId: string): Creature | undefined {
  const holders = getHoldersBySkillId(pack).get(skillId);
  return holders?.find(({ creature }) => !creature.isBoss)?.creature;
}
