export type ScoreRoutes = {
  Score: undefined;
};

export const scoreScreens = {};
