import { ScoreScreen } from './ScoreScreen';

export type ScoreRoutes = {
  Score: undefined;
};

export const scoreScreens = { Score: ScoreScreen };
