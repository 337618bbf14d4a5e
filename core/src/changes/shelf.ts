import type { FamilyState, Patch } from '../model/state';
import { TABLE_NAMES, TABLES, type Row, type TableName } from '../model/tables';

/** Rows outside the working set that a rule has asked for. */
export interface RowQuery {
  table: TableName;
  /** Absent for the whole table. */
  where?: { field: 'id' | 'childId' | 'questlineId'; value: string };
  /** Leading values of the table's history order, so that a phone opens few chunks. */
  within?: readonly string[];
}

/** Answers with the matching rows, and with any asked-for id that it knows was deleted. */
export type RowLoader = (queries: readonly RowQuery[]) => Promise<Patch>;

export class NotLoaded extends Error {
  constructor(readonly queries: readonly RowQuery[]) {
    super('A rule needs rows that are not loaded');
  }
}

function keyOf({ table, where }: RowQuery): string {
  return where ? `${table}/${where.field}/${where.value}` : table;
}

/** The rows as they stood before a batch: the state, and whatever has been loaded beside it. */
export class Shelf {
  private readonly answered = new Set<string>();
  private readonly loaded = new Map<TableName, Map<string, Row>>();
  private readonly deleted = new Set<string>();

  constructor(private readonly state: FamilyState) {}

  find(table: TableName, id: string): Row | undefined {
    return this.state[table][id] ?? this.loaded.get(table)?.get(id);
  }

  stateRows(table: TableName): Row[] {
    return Object.values<Row>(this.state[table]);
  }

  knownRows(table: TableName): Row[] {
    return [...this.stateRows(table), ...(this.loaded.get(table)?.values() ?? [])];
  }

  wasDeleted(table: TableName, id: string): boolean {
    return this.deleted.has(`${table}/${id}`);
  }

  /** Stops the rule until these queries have been answered. */
  need(queries: readonly RowQuery[]): void {
    const open = queries.filter(
      (query) =>
        !this.answered.has(keyOf(query)) && (TABLES[query.table].working !== 'all' || query.where?.field === 'id'),
    );
    if (open.length > 0) throw new NotLoaded(open);
  }

  async load(queries: readonly RowQuery[], loader: RowLoader): Promise<void> {
    const distinct = new Map(queries.map((query) => [keyOf(query), query]));
    const { rows, deleted } = await loader([...distinct.values()]);
    for (const key of distinct.keys()) this.answered.add(key);
    for (const table of TABLE_NAMES) {
      const loaded = this.loaded.get(table) ?? new Map<string, Row>();
      for (const row of rows[table] ?? []) if (!this.state[table][row.id]) loaded.set(row.id, row);
      for (const id of deleted[table] ?? []) this.deleted.add(`${table}/${id}`);
      this.loaded.set(table, loaded);
    }
  }
}
