import { FIRST_CURSOR, isEmptyPatch, type PullPage } from '@paintjar/core';
import { pushAll } from './changeLog';
import { demoHistory } from './demoHistory';

export { DEMO_PIN } from './demoHistory';
export const DEMO_EMAIL = 'demo@paintjar.test';

interface DemoServer {
  apiUrl: string;
  signIn: (email: string) => Promise<{ token: string }>;
}

/** Makes the demo family through the real API, unless it is there already. */
export async function seedDemoFamily({ apiUrl, signIn }: DemoServer): Promise<void> {
  const { token } = await signIn(DEMO_EMAIL);
  const pulled = await fetch(`${apiUrl}/sync?since=${FIRST_CURSOR}`, { headers: { authorization: `Bearer ${token}` } });
  if (!isEmptyPatch((await pulled.json()) as PullPage)) return;
  await pushAll(apiUrl, token, demoHistory(Intl.DateTimeFormat().resolvedOptions().timeZone));
}
