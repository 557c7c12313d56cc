import { breedingTable, SPECIES_IDS } from '../../test/breedingFixtures';
import { createCreature } from '../../test/packFixtures';
import { createBreedingTable } from './breedingTable';
import { findRestriction, getPairKey, listBreedableChildren, listRankedPairs } from './parentPairs';

const smallTable = createBreedingTable(
  [
    createCreature({ id: 'A', breedRank: 100, minWildLevel: 50 }),
    createCreature({ id: 'B', breedRank: 290, minWildLevel: 5, breedPriority: 1 }),
    createCreature({ id: 'Child', breedRank: 300, minWildLevel: 1 }),
    createCreature({ id: 'D', breedRank: 310, minWildLevel: 5, breedPriority: 1 }),
    createCreature({ id: 'E', breedRank: 500, minWildLevel: 50 }),
  ],
  [{ parentA: 'A', parentB: 'B', child: 'Child', special: true }],
);

describe('listRankedPairs', () => {
  it('puts special pairs first, then owned pairs', () => {
    const pairs = listRankedPairs(smallTable, new Set(['A', 'E']), 'Child');

    expect(pairs.map(getPairKey)).toEqual(['A+B', 'A+E', 'B+D', 'Child+Child']);
  });

  it('puts low-level parents first when nothing is owned', () => {
    const pairs = listRankedPairs(smallTable, new Set(), 'Child');

    expect(pairs.map(getPairKey)).toEqual(['A+B', 'B+D', 'A+E', 'Child+Child']);
  });
});

describe('findRestriction', () => {
  it.each([
    ['selfOnly', 16],
    ['noParents', 4],
  ])('reports %s for %i species', (restriction, expectedCount) => {
    const speciesIds = SPECIES_IDS.filter(
      (id) => findRestriction(breedingTable, id) === restriction,
    );

    expect(speciesIds).toHaveLength(expectedCount);
  });
});

describe('listBreedableChildren', () => {
  it('lists a missing species with only its owned pairs', () => {
    expect(listBreedableChildren(smallTable, new Set(['B', 'D']))).toEqual([
      { childId: 'Child', pairs: [{ parentA: 'B', parentB: 'D', child: 'Child', special: false }] },
    ]);
  });

  it('leaves out a species that is already owned', () => {
    expect(listBreedableChildren(smallTable, new Set(['B', 'D', 'Child']))).toEqual([]);
  });
});
