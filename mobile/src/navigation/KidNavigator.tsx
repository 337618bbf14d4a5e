import { childrenOf } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { KidHomeScreen } from '../../app/kidMode/KidHomeScreen';
import { KidLessonScreen } from '../../app/kidMode/KidLessonScreen';
import { ProfilePickerScreen } from '../../app/kidMode/ProfilePickerScreen';
import type { LessonId } from '../content/lessons';
import { useTables } from '../hooks/useTables';
import { useKidMode } from '../stores/kidModeStore';

/** Replaces `ParentNavigator` and registers no routes, so neither the back button nor a link reaches a parent screen. */
export function KidNavigator(): ReactElement {
  const children = childrenOf(useTables('children'));
  const childId = useKidMode((state) => state.childId);
  const [lessonId, setLessonId] = useState<LessonId | null>(null);
  const child = children.find(({ id }) => id === childId);

  if (!child) return <ProfilePickerScreen profiles={children} />;
  if (lessonId) return <KidLessonScreen child={child} lessonId={lessonId} onClose={() => setLessonId(null)} />;
  return <KidHomeScreen child={child} onOpenLesson={setLessonId} />;
}
