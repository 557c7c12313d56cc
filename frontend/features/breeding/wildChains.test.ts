import { breedingTable, runToCompletion } from '../../test/breedingFixtures';
import { createCreature } from '../../test/packFixtures';
import { createBreedingTable } from './breedingTable';
import { findChainWithCatches, searchCatchSuggestions } from './wildChains';

const WILD_LEVELS = { HighA: 50, HighB: 40, LowA: 5, LowB: 6, NeverWild: undefined, Target: 1 };

const smallTable = createBreedingTable(
  Object.entries(WILD_LEVELS).map(([id, minWildLevel]) =>
    createCreature({ id, minWildLevel, isRankCandidate: false }),
  ),
  [
    { parentA: 'NeverWild', parentB: 'NeverWild', child: 'Target', special: true },
    { parentA: 'HighA', parentB: 'HighB', child: 'Target', special: true },
    { parentA: 'LowA', parentB: 'LowB', child: 'Target', special: true },
    { parentA: 'HighA', parentB: 'LowA', child: 'LowB', special: true },
  ],
);

describe('findChainWithCatches', () => {
  it('prefers low-level wild species', () => {
    expect(findChainWithCatches(smallTable, [], 'Target')).toEqual([
      { parentA: 'LowA', parentB: 'LowB', child: 'Target' },
    ]);
  });

  it('prefers an owned species to a lower-level wild one', () => {
    expect(findChainWithCatches(smallTable, ['HighA'], 'Target')).toEqual([
      { parentA: 'HighA', parentB: 'HighB', child: 'Target' },
    ]);
  });

  it('never catches the target itself', () => {
    expect(findChainWithCatches(breedingTable, [], 'JetDragon')).toBeNull();
  });
});

describe('searchCatchSuggestions', () => {
  it('lists the single catches that open a chain, lowest level first', () => {
    expect(runToCompletion(searchCatchSuggestions(smallTable, ['HighA'], 'Target'))).toEqual([
      { speciesId: 'LowA', stepCount: 2 },
      { speciesId: 'HighB', stepCount: 1 },
    ]);
  });

  it('is empty when no single catch is enough', () => {
    expect(runToCompletion(searchCatchSuggestions(smallTable, [], 'Target'))).toEqual([]);
  });
});
