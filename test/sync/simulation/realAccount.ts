import { ApiError } from '../../../mobile/src/sync/errors';
import type { TestServer } from '../../support/server';
import type { SimulatedAccount } from './witness';

export async function realAccount(server: TestServer, seed: number): Promise<SimulatedAccount> {
  const { token, userId } = await server.signIn(`seed-${seed}@example.com`);
  async function call<T>(path: string, request?: RequestInit) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(server.url + path, { ...request, headers });
    const body = (await response.json()) as T & { code: string };
    if (!response.ok) throw new ApiError(body.code, response.status);
    return body;
  }
  return {
    userId,
    now: () => new Date().toISOString(),
    server: {
      push: (changes) => call('/sync', { method: 'POST', body: JSON.stringify({ changes }) }),
      pull: (since) => call(`/sync?${new URLSearchParams({ since })}`),
    },
  };
}
