import type { Child } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { KidChores } from '../../src/components/features/kidMode/KidChores';
import { KidJars } from '../../src/components/features/kidMode/KidJars';
import { KidPaintings } from '../../src/components/features/kidMode/KidPaintings';
import { KidScreen } from '../../src/components/features/kidMode/KidScreen';
import { LessonGrid } from '../../src/components/features/lessons/LessonGrid';
import { suggestLessons, useCompletedLessonIds } from '../../src/components/features/lessons/useLessons';
import { Columns } from '../../src/components/layout';
import { Avatar, Button, SectionHeader } from '../../src/components/ui';
import type { LessonId } from '../../src/content/lessons';
import { useBackHandler } from '../../src/hooks/useBackHandler';
import { useToday } from '../../src/hooks/useToday';
import { useTranslation } from '../../src/i18n';
import { selectChild } from '../../src/stores/kidModeStore';

const COLLAPSED_LESSON_COUNT = 2;

interface KidHomeScreenProps {
  child: Child;
  onOpenLesson: (lessonId: LessonId) => void;
}

export function KidHomeScreen({ child, onOpenLesson }: KidHomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const lessons = suggestLessons(child, useToday(), useCompletedLessonIds());
  const [isExpanded, setIsExpanded] = useState(false);
  const { width, height } = useWindowDimensions();
  const isPortrait = height > width;
  useBackHandler(() => selectChild(null));

  const profileButton = (
    <Pressable
      role="button"
      aria-label={t('kidMode.switchProfile')}
      onPress={() => selectChild(null)}
      className="ml-1 p-1.5 active:opacity-70"
    >
      <Avatar name={child.name} colour={child.colour} size={44} />
    </Pressable>
  );
  return (
    <KidScreen child={child} title={t('kidMode.greeting', { name: child.name })} leading={profileButton}>
      {isPortrait && <KidPaintings child={child} />}
      <Columns>
        <>
          {!isPortrait && <KidPaintings child={child} />}
          <KidJars childId={child.id} />
        </>
        <>
          <SectionHeader title={t('kidMode.chores.title')} />
          <KidChores child={child} />
          <SectionHeader title={t('kidMode.lessons')} />
          <LessonGrid lessons={isExpanded ? lessons : lessons.slice(0, COLLAPSED_LESSON_COUNT)} onOpen={onOpenLesson} />
          {!isExpanded && (
            <Button
              variant="secondary"
              icon="book-outline"
              label={t('kidMode.moreLessons')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </>
      </Columns>
    </KidScreen>
  );
}
