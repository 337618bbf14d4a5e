import { ChildDetailScreen } from './ChildDetailScreen';
import { InterestStudioScreen } from './InterestStudioScreen';
import { KidsScreen } from './KidsScreen';

export type KidRoutes = {
  Kids: undefined;
  ChildDetail: { childId: string };
  InterestStudio: { childId: string };
};

export const kidScreens = { Kids: KidsScreen, ChildDetail: ChildDetailScreen, InterestStudio: InterestStudioScreen };
