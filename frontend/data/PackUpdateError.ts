export type PackUpdateFailure =
  | 'unreachable'
  | 'checksumMismatch'
  | 'tooLarge'
  | 'unsupportedSchema'
  | 'invalidContent'
  | 'storageFailed';

export class PackUpdateError extends Error {
  readonly reason: PackUpdateFailure;

  constructor(reason: PackUpdateFailure, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Gives `error` the reason `defaultReason`, unless it already has one. */
export function convertToPackUpdateError(
  error: unknown,
  defaultReason: PackUpdateFailure,
): PackUpdateError {
  return error instanceof PackUpdateError
    ? error
    : new PackUpdateError(defaultReason, String(error));
}
