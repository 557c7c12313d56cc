import type { ErrorCode } from './backendSchemas';

type Refusal = {
  /** A newer backend can send a value that is not an `ErrorCode`. */
  code: string;
  retryAfterSeconds?: number;
};

export class BackendError extends Error {
  /** Undefined after a timeout, a connection failure or a reply that is not the backend's. */
  readonly refusal?: Refusal;

  constructor(message: string, refusal?: Refusal) {
    super(message);
    this.refusal = refusal;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof BackendError && codes.some((code) => code === error.refusal?.code);
}
