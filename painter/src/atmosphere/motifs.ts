import { HEIGHT, TAU, arc, star } from '../geometry';
import { eye, leaf } from '../scenes/props';
import type { Stage } from '../stage';
import type { Effect } from './effect';
import { scatter, type Spread } from './scatter';

const LIT = { lit: true };
const RAINBOW_BANDS = ['hero+1', 'fur+1', 'gold+1', 'mint', 'blue+2', 'plum'];

function sprinkled(spread: Spread, draw: (stage: Stage, x: number, y: number) => void): Effect {
  return {
    onTop: (stage, surroundings) => scatter(stage, surroundings, spread).forEach(([x, y]) => draw(stage, x, y)),
  };
}

function brightStar(stage: Stage, x: number, y: number): void {
  stage.fill(star(x, y, stage.random(10, 21), 5, 0.48, stage.random()), 'lamp', LIT);
  stage.glow(x, y, 46, 0.35);
}

function sparkle(stage: Stage, x: number, y: number): void {
  stage.fill(star(x, y, stage.random(8, 20), 4, 0.27), 'gold+0.5', LIT);
  stage.glow(x, y, 30, 0.35);
}

function fallingLeaf(stage: Stage, x: number, y: number): void {
  leaf(stage, x, y, stage.random(26, 42), stage.random(0, TAU), stage.random.pick(['leaf', 'gold', 'deep', 'fur']));
}

function sweet(stage: Stage, x: number, y: number): void {
  const role = stage.random.pick(['hero+1', 'teal+1', 'gold', 'plum']);
  stage.at(x, y, { size: stage.random(0.7, 1.05), turn: stage.random(-0.9, 0.9) }, () => {
    stage.fill('M0 0 L-38 -15 Q-32 0 -38 15 L38 -15 Q32 0 38 15 Z', role);
    const within = stage.oval(0, 0, 21, 16, 'white');
    for (const stripe of [-13, 0, 13]) stage.line(`M${stripe - 6} 18 L${stripe + 6} -18`, 6, role, { within });
  });
}

function fish(stage: Stage, x: number, y: number): void {
  const { random } = stage;
  const role = random.pick(['gold', 'fur', 'pink']);
  stage.at(x, y, { size: random(0.7, 1.15), turn: random(-0.25, 0.25), flip: random() < 0.3 }, () => {
    stage.fill('M-18 0 L-44 -17 Q-36 0 -44 17 Z', `${role}-1`);
    stage.fill('M-12 -12 Q-6 -32 14 -16 Z', `${role}-1`);
    const within = stage.fill('M-28 0 C-10 -26 24 -22 33 0 C24 22 -10 26 -28 0 Z', role);
    for (const stripe of [-10, 5]) stage.line(`M${stripe} -22 Q${stripe + 7} 0 ${stripe} 22`, 6, 'white', { within });
    eye(stage, 21, -4, 3.5);
  });
}

function bubble(stage: Stage, x: number, y: number): void {
  const size = 9 + 26 * stage.random() ** 2;
  const turn = stage.random(0, TAU);
  stage.dot(x, y, size, 'foam', { veil: 0.45, lit: true });
  ['pink', 'gold+1', 'foam', 'plum+1'].forEach((role, quarter) => {
    const from = turn + (quarter * TAU) / 4;
    stage.line(arc(x, y, size, size, from, from + 1.6), [2, 2 + size / 9, 2], role, LIT);
  });
  stage.line(arc(x, y, size * 0.62, size * 0.62, 3.5, 4.5), [2, size / 5, 2], 'white', LIT);
}

const rainbow: Effect = {
  afterSky(stage, { scene: { horizon } }) {
    RAINBOW_BANDS.forEach((role, band) => {
      stage.line(arc(600, horizon, 560 - band * 27, horizon - 90 - band * 27, 3, 6.4), 29, role, { bare: true });
    });
  },
};

export const MOTIFS = {
  rainbow,
  stars: sprinkled({ count: 20, floor: 400, gap: 85 }, brightStar),
  sparkles: sprinkled({ count: 44, floor: HEIGHT - 50, gap: 55 }, sparkle),
  leaves: sprinkled({ count: 30, floor: HEIGHT - 120, gap: 70 }, fallingLeaf),
  sweets: sprinkled({ count: 11, floor: 460, gap: 120 }, sweet),
  fish: sprinkled({ count: 12, floor: 700, gap: 105 }, fish),
  bubbles: sprinkled({ count: 36, floor: HEIGHT - 130, gap: 55 }, bubble),
} satisfies Record<string, Effect>;

export type Motif = keyof typeof MOTIFS;
