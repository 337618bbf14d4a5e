import { HomeScreen } from './HomeScreen';
import { QuestlineDetailScreen } from './QuestlineDetailScreen';
import { QuestlineFormScreen } from './QuestlineFormScreen';
import { QuestlinesScreen } from './QuestlinesScreen';

export type QuestlineRoutes = {
  Home: undefined;
  Questlines: undefined;
  QuestlineForm: { questlineId?: string } | undefined;
  QuestlineDetail: { questlineId: string };
};

export const questlineScreens = {
  Home: HomeScreen,
  Questlines: QuestlinesScreen,
  QuestlineForm: QuestlineFormScreen,
  QuestlineDetail: QuestlineDetailScreen,
};
