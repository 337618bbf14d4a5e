import { createHash, randomUUID } from 'node:crypto';
import { LIMITS, type Change, type ChangeData, type ChangeKind, type Instant, type PushReply } from '@paintjar/core';

/** The same hash that the app makes of a PIN. */
export function hashPin(pin: string): string {
  const salt = randomUUID();
  return `${salt}:${createHash('sha256').update(`${salt}:${pin}`).digest('hex')}`;
}

/** Collects changes as a phone would make them, each a moment after the last. */
export class ChangeLog {
  readonly changes: Change[] = [];

  constructor(
    public at: Instant,
    private readonly currency = 'USD',
  ) {}

  /** Returns the change's id, which the thing that it creates also takes. */
  add<Kind extends ChangeKind>(kind: Kind, data: ChangeData<Kind>): string {
    const id = randomUUID();
    this.at = new Date(Date.parse(this.at) + 10).toISOString();
    this.changes.push({ id, at: this.at, currency: this.currency, kind, data } as Change);
    return id;
  }
}

/** Pushes changes that must all be accepted. */
export async function pushAll(apiUrl: string, token: string, changes: readonly Change[]): Promise<void> {
  for (let from = 0; from < changes.length; from += LIMITS.changesPerPush) {
    const batch = changes.slice(from, from + LIMITS.changesPerPush);
    const response = await fetch(`${apiUrl}/sync`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ changes: batch }),
    });
    if (!response.ok) throw new Error(`POST /sync answered ${response.status}`);
    const { results } = (await response.json()) as PushReply;
    const refused = results.findIndex(({ status }) => status !== 200);
    if (refused >= 0) throw new Error(`${batch[refused].kind} was refused: ${results[refused].code}`);
  }
}
