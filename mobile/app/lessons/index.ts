export type LessonRoutes = {
  Lessons: undefined;
};

export const lessonScreens = {};
