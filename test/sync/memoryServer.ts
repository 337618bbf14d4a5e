import {
  FIRST_CURSOR,
  LIMITS,
  REFUSAL_STATUS,
  TABLE_NAMES,
  type ChangeResult,
  type Patch,
  type PullPage,
  type PushReply,
  type Row,
  type TableName,
} from '@paintjar/core';
import { Mutex } from 'async-mutex';
import { MemoryLedger } from '../../core/test/memoryLedger';
import { ApiError } from '../../mobile/src/sync/errors';

interface Version {
  changeId: string;
  patch: Patch;
}

function overTheWire<T>(value: T): T {
  return JSON.parse(JSON.stringify(value));
}

/** One account's two sync calls, in memory, on the same rules as the real server. */
export class MemoryServer {
  readonly ledger = new MemoryLedger();
  private readonly versions: Version[] = [];
  private readonly applied = new Set<string>();
  private readonly lastChangedIn = new Map<string, number>();
  private readonly turn = new Mutex();

  constructor(
    private readonly now = () => new Date().toISOString(),
    private readonly pageRows = 2000,
  ) {}

  push = (changes: readonly unknown[]): Promise<PushReply> =>
    this.turn.runExclusive(async () => {
      const bytes = Buffer.byteLength(JSON.stringify({ changes }));
      if (changes.length > LIMITS.changesPerPush || bytes > LIMITS.pushBytes) throw new ApiError('tooLarge', 413);
      const results: ChangeResult[] = [];
      for (const change of overTheWire(changes)) results.push(await this.judge(change));
      return { results };
    });

  pull = (since: string): Promise<PullPage> =>
    this.turn.runExclusive(() => {
      let version = Number.parseInt(since);
      if (this.cursorAt(version) !== since) throw new ApiError('cursorGone', 410);

      const rows: Partial<Record<TableName, Row[]>> = {};
      const deleted: Patch['deleted'] = {};
      for (let count = 0; version < this.versions.length && count < this.pageRows;) {
        const { patch } = this.versions[version++];
        for (const table of TABLE_NAMES) {
          const isLatest = (id: string) => this.lastChangedIn.get(`${table}/${id}`) === version;
          const written = (patch.rows[table] ?? []).filter(({ id }) => isLatest(id));
          const removed = (patch.deleted[table] ?? []).filter(isLatest);
          for (const row of written) (rows[table] ??= []).push(row);
          for (const id of removed) (deleted[table] ??= []).push(id);
          count += written.length + removed.length;
        }
      }
      const more = version < this.versions.length;
      const place = { cursor: this.cursorAt(version), more, progress: more ? version / this.versions.length : 1 };
      return overTheWire({ ...place, now: this.now(), rows: rows as Patch['rows'], deleted });
    });

  private cursorAt(version: number) {
    return version === 0 ? FIRST_CURSOR : `${version}.${this.versions[version - 1]?.changeId}`;
  }

  private async judge(change: unknown): Promise<ChangeResult> {
    const sentId = (change as { id?: unknown } | null)?.id;
    const id = typeof sentId === 'string' ? sentId : null;
    const changeId = id?.toLowerCase() ?? '';
    if (this.applied.has(changeId)) return { id, status: 200 };

    const [outcome] = (await this.ledger.apply([change], this.now())).outcomes;
    if (!outcome.ok) return { id, status: REFUSAL_STATUS[outcome.refusal.code], ...outcome.refusal };

    const { patch } = outcome;
    const version = this.versions.push({ changeId, patch });
    this.applied.add(changeId);
    for (const table of TABLE_NAMES) {
      for (const row of patch.rows[table] ?? []) this.lastChangedIn.set(`${table}/${row.id}`, version);
      for (const rowId of patch.deleted[table] ?? []) this.lastChangedIn.set(`${table}/${rowId}`, version);
    }
    return { id, status: 200 };
  }
}
