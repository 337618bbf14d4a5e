import { amountText, currencyDecimals, formatAmount, readAmount, type AmountReading } from '@paintjar/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { deviceLocale } from '../i18n';
import { useFamily } from './useFamily';

export interface Money {
  currency: string;
  decimals: number;
  format: (minor: number) => string;
  /** As a field holds it. */
  text: (minor: number) => string;
  read: (text: string, options?: { allowZero?: boolean }) => AmountReading;
  /** A form field that is typed as text and comes out as minor units. */
  field: (options?: { allowZero?: boolean }) => z.ZodType<number, string>;
}

function moneyIn(currency: string, locale: string): Money {
  const read: Money['read'] = (text, options) => readAmount(text, currency, locale, options);
  return {
    currency,
    decimals: currencyDecimals(currency),
    format: (minor) => formatAmount(minor, currency, locale),
    text: (minor) => amountText(minor, currency, locale),
    read,
    field: (options) =>
      z.string().transform((text, context) => {
        const reading = read(text, options);
        if (reading.ok) return reading.minor;
        context.addIssue(reading.problem);
        return z.NEVER;
      }),
  };
}

/** Shows and reads amounts in the family's currency and the phone's locale. */
export function useMoney(): Money {
  const { currency } = useFamily();
  return useMemo(() => moneyIn(currency, deviceLocale()), [currency]);
}
