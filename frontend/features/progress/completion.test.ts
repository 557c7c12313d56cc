import { bundledPack } from '../../data/bundledPack';
import { getCompletionPercentage, getOverallCompletion } from './completion';
import { applyCatchCounts, applyDoneFlags, EMPTY_PROGRESS } from './progress';

function countDoneAfterCatching(creatureId: string, count = 1) {
  return getOverallCompletion(bundledPack, applyCatchCounts(EMPTY_PROGRESS, [[creatureId, count]]))
    .doneCount;
}

it('totals 301 species, 103 bosses, 603 technologies and 1,905 items', () => {
  expect(getOverallCompletion(bundledPack, EMPTY_PROGRESS).totalCount).toBe(2912);
});

it('counts a variant', () => {
  expect(countDoneAfterCatching('BluePlatypus_Fire')).toBe(1);
});

it('counts a species once, whatever its catch count', () => {
  expect(countDoneAfterCatching('SheepBall', 12)).toBe(1);
});

it('does not count a boss form as a creature', () => {
  expect(countDoneAfterCatching('GYM_ElecPanda')).toBe(0);
});

it('does not count an id that the pack lacks', () => {
  expect(countDoneAfterCatching('RemovedInPatch')).toBe(0);
});

it('does not count a record that was unchecked', () => {
  const progress = applyDoneFlags(EMPTY_PROGRESS, 'item', ['Wood'], false);

  expect(getOverallCompletion(bundledPack, progress).doneCount).toBe(0);
});

it.each([
  [1, 0],
  [2, 0.1],
  [727, 25],
  [2912, 100],
])('rounds %d of 2,912 to %d percent', (doneCount, expectedPercentage) => {
  expect(getCompletionPercentage({ doneCount, totalCount: 2912 })).toBe(expectedPercentage);
});
