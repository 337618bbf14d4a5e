import type { Chore } from '@paintjar/core';
import { i18n, weekdayName } from '../../../i18n';

const NAMED_SCHEDULES: Partial<Record<string, 'daily' | 'weekdays' | 'weekends'>> = {
  '1,2,3,4,5,6,7': 'daily',
  '1,2,3,4,5': 'weekdays',
  '6,7': 'weekends',
};

export function describeSchedule({ repeat, weekdays }: Pick<Chore, 'repeat' | 'weekdays'>): string {
  if (repeat !== 'daily' || weekdays.length === 0) return i18n.t(`chores.schedule.${repeat}`);
  const scheduleName = NAMED_SCHEDULES[weekdays.join(',')];
  if (scheduleName) return i18n.t(`chores.schedule.${scheduleName}`);
  return weekdays.map((weekday) => weekdayName(weekday, 'short')).join(', ');
}
