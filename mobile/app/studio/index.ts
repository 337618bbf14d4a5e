export type StudioRoutes = {
  PaintStudio: { questlineId?: string } | undefined;
};

export const studioScreens = {};
