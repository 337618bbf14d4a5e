import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import type { Row } from '../model/tables';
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

/** True for an amount that is never shown or paid. A parent cannot edit it, so it must not block a currency change. */
function isInternalAmount(row: Row, field: string): boolean {
  return (
    field === 'promisedMinor' || ('isRemoved' in row && row.isRemoved) || ('state' in row && row.state === 'rejected')
  );
}

export function rescaleAmounts(books: Books, from: string, to: string): void {
  const lostDecimals = currencyDecimals(from) - currencyDecimals(to);
  if (lostDecimals === 0) return;

  function rescaleField(row: Row, field: string, minor: number): number {
    const exactMinor = sameFaceValue(minor, from, to);
    if (exactMinor !== null) return exactMinor;
    return isInternalAmount(row, field) ? Math.ceil(minor / 10 ** lostDecimals) : refuse('fractionWouldBeLost');
  }

  for (const table of TABLES_WITH_AMOUNTS) {
    for (const row of books.every(table)) {
      const amounts = Object.entries(row)
        .filter(([field]) => field.endsWith('Minor'))
        .map(([field, minor]) => [field, rescaleField(row, field, minor as number)] as const);
      books.update(table, row, Object.fromEntries(amounts));
    }
  }
}
