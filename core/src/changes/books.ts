import type { Patch } from '../model/state';
import { fieldOf, isMember, TABLES, type Row, type RowOf, type TableName } from '../model/tables';
import { refuse, type RefusalCode } from './refusal';
import type { RowQuery, Shelf } from './shelf';

/** Null marks a deletion. */
type Edits = Map<TableName, Map<string, Row | null>>;

function record(edits: Edits, table: TableName, id: string, row: Row | null): void {
  edits.set(table, (edits.get(table) ?? new Map<string, Row | null>()).set(id, row));
}

function toPatch(edits: Edits): Patch {
  const rows: Partial<Record<TableName, Row[]>> = {};
  const deleted: Patch['deleted'] = {};
  for (const [table, edited] of edits) {
    for (const [id, row] of edited) {
      if (row) (rows[table] ??= []).push(row);
      else (deleted[table] ??= []).push(id);
    }
  }
  return { rows: rows as Patch['rows'], deleted };
}

/** What a rule reads and writes: the shelf, the batch's earlier changes over it, and this change's draft on top. */
export class Books {
  private readonly kept: Edits = new Map();
  private draft: Edits = new Map();
  /** Results of `working`. An edit of a table, or dropping that edit, invalidates its entry. */
  private readonly workingRowsCache = new Map<TableName, readonly Row[]>();

  constructor(private readonly shelf: Shelf) {}

  find<T extends TableName>(table: T, id: string, within?: readonly string[]): RowOf[T] | undefined {
    return (this.peek(table, id) as RowOf[T] | null | undefined) ?? this.findAll(table, [id], within)[0];
  }

  findAll<T extends TableName>(table: T, ids: readonly string[], within?: readonly string[]): RowOf[T][] {
    const unknown = ids.filter((id) => this.peek(table, id) === undefined);
    this.shelf.need(unknown.map((value): RowQuery => ({ table, where: { field: 'id', value }, within })));
    return ids.flatMap((id) => this.peek(table, id) ?? []) as RowOf[T][];
  }

  /** Undefined for a deleted row, which leaves nothing to do, and a refusal for one that never existed. */
  findUnlessDeleted<T extends TableName>(
    table: T,
    id: string,
    missing: RefusalCode,
    within?: readonly string[],
  ): RowOf[T] | undefined {
    const row = this.find(table, id, within);
    return row || this.peek(table, id) === null || this.shelf.wasDeleted(table, id) ? row : refuse(missing);
  }

  /** The table's working rows, which cost no loading. */
  working<T extends TableName>(table: T): readonly RowOf[T][] {
    let rows = this.workingRowsCache.get(table);
    if (!rows) {
      rows = this.edited(table, this.shelf.stateRows(table)).filter((row) => isMember(TABLES[table].working, row));
      this.workingRowsCache.set(table, rows);
    }
    return rows as readonly RowOf[T][];
  }

  where<T extends TableName>(table: T, field: 'childId' | 'questlineId', value: string): RowOf[T][] {
    const within = TABLES[table].historyOrder?.[0] === field ? [value] : undefined;
    this.shelf.need([{ table, where: { field, value }, within }]);
    return this.edited(table, this.shelf.knownRows(table)).filter((row) => fieldOf(row, field) === value);
  }

  every<T extends TableName>(table: T): RowOf[T][] {
    this.shelf.need([{ table }]);
    return this.edited(table, this.shelf.knownRows(table));
  }

  /** For a row that takes its change's id, which the sender chose. */
  add<T extends TableName>(table: T, row: RowOf[T]): void {
    if (this.peek(table, row.id) !== undefined) refuse('idTaken');
    this.put(table, row);
  }

  put<T extends TableName>(table: T, row: RowOf[T]): void {
    record(this.draft, table, row.id, row);
    this.workingRowsCache.delete(table);
  }

  /** Writes the fields that are given, and nothing if none of them differs. */
  update<T extends TableName>(table: T, row: RowOf[T], edit: Partial<RowOf[T]>): RowOf[T] {
    const fields = Object.keys(edit) as (keyof RowOf[T])[];
    const changedFields = fields.filter((field) => edit[field] !== undefined && edit[field] !== row[field]);
    if (changedFields.length === 0) return row;
    const next = { ...row };
    for (const field of changedFields) next[field] = (edit as RowOf[T])[field];
    this.put(table, next);
    return next;
  }

  remove(table: TableName, id: string): void {
    record(this.draft, table, id, null);
    this.workingRowsCache.delete(table);
  }

  keepDraft(): Patch {
    const patch = toPatch(this.draft);
    for (const [table, edited] of this.draft) for (const [id, row] of edited) record(this.kept, table, id, row);
    this.dropDraft();
    return patch;
  }

  dropDraft(): void {
    for (const table of this.draft.keys()) this.workingRowsCache.delete(table);
    this.draft = new Map();
  }

  keptPatch(): Patch {
    return toPatch(this.kept);
  }

  private peek(table: TableName, id: string): Row | null | undefined {
    for (const edits of [this.draft, this.kept]) {
      const row = edits.get(table)?.get(id);
      if (row !== undefined) return row;
    }
    return this.shelf.find(table, id);
  }

  private edited<T extends TableName>(table: T, rows: Row[]): RowOf[T][] {
    const byId = new Map<string, Row | null>(rows.map((row) => [row.id, row]));
    for (const edits of [this.kept, this.draft]) for (const [id, row] of edits.get(table) ?? []) byId.set(id, row);
    return [...byId.values()].filter((row) => row !== null) as RowOf[T][];
  }
}
