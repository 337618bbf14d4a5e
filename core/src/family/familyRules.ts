import { z } from 'zod';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule } from '../changes/rule';
import { rescaleAmounts } from './rescale';

const details = z.strictObject({
  name: fields.name,
  currency: fields.currency,
  timeZone: fields.timeZone,
  pinHash: fields.pinHash,
});

export const familyRules = {
  'family.create': rule(details, ({ books, id, at, userId }, data) => {
    if (books.working('families').length > 0) refuse('familyExists');
    books.put('families', { id, ownerUserId: userId, ...data, pinResetAt: null, createdAt: at });
    books.put('scores', { id, points: 0, firstWeek: null, weeklyDeposits: [] });
  }),

  'family.edit': rule(
    details.extend({ isPinReset: z.boolean() }).partial(),
    ({ books, at, family }, { isPinReset, ...edit }) => {
      if (edit.currency) rescaleAmounts(books, family.currency, edit.currency);
      books.update('families', family, { ...edit, pinResetAt: isPinReset && edit.pinHash ? at : undefined });
    },
  ),
};
