import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import { currencyDecimals } from '../money/currency';

const TABLES_WITH_AMOUNTS = [
  'jars',
  'allowances',
  'questlines',
  'chores',
  'deposits',
  'choreCompletions',
  'jarTransactions',
] as const;

/** The same face value in another currency's minor units, or null if that would lose a fraction. */
export function sameFaceValue(minor: number, from: string, to: string): number | null {
  const shift = currencyDecimals(to) - currencyDecimals(from);
  const factor = 10 ** Math.abs(shift);
  if (shift >= 0) return minor * factor;
  return minor % factor === 0 ? minor / factor : null;
}

export function rescaleAmounts(books: Books, from: string, to: string): void {
  if (currencyDecimals(from) === currencyDecimals(to)) return;
  for (const table of TABLES_WITH_AMOUNTS) {
    for (const row of books.every(table)) {
      const amounts = Object.entries(row)
        .filter(([field]) => field.endsWith('Minor'))
        .map(
          ([field, minor]) =>
            [field, sameFaceValue(minor as number, from, to) ?? refuse('fractionWouldBeLost')] as const,
        );
      books.update(table, row, Object.fromEntries(amounts));
    }
  }
}
