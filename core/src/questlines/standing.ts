import type { Instant } from '../calendar/days';
import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import type { RuleContext } from '../changes/rule';
import { deriveId } from '../model/ids';
import type { Milestone, Questline } from '../model/rows';
import { award } from '../score/points';
import { isReached, MILESTONES, percentSaved } from './progress';

export function questlineById(books: Books, questlineId: string): Questline {
  return books.find('questlines', questlineId) ?? refuse('questlineNotFound');
}

export function milestoneRow(questlineId: string, percent: number, reachedAt: Instant | null): Milestone {
  return { id: deriveId(questlineId, `milestone/${percent}`), questlineId, percent, reachedAt };
}

export function goalAwardId(changeId: string): string {
  return deriveId(changeId, 'goal');
}

/** Edits a Questline together with all that follows from its totals: milestones, status and the award. */
export function updateStanding(context: RuleContext, before: Questline, edit: Partial<Questline>): void {
  const { books, id, at } = context;
  const questline = books.update('questlines', before, edit);
  const reached = isReached(questline);

  const percent = percentSaved(questline);
  const crossed = MILESTONES.filter((milestone) => milestone > questline.bestMilestone && milestone <= percent);
  for (const milestone of crossed) books.put('milestones', milestoneRow(questline.id, milestone, at));

  const awardId = reached && questline.awardId === null ? goalAwardId(id) : undefined;
  if (awardId) award(context, awardId, 'goal');

  const unarchivedStatus = reached ? 'completed' : 'active';
  books.update('questlines', questline, {
    awardId,
    bestMilestone: Math.max(questline.bestMilestone, ...crossed),
    completedAt: reached ? (questline.completedAt ?? at) : null,
    status: questline.status === 'archived' ? 'archived' : unarchivedStatus,
  });
}
