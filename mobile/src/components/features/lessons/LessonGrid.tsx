import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Lesson, LessonId } from '../../../content/lessons';
import { cn } from '../../ui';
import { LessonCard } from './LessonCard';
import { useCompletedLessonIds } from './useLessons';

interface LessonGridProps {
  lessons: Lesson[];
  columns?: 2 | 3;
  onOpen: (lessonId: LessonId) => void;
}

export function LessonGrid({ lessons, columns = 2, onOpen }: LessonGridProps): ReactElement {
  const completedIds = useCompletedLessonIds();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {lessons.map((lesson) => (
        <View key={lesson.id} className={cn('p-1.5', columns === 2 ? 'w-1/2' : 'w-1/3')}>
          <LessonCard lesson={lesson} isDone={completedIds.has(lesson.id)} onPress={() => onOpen(lesson.id)} />
        </View>
      ))}
    </View>
  );
}
