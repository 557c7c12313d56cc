import type { PackSource } from '../../data/packSource';
import type { Item } from '../../data/schema/item';
import type { Skill } from '../../data/schema/skill';

export function grantsSkill(item: Item, skill: Skill): boolean {
  switch (skill.kind) {
    case 'active':
      return item.taughtSkillId === skill.id;
    case 'passive':
      return item.implantSkillId === skill.id;
    case 'partner':
      return item.id === skill.gearItemId;
  }
}

/** Returns the skill that a fruit teaches, an implant adds, or a saddle or other gear unlocks. */
export function findGrantedSkill(pack: PackSource, item: Item): Skill | undefined {
  return pack.getTable('skills').find((skill) => grantsSkill(item, skill));
}
