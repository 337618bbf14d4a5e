import {
  applyChanges,
  applyPatch,
  EMPTY_STATE,
  fieldOf,
  isMember,
  TABLE_NAMES,
  TABLES,
  type BatchResult,
  type FamilyState,
  type Patch,
  type Row,
  type RowLoader,
  type RowOf,
  type TableName,
} from '../src';

export type AllRows = { [T in TableName]: RowOf[T][] };

/** Every row of one family. Like the server, it hands rules only the working rows and loads the rest on request. */
export class MemoryLedger {
  /** What a phone would hold as current. */
  state = EMPTY_STATE;
  loadedRows = 0;
  private readonly tables = new Map(TABLE_NAMES.map((table) => [table, new Map<string, Row>()]));
  private readonly deleted = new Set<string>();

  rows<T extends TableName>(table: T) {
    return [...this.tables.get(table)!.values()] as RowOf[T][];
  }

  allRows() {
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, this.rows(table)])) as AllRows;
  }

  async apply(changes: readonly unknown[], now: string, userId = 'parent'): Promise<BatchResult> {
    const result = await applyChanges(this.workingState(), changes, { userId, now, load: this.load });
    this.state = applyPatch(this.state, result.patch);
    for (const [table, rows] of this.tables) {
      for (const row of result.patch.rows[table] ?? []) rows.set(row.id, row);
      for (const id of result.patch.deleted[table] ?? []) {
        rows.delete(id);
        this.deleted.add(`${table}/${id}`);
      }
    }
    return result;
  }

  private workingState() {
    const working = (table: TableName) =>
      Object.entries<Row>(this.state[table]).filter(([, row]) => isMember(TABLES[table].working, row));
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, Object.fromEntries(working(table))])) as FamilyState;
  }

  private readonly load: RowLoader = (queries) => {
    const rows: Partial<Record<TableName, Row[]>> = {};
    const deleted: Patch['deleted'] = {};
    for (const { table, where } of queries) {
      const found =
        where?.field === 'id'
          ? [this.tables.get(table)!.get(where.value) ?? []].flat()
          : this.rows(table).filter((row) => !where || fieldOf(row, where.field) === where.value);
      rows[table] = (rows[table] ?? []).concat(found);
      this.loadedRows += found.length;
      if (where?.field === 'id' && this.deleted.has(`${table}/${where.value}`))
        (deleted[table] ??= []).push(where.value);
    }
    return Promise.resolve({ rows: rows as Patch['rows'], deleted });
  };
}
