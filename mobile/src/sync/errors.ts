export class ApiError extends Error {
  /** No answer came: there is no network, the server is out of reach, or the call timed out. */
  readonly isOffline: boolean;

  constructor(
    readonly code: string,
    readonly status?: number,
  ) {
    super(status ? `${status} ${code}` : code);
    this.isOffline = status === undefined;
  }
}

/** The phone refused a read or a write, or holds something that this version cannot read. */
export class StorageError extends Error {}

/** A stored value is missing or garbled, so reading it again will not help. */
export class DamagedError extends StorageError {}

/** The account was closed while something was waiting. */
export class ClosedError extends Error {}

export function statusOf(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}
