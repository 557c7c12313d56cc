import { createBasesState } from '../../test/baseFixtures';
import {
  addBase,
  applyBaseIndex,
  type BasesState,
  basesStateSchema,
  findSelectedWorld,
  listBases,
  removeBases,
  removeWorld,
} from './basesState';

const THREE_BASES = createBasesState({ Isle: { Farm: {}, Mine: {}, Ranch: {} } });

function listBaseNames(state: BasesState) {
  return listBases(state, 'Isle').map(({ name }) => name);
}

it('adds a base last, also after an earlier base was removed', () => {
  const state = removeBases(THREE_BASES, ({ id }) => id !== 'Ranch');

  const result = addBase(state, { id: 'Dock', worldId: 'Isle', name: 'Dock' });

  expect(listBaseNames(result)).toEqual(['Ranch', 'Dock']);
});

it('moves a base to the given index', () => {
  const farm = { id: 'Farm', worldId: 'Isle', name: 'Farm', order: 0 };

  expect(listBaseNames(applyBaseIndex(THREE_BASES, farm, 1))).toEqual(['Mine', 'Farm', 'Ranch']);
});

it('removes the bases and assignments of a removed world', () => {
  const state = createBasesState({ Isle: { Farm: { Boar: 1 } }, Server: { Mine: { Boar: 2 } } });

  expect(removeWorld(state, 'Isle')).toEqual(createBasesState({ Server: { Mine: { Boar: 2 } } }));
});

it('selects the first world when selectedWorldId is unknown', () => {
  const state = { ...createBasesState({ Isle: {}, Server: {} }), selectedWorldId: 'Deleted' };

  expect(findSelectedWorld(state)?.name).toBe('Isle');
});

it.each(['worlds', 'bases', 'assignments'] as const)('rejects a repeated record in %s', (key) => {
  const state = createBasesState({ Isle: { Farm: { Boar: 1 } } });

  const result = basesStateSchema.safeParse({ ...state, [key]: [...state[key], ...state[key]] });

  expect(result.success).toBe(false);
});
