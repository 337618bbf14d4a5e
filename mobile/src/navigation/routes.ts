import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChoreRoutes } from '../../app/chores';
import type { KidRoutes } from '../../app/kids';
import type { LessonRoutes } from '../../app/lessons';
import type { ProRoutes } from '../../app/pro';
import type { QuestlineRoutes } from '../../app/questlines';
import type { ScoreRoutes } from '../../app/score';
import type { SettingsRoutes } from '../../app/settings';
import type { StudioRoutes } from '../../app/studio';

export type ParentRoutes = QuestlineRoutes &
  KidRoutes &
  ChoreRoutes &
  LessonRoutes &
  ScoreRoutes &
  StudioRoutes &
  SettingsRoutes &
  ProRoutes;

export type RouteProps<Name extends keyof ParentRoutes> = NativeStackScreenProps<ParentRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how React Navigation learns an app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ParentRoutes {}
  }
}

/** The drawer's items, with their icons. */
export const SECTIONS = {
  Home: 'home',
  Questlines: 'images',
  Kids: 'people',
  Chores: 'checkmark-circle',
  Lessons: 'book',
  Score: 'ribbon',
  PaintStudio: 'color-palette',
  Settings: 'settings',
} as const;

export type Section = keyof typeof SECTIONS;

export function isSection(routeName: string): routeName is Section {
  return routeName in SECTIONS;
}

/** True if the drawer opened `route`. A section that another screen pushed has `params`. */
export function isDrawerRoute(route: { name: string; params?: object }): boolean {
  return isSection(route.name) && !route.params;
}
