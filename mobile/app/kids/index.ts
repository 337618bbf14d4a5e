export type KidRoutes = {
  Kids: undefined;
  ChildDetail: { childId: string };
  InterestStudio: { childId: string };
};

export const kidScreens = {};
