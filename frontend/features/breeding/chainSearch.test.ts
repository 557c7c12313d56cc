import fc from 'fast-check';

import { breedingTable, SPECIES_IDS } from '../../test/breedingFixtures';
import { findChildren } from './breedingTable';
import { type ChainStep, findShortestChain } from './chainSearch';

const smallRosters = fc.uniqueArray(fc.constantFrom(...SPECIES_IDS), {
  minLength: 2,
  maxLength: 4,
});

function listChildIds(parentIds: string[]) {
  const combos = parentIds.flatMap((parentA, index) =>
    parentIds.slice(index).flatMap((parentB) => findChildren(breedingTable, parentA, parentB)),
  );
  return [...new Set(combos.map(({ child }) => child))];
}

/** Tries every sequence of up to four breedings, and returns the fewest that give each species. */
function countStepsByBruteForce(ownedIds: string[]) {
  const stepCounts = new Map(ownedIds.map((id) => [id, 0]));

  function visitChildren(availableIds: string[], stepCount: number) {
    for (const childId of listChildIds(availableIds).filter((id) => !availableIds.includes(id))) {
      stepCounts.set(childId, Math.min(stepCount, stepCounts.get(childId) ?? Infinity));
      if (stepCount < 4) {
        visitChildren([...availableIds, childId], stepCount + 1);
      }
    }
  }

  visitChildren(ownedIds, 1);
  return stepCounts;
}

function expectValidChain(ownedIds: string[], steps: ChainStep[], targetId: string) {
  const availableIds = [...ownedIds];
  for (const step of steps) {
    expect(availableIds).toEqual(expect.arrayContaining([step.parentA, step.parentB]));
    expect(findChildren(breedingTable, step.parentA, step.parentB)).toContainEqual(
      expect.objectContaining(step),
    );
    availableIds.push(step.child);
  }
  expect(availableIds).toContain(targetId);
}

it('finds a chain of one step', () => {
  expect(
    findShortestChain(breedingTable, ['LazyDragon', 'ElecCat'], 'LazyDragon_Electric'),
  ).toEqual([{ parentA: 'LazyDragon', parentB: 'ElecCat', child: 'LazyDragon_Electric' }]);
});

it('needs no step for an owned target', () => {
  expect(findShortestChain(breedingTable, ['Anubis'], 'Anubis')).toEqual([]);
});

it.each([
  ['nothing is owned', [], 'Anubis'],
  ['the owned ids are unknown', ['Unknown'], 'Anubis'],
  ['the target is unknown', ['Anubis'], 'Unknown'],
  ['the target is self-only', ['Anubis', 'IceHorse'], 'JetDragon'],
])('returns null when %s', (_title, ownedIds, targetId) => {
  expect(findShortestChain(breedingTable, ownedIds, targetId)).toBeNull();
});

it.each(['CatMage_Fire', 'FoxMage_Dark'])(
  'reaches %s through the gender-dependent pair',
  (targetId) => {
    expect(findShortestChain(breedingTable, ['CatMage', 'FoxMage'], targetId)).toHaveLength(1);
  },
);

it('agrees with brute force on the step count of every target', () => {
  const property = fc.property(smallRosters, (ownedIds) => {
    const expectedCounts = countStepsByBruteForce(ownedIds);

    const stepCounts = SPECIES_IDS.map(
      (id) => findShortestChain(breedingTable, ownedIds, id)?.length,
    );

    expect(stepCounts).toEqual(SPECIES_IDS.map((id) => expectedCounts.get(id)));
  });

  fc.assert(property, { seed: 8, numRuns: 20 });
});

it('uses only parents that are owned or bred in an earlier step', () => {
  const property = fc.property(smallRosters, (ownedIds) => {
    for (const targetId of SPECIES_IDS) {
      const steps = findShortestChain(breedingTable, ownedIds, targetId);
      if (steps) {
        expectValidChain(ownedIds, steps, targetId);
      }
    }
  });

  fc.assert(property, { seed: 9, numRuns: 10 });
});
