import { isRefusalCode, LIMITS, type ChangeResult } from '@paintjar/core';
import type { AttentionReason } from './attention';
import { statusOf } from './errors';
import type { Transport } from './ports';
import type { Outbox, OutboxEntry } from './storage/outbox';

const PASSING_STATUSES = [401, 408, 429];
const SERVER_ERRORS_BEFORE_HALVING = 3;
const ENVELOPE_BYTES = JSON.stringify({ changes: [] }).length;

function firstBatch(entries: readonly OutboxEntry[], mostChanges: number): OutboxEntry[] {
  const encoder = new TextEncoder();
  const batch: OutboxEntry[] = [];
  let bytes = ENVELOPE_BYTES;
  for (const entry of entries.slice(0, mostChanges)) {
    bytes += encoder.encode(`${JSON.stringify(entry.change)},`).length;
    if (bytes > LIMITS.pushBytes && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

function verdictOf({ status, code, details }: ChangeResult): AttentionReason | 'applied' {
  if (status === 200) return 'applied';
  return code && isRefusalCode(code) ? { code, details } : { code: 'serverRefused' };
}

/** Sends the outbox in order. Verdicts live in memory until a pull commits them: sending twice does no harm. */
export class Pusher {
  readonly verdicts = new Map<number, AttentionReason | 'applied'>();
  private mostChanges: number = LIMITS.changesPerPush;
  private serverErrors = 0;

  constructor(
    private readonly transport: Transport,
    private readonly outbox: Outbox,
  ) {}

  /** Resolves once every change in the outbox has a verdict. */
  async pushAll(): Promise<void> {
    for (;;) {
      const unanswered = this.outbox.entries.filter(({ number }) => !this.verdicts.has(number));
      if (unanswered.length === 0) break;
      await this.push(firstBatch(unanswered, this.mostChanges));
    }
    this.endSearch();
  }

  private async push(batch: readonly OutboxEntry[]): Promise<void> {
    try {
      const { results } = await this.transport.push(batch.map(({ change }) => change));
      for (const [position, { number }] of batch.entries()) this.verdicts.set(number, verdictOf(results[position]));
    } catch (error) {
      if (!(await this.isBatchToBlame(statusOf(error) ?? 0))) throw error;
      this.narrowDown(batch);
    }
  }

  private async isBatchToBlame(status: number): Promise<boolean> {
    if (status !== 500) return status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);
    this.serverErrors = (await this.transport.isHealthy()) ? this.serverErrors + 1 : 0;
    return this.serverErrors >= SERVER_ERRORS_BEFORE_HALVING;
  }

  private narrowDown(batch: readonly OutboxEntry[]): void {
    if (batch.length > 1) {
      this.mostChanges = Math.ceil(batch.length / 2);
      return;
    }
    this.verdicts.set(batch[0].number, { code: 'serverRefused' });
    this.endSearch();
  }

  private endSearch(): void {
    this.mostChanges = LIMITS.changesPerPush;
    this.serverErrors = 0;
  }
}
