import { HomeScreen } from './HomeScreen';

export type QuestlineRoutes = {
  Home: undefined;
  Questlines: undefined;
  QuestlineForm: { questlineId?: string } | undefined;
  QuestlineDetail: { questlineId: string };
};

export const questlineScreens = { Home: HomeScreen };
