import type { Effect } from '../../data/schema/skill';
import { createWordingContext } from '../../test/wordingContext';
import { describeActivation, describeEffect, summarizeEffects } from './effectText';

const context = createWordingContext();

function createEffect(fields: Partial<Effect>): Effect {
  return { type: 'ShotAttack', value: 10, target: 'ToSelf', ...fields };
}

function summarizeEffect(fields: Partial<Effect>) {
  return summarizeEffects(context, [createEffect(fields)]);
}

it.each([
  ['ShotAttack', 20, 'Attack +20%'],
  ['CraftSpeed', -50, 'Work speed −50%'],
  ['FullStomatch_Decrease', -15, 'Hunger rate −15%'],
  ['ActiveSkillCoolTime_Decrease', 30, 'Active skill cooldown −30%'],
  ['ActiveSkillCoolTime_Decrease', -15, 'Active skill cooldown +15%'],
  ['MaxInventoryWeight', 200, 'Carry limit +200'],
  ['Regene_HP_Rate', 0.15, 'HP restored per second: 0.15%'],
  ['SkillAttack', 1.1, 'Boosted skill attack ×1.1'],
  ['GunAttack', 15, 'Fires a gun at enemies: Power 15'],
  ['FollowUp', 0, 'Joins in when you fight'],
  ['LowGravity', 1, 'Low gravity'],
])('words %s with the value %d as "%s"', (type, value, expectedText) => {
  expect(summarizeEffect({ type, value })).toBe(expectedText);
});

it.each([
  ['ShotAttack', 10, false],
  ['ShotAttack', -10, true],
  ['Sanity_Decrease', 10, true],
  ['Sanity_Decrease', -10, false],
  ['ActiveSkillCoolTime_Decrease', -15, true],
])('rates %s with the value %d as harmful: %s', (type, value, isHarmful) => {
  expect(describeEffect(context, createEffect({ type, value })).isHarmful).toBe(isHarmful);
});

it('names the subject with the game text of the chosen language', () => {
  const effect = createEffect({ type: 'ElementBoost', subjectKey: 'element.Fire' });

  expect(describeEffect(createWordingContext('de'), effect).label).toContain('Feuer');
});

it('states the target, item type and condition', () => {
  const text = summarizeEffect({ target: 'ToTrainer', itemType: 'WeaponBow', condition: 'Night' });

  expect(text).toBe('Attack +10% (Player, Bows, At night)');
});

it('links once to items that share a name', () => {
  const effect = createEffect({ itemIds: ['LaserRifle', 'LaserRifle_2'] });

  expect(describeEffect(context, effect).links).toEqual([
    { table: 'items', id: 'LaserRifle', name: 'Laser Rifle' },
  ]);
});

describe('vocabulary from a later pack', () => {
  it('words an unknown type without its name or value', () => {
    expect(summarizeEffect({ type: 'Future_Effect' })).toBe('Special effect');
  });

  it('omits an unknown target', () => {
    expect(summarizeEffect({ target: 'ToFutureTarget' })).toBe('Attack +10%');
  });

  it.each(['condition', 'itemType'])('reports that an unknown %s limits the effect', (field) => {
    expect(summarizeEffect({ [field]: 'FutureValue' })).toBe('Attack +10% (Conditions apply)');
  });

  it('reports that an unknown activation limits the effect', () => {
    expect(describeActivation(context.t, 'FutureActivation')).toBe('Conditions apply');
  });
});
