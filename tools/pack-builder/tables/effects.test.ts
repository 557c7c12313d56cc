import { ExportRow } from '../export/ExportRow';
import { readCreatureEffects, readEffects, readStatusEffects } from './effects';
import { parseEffectType } from './effectTypes';

type Slot = [type: string, value: number, target?: string];

function createRow(slots: Slot[], otherColumns = {}) {
  const slotColumns = slots.flatMap(([type, value, target = 'ToSelf'], index) => [
    [`EffectType${index + 1}`, type],
    [`EffectValue${index + 1}`, value],
    [`TargetType${index + 1}`, target],
  ]);
  return new ExportRow('Skill', 'fixture', { ...Object.fromEntries(slotColumns), ...otherColumns });
}

it.each([
  ['ElementBoost_Fire', { type: 'ElementBoost', subjectKey: 'element.Fire' }],
  ['ElementIce', { type: 'AttackElement', subjectKey: 'element.Ice' }],
  ['WorkSuitabilityAddRank_Mining', { type: 'WorkSuitabilityAddRank', subjectKey: 'work.Mining' }],
  ['AdditionalEffect_Burn', { type: 'AdditionalEffect', subjectKey: 'status.Burn' }],
  ['ElementResist_All', { type: 'ElementResist_All' }],
  ['Mining', { type: 'Mining' }],
])('parses the effect type %s', (gameType, expectedFields) => {
  expect(parseEffectType(gameType, 10)).toEqual(expectedFields);
});

it('turns a trajectory id into an effect type', () => {
  expect(parseEffectType('CurveType', 19)).toEqual({ type: 'SphereHoming' });
});

it('skips an empty slot', () => {
  const row = createRow([
    ['no', 0],
    ['Defense', 20],
  ]);

  expect(readEffects(row)).toEqual([{ type: 'Defense', value: 20, target: 'ToSelf' }]);
});

it('keeps one effect of a drop bonus that is repeated for the party', () => {
  const row = createRow([
    ['GainItemDrop', 30, 'ToSelfAndTrainer'],
    ['GainItemDrop', 30, 'ToActiveOtomo'],
  ]);

  expect(readEffects(row).map((effect) => effect.target)).toEqual(['ToSelfAndTrainer']);
});

it('reads when a passive applies', () => {
  const row = createRow([['MoveSpeed', 20]], {
    InvokeAlways: false,
    InvokeRiding: true,
    AddInvokeTriggerType_1: 'EPalPassiveAddTriggerType::Night',
  });

  expect(readCreatureEffects(row)).toMatchObject([{ activation: 'Riding', condition: 'Night' }]);
});

it('skips a status effect without build-up', () => {
  const row = createRow([
    ['Burn', 0],
    ['Stun', 50],
  ]);

  expect(readStatusEffects(row)).toMatchObject([{ subjectKey: 'status.Stun', value: 50 }]);
});
