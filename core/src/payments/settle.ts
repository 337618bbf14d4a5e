import { addDays } from '../calendar/days';
import { momentOn } from '../calendar/zones';
import type { Books } from '../changes/books';
import type { RuleContext } from '../changes/rule';
import { payEarnings } from '../jars/earnings';
import { jarOf, postEntry } from '../jars/entries';
import { deriveId } from '../model/ids';
import type { Child } from '../model/rows';
import type { RowOf } from '../model/tables';
import { weeklyInterest } from './interest';
import { dueAllowance, dueInterest } from './schedule';

export function scheduleOf<T extends 'allowances' | 'interestSettings'>(
  books: Books,
  table: T,
  childId: string,
): RowOf[T] | undefined {
  return books.working(table).find((schedule) => schedule.childId === childId);
}

/** Pays what is due to one child, date by date. Ids come from the date, so every phone makes the same rows. */
export function settle({ books, at, family, today }: RuleContext, child: Child, withInterest: boolean): void {
  const childId = child.id;
  const allowance = scheduleOf(books, 'allowances', childId);
  const setting = withInterest ? scheduleOf(books, 'interestSettings', childId) : undefined;
  const allowanceDays = dueAllowance(child, allowance, today).paid;
  const interestDays = dueInterest(setting, today).paid;

  for (const day of [...new Set([...allowanceDays, ...interestDays])].sort()) {
    const moment = momentOn(day, family.timeZone, at);
    if (setting && interestDays.includes(day)) {
      const minor = weeklyInterest(jarOf(books, childId, 'save').balanceMinor, setting.weeklyRateBp, family.currency);
      const head = { id: deriveId(childId, `interest/${day}`), childId, at: moment };
      if (minor > 0) postEntry(books, head, (entry) => entry.credit('save', minor, 'interest', minor));
      books.update('interestSettings', setting, { lastAppliedOn: day });
    }
    if (allowance && allowanceDays.includes(day)) {
      // A millisecond later, so that the history lists it after the same day's interest.
      const afterInterest = new Date(Date.parse(moment) + 1).toISOString();
      const head = { id: deriveId(childId, `allowance/${day}`), childId, at: afterInterest };
      payEarnings(books, head, allowance.amountMinor, 'allowance');
      books.update('allowances', allowance, { lastPaidOn: day, nextDueOn: addDays(day, 7) });
    }
  }
}
