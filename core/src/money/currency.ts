import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

export const CURRENCIES: readonly Currency[] = data.map(({ code, currency, digits }) => ({
  code,
  name: currency,
  decimals: digits,
}));

const DECIMALS = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code);
}

export function currencyDecimals(code: string): number {
  const decimals = DECIMALS.get(code);
  if (decimals === undefined) throw new RangeError(`${code} is not an ISO 4217 currency`);
  return decimals;
}

export function majorToMinor(wholeUnits: number, currency: string): number {
  return wholeUnits * 10 ** currencyDecimals(currency);
}

/** `amount × parts ÷ whole`, rounded down, exact even where the product passes 2^53. */
export function shareOf(amountMinor: number, parts: number, whole: number): number {
  return Number((BigInt(amountMinor) * BigInt(parts)) / BigInt(whole));
}

export function sumAmounts(rows: readonly { amountMinor: number }[]): number {
  return rows.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}
