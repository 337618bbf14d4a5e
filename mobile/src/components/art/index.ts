export { CHORE_ICONS, ChoreArt, type ChoreIcon } from './ChoreArt';
export { EmptyArt, type EmptySubject } from './EmptyArt';
export { JarArt } from './JarArt';
export { LessonArt } from './LessonArt';
export { LevelBadge } from './LevelBadge';
