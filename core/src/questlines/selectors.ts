import type { Milestone, PaintStyle, Questline, QuestlineStatus } from '../model/rows';
import { oldestFirst, type FamilyState } from '../model/state';

export function questlinesOf({ questlines }: Pick<FamilyState, 'questlines'>, status: QuestlineStatus): Questline[] {
  return Object.values(questlines)
    .filter((questline) => questline.status === status)
    .sort(oldestFirst);
}

export function milestonesOf({ milestones }: Pick<FamilyState, 'milestones'>, questlineId: string): Milestone[] {
  return Object.values(milestones)
    .filter((milestone) => milestone.questlineId === questlineId)
    .sort((a, b) => a.percent - b.percent);
}

/** The custom styles that the family has applied, the newest first. */
export function customStylesOf({ paintStyles }: Pick<FamilyState, 'paintStyles'>): PaintStyle[] {
  return Object.values(paintStyles)
    .filter((style) => style.appliedAt !== null)
    .sort(oldestFirst)
    .reverse();
}
