import { createWordingContext } from '../../test/wordingContext';
import { EMPTY_SKILL_QUERY, getSkillIndex, querySkills, type SkillQuery } from './skillQuery';

const context = createWordingContext();
const skillIndex = getSkillIndex(context);

function queryNames(fields: Partial<SkillQuery>) {
  return querySkills(skillIndex, { ...EMPTY_SKILL_QUERY, ...fields }).map(skillIndex.texts.getName);
}

it.each([
  ['all', 779],
  ['active', 346],
  ['passive', 132],
  ['partner', 301],
] as const)('lists %s skills', (kind, expectedCount) => {
  expect(queryNames({ kind })).toHaveLength(expectedCount);
});

it('finds a name regardless of case and spacing', () => {
  expect(queryNames({ text: ' FIREball ' })[0]).toBe('Fire Ball');
});

it('finds skills by their effect', () => {
  expect(queryNames({ text: 'work speed' })).toContain('Artisan');
});

it('finds a partner skill by its species', () => {
  expect(queryNames({ text: 'depresso' })).toEqual(['Caffeine Inoculation']);
});

it('lists name matches before effect matches', () => {
  const names = queryNames({ text: 'poison' });

  expect(names.indexOf('Poison Fog')).toBeLessThan(
    names.findIndex((name) => !name.includes('Poison')),
  );
});

it('filters active skills by element', () => {
  expect(queryNames({ text: 'fire ball', elements: ['Water'] })).toEqual([]);
});

it('counts a passive for the element that it boosts', () => {
  expect(queryNames({ kind: 'passive', elements: ['Dragon'] })).toContain('Blood of the Dragon');
});

it('sorts active skills by descending power', () => {
  const names = queryNames({ kind: 'active', isStrongestFirst: true });

  expect(names.filter((name) => ['Acid Rain', 'Fire Ball'].includes(name))).toEqual([
    'Fire Ball',
    'Acid Rain',
  ]);
});

it('reuses the index for the same pack and language', () => {
  expect(getSkillIndex({ ...context })).toBe(skillIndex);
});

it('builds a new index for another language', () => {
  expect(getSkillIndex(createWordingContext('de')).texts.language).toBe('de');
});
