import { ExportRow } from '../export/ExportRow';
import { applyMainValue, readActionEffects } from './partnerActions';
import { readTraitEffects } from './partnerDescription';
import { mergeRanks } from './partnerPassives';

function createAction(columns: Record<string, unknown>) {
  return new ExportRow('Fox', 'fixture', columns);
}

describe('mergeRanks', () => {
  const speed = { type: 'MoveSpeed', target: 'ToSelf' };

  it('gives 0 to a rank that lacks the effect', () => {
    const effects = mergeRanks([[], [{ ...speed, value: 10 }], [{ ...speed, value: 12 }]]);

    expect(effects).toEqual([{ ...speed, valueByRank: [0, 10, 12] }]);
  });

  it('keeps effects with different conditions apart', () => {
    const effects = mergeRanks([
      [
        { ...speed, value: 10 },
        { ...speed, value: 50, condition: 'Night' },
      ],
    ]);

    expect(effects.map((effect) => effect.valueByRank)).toEqual([[10], [50]]);
  });
});

it('reports only the most specific mount type', () => {
  const effects = readTraitEffects('A flying mount, to be ridden anywhere.');

  expect(effects.map((effect) => effect.type)).toEqual(['FlyingMount']);
});

it('reads no effect for a species without an action', () => {
  expect(readActionEffects(createAction({ SkillName: 'Unknown' }), '', undefined)).toEqual([]);
});

it('keeps the game name of an action that a later patch adds', () => {
  const effects = readActionEffects(createAction({ SkillName: 'FutureAction' }), '', undefined);

  expect(effects).toEqual([{ type: 'FutureAction', target: 'ToSelf', activation: 'OnUse' }]);
});

it.each([
  ['Heal', [75, 80]],
  ['LaunchPlayer', undefined],
])('takes the amount of %s from the main value only if its unit is known', (type, expected) => {
  const action = createAction({ ActiveSkill_MainValueByRank: [75, 80] });

  expect(applyMainValue({ type, target: 'ToSelf' }, action).valueByRank).toEqual(expected);
});
