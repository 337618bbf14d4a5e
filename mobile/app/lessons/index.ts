import type { LessonId } from '../../src/content/lessons';
import { LessonScreen } from './LessonScreen';
import { LessonsScreen } from './LessonsScreen';

export type LessonRoutes = {
  Lessons: undefined;
  Lesson: { lessonId: LessonId };
};

export const lessonScreens = { Lessons: LessonsScreen, Lesson: LessonScreen };
