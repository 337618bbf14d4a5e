import { HEIGHT, TAU, type Point } from '../geometry';
import type { Stage } from '../stage';
import type { Effect } from './effect';
import { scatter } from './scatter';

function snowflake(stage: Stage, x: number, y: number): void {
  const size = stage.random(0.7, 1.3);
  for (let arm = 0; arm < 6; arm++) {
    stage.at(x, y, { size, turn: (arm * TAU) / 6 + x }, () => {
      stage.line('M0 0 L0 -17', 3, 'foam', { lit: true });
      stage.line('M-5 -14 L0 -9 5 -14', 2.2, 'foam', { lit: true });
    });
  }
}

const snow: Effect = {
  afterShape(stage, { kind, contour }, { scene }) {
    if (kind !== 'ground' || !contour || scene.setting === 'indoors') return;
    const top = contour.map(([x, y]): Point => [x, y - 4]);
    const drips = contour.map(([x, y]): Point => [
      x,
      y + 14 + Math.abs(Math.sin(x / 19)) * (15 + 9 * Math.sin(x / 47)),
    ]);
    stage.fill([...top, ...drips.reverse()], 'foam');
  },
  onTop(stage, surroundings) {
    for (const [x, y] of scatter(stage, surroundings, { count: 14, floor: 600, gap: 70 })) snowflake(stage, x, y);
    for (const [x, y] of scatter(stage, surroundings, { count: 170, floor: HEIGHT - 40, gap: 28 })) {
      stage.dot(x, y, stage.random(2.5, 6.5), 'foam', { lit: true, fine: true });
    }
  },
};

export const WEATHERS = { clear: {}, snow } satisfies Record<string, Effect>;

export type Weather = keyof typeof WEATHERS;
