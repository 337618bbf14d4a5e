import { fieldOf, TABLE_NAMES, TABLES, type Row, type TableName } from '@paintjar/core';

export const HISTORY_TABLES = TABLE_NAMES.filter((table) => TABLES[table].historyOrder);

/** The sort keys from `low` up to, but without, `high`. */
export interface KeyRange {
  low: string;
  high: string;
}

/** A space sorts before every character of an id or a date, and a tilde after. */
function joined(values: readonly unknown[]): string {
  return values.map((value) => `${String(value).padStart(typeof value === 'number' ? 4 : 0, '0')} `).join('');
}

export function sortKey(table: TableName, row: Row): string {
  return joined((TABLES[table].historyOrder ?? []).map((field) => fieldOf(row, field)));
}

/** `from` is the least value of the field that follows those in `within`. */
export function keyRange(within: readonly string[] = [], from = ''): KeyRange {
  return { low: joined(within) + from, high: `${joined(within)}~` };
}

export function isInRange({ low, high }: KeyRange, key: string): boolean {
  return key >= low && key < high;
}

/** Oldest first. Of two rows with one key, the later in the list stays. */
export function inHistoryOrder(table: TableName, rows: readonly Row[]): Row[] {
  const byKey = new Map(rows.map((row) => [sortKey(table, row), row]));
  return [...byKey].sort((a, b) => (a[0] < b[0] ? -1 : 1)).map(([, row]) => row);
}

/** The position of the chunk in which a key belongs: the last that starts at or before it, or else the first. */
export function chunkFor(chunks: readonly { firstKey: string }[], key: string): number {
  let found = 0;
  let after = chunks.length;
  while (after - found > 1) {
    const middle = (found + after) >> 1;
    if (chunks[middle].firstKey <= key) found = middle;
    else after = middle;
  }
  return found;
}
