import { LIMITS } from '../model/limits';
import { currencyDecimals, majorToMinor } from './currency';
import { toAsciiDigits } from './digits';
import { formatAmount, separatorsOf } from './formatAmount';

export type AmountProblem =
  | 'amountRequired'
  | 'amountUnreadable'
  | 'amountNegative'
  | 'amountZero'
  | 'amountTooLarge'
  | 'amountTooPrecise'
  | 'amountNotWhole'
  | 'amountAmbiguous'
  | 'amountOtherCurrency';

export type AmountReading = { ok: true; minor: number } | { ok: false; problem: AmountProblem };

const LONGEST_TEXT = 64;
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function tidy(text: string): string {
  return toAsciiDigits(text)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[．。]/g, '.')
    .replace(/[，،]/g, ',')
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

function bareSymbol(text: string): string {
  return tidy(text)
    .replace(/[\d.,٫ ]/g, '')
    .normalize('NFKC')
    .toLowerCase();
}

function namesCurrency(affix: string, currency: string, locale: string): boolean {
  const typed = bareSymbol(affix);
  if (!typed || typed === currency.toLowerCase()) return true;
  return (['symbol', 'narrowSymbol'] as const)
    .map((display) => bareSymbol(formatAmount(0, currency, locale, display)))
    .some((symbol) =>
      [symbol, symbol.replace(/[a-z]/g, ''), currency.slice(0, 2).toLowerCase() + symbol].includes(typed),
    );
}

/** Where the fraction starts, or -1. `1,234` alone could be either, so the locale settles it or nothing does. */
function findDecimalMark(number: string, decimals: number, locale: string): number | 'ambiguous' {
  if (number.includes('٫')) return number.lastIndexOf('٫');
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (at < 0 || !GROUPED.test(number)) return at;
  if (number.indexOf(number[at]) < at) return -1;

  const { decimal, group } = separatorsOf(locale);
  if (number[at] === decimal) return at;
  return number[at] === group && decimals < 3 ? -1 : 'ambiguous';
}

function toMinor(text: string, currency: string, locale: string): number | AmountProblem {
  if (text.trim().length > LONGEST_TEXT) return 'amountUnreadable';
  const typed = tidy(text);
  if (!typed) return 'amountRequired';

  // A stop that follows letters belongs to the symbol, as in "kr.50"; after a sign such as "$" it starts a fraction.
  const parts = /^(\D*\p{L}\.? ?|\D*?)([.,٫]*\d(?:[\d.,٫ ]*[\d.,٫])?)(\D*)$/u.exec(typed);
  if (!parts) return 'amountUnreadable';
  const [, before, number, after] = parts;
  if (/[-−–(]/.test(before)) return 'amountNegative';
  const stranger = [before, after].find((affix) => !namesCurrency(affix, currency, locale));
  if (stranger) return /\p{Sc}/u.test(stranger) ? 'amountOtherCurrency' : 'amountUnreadable';
  if (/(^|\P{L})[.,٫] $/u.test(before)) return 'amountUnreadable';

  const decimals = currencyDecimals(currency);
  const mark = findDecimalMark(number, decimals, locale);
  if (mark === 'ambiguous') return 'amountAmbiguous';
  const whole = mark < 0 ? number : number.slice(0, mark);
  const fraction = mark < 0 ? '' : number.slice(mark + 1);
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) return 'amountUnreadable';
  // An extra mark must not turn a fraction into a group: `1.275.` is not 1275.
  if (mark >= 0 && whole.includes(number[mark])) return 'amountUnreadable';
  if (!fraction && findDecimalMark(whole, decimals, locale) !== -1) return 'amountAmbiguous';

  const surplus = fraction.slice(decimals);
  const mayBeThousands = GROUPED.test(number);
  if (/[1-9]/.test(surplus) || (surplus && mayBeThousands)) return decimals ? 'amountTooPrecise' : 'amountNotWhole';
  return Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

export function exceedsEntryLimit(minor: number, currency: string): boolean {
  return minor > majorToMinor(LIMITS.entryMajor, currency);
}

/** Reads an amount as people type it into minor units, without passing through a fraction. */
export function readAmount(
  text: string,
  currency: string,
  locale: string,
  { allowZero = false }: { allowZero?: boolean } = {},
): AmountReading {
  const minor = toMinor(text, currency, locale);
  if (typeof minor === 'string') return { ok: false, problem: minor };
  if (minor === 0 && !allowZero) return { ok: false, problem: 'amountZero' };
  if (exceedsEntryLimit(minor, currency)) return { ok: false, problem: 'amountTooLarge' };
  return { ok: true, minor };
}
