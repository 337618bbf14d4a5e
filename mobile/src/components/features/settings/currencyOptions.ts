import { CURRENCIES, isCurrency } from '@paintjar/core';
import { rawTimeZones } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';
import { deviceCurrency } from '../../../i18n';
import { listOptions, type SearchOption } from './searchOptions';

const currencyByCountry: Partial<Record<string, string>> = countryToCurrency;

// Hermes has no Intl.DisplayNames, so country names come from the time zone database.
function groupCountriesByCurrency(): Map<string, Set<string>> {
  const countries = new Map<string, Set<string>>();
  for (const { countryCode, countryName } of rawTimeZones) {
    const code = currencyByCountry[countryCode];
    if (code && isCurrency(code)) countries.set(code, (countries.get(code) ?? new Set<string>()).add(countryName));
  }
  return countries;
}

export function getCurrencyName(code: string): string {
  return CURRENCIES.find((currency) => currency.code === code)?.name.trim() ?? code;
}

/** Lists only currencies that a country uses, which excludes the funds, metals and test codes of ISO 4217. */
export function listCurrencyOptions(selectedCode: string): SearchOption[] {
  const countriesByCurrency = groupCountriesByCurrency();
  const pinnedCodes = [selectedCode, deviceCurrency()].filter(isCurrency);
  return listOptions(pinnedCodes, [...countriesByCurrency.keys()], (code) => {
    const countries = [...(countriesByCurrency.get(code) ?? [])];
    const detail = countries.length === 1 ? `${code} · ${countries[0]}` : code;
    return { value: code, title: getCurrencyName(code), detail, keywords: countries };
  });
}
