/** A date in the family's time zone, as `yyyy-MM-dd`. */
export type Day = string;
/** A moment, in the form of `toISOString()`, so that text order is time order. */
export type Instant = string;

const DAY_MS = 86_400_000;

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function weekOf(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

export function weekdayAfter(day: Day, weekday: number): Day {
  return addDays(day, (weekday - weekdayOf(day) + 7) % 7 || 7);
}

export function everyWeek(first: Day, until: Day): Day[] {
  const count = Math.max(0, Math.floor(daysBetween(first, until) / 7) + 1);
  return Array.from({ length: count }, (_, week) => addDays(first, week * 7));
}
