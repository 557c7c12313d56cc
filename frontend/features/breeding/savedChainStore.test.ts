import { range } from 'es-toolkit';

import { breedingTable } from '../../test/breedingFixtures';
import { isChainOutdated, type SavedChain } from './savedChain';
import { saveChain, useSavedChainStore } from './savedChainStore';

const step = { parentA: 'SheepBall', parentB: 'ChickenPal', child: 'Ganesha' };

function createChain(id: string): SavedChain {
  return { id, kind: 'species', targetId: 'Ganesha', isCaughtOnly: true, steps: [step], note: '' };
}

it('lists the newest chain first', () => {
  saveChain(createChain('older'));
  saveChain(createChain('newer'));

  expect(useSavedChainStore.getState().chains.map(({ id }) => id)).toEqual(['newer', 'older']);
});

it('refuses a chain beyond the limit of 100', () => {
  useSavedChainStore.setState({ chains: range(100).map((index) => createChain(String(index))) });

  expect(saveChain(createChain('extra'))).toBe(false);
  expect(useSavedChainStore.getState().chains).toHaveLength(100);
});

it.each([
  ['still holds', step, false],
  ['gives another child', { ...step, child: 'Anubis' }, true],
  ['has a removed parent', { ...step, parentB: 'Removed' }, true],
])('checks a step that %s', (_title, savedStep, expected) => {
  expect(isChainOutdated(breedingTable, [savedStep])).toBe(expected);
});
