export const LEVELS = [
  { id: 'acorn', points: 0 },
  { id: 'sprout', points: 50 },
  { id: 'sapling', points: 150 },
  { id: 'oak', points: 350 },
  { id: 'champion', points: 700 },
] as const;

export type Level = (typeof LEVELS)[number];
export type LevelId = Level['id'];

export function levelOf(points: number): Level {
  return LEVELS.reduce((reached, level) => (level.points <= points ? level : reached));
}

export function nextLevelOf(points: number): Level | undefined {
  return LEVELS.find((level) => level.points > points);
}
