import assert from 'node:assert/strict';
import type { Change, ChangeKind } from '@paintjar/core';
import { MemoryLedger } from '../../../core/test/memoryLedger';
import type { SyncCalls } from '../syncCalls';

export interface SimulatedAccount {
  server: SyncCalls;
  userId: string;
  /** The server's own clock. */
  now: () => string;
}

/** Stands in front of the server and keeps its own books: each change that the server accepted, applied once. */
export class Witness implements SyncCalls {
  readonly ledger = new MemoryLedger();
  /** The kind of each accepted change, by change id. */
  readonly applied = new Map<string, ChangeKind>();
  readonly complaints: unknown[] = [];
  private readonly sent = new Map<string, string>();

  constructor(
    private readonly account: SimulatedAccount,
    private readonly simulatedNow: () => string,
  ) {}

  /** Phones set their clocks by `now`, so it tells simulated time, in which weeks pass. */
  pull = async (since: string) => ({
    ...(await this.noting(this.account.server.pull(since))),
    now: this.simulatedNow(),
  });

  push = (changes: readonly unknown[]) => this.noting(this.watch(changes as Change[]));

  private async watch(changes: Change[]) {
    const { server, now, userId } = this.account;
    const reply = await server.push(changes);
    for (const [position, change] of changes.entries()) {
      const text = JSON.stringify(change);
      assert.equal(text, this.sent.get(change.id) ?? text, 'a change is the same each time it is sent');
      this.sent.set(change.id, text);
      if (reply.results[position].status !== 200 || this.applied.has(change.id)) continue;
      this.applied.set(change.id, change.kind);
      const { outcomes } = await this.ledger.apply([change], now(), userId);
      assert.ok(outcomes[0].ok, 'the rules allow what the server accepted');
    }
    return reply;
  }

  /** A phone would only try again, and the failure would go unseen. */
  private noting<T>(call: Promise<T>) {
    call.catch((error) => this.complaints.push(error));
    return call;
  }
}
