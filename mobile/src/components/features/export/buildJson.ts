import { currencyDecimals, type Instant } from '@paintjar/core';
import type { FamilyRows } from './readAllRows';

/** Fields that end in `Minor` hold minor units, and `currencyDecimals` gives their scale. */
export function buildJson({ families, ...tables }: FamilyRows, exportedAt: Instant): string {
  const [{ pinHash, ...family }] = families;
  return JSON.stringify(
    { exportedAt, currencyDecimals: currencyDecimals(family.currency), family, ...tables },
    null,
    2,
  );
}
