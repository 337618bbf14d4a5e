import { ageOf, POINTS, type Child, type Day } from '@paintjar/core';
import { useMemo } from 'react';
import { ageBandFor, LESSONS, type AgeBand, type Lesson, type LessonId } from '../../../content/lessons';
import { useTables } from '../../../hooks/useTables';
import { i18n } from '../../../i18n';
import { services } from '../../../services/appServices';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { toast } from '../../ui';

export function useCompletedLessonIds(): ReadonlySet<string> {
  const { lessonProgress } = useTables('lessonProgress');
  return useMemo(() => new Set(Object.values(lessonProgress).map(({ lessonId }) => lessonId)), [lessonProgress]);
}

export function getAgeBand(child: Child, today: Day): AgeBand | null {
  const age = ageOf(child, today);
  return age === null ? null : ageBandFor(age);
}

/** Returns the lessons of the age band of `child` (all if `birthYear` is null), incomplete ones first. */
export function suggestLessons(child: Child, today: Day, completedIds: ReadonlySet<string>): Lesson[] {
  const band = getAgeBand(child, today);
  const matching = LESSONS.filter(({ ages }) => band === null || ages === band);
  return [...matching.filter(({ id }) => !completedIds.has(id)), ...matching.filter(({ id }) => completedIds.has(id))];
}

export async function completeLesson(lessonId: LessonId): Promise<boolean> {
  const result = await submitOrWarn({ kind: 'lesson.complete', data: { lessonId } });
  if (!result.ok) return false;
  const didScore = !!result.patch.rows.scoreEvents?.length;
  services().device.haptics.success();
  toast({
    message: i18n.t(didScore ? 'lessons.scored' : 'lessons.repeated', { points: POINTS.lesson }),
    tone: 'success',
  });
  return true;
}
