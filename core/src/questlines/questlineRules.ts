import { z } from 'zod';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule, type RuleContext } from '../changes/rule';
import { childById } from '../family/children';
import { postEntry } from '../jars/entries';
import { deriveId } from '../model/ids';
import { LIMITS } from '../model/limits';
import type { Deposit, Questline } from '../model/rows';
import { chooseStyle, repaint } from '../paintings/repaint';
import { childMoneyIn, isReached, MILESTONES } from './progress';
import { milestoneRow, questlineById, updateStanding } from './standing';

const details = z.strictObject({
  title: fields.title,
  targetMinor: fields.amount,
  targetDate: fields.day.nullish(),
  styleId: fields.styleId,
  sceneId: fields.sceneId,
  matchPercent: fields.percent.optional(),
  childId: fields.id.nullish(),
});
const named = z.strictObject({ questlineId: fields.id });

function refundChildren({ books, id, at }: RuleContext, questline: Questline, deposits: readonly Deposit[]): void {
  let stillOwedMinor = questline.owedMinor;
  for (const [childId, amountMinor] of [...childMoneyIn(deposits)].sort()) {
    const own = deposits.filter((deposit) => deposit.childId === childId);
    const owedMinor = Math.min(
      stillOwedMinor,
      own.reduce((sum, deposit) => sum + deposit.owedMinor, 0),
    );
    stillOwedMinor -= owedMinor;
    const origin = { note: questline.title, questlineId: questline.id, isReversal: true };
    postEntry(books, { id: deriveId(id, childId), childId, at, ...origin }, (entry) =>
      entry.credit('save', amountMinor, 'questline', owedMinor),
    );
  }
}

export const questlineRules = {
  'questline.create': rule(details.extend({ seed: z.uint32() }), ({ books, id, at, family }, data) => {
    const { title, targetMinor, targetDate = null, styleId, sceneId, seed, matchPercent = 0, childId = null } = data;
    if (books.working('questlines').length >= LIMITS.activeQuestlines) refuse('tooManyQuestlines');
    if (childId) childById(books, childId);
    chooseStyle(books, styleId, at);

    const paintingId = deriveId(id, 'painting');
    books.add('questlines', {
      id,
      familyId: family.id,
      childId,
      title,
      targetMinor,
      savedMinor: 0,
      owedMinor: 0,
      promisedMinor: 0,
      targetDate,
      status: 'active',
      styleId,
      paintingId,
      matchPercent,
      bestMilestone: 0,
      awardId: null,
      createdAt: at,
      completedAt: null,
    });
    const look = { sceneId, seed, styleId };
    books.put('paintings', { id: paintingId, questlineId: id, ...look, imageRemotePath: null, generatedAt: at });
    for (const percent of MILESTONES) books.put('milestones', milestoneRow(id, percent, null));
  }),

  'questline.edit': rule(details.partial().extend(named.shape), (context, data) => {
    const { questlineId, styleId, sceneId, ...edit } = data;
    const questline = questlineById(context.books, questlineId);
    if (edit.childId) childById(context.books, edit.childId);
    updateStanding(context, styleId || sceneId ? repaint(context, questline, { styleId, sceneId }) : questline, edit);
  }),

  'questline.archive': rule(named, ({ books }, { questlineId }) => {
    books.update('questlines', questlineById(books, questlineId), { status: 'archived' });
  }),

  'questline.restore': rule(named, (context, { questlineId }) => {
    const questline = questlineById(context.books, questlineId);
    if (questline.status === 'archived') updateStanding(context, questline, { status: 'active' });
  }),

  'questline.delete': rule(named.extend({ refund: z.boolean() }), (context, { questlineId, refund }) => {
    const { books } = context;
    const questline = books.findUnlessDeleted('questlines', questlineId, 'questlineNotFound');
    if (!questline) return;
    const deposits = books.where('deposits', 'questlineId', questlineId);
    // The goal may have been completed or reopened elsewhere since the parent read the confirmation.
    if (childMoneyIn(deposits).size > 0 && refund === isReached(questline)) refuse('refundChanged');

    if (refund) refundChildren(context, questline, deposits);
    for (const deposit of deposits) books.remove('deposits', deposit.id);
    for (const percent of MILESTONES) books.remove('milestones', milestoneRow(questlineId, percent, null).id);
    books.remove('paintings', questline.paintingId);
    books.remove('questlines', questlineId);
  }),
};
