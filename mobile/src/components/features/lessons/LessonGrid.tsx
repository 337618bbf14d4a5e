import type { ReactElement } from 'react';
import type { Lesson, LessonId } from '../../../content/lessons';
import { Grid } from '../../layout';
import { LessonCard } from './LessonCard';
import { useCompletedLessonIds } from './useLessons';

interface LessonGridProps {
  lessons: Lesson[];
  columnCount?: 2 | 3;
  onOpen: (lessonId: LessonId) => void;
}

export function LessonGrid({ lessons, columnCount, onOpen }: LessonGridProps): ReactElement {
  const completedIds = useCompletedLessonIds();
  return (
    <Grid columnCount={columnCount}>
      {lessons.map((lesson) => (
        <LessonCard
          key={lesson.id}
          lesson={lesson}
          isDone={completedIds.has(lesson.id)}
          onPress={() => onOpen(lesson.id)}
        />
      ))}
    </Grid>
  );
}
