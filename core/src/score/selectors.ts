import { addDays, everyWeek, weekOf, type Day, type Instant } from '../calendar/days';
import { startOfDay } from '../calendar/zones';
import type { Score, ScoreEvent } from '../model/rows';
import type { FamilyState } from '../model/state';

const CHART_WEEKS = 12;

export interface ChartWeek {
  week: Day;
  from: Instant;
}

export function scoreOf({ scores }: Pick<FamilyState, 'scores'>): Score | undefined {
  return Object.values(scores)[0];
}

/** The last twelve weeks, oldest first. */
export function chartWeeks(today: Day, timeZone: string): ChartWeek[] {
  const first = addDays(weekOf(today), -7 * (CHART_WEEKS - 1));
  return everyWeek(first, today).map((week) => ({ week, from: startOfDay(week, timeZone) }));
}

export function pointsByWeek(weeks: readonly ChartWeek[], events: readonly ScoreEvent[]): number[] {
  const totals = weeks.map(() => 0);
  for (const { createdAt, points } of events) {
    const weeksBegun = weeks.filter(({ from }) => from <= createdAt).length;
    if (weeksBegun > 0) totals[weeksBegun - 1] += points;
  }
  return totals;
}
