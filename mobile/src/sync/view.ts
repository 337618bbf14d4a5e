import {
  applyPatch,
  fieldOf,
  TABLE_NAMES,
  TABLES,
  type FamilyState,
  type Patch,
  type Row,
  type RowOf,
  type RowQuery,
  type TableName,
} from '@paintjar/core';
import { inHistoryOrder, isInRange, keyRange, sortKey } from './storage/historyOrder';
import type { Snapshot } from './storage/snapshot';

export interface HistoryOptions<T extends TableName> {
  /** The least value of the history order's next field after `within`, such as a time. */
  from?: string;
  filter?: (row: RowOf[T]) => boolean;
  limit?: number;
}

/** What the person sees: the confirmed rows with the outbox's edits over them. */
export class View {
  state: FamilyState;
  /** Null marks a deletion. */
  private readonly edits: Partial<Record<TableName, Map<string, Row | null>>> = {};

  constructor(private readonly snapshot: Snapshot) {
    this.state = snapshot.state;
  }

  apply(patch: Patch): void {
    this.state = applyPatch(this.state, patch);
    for (const table of TABLE_NAMES) {
      for (const row of patch.rows[table] ?? []) this.editsOf(table).set(row.id, row);
      for (const id of patch.deleted[table] ?? []) this.editsOf(table).set(id, null);
    }
  }

  mayDifferFrom(other: View, table: TableName): boolean {
    const isEdited = this.editsOf(table).size + other.editsOf(table).size > 0;
    return isEdited || this.snapshot.tables[table].history !== other.snapshot.tables[table].history;
  }

  /** Newest first. */
  async history<T extends TableName>(
    table: T,
    within: readonly string[] | undefined,
    { from, filter, limit = Infinity }: HistoryOptions<T>,
  ): Promise<RowOf[T][]> {
    const range = keyRange(within, from);
    const edits = this.editsOf(table);
    const matches = (row: Row): boolean => filter?.(row as RowOf[T]) ?? true;
    const { history } = this.snapshot.tables[table];
    const confirmed = await history.read(range, (row) => !edits.has(row.id) && matches(row), limit);
    const edited = [...edits.values()].filter(
      (row): row is Row => row !== null && isInRange(range, sortKey(table, row)) && matches(row),
    );
    const rows = edited.length > 0 ? inHistoryOrder(table, [...confirmed, ...edited]).reverse() : confirmed;
    return rows.slice(0, limit) as RowOf[T][];
  }

  /** Answers a rule that needs rows beyond the current state. */
  async load(queries: readonly RowQuery[]): Promise<Patch> {
    const rows: Partial<Record<TableName, Row[]>> = {};
    const deleted: Patch['deleted'] = {};
    for (const query of queries) {
      const { table, where } = query;
      if (where?.field === 'id' && this.editsOf(table).get(where.value) === null) {
        (deleted[table] ??= []).push(where.value);
      } else if (TABLES[table].historyOrder) {
        for (const row of await this.rowsFor(query)) (rows[table] ??= []).push(row);
      }
    }
    return { rows: rows as Patch['rows'], deleted };
  }

  private async rowsFor({ table, where, within }: RowQuery): Promise<Row[]> {
    if (where?.field !== 'id') {
      return this.history(table, within, { filter: where && ((row) => fieldOf(row, where.field) === where.value) });
    }
    const { history } = this.snapshot.tables[table];
    const row = this.editsOf(table).get(where.value) ?? (await history.find(where.value, keyRange(within)));
    return row ? [row] : [];
  }

  private editsOf(table: TableName): Map<string, Row | null> {
    return (this.edits[table] ??= new Map<string, Row | null>());
  }
}
