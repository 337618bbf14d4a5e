import { addDays, type Day, type Instant } from './days';

const QUARTER_HOUR_MS = 900_000;
const formats = new Map<string, Intl.DateTimeFormat>();

// Another device can sync a renamed zone to an Android phone whose tz database has only the former name.
const FORMER_ZONE_NAMES = new Map([
  ['america/nuuk', 'America/Godthab'],
  ['europe/kyiv', 'Europe/Kiev'],
  ['pacific/kanton', 'Pacific/Enderbury'],
]);

// Time-zone libraries read offsets through parts of Intl that Hermes lacks; plain formatting is there on every engine.
function formatFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: FORMER_ZONE_NAMES.get(key) ?? timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formats.set(key, format);
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatFor(name);
    return true;
  } catch {
    return false;
  }
}

export function dayOf(moment: Instant | number, timeZone: string): Day {
  const [month, day, year] = formatFor(timeZone).format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}

/** Searches for the day's first quarter hour, which also holds where a clock change skips midnight. */
export function startOfDay(day: Day, timeZone: string): Instant {
  const utcMidnight = Date.parse(day) / QUARTER_HOUR_MS;
  let before = utcMidnight - 64;
  let inside = utcMidnight + 64;
  while (inside - before > 1) {
    const middle = (before + inside) / 2;
    if (dayOf(middle * QUARTER_HOUR_MS, timeZone) < day) before = middle;
    else inside = middle;
  }
  return new Date(inside * QUARTER_HOUR_MS).toISOString();
}

export function nextMidnight(moment: Instant, timeZone: string): Instant {
  return startOfDay(addDays(dayOf(moment, timeZone), 1), timeZone);
}

/** Midday keeps its date if the family moves a few zones over; nothing is dated later than `latest`. */
export function momentOn(day: Day, timeZone: string, latest: Instant): Instant {
  const midday = new Date(Date.parse(startOfDay(day, timeZone)) + 48 * QUARTER_HOUR_MS).toISOString();
  return midday < latest ? midday : latest;
}
