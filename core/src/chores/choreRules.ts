import { z } from 'zod';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule } from '../changes/rule';
import { childById } from '../family/children';
import { LIMITS } from '../model/limits';
import { CHORE_REPEATS } from '../model/rows';
import { choreById, openOrClose, pendingMarksOf } from './marks';

const details = z.strictObject({
  title: fields.title,
  rewardMinor: fields.amount,
  repeat: z.enum(CHORE_REPEATS),
  weekdays: z
    .array(fields.weekday)
    .max(7)
    .transform((days) => [...new Set(days)].sort())
    .optional(),
  icon: fields.key.nullish(),
});

export const choreRules = {
  'chore.create': rule(details.extend({ childId: fields.id }), ({ books, id, at }, data) => {
    childById(books, data.childId);
    if (books.working('chores').length >= LIMITS.activeChores) refuse('tooManyChores');
    books.add('chores', {
      id,
      ...data,
      weekdays: data.weekdays ?? [],
      icon: data.icon ?? null,
      active: true,
      isRemoved: false,
      latestPeriod: null,
      latestState: null,
      createdAt: at,
    });
  }),

  'chore.edit': rule(details.partial().extend({ choreId: fields.id }), ({ books }, { choreId, ...edit }) => {
    const chore = choreById(books, choreId);
    if (chore.isRemoved) refuse('choreNotFound');
    openOrClose(books, books.update('chores', chore, edit));
  }),

  'chore.remove': rule(z.strictObject({ choreId: fields.id }), ({ books }, { choreId }) => {
    const chore = books.findUnlessDeleted('chores', choreId, 'choreNotFound', [choreId]);
    if (!chore) return;
    for (const mark of pendingMarksOf(books, choreId)) books.remove('choreCompletions', mark.id);
    books.update('chores', chore, { active: false, isRemoved: true });
  }),
};
