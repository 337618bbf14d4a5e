import type { RowOf, TableName } from '@paintjar/core';
import { useCallback, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { readHistory, useFamilyStore } from '../stores/familyStore';
import { reuseRows } from '../sync/identity';
import type { HistoryOptions } from '../sync/view';

const PAGE_ROWS = 50;
const NO_ROWS: never[] = [];

export interface UseHistoryOptions<T extends TableName> extends Omit<HistoryOptions<T>, 'limit'> {
  /** Reads every row at once instead of a page at a time. */
  all?: boolean;
}

interface Reading<Row> {
  rows: Row[];
  hasMore: boolean;
  error: Error | null;
}

export interface History<Row> extends Reading<Row> {
  /** True only until the list's first rows are read. */
  isLoading: boolean;
  loadMore: () => void;
  retry: () => void;
}

/**
 * A table's history, newest first, kept up with submits and pulls. A new `filter` function reads the list again, so
 * keep its identity where that is easy.
 */
export function useHistory<T extends TableName>(
  table: T,
  within: readonly string[] = [],
  { filter, from, all = false }: UseHistoryOptions<T> = {},
): History<RowOf[T]> {
  const prefix = JSON.stringify(within);
  const list = `${table}${prefix}`;
  const revision = useFamilyStore(({ phase, revisions }) => (phase === 'ready' ? (revisions[table] ?? 0) : null));
  const [reading, setReading] = useState<Reading<RowOf[T]> & { list: string }>();
  const [wanted, setWanted] = useState({ list, count: PAGE_ROWS });
  const [attempt, setAttempt] = useState(0);
  const pagedCount = wanted.list === list ? wanted.count : PAGE_ROWS;
  const count = all ? Infinity : pagedCount;

  useEffect(() => {
    if (revision === null) return;
    let isCurrent = true;
    function show(found: RowOf[T][] | null, error: Error | null): void {
      if (!isCurrent) return;
      setReading((before) => {
        const shown = before?.list === list ? before.rows : NO_ROWS;
        const rows = found ? reuseRows(shown, found.slice(0, count)) : shown;
        const hasMore = found !== null && found.length > count;
        const next = { list, rows, hasMore, error: error && (before?.error ?? error) };
        return shallow(before, next) ? before : next;
      });
    }
    // A cached read resolves in a microtask, so its rows would otherwise render before the screen's next frame.
    const frameId = requestAnimationFrame(() => {
      readHistory(table, JSON.parse(prefix) as string[], { filter, from, limit: count + 1 }).then(
        (found) => show(found, null),
        (error: Error) => show(null, error),
      );
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frameId);
    };
  }, [table, prefix, list, filter, from, count, revision, attempt]);

  const current = reading?.list === list ? reading : undefined;
  const { rows = NO_ROWS, hasMore = false, error = null } = current ?? {};
  const loadMore = useCallback(() => {
    if (hasMore) setWanted({ list, count: rows.length + PAGE_ROWS });
  }, [hasMore, list, rows.length]);
  const retry = useCallback(() => setAttempt((attempts) => attempts + 1), []);
  return { rows, isLoading: !current, error, hasMore, loadMore, retry };
}
