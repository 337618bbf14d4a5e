import { isPaused, type Child, type Day } from '@paintjar/core';
import { i18n } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';

/** Returns null if `child` has no current or planned holiday. */
export function describeHoliday(child: Child, today: Day): string | null {
  const until = child.pausedUntil && formatDay(child.pausedUntil, 'short');
  if (isPaused(child, today)) {
    return until ? i18n.t('chores.holiday.currentUntil', { until }) : i18n.t('chores.holiday.current');
  }
  if (child.pausedFrom === null || child.pausedFrom < today) return null;
  const from = formatDay(child.pausedFrom, 'short');
  return until ? i18n.t('chores.holiday.plannedUntil', { from, until }) : i18n.t('chores.holiday.planned', { from });
}
