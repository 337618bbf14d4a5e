import { ApiError } from '../../mobile/src/sync/errors';
import type { SyncCalls } from './syncCalls';

/** One account's sync calls to a real server. They reject with the `ApiError` that the app's transport would give. */
export function createHttpCalls(serverUrl: string, token: string): SyncCalls {
  async function sendRequest<Body>(path: string, request?: RequestInit) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(serverUrl + path, { ...request, headers }).catch(() => {
      throw new ApiError('offline');
    });
    const body = (await response.json()) as Body & { code: string };
    if (!response.ok) throw new ApiError(body.code, response.status);
    return body;
  }
  return {
    push: (changes) => sendRequest('/sync', { method: 'POST', body: JSON.stringify({ changes }) }),
    pull: (since) => sendRequest(`/sync?${new URLSearchParams({ since })}`),
  };
}
