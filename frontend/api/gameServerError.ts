import { isAxiosError } from 'axios';

export type GameServerFailure = 'unauthorized' | 'unreachable' | 'rejected' | 'unexpectedReply';

/** A reverse proxy sends these when the game server behind it is down. */
const GATEWAY_STATUS_CODES = [502, 503, 504];

export class GameServerError extends Error {
  readonly failure: GameServerFailure;

  constructor(failure: GameServerFailure, path: string) {
    super(`game server request ${path} failed: ${failure}`);
    this.failure = failure;
  }
}

export function classifyRequestError(error: unknown): GameServerFailure {
  // Android reports an expired timeout as ERR_NETWORK, so classify by error.response.
  const statusCode = isAxiosError(error) ? error.response?.status : undefined;
  if (statusCode === undefined || GATEWAY_STATUS_CODES.includes(statusCode)) {
    return 'unreachable';
  }
  if (statusCode === 401) {
    return 'unauthorized';
  }
  return statusCode === 400 ? 'rejected' : 'unexpectedReply';
}
