import { type IncrementalSearch, runInSlices } from './incrementalSearch';

/** Each of its two units of work takes longer than a slice. */
function* createSlowSearch(): IncrementalSearch<string> {
  for (const progress of [0.25, 0.75]) {
    jest.spyOn(performance, 'now').mockReturnValue(1000 * progress);
    yield progress;
  }
  return 'result';
}

function startSearch() {
  const listener = { onProgress: jest.fn(), onResult: jest.fn() };
  return { ...listener, cancelSearch: runInSlices(createSlowSearch(), listener) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress and returns to the event loop after a slice', () => {
  const { onProgress, onResult } = startSearch();

  jest.runOnlyPendingTimers();

  expect(onProgress.mock.calls).toEqual([[0.25]]);
  expect(onResult).not.toHaveBeenCalled();
});

it('reports the result once', () => {
  const { onResult } = startSearch();

  jest.runAllTimers();

  expect(onResult.mock.calls).toEqual([['result']]);
});

it('stops when it is cancelled', () => {
  const { onResult, cancelSearch } = startSearch();
  jest.runOnlyPendingTimers();

  cancelSearch();
  jest.runAllTimers();

  expect(onResult).not.toHaveBeenCalled();
});
