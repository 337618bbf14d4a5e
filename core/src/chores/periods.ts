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

export function statusOf(chore: Chore, child: Child, day: Day, isPending: boolean): ChoreStatus {
  if (isPending) return 'pending';
  if (chore.latestState === 'approved' && chore.latestPeriod === periodOf(chore, day)) return 'approved';
  if (isPaused(child, day)) return 'paused';
  return fallsOn(chore, day) ? 'todo' : 'notToday';
}
