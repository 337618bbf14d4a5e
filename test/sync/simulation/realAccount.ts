import type { TestServer } from '../../support/server';
import { createHttpCalls } from '../httpCalls';
import type { SimulatedAccount } from './witness';

export async function realAccount(server: TestServer, seed: number): Promise<SimulatedAccount> {
  const { token, userId } = await server.signIn(`seed-${seed}@example.com`);
  return { userId, now: () => new Date().toISOString(), server: createHttpCalls(server.url, token) };
}
