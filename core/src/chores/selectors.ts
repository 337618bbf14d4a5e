import type { Day } from '../calendar/days';
import type { Child, Chore, ChoreCompletion } from '../model/rows';
import { oldestFirst, type FamilyState } from '../model/state';
import { periodOf, statusOf, type ChoreStatus } from './periods';

type ChoreTables = Pick<FamilyState, 'chores' | 'choreCompletions'>;

export interface ChoreOfDay {
  chore: Chore;
  period: string;
  status: ChoreStatus;
}

/** All of a child's open chores, and how each stands on that day. */
export function choresOn({ chores, choreCompletions }: ChoreTables, child: Child, day: Day): ChoreOfDay[] {
  const pending = new Set(Object.values(choreCompletions).map(({ choreId, period }) => `${choreId}/${period}`));
  return Object.values(chores)
    .filter((chore) => chore.childId === child.id)
    .sort(oldestFirst)
    .map((chore) => {
      const period = periodOf(chore, day);
      return { chore, period, status: statusOf(chore, child, day, pending.has(`${chore.id}/${period}`)) };
    });
}

/** The marks that wait for a parent, the oldest first. */
export function approvalQueue({ chores, choreCompletions }: ChoreTables): { mark: ChoreCompletion; chore: Chore }[] {
  return Object.values(choreCompletions)
    .sort((a, b) => (a.markedAt + a.id < b.markedAt + b.id ? -1 : 1))
    .map((mark) => ({ mark, chore: chores[mark.choreId] }));
}
