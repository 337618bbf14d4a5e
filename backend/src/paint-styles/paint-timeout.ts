import type { Response } from 'express';
import { ApiError } from '../common/api-error';

export const PAINT_TIMEOUT = Symbol('paintTimeoutMs');

/** Below the app's 60 s timeout, so that the app does not abandon a preview that the server then counts. */
export const DEFAULT_PAINT_TIMEOUT_MS = 55_000;

/** Returns a signal that aborts after `timeoutMs` or when the client disconnects. */
export function createRequestSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(abortRequest, timeoutMs);
  function abortRequest(): void {
    clearTimeout(timer);
    controller.abort(new ApiError('paintTimedOut'));
  }
  if (response.closed) abortRequest();
  else response.once('close', abortRequest);
  return controller.signal;
}

/** Settles as `task` does, or rejects with `signal.reason` as soon as `signal` aborts. */
export function runUntilAborted<Result>(signal: AbortSignal, task: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason as Error));
    task().then(resolve, reject);
  });
}
