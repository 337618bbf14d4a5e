import {
  applyPatch,
  EMPTY_STATE,
  FIRST_CURSOR,
  TABLE_NAMES,
  type FamilyState,
  type PullPage,
  type Row,
  type TableName,
} from '@paintjar/core';
import type { BlobId, Blobs } from './blobs';
import { HistoryDraft } from './historyDraft';
import { HISTORY_TABLES } from './historyOrder';
import { HistoryTable } from './historyTable';
import { PagedList } from './pagedList';
import type { PinVault } from './pinVault';

/** The rows that the server had confirmed at one cursor. */
export interface Snapshot {
  cursor: string;
  state: FamilyState;
  tables: Record<TableName, { current: PagedList<Row>; history: HistoryTable }>;
}

/** Where a snapshot's lists are stored. */
export interface SnapshotRecord {
  cursor: string;
  tables: Partial<Record<TableName, Record<'current' | 'chunks' | 'prints', readonly BlobId[]>>>;
}

function tablesIn(blobs: Blobs, stored: SnapshotRecord['tables']): Snapshot['tables'] {
  const tables = TABLE_NAMES.map((name) => {
    const { current, chunks, prints } = stored[name] ?? {};
    const history = new HistoryTable(blobs, name, new PagedList(blobs, chunks), new PagedList(blobs, prints));
    return [name, { current: new PagedList(blobs, current), history }];
  });
  return Object.fromEntries(tables) as Snapshot['tables'];
}

export function emptySnapshot(blobs: Blobs): Snapshot {
  return { cursor: FIRST_CURSOR, state: EMPTY_STATE, tables: tablesIn(blobs, {}) };
}

export async function readSnapshot(blobs: Blobs, vault: PinVault, record: SnapshotRecord): Promise<Snapshot> {
  const tables = tablesIn(blobs, record.tables);
  const rows = await Promise.all(
    TABLE_NAMES.map(
      async (name) => [name, (await tables[name].current.read()).map((row) => vault.reveal(row))] as const,
    ),
  );
  const state = applyPatch(EMPTY_STATE, { rows: Object.fromEntries(rows), deleted: {} });
  return { cursor: record.cursor, state, tables };
}

export function recordOf({ cursor, tables }: Snapshot): SnapshotRecord {
  const stored = Object.entries(tables).map(
    ([name, { current, history }]) =>
      [name, { current: current.pageIds, chunks: history.chunks.pageIds, prints: history.prints.pageIds }] as const,
  );
  return { cursor, tables: Object.fromEntries(stored) };
}

export async function blobsOf({ tables }: Snapshot): Promise<BlobId[]> {
  const history = await Promise.all(HISTORY_TABLES.map((name) => tables[name].history.blobIds()));
  return [...history.flat(), ...TABLE_NAMES.flatMap((name) => tables[name].current.pageIds)];
}

/** The next snapshot, built page by page. Nothing refers to its blobs until it is committed. */
export class SnapshotDraft {
  readonly firstOwnBlob: BlobId;
  cursor: string;
  private state: FamilyState;
  private readonly histories = new Map<TableName, HistoryDraft>();

  constructor(
    private readonly blobs: Blobs,
    private readonly vault: PinVault,
    private readonly base: Snapshot,
  ) {
    this.firstOwnBlob = blobs.nextId;
    this.cursor = base.cursor;
    this.state = base.state;
  }

  async add(page: PullPage): Promise<void> {
    for (const name of HISTORY_TABLES) {
      const rows = page.rows[name] ?? [];
      const deleted = page.deleted[name] ?? [];
      if (rows.length + deleted.length === 0) continue;
      const history = this.histories.get(name) ?? (await HistoryDraft.over(this.blobs, this.base.tables[name].history));
      this.histories.set(name, history);
      await history.put(rows);
      await history.remove(deleted);
    }
    this.state = applyPatch(this.state, page);
    this.cursor = page.cursor;
  }

  async finish(): Promise<Snapshot> {
    const { base, state, cursor } = this;
    const tables = { ...base.tables };
    for (const [name, history] of this.histories) tables[name] = { ...tables[name], history: await history.finish() };
    for (const name of TABLE_NAMES.filter((table) => state[table] !== base.state[table])) {
      const rows = Object.values<Row>(state[name]);
      const storable = name === 'families' ? await Promise.all(rows.map((row) => this.vault.conceal(row))) : rows;
      tables[name] = { ...tables[name], current: await tables[name].current.rewrite(storable) };
    }
    return { cursor, state, tables };
  }
}
