import { fields } from '@paintjar/core';
import { listCurrencyOptions } from '../currencyOptions';
import { searchOptions } from '../searchOptions';
import { listTimeZoneOptions } from '../timeZoneOptions';

test.each([
  [' gbp ', 'GBP'],
  ['euro', 'EUR'],
  ['Germany', 'EUR'],
  ['south korea', 'KRW'],
])('the currency query %j finds %s first', (query, expectedCode) => {
  expect(searchOptions(listCurrencyOptions('USD'), query)[0].value).toBe(expectedCode);
});

test.each([
  ['new york', 'America/New_York'],
  ['ZÜRICH', 'Europe/Zurich'],
  ['mumbai', 'Asia/Kolkata'],
  ['Europe/London', 'Europe/London'],
])('the time zone query %j finds %s first', (query, expectedTimeZone) => {
  expect(searchOptions(listTimeZoneOptions('UTC'), query)[0].value).toBe(expectedTimeZone);
});

test('the selected value is listed first', () => {
  expect(listCurrencyOptions('SEK')[0].value).toBe('SEK');
});

test('metals and test codes are not offered as currencies', () => {
  const codes = listCurrencyOptions('USD').map(({ value }) => value);
  expect(codes.filter((code) => ['XAU', 'XTS', 'XXX'].includes(code))).toEqual([]);
});

test('the rules accept every currency that is offered', () => {
  expect(listCurrencyOptions('USD').filter(({ value }) => !fields.currency.safeParse(value).success)).toEqual([]);
});
