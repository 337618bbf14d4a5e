import { currencyDecimals } from './currency';
import { toAsciiDigits } from './digits';

const formats = new Map<string, Intl.NumberFormat>();

function numberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, options);
  formats.set(key, format);
  return format;
}

export function formatAmount(
  minor: number,
  currency: string,
  locale: string,
  currencyDisplay: 'symbol' | 'narrowSymbol' = 'symbol',
): string {
  const decimals = currencyDecimals(currency);
  return numberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(minor / 10 ** decimals || 0);
}

export function separatorsOf(locale: string): { decimal: '.' | ','; group: string } {
  const marks = toAsciiDigits(numberFormat(locale, {}).format(1234567.5)).replace(/\d/g, '');
  return marks.endsWith(',') ? { decimal: ',', group: marks[0] } : { decimal: '.', group: ',' };
}

/** An amount with no symbol and no grouping, as a field or a spreadsheet holds it. */
export function amountText(minor: number, currency: string, locale: string): string {
  const decimals = currencyDecimals(currency);
  const digits = String(Math.abs(minor)).padStart(decimals + 1, '0');
  const cut = digits.length - decimals;
  const fraction = decimals ? separatorsOf(locale).decimal + digits.slice(cut) : '';
  return `${minor < 0 ? '-' : ''}${digits.slice(0, cut)}${fraction}`;
}
