import { createBasesState, getQuantitiesByName } from '../../test/baseFixtures';
import { decrementAssignment, incrementAssignment, limitAssignments } from './assignments';
import type { BasesState } from './basesState';

function addBoarToFarm(state: BasesState, catchCount: number) {
  const base = { id: 'Farm', worldId: 'Isle', name: 'Farm', order: 0 };
  return incrementAssignment(state, { base, creatureId: 'Boar', catchCount }, () => 'new-id');
}

describe('incrementAssignment', () => {
  it('creates an assignment for the first worker of a species', () => {
    const result = addBoarToFarm(createBasesState({ Isle: { Farm: {} } }), 1);

    expect(result).toMatchObject({
      state: { assignments: [{ id: 'new-id', baseId: 'Farm', creatureId: 'Boar', qty: 1 }] },
    });
  });

  it('raises the quantity of an existing assignment', () => {
    const result = addBoarToFarm(createBasesState({ Isle: { Farm: { Boar: 1 } } }), 2);

    expect(result).toMatchObject({ state: { assignments: [{ qty: 2 }] } });
  });

  it('refuses to exceed the catch count and reports the placements', () => {
    const state = createBasesState({ Isle: { Farm: { Boar: 1 }, Mine: { Boar: 2 } } });

    expect(addBoarToFarm(state, 3)).toMatchObject({
      success: false,
      catchCount: 3,
      placements: [
        { base: { name: 'Farm' }, assignment: { qty: 1 } },
        { base: { name: 'Mine' }, assignment: { qty: 2 } },
      ],
    });
  });

  it('ignores the assignments of other worlds', () => {
    const state = createBasesState({ Isle: { Farm: {} }, Server: { Mine: { Boar: 1 } } });

    expect(addBoarToFarm(state, 1).success).toBe(true);
  });
});

describe('decrementAssignment', () => {
  it('removes the assignment with its last worker', () => {
    const state = createBasesState({ Isle: { Farm: { Boar: 1 } } });

    expect(decrementAssignment(state, 'Farm', 'Boar').assignments).toEqual([]);
  });
});

describe('limitAssignments', () => {
  const state = createBasesState({
    Isle: { Farm: { Boar: 1 }, Mine: { Boar: 3, Anubis: 4 }, Ranch: { Boar: 1 } },
    Server: { Dock: { Boar: 2 } },
  });

  it('releases the excess of each world from its last bases', () => {
    expect(getQuantitiesByName(limitAssignments(state, 'Boar', 2).state)).toEqual({
      Isle: { Farm: { Boar: 1 }, Mine: { Boar: 1, Anubis: 4 }, Ranch: {} },
      Server: { Dock: { Boar: 2 } },
    });
  });

  it('reports the bases that lose workers', () => {
    const { changedBases } = limitAssignments(state, 'Boar', 2);

    expect(changedBases.map(({ name }) => name)).toEqual(['Mine', 'Ranch']);
  });
});
