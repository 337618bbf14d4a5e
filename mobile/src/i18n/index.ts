// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws strings as text. Whatever builds HTML escapes them itself.
  interpolation: { escapeValue: false },
});

export { useTranslation } from 'react-i18next';
export { deviceCurrency, deviceLocale, deviceTimeZone } from './locale';

const weekdayKeys = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

/** Monday is 1. */
export function weekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
  return i18n.t(`common.weekdays.${length}.${weekdayKeys[weekday - 1]}`);
}
