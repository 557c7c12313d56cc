import type { PartnerSkill } from '../../data/schema/skill';
import { dependsOnRank, getValueAtRank } from './partnerRanks';

function createSkill(fields: Partial<PartnerSkill>): PartnerSkill {
  return { id: 'Skill', nameKey: 'skill.Skill', kind: 'partner', effects: [], ...fields };
}

it('reads the value of a rank', () => {
  expect(getValueAtRank([10, 20, 30], 1)).toBe(20);
});

it('keeps the last value for higher ranks', () => {
  expect(getValueAtRank([10, 20], 4)).toBe(20);
});

it('depends on rank when only the cooldown changes', () => {
  expect(dependsOnRank(createSkill({ cooldownByRank: [60, 50] }))).toBe(true);
});

it('does not depend on rank when only a hidden value changes', () => {
  const effect = { type: 'CaptureLevel_SneakBonus', target: 'ToTrainer', valueByRank: [1, 2] };

  expect(dependsOnRank(createSkill({ effects: [effect] }))).toBe(false);
});
