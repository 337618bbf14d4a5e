import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const currencyByRegion: Partial<Record<string, string>> = countryToCurrency;

// Read once: every formatted amount asks for it, and the answer crosses to native code.
const [locale] = getLocales();

export function deviceLocale(): string {
  return locale.languageTag;
}

export function deviceCurrency(): string {
  return locale.currencyCode ?? currencyByRegion[locale.regionCode ?? ''] ?? 'USD';
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
