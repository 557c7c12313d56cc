import { REQUEST_TIMEOUT_MS } from '../config/limits';

/**
 * Runs `sendRequest` with a signal that aborts after `REQUEST_TIMEOUT_MS`. The `timeout` option of
 * axios is no substitute, because iOS applies it to idle time instead of the whole request.
 */
export async function runWithDeadline<Result>(
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await sendRequest(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
