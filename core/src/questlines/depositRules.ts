import { z } from 'zod';
import { weekOf } from '../calendar/days';
import { momentOn } from '../calendar/zones';
import { owedAfterTaking, owing } from '../cash/owing';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule, type RuleContext } from '../changes/rule';
import { postEntry } from '../jars/entries';
import { firstStepOf } from '../jars/reversal';
import { deriveId } from '../model/ids';
import type { Deposit, Questline } from '../model/rows';
import { award, revoke } from '../score/points';
import { countDeposit, uncountDeposit } from '../score/streak';
import { matchMinor, wouldReopen } from './progress';
import { goalAwardId, questlineById, updateStanding } from './standing';

function takeFromSaveJar({ books, id, at }: RuleContext, questline: Questline, childId: string, minor: number): number {
  const origin = { note: questline.title, questlineId: questline.id, depositId: id };
  return postEntry(books, { id: deriveId(id, 'jar'), childId, at, ...origin }, (entry) =>
    entry.debit('save', minor, 'questline'),
  );
}

function returnToSaveJar({ books, at }: RuleContext, deposit: Deposit, childId: string, owedMinor: number): void {
  const taken = firstStepOf(books, childId, deriveId(deposit.id, 'jar'));
  books.update('jarTransactions', taken, { isUndone: true });
  const origin = { note: taken.note, questlineId: deposit.questlineId, depositId: deposit.id, isReversal: true };
  postEntry(books, { id: deriveId(taken.id, 'undo'), childId, at, ...origin }, (entry) =>
    entry.credit('save', deposit.amountMinor, 'questline', owedMinor),
  );
}

function takeBackPoints({ books }: RuleContext, { id, streakWeek, earnedStreak }: Deposit): void {
  if (streakWeek === null) return;
  revoke(books, deriveId(id, 'points'), 'deposit');
  if (earnedStreak) revoke(books, deriveId(id, 'streak'), 'streak');
  uncountDeposit(books, streakWeek);
}

export const depositRules = {
  'deposit.log': rule(
    z.strictObject({
      questlineId: fields.id,
      amountMinor: fields.amount,
      childId: fields.id.nullish(),
      withMatch: z.boolean().nullish(),
      note: fields.note.nullish(),
      savedOn: fields.day.nullish(),
    }),
    (context, { questlineId, amountMinor, childId = null, withMatch, note, savedOn }) => {
      const { books, id, at, family, today } = context;
      const questline = questlineById(books, questlineId);
      if (savedOn && savedOn > today) refuse('dateInFuture');

      const owedMinor = childId ? takeFromSaveJar(context, questline, childId, amountMinor) : 0;
      const boostMinor = withMatch ? matchMinor(amountMinor, questline.matchPercent) : 0;
      const streakWeek = weekOf(today);
      const deposit: Deposit = {
        id,
        questlineId,
        amountMinor,
        owedMinor,
        source: childId ? 'childSave' : 'family',
        childId,
        isMatch: false,
        partnerId: boostMinor > 0 ? deriveId(id, 'match') : null,
        note: note || null,
        streakWeek,
        earnedStreak: countDeposit(books, streakWeek),
        createdAt: savedOn && savedOn < today ? momentOn(savedOn, family.timeZone, at) : at,
      };
      books.add('deposits', deposit);
      if (deposit.partnerId) {
        books.put('deposits', {
          ...deposit,
          id: deposit.partnerId,
          amountMinor: boostMinor,
          owedMinor: boostMinor,
          source: 'family',
          childId: null,
          isMatch: true,
          partnerId: id,
          note: null,
          streakWeek: null,
          earnedStreak: false,
        });
      }

      award(context, deriveId(id, 'points'), 'deposit');
      if (deposit.earnedStreak) award(context, deriveId(id, 'streak'), 'streak');
      updateStanding(context, questline, {
        savedMinor: questline.savedMinor + amountMinor + boostMinor,
        ...owing(questline, questline.owedMinor + owedMinor + boostMinor),
      });
    },
  ),

  /** `questlineId` only tells a phone where to look. */
  'deposit.delete': rule(
    z.strictObject({ depositId: fields.id, mayReopen: z.boolean().optional(), questlineId: fields.id.optional() }),
    (context, { depositId, mayReopen, questlineId }) => {
      const { books } = context;
      const deposit = books.findUnlessDeleted(
        'deposits',
        depositId,
        'depositNotFound',
        questlineId ? [questlineId] : [],
      );
      if (!deposit) return;
      const questline = questlineById(books, deposit.questlineId);
      const partner = deposit.partnerId ? books.find('deposits', deposit.partnerId, [questline.id]) : undefined;
      const boostMinor = partner?.isMatch ? partner.amountMinor : 0;
      const reopens = wouldReopen(questline, deposit.amountMinor + boostMinor);
      if (reopens && !mayReopen) refuse('wouldReopen');

      books.remove('deposits', depositId);
      if (partner?.isMatch) books.remove('deposits', partner.id);
      else if (partner) books.update('deposits', partner, { partnerId: null });

      const savedMinor = questline.savedMinor - deposit.amountMinor - boostMinor;
      const owedMinor = owedAfterTaking(questline, savedMinor, deposit.owedMinor + boostMinor);
      if (deposit.childId) {
        returnToSaveJar(context, deposit, deposit.childId, Math.max(0, questline.owedMinor - owedMinor - boostMinor));
      }

      takeBackPoints(context, deposit);
      const losesAward = reopens && questline.awardId === goalAwardId(depositId);
      if (losesAward) revoke(books, goalAwardId(depositId), 'goal');
      updateStanding(context, questline, { savedMinor, owedMinor, awardId: losesAward ? null : undefined });
    },
  ),
};
