import { TAU, arc, type Point } from '../../geometry';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure, definePattern } from '../definition';
import { LIT } from './face';

function drawLollipop(stage: Stage, role: string): void {
  const spiral = Array.from({ length: 60 }, (_, index): Point => [
    Math.cos(index / 4.4) * index * 0.46,
    Math.sin(index / 4.4) * index * 0.46,
  ]);
  stage.line('M0 20 L0 78', 7, 'white');
  const disc = stage.dot(0, 0, 31, role, WHOLE);
  stage.line(spiral, 5.5, 'white', { within: disc, bare: true });
}

function drawWrappedSweet(stage: Stage, role: string): void {
  for (const side of [-1, 1]) stage.fill(`M0 0 L${side * 54} -22 Q${side * 45} 0 ${side * 54} 22 Z`, role);
  const sweet = stage.oval(0, 0, 30, 23, 'white', WHOLE);
  for (const x of [-18, 0, 18]) stage.line(`M${x - 8} 26 L${x + 8} -26`, 9, role, { within: sweet, bare: true });
}

function drawSweet(stage: Stage, role: string): void {
  stage.random.pick([drawLollipop, drawWrappedSweet])(stage, role);
}

function drawIceCream(stage: Stage, role: string): void {
  const cone = stage.fill('M-26 0 L26 0 0 72 Z', 'tan+1', WHOLE);
  for (const y of [0, 18, 36]) {
    for (const side of [-1, 1]) stage.line(`M${side * 28} ${y} L${-side * 28} ${y + 32}`, 2, 'wood', { within: cone });
  }
  stage.fill('M-30 -10 C-38 -62 38 -62 30 -10 C44 6 22 14 14 5 C8 18 -8 18 -14 5 C-22 14 -44 6 -30 -10 Z', role, WHOLE);
  stage.dot(2, -54, 9, 'hero');
}

function drawDoughnut(stage: Stage, role: string): void {
  stage.dot(0, 0, 42, 'tan+1', WHOLE);
  stage.dot(0, -2, 35, role, WHOLE);
  stage.dot(0, 0, 15, 'tan+1');
  stage.dot(0, 0, 10, 'wood-1');
  for (let index = 0; index < 9; index++) {
    const sprinkleRole = ['white', 'gold', 'teal'][index % 3];
    stage.at(0, -2, { turn: (index * TAU) / 9 }, () => stage.line('M-3 -22 L3 -28', 4, sprinkleRole));
  }
}

function drawStrawberry(stage: Stage, role: string): void {
  stage.fill('M0 40 C-46 10 -42 -36 0 -28 C42 -36 46 10 0 40 Z', role, WHOLE);
  stage.fill('M-26 -30 L-8 -34 0 -48 8 -34 26 -30 12 -24 12 -14 0 -22 -12 -14 -12 -24 Z', 'leaf');
  for (const [x, y] of [
    [-20, -6],
    [0, -6],
    [20, -6],
    [-10, 9],
    [10, 9],
    [0, 24],
  ])
    stage.oval(x, y, 2.2, 3.4, 'lamp');
}

function drawWatermelon(stage: Stage, role: string): void {
  stage.fill(arc(0, 0, 52, 52, 0, Math.PI), 'leaf', WHOLE);
  stage.fill(arc(0, 0, 44, 44, 0, Math.PI), 'white', { ...WHOLE, bare: true });
  stage.fill(arc(0, 0, 40, 40, 0, Math.PI), `${role}+1`, { ...WHOLE, bare: true });
  for (const [x, y] of [
    [-24, 11],
    [-10, 24],
    [0, 10],
    [10, 24],
    [24, 11],
  ])
    stage.oval(x, y, 2.4, 4, 'ink');
}

function drawApple(stage: Stage, role: string): void {
  stage.line('M0 -20 L3 -44', 5, 'wood');
  stage.fill('M0 -24 C-52 -46 -46 46 0 32 C46 46 52 -46 0 -24 Z', role, WHOLE);
  stage.fill('M4 -34 Q14 -54 32 -46 Q22 -28 4 -34 Z', 'leaf');
  stage.line('M-24 0 Q-25 -12 -16 -16', [2, 6, 2], 'white', { bare: true });
}

function drawPizza(stage: Stage, role: string): void {
  const slice = stage.fill('M-40 -34 Q0 -52 40 -34 L0 54 Z', role, WHOLE);
  for (const [x, y] of [
    [-14, -18],
    [16, -12],
    [-1, 14],
  ])
    stage.dot(x, y, 10, 'hero', { within: slice });
  stage.line('M-40 -36 Q0 -54 40 -36', 15, 'tan');
}

function drawCake(stage: Stage, role: string): void {
  stage.oval(0, -4, 104, 12, 'ice');
  for (const [y, scale] of [
    [-8, 1],
    [-70, 0.72],
  ]) {
    stage.at(0, y, { size: scale }, () => {
      const tier = stage.fill('M-84 0 L-84 -52 Q-84 -64 -70 -64 L70 -64 Q84 -64 84 -52 L84 0 Z', role, WHOLE);
      stage.fill('M-86 -66 L86 -66 86 -46 Q64 -18 43 -46 Q21 -18 0 -46 Q-21 -18 -43 -46 Q-64 -18 -86 -46 Z', 'white', {
        within: tier,
      });
      for (const x of [-43, 0, 43]) stage.dot(x, -18, 6, 'hero');
    });
  }
  for (const x of [-34, 0, 34]) {
    stage.rect(x - 5, -152, 10, 37, 'teal');
    stage.fill(
      `M${x} -180 C${x + 16} -160 ${x + 6} -154 ${x} -154 C${x - 6} -154 ${x - 16} -160 ${x} -180 Z`,
      'gold',
      LIT,
    );
  }
}

export const FOOD_MOTIFS = {
  sweets: definePattern('anywhere', drawSweet, ['hero', 'teal', 'fur', 'plum', 'pink-2'], { size: 84, count: 13 }),
  iceCream: definePattern('anywhere', drawIceCream, ['pink', 'mint+1', 'white', 'wood'], { size: 100, count: 7 }),
  doughnuts: definePattern('anywhere', drawDoughnut, ['pink-1', 'wood', 'plum+1'], { size: 88, count: 8 }),
  strawberries: definePattern('anywhere', drawStrawberry, ['hero'], { size: 76, count: 8 }),
  watermelons: definePattern('anywhere', drawWatermelon, ['hero'], { size: 84, count: 6 }),
  apples: definePattern('anywhere', drawApple, ['hero', 'mint-1'], { size: 76, count: 7 }),
  pizza: definePattern('anywhere', drawPizza, ['gold+1'], { size: 100, count: 7 }),
  cake: defineFigure('ground', drawCake, ['pink', 'wood', 'plum+1'], 190),
};
