/** A timer fires about once per frame on a phone, so shorter slices would mostly be idle time. */
const SLICE_DURATION_MS = 40;

/** A computation that can pause wherever it yields its progress, from 0 to 1. */
export type IncrementalSearch<Result> = Generator<number, Result, void>;

type SearchListener<Result> = {
  onProgress: (progress: number) => void;
  onResult: (result: Result) => void;
};

/** Runs `search` in slices between which the UI can respond. Returns a function that cancels it. */
export function runInSlices<Result>(
  search: IncrementalSearch<Result>,
  { onProgress, onResult }: SearchListener<Result>,
): () => void {
  let timeoutId = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadline = performance.now() + SLICE_DURATION_MS;
    let iteration = search.next();
    while (!iteration.done && performance.now() < deadline) {
      iteration = search.next();
    }
    if (iteration.done) {
      onResult(iteration.value);
    } else {
      timeoutId = setTimeout(runSlice, 0);
      onProgress(iteration.value);
    }
  }

  return () => clearTimeout(timeoutId);
}
