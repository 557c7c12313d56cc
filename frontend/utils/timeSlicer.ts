import { delay } from 'es-toolkit';

const TIME_SLICE_MS = 16;

/**
 * Returns a function for long computations to await between steps. Once a time slice has elapsed
 * it yields to the event loop, so that touches and renders are handled.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartTime = performance.now();

  return async () => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await delay(0);
      sliceStartTime = performance.now();
    }
  };
}
