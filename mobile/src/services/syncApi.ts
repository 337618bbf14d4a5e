import type { PullPage, PushReply } from '@paintjar/core';
import type { Transport } from '../sync/ports';
import { http } from './http';

/** Long enough for a full batch or page on a slow connection. */
const timeout = 45_000;

export const syncApi: Transport = {
  push: async (changes) => (await http.post<PushReply>('/sync', { changes }, { timeout })).data,
  pull: async (since) => (await http.get<PullPage>('/sync', { params: { since }, timeout })).data,
  isHealthy: () =>
    http.get('/health').then(
      () => true,
      () => false,
    ),
};
