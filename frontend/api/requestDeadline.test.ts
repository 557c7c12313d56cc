import { runWithDeadline } from './requestDeadline';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [7999, 0],
  [8000, 1],
])('after %d ms has aborted a pending request %d times', (elapsedMs, expectedAbortCount) => {
  const handleAbort = jest.fn();
  runWithDeadline((signal) => new Promise(() => signal.addEventListener('abort', handleAbort)));

  jest.advanceTimersByTime(elapsedMs);

  expect(handleAbort).toHaveBeenCalledTimes(expectedAbortCount);
});

it('clears its timer when the request finishes', async () => {
  await runWithDeadline(async () => 'reply');

  expect(jest.getTimerCount()).toBe(0);
});
