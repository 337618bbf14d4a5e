import { PaintStudioScreen } from './PaintStudioScreen';

export type StudioRoutes = {
  PaintStudio: { questlineId?: string } | undefined;
};

export const studioScreens = { PaintStudio: PaintStudioScreen };
