import { daysBetween, type Day } from '@paintjar/core';
import { deviceLocale, i18n } from './index';

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
} as const;
const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

const formats: Partial<Record<keyof typeof STYLES, Intl.DateTimeFormat>> = {};

export function formatDay(day: Day, style: keyof typeof STYLES = 'withYear'): string {
  formats[style] ??= new Intl.DateTimeFormat(deviceLocale(), { ...STYLES[style], timeZone: 'UTC' });
  return formats[style].format(new Date(day));
}

/** "Today", "Sat, 9 Jan", or with its year if that is not this one. */
export function friendlyDay(day: Day, today: Day): string {
  const near = NEAR_DAYS[daysBetween(today, day) + 1];
  if (near) return i18n.t(near);
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'withYear');
}
