export type ChoreRoutes = {
  Chores: undefined;
};

export const choreScreens = {};
