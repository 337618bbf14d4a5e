import { isMember, TABLE_NAMES, TABLES, type Row, type RowOf, type TableName } from './tables';

/** A family's current rows by table and id. Tables of pure history stay empty. */
export type FamilyState = { readonly [T in TableName]: Readonly<Record<string, RowOf[T]>> };

/** Rows to write and ids to delete. An id stands on one side only. */
export interface Patch {
  rows: { [T in TableName]?: RowOf[T][] };
  deleted: { [T in TableName]?: string[] };
}

export const EMPTY_STATE = Object.fromEntries(TABLE_NAMES.map((table) => [table, {}])) as FamilyState;

/** Tables that the patch leaves alone keep their identity, and so does the state if that is all of them. */
export function applyPatch(state: FamilyState, patch: Patch): FamilyState {
  let next = state;
  for (const table of TABLE_NAMES) {
    const { current } = TABLES[table];
    const written: Row[] = patch.rows[table] ?? [];
    const deleted = patch.deleted[table] ?? [];
    if (current === 'none' || written.length + deleted.length === 0) continue;

    const rows: Record<string, Row> = { ...state[table] };
    for (const row of written) {
      if (isMember(current, row)) rows[row.id] = row;
      else delete rows[row.id];
    }
    for (const id of deleted) delete rows[id];
    next = { ...next, [table]: rows };
  }
  return next;
}

export function isEmptyPatch({ rows, deleted }: Patch): boolean {
  return TABLE_NAMES.every((table) => !rows[table]?.length && !deleted[table]?.length);
}

export function oldestFirst(a: { createdAt: string; id: string }, b: { createdAt: string; id: string }): number {
  return a.createdAt + a.id < b.createdAt + b.id ? -1 : 1;
}
