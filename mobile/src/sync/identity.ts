import { TABLE_NAMES, type FamilyState, type Row } from '@paintjar/core';
import { dequal } from 'dequal/lite';

type Table = Readonly<Record<string, Row>>;

function reuseTable(before: Table, after: Table): Table {
  if (dequal(before, after)) return before;
  return Object.fromEntries(Object.entries(after).map(([id, row]) => [id, dequal(before[id], row) ? before[id] : row]));
}

/** Gives `after` in the objects of `before` wherever they are equal, so that screens draw only what changed. */
export function reuseState(before: FamilyState, after: FamilyState): FamilyState {
  const tables = TABLE_NAMES.map((name) => [name, reuseTable(before[name], after[name])] as const);
  return tables.every(([name, table]) => table === before[name]) ? before : (Object.fromEntries(tables) as FamilyState);
}

export function reuseRows<T extends Row>(before: T[], after: T[]): T[] {
  if (dequal(before, after)) return before;
  const byId = new Map(before.map((row) => [row.id, row]));
  return after.map((row) => {
    const known = byId.get(row.id);
    return known && dequal(known, row) ? known : row;
  });
}
