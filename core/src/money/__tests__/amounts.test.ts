import fc from 'fast-check';
import { amountText, formatAmount, readAmount, toAsciiDigits } from '../..';

describe('reading an amount', () => {
  it.each([
    ['19.99', 'USD', 'en-US', 1999],
    [' $19.99 ', 'USD', 'en-US', 1999],
    ['7,25', 'EUR', 'de-DE', 725],
    ['7.25', 'EUR', 'de-DE', 725],
    ['7,25', 'USD', 'en-US', 725],
    ['7.25', 'USD', 'en-US', 725],
    ['1.234,50', 'EUR', 'de-DE', 123450],
    ['1.234', 'EUR', 'de-DE', 123400],
    ['1,234', 'USD', 'en-US', 123400],
    ['1\u202f234,5 €', 'EUR', 'fr-FR', 123450],
    ["1'234.50", 'CHF', 'de-CH', 123450],
    ['1,23,456', 'INR', 'en-IN', 12345600],
    ['١٢٣٫٥٠', 'USD', 'en-US', 12350],
    ['١٢٣٫٥٠', 'USD', 'ar-EG', 12350],
    ['１２．５', 'USD', 'ja-JP', 1250],
    ['1.275', 'JOD', 'en-US', 1275],
    ['0,275', 'JOD', 'en-US', 275],
    ['500', 'JPY', 'en-US', 500],
    ['¥1,500', 'JPY', 'ja-JP', 1500],
    ['500.00', 'JPY', 'en-US', 500],
    ['.5', 'USD', 'en-US', 50],
    ['$.50', 'USD', 'en-US', 50],
    ['5.', 'USD', 'en-US', 500],
    ['1,234.', 'USD', 'en-US', 123400],
    ['5 usd', 'USD', 'en-US', 500],
    ['US$5', 'USD', 'en-US', 500],
    ['kr. 50', 'DKK', 'da-DK', 5000],
    ['1,000,000', 'USD', 'en-US', 100000000],
  ])('reads %j in %s, %s', (text, currency, locale, minor) => {
    expect(readAmount(text, currency, locale)).toEqual({ ok: true, minor });
  });

  it.each([
    ['', 'USD', 'amountRequired'],
    ['  ', 'USD', 'amountRequired'],
    ['.', 'USD', 'amountUnreadable'],
    ['0', 'USD', 'amountZero'],
    ['-2', 'USD', 'amountNegative'],
    ['1..2', 'USD', 'amountUnreadable'],
    ['..2', 'USD', 'amountUnreadable'],
    ['. 5', 'USD', 'amountUnreadable'],
    ['1 5', 'USD', 'amountUnreadable'],
    ['5k', 'USD', 'amountUnreadable'],
    ['50p', 'GBP', 'amountUnreadable'],
    ['1e3', 'USD', 'amountUnreadable'],
    ['5²', 'USD', 'amountUnreadable'],
    ['1.005', 'USD', 'amountTooPrecise'],
    ['1.000', 'USD', 'amountTooPrecise'],
    ['500.5', 'JPY', 'amountNotWhole'],
    ['1,275', 'JOD', 'amountAmbiguous'],
    ['1.275.', 'JOD', 'amountUnreadable'],
    ['1.275,', 'JOD', 'amountAmbiguous'],
    ['5.500.5', 'USD', 'amountUnreadable'],
    ['1,234,56', 'USD', 'amountUnreadable'],
    ['€5', 'USD', 'amountOtherCurrency'],
    ['1000000.01', 'USD', 'amountTooLarge'],
  ])('refuses %j in %s as %s', (text, currency, problem) => {
    expect(readAmount(text, currency, 'en-US')).toEqual({ ok: false, problem });
  });

  it('takes an empty jar as 0 when counting', () => {
    expect(readAmount('0', 'USD', 'en-US', { allowZero: true })).toEqual({ ok: true, minor: 0 });
  });

  const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'JOD', 'INR', 'DKK', 'CHF', 'BRL');
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'ja-JP', 'pt-BR');

  it('reads back whatever the app shows', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000 }), currencies, locales, (minor, currency, locale) => {
        for (const text of [amountText(minor, currency, locale), formatAmount(minor, currency, locale)]) {
          expect([text, readAmount(text, currency, locale)]).toEqual([text, { ok: true, minor }]);
        }
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('reads every amount up to the entry limit exactly, with either decimal mark', () => {
    const parts = [fc.integer({ min: 1, max: 999_999 }), fc.nat(99), fc.constantFrom('.', ',')] as const;
    fc.assert(
      fc.property(...parts, locales, (major, cents, decimalMark, locale) => {
        const text = `${major}${decimalMark}${String(cents).padStart(2, '0')}`;
        expect(readAmount(text, 'USD', locale)).toEqual({ ok: true, minor: major * 100 + cents });
      }),
      { seed: 3, numRuns: 2000 },
    );
  });

  it('never reads a different amount because of a trailing mark', () => {
    const numbers = fc.stringMatching(/^\d{1,3}([.,]\d{1,3}){0,2}$/);
    fc.assert(
      fc.property(numbers, fc.constantFrom('.', ',', '٫'), currencies, locales, (text, mark, currency, locale) => {
        const withMark = readAmount(text + mark, currency, locale);
        fc.pre(withMark.ok);
        expect(withMark).toEqual(readAmount(text, currency, locale));
      }),
      { seed: 4, numRuns: 2000 },
    );
  });

  it('refuses a text of a million characters', () => {
    expect(readAmount('1,'.repeat(500_000), 'USD', 'en-US')).toEqual({ ok: false, problem: 'amountUnreadable' });
  });

  it('answers any text with whole minor units or a cause', () => {
    const keys = fc.string({ unit: fc.constantFrom(..."0123456789.,٫ '$-") });
    fc.assert(
      fc.property(fc.oneof(keys, fc.string({ unit: 'binary', maxLength: 300 })), currencies, locales, (...typed) => {
        const reading = readAmount(...typed);
        expect(reading.ok ? Number.isSafeInteger(reading.minor) && reading.minor > 0 : !!reading.problem).toBe(true);
      }),
      { seed: 2, numRuns: 5000 },
    );
  });
});

it('shows each currency with its own decimals', () => {
  expect(formatAmount(1275, 'JOD', 'en-US')).toContain('1.275');
  expect(formatAmount(500, 'JPY', 'en-US')).toBe('¥500');
  expect(amountText(-5, 'EUR', 'de-DE')).toBe('-0,05');
});

it('turns the digits of any script into ours', () => {
  expect(toAsciiDigits('١٢ ۳۴ ५६ ７８ 𝟗0')).toBe('12 34 56 78 90');
});
