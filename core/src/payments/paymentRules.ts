import { z } from 'zod';
import { addDays, weekdayAfter } from '../calendar/days';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule, type RuleContext } from '../changes/rule';
import { childById } from '../family/children';
import type { Child } from '../model/rows';
import { firstDueOn } from './schedule';
import { scheduleOf, settle } from './settle';

/** `withInterest` says that the sending device has Pro. */
const forChild = z.strictObject({ childId: fields.id, withInterest: z.boolean().optional() });

/** What fell due under the old terms is paid under them, before they change. */
function settledChild(context: RuleContext, { childId, withInterest = false }: z.output<typeof forChild>): Child {
  const child = childById(context.books, childId);
  settle(context, child, withInterest);
  return child;
}

/** Moves the allowance past the dates that a holiday has covered, so that they stay unpaid when the holiday changes. */
function passPausedDates({ books, today }: RuleContext, childId: string): void {
  const allowance = scheduleOf(books, 'allowances', childId);
  if (!allowance || allowance.nextDueOn >= today) return;
  books.update('allowances', allowance, { nextDueOn: weekdayAfter(addDays(today, -1), allowance.weekday) });
}

export const paymentRules = {
  'payments.settle': rule(forChild.omit({ childId: true }), (context, { withInterest = false }) => {
    for (const child of context.books.working('children')) settle(context, child, withInterest);
  }),

  'allowance.set': rule(forChild.extend({ amountMinor: fields.amount, weekday: fields.weekday }), (context, data) => {
    const { books, id, today } = context;
    const { childId, amountMinor, weekday } = data;
    const child = settledChild(context, data);
    const allowance = scheduleOf(books, 'allowances', childId);
    const terms = { amountMinor, weekday, nextDueOn: firstDueOn(child, allowance, weekday, today) };
    if (allowance) books.update('allowances', allowance, terms);
    else books.add('allowances', { id, childId, lastPaidOn: null, ...terms });
  }),

  'allowance.stop': rule(forChild, (context, data) => {
    const { books } = context;
    const child = settledChild(context, data);
    const allowance = scheduleOf(books, 'allowances', child.id);
    if (!allowance) return;
    books.update('children', child, { lastAllowanceOn: allowance.lastPaidOn ?? undefined });
    books.remove('allowances', allowance.id);
  }),

  'interest.set': rule(forChild.extend({ weeklyRateBp: fields.rateBp }), (context, data) => {
    const { books, today } = context;
    const { childId, weeklyRateBp, withInterest = true } = data;
    settledChild(context, { childId, withInterest });
    const setting = scheduleOf(books, 'interestSettings', childId);
    if (!setting) {
      books.put('interestSettings', { id: childId, childId, weeklyRateBp, lastAppliedOn: today });
      return;
    }
    const startsAfresh = setting.weeklyRateBp === 0 && weeklyRateBp > 0 && today > setting.lastAppliedOn;
    books.update('interestSettings', setting, { weeklyRateBp, lastAppliedOn: startsAfresh ? today : undefined });
  }),

  'split.set': rule(
    forChild.extend({ spendPercent: fields.percent, sharePercent: fields.percent }),
    (context, data) => {
      const { spendPercent, sharePercent } = data;
      if (spendPercent + sharePercent > 100) refuse('splitOver100');
      context.books.update('children', settledChild(context, data), { spendPercent, sharePercent });
    },
  ),

  /** A holiday from chores and allowance. It starts today unless `from` is later, and lasts until it is ended. */
  'pause.set': rule(forChild.extend({ from: fields.day.nullish(), until: fields.day.nullish() }), (context, data) => {
    const { books, today } = context;
    const pausedFrom = data.from && data.from > today ? data.from : today;
    const pausedUntil = data.until ?? null;
    if (pausedUntil && pausedUntil < pausedFrom) refuse('pauseBackwards');
    const child = settledChild(context, data);
    passPausedDates(context, child.id);
    books.update('children', child, { pausedFrom, pausedUntil });
  }),

  'pause.end': rule(forChild, (context, data) => {
    const child = settledChild(context, data);
    passPausedDates(context, child.id);
    context.books.update('children', child, { pausedFrom: null, pausedUntil: null });
  }),
};
