import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(description: string, isSatisfied: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
