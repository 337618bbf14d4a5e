import { ChoresScreen } from './ChoresScreen';

export type ChoreRoutes = {
  Chores: undefined;
};

export const choreScreens = { Chores: ChoresScreen };
