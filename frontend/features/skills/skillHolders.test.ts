import type { Creature } from '../../data/schema/creature';
import { createCreature, createPack } from '../../test/packFixtures';
import { listSkillHolders } from './skillHolders';

function listHolderIds(creatures: Creature[]) {
  return listSkillHolders(createPack({ creatures }), 'Skill').map(({ creature }) => creature.id);
}

const boss = createCreature({ id: 'Boss', isBoss: true, variantOf: 'Fox', passiveIds: ['Skill'] });

it('orders creatures by learn level', () => {
  const creatures = [
    createCreature({ id: 'Fox', activeSkills: [{ skillId: 'Skill', level: 40 }] }),
    createCreature({ id: 'Owl', activeSkills: [{ skillId: 'Skill', level: 7 }] }),
  ];

  expect(listHolderIds(creatures)).toEqual(['Owl', 'Fox']);
});

it('omits a boss form whose species has the skill', () => {
  const species = createCreature({ id: 'Fox', passiveIds: ['Skill'] });

  expect(listHolderIds([species, boss])).toEqual(['Fox']);
});

it('lists a boss form whose species lacks the skill', () => {
  expect(listHolderIds([createCreature({ id: 'Fox' }), boss])).toEqual(['Boss']);
});
