import { weekdayOf, weekOf, type Day } from '../calendar/days';
import { isPaused } from '../family/children';
import type { Child, Chore } from '../model/rows';

export const ONCE = 'once';

export function periodOf({ repeat }: Pick<Chore, 'repeat'>, day: Day): string {
  if (repeat === 'none') return ONCE;
  return repeat === 'weekly' ? weekOf(day) : day;
}

/** `once` counts as older than every date, so that a one-off chore made to repeat goes on from there. */
export function isLaterPeriod(period: string, than: string | null): boolean {
  if (than === null) return true;
  return period !== ONCE && (than === ONCE || period > than);
}

export function fallsOn({ repeat, weekdays }: Chore, day: Day): boolean {
  return repeat !== 'daily' || weekdays.length === 0 || weekdays.includes(weekdayOf(day));
}

export type ChoreStatus = 'todo' | 'pending' | 'approved' | 'notToday' | 'paused';

/** True where a chore became weekly after a daily mark later than Monday in the week of `day`. */
function hasDailyMarkInWeek({ repeat, latestPeriod }: Chore, day: Day): boolean {
  if (repeat !== 'weekly' || latestPeriod === null || latestPeriod === ONCE) return false;
  return latestPeriod > weekOf(day) && weekOf(latestPeriod) === weekOf(day);
}

export function statusOf(chore: Chore, child: Child, day: Day, isPending: boolean): ChoreStatus {
  if (isPending) return 'pending';
  if (chore.latestState === 'approved' && chore.latestPeriod === periodOf(chore, day)) return 'approved';
  // The week shares its period with Monday's daily mark, which would swallow a new one.
  if (hasDailyMarkInWeek(chore, day)) return chore.latestState === 'approved' ? 'approved' : 'notToday';
  if (isPaused(child, day)) return 'paused';
  return fallsOn(chore, day) ? 'todo' : 'notToday';
}
