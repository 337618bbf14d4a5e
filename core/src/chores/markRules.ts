import { z } from 'zod';
import { fields } from '../changes/fields';
import { refuse } from '../changes/refusal';
import { rule, type Rule, type RuleContext } from '../changes/rule';
import { childById, isPaused } from '../family/children';
import { payEarnings } from '../jars/earnings';
import { firstStepOf, reverseEntry } from '../jars/reversal';
import { deriveId } from '../model/ids';
import type { Chore, ChoreCompletion } from '../model/rows';
import { award } from '../score/points';
import { choreById, findMark, markId, putMark } from './marks';
import { fallsOn, ONCE, periodOf } from './periods';

const namedMark = z.strictObject({ choreId: fields.id, period: z.union([z.literal(ONCE), fields.day]) });

type Decision = (context: RuleContext, chore: Chore, mark: ChoreCompletion) => void;

function decisionRule(decide: Decision): Rule<typeof namedMark> {
  return rule(namedMark, (context, { choreId, period }) => {
    const chore = choreById(context.books, choreId);
    decide(context, chore, findMark(context.books, chore, period) ?? refuse('markNotFound'));
  });
}

function paymentId({ id, approvals }: ChoreCompletion): string {
  return deriveId(id, `pay/${approvals}`);
}

const approve: Decision = (context, chore, mark) => {
  const { books, at } = context;
  if (mark.state === 'rejected') refuse('alreadyRejected');
  if (mark.state === 'approved') return;

  const approved: ChoreCompletion = { ...mark, state: 'approved', approvals: mark.approvals + 1, decidedAt: at };
  putMark(books, chore, approved);
  const origin = { note: chore.title, choreId: chore.id, period: mark.period };
  payEarnings(books, { id: paymentId(approved), childId: mark.childId, at, ...origin }, mark.rewardMinor, 'chore');
  if (approved.approvals === 1) award(context, deriveId(mark.id, 'points'), 'chore');
};

const reject: Decision = ({ books, at }, chore, mark) => {
  if (mark.state === 'approved') refuse('alreadyApproved');
  if (mark.state === 'pending') putMark(books, chore, { ...mark, state: 'rejected', decidedAt: at });
};

const undoApproval: Decision = ({ books, at }, chore, mark) => {
  if (mark.state !== 'approved') return;
  reverseEntry(books, firstStepOf(books, mark.childId, paymentId(mark)), at);
  const waitsAgain = !chore.isRemoved;
  putMark(books, chore, { ...mark, state: waitsAgain ? 'pending' : 'rejected', decidedAt: waitsAgain ? null : at });
};

export const markRules = {
  /** With `approve`, a parent ticks and approves in one step. */
  'chore.mark': rule(
    z.strictObject({ choreId: fields.id, rewardMinor: fields.amount, approve: z.boolean().optional() }),
    (context, data) => {
      const { books, at, today } = context;
      const chore = choreById(books, data.choreId);
      if (chore.isRemoved) refuse('choreNotFound');
      const period = periodOf(chore, today);
      const earlier = findMark(books, chore, period);
      if (earlier && earlier.state !== 'rejected') {
        if (data.approve) approve(context, chore, earlier);
        return;
      }

      if (isPaused(childById(books, chore.childId), today)) refuse('chorePaused');
      if (!fallsOn(chore, today)) refuse('choreNotToday');
      const mark: ChoreCompletion = {
        id: markId(chore.id, period),
        choreId: chore.id,
        childId: chore.childId,
        period,
        state: 'pending',
        rewardMinor: data.rewardMinor,
        approvals: earlier?.approvals ?? 0,
        markedAt: at,
        decidedAt: null,
      };
      if (data.approve) approve(context, chore, mark);
      else putMark(books, chore, mark);
    },
  ),

  'chore.approve': decisionRule(approve),
  'chore.reject': decisionRule(reject),
  /** A child takes a mark back, which frees the period just as a rejection does. */
  'chore.unmark': decisionRule(reject),
  'chore.undo': decisionRule(undoApproval),
};
