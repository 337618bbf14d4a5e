import { TAU, star } from '../../geometry';
import { flower, leaf } from '../../scenes/props';
import { drawMirrored } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure, definePattern } from '../definition';
import { LIT } from './face';

function drawAutumnLeaf(stage: Stage, role: string): void {
  stage.at(0, 0, { turn: stage.random(0, TAU) }, () => {
    stage.fill('M0 -36 L10 -16 28 -24 24 -4 36 2 14 20 0 16 -14 20 -36 2 -24 -4 -28 -24 -10 -16 Z', role, WHOLE);
    stage.line('M0 -18 L0 34', [1.5, 3.5], 'wood-1');
  });
}

function drawFlower(stage: Stage, role: string): void {
  stage.line('M0 0 Q-6 36 0 70', 6, 'leaf');
  for (const side of [-1, 1]) leaf(stage, 0, 68, 40, side * 0.9, 'leaf');
  flower(stage, 0, 0, 34, role);
}

function drawSunflower(stage: Stage, role: string): void {
  stage.line('M0 0 Q-8 60 0 116', 8, 'leaf');
  for (const side of [-1, 1]) leaf(stage, -2, 104, 52, side, 'leaf');
  for (let index = 0; index < 12; index++) {
    stage.at(0, 0, { turn: (index * TAU) / 12 }, () => leaf(stage, 0, -12, 40, 0, role));
  }
  stage.dot(0, 0, 23, 'wood', WHOLE);
}

function drawToadstool(stage: Stage, role: string): void {
  stage.fill('M-12 -40 L12 -40 18 0 Q0 6 -18 0 Z', 'cream');
  const cap = stage.fill('M-46 -34 C-44 -90 44 -90 46 -34 Q0 -24 -46 -34 Z', role, WHOLE);
  for (const [x, y] of [
    [-24, -46],
    [0, -63],
    [23, -45],
  ])
    stage.dot(x, y, 8, 'white', { within: cap });
}

function drawPalm(stage: Stage, role: string): void {
  const trunk = stage.line('M-22 0 Q-24 -90 0 -160', [26, 15], 'tan');
  for (const y of [-24, -54, -84, -114]) stage.line(`M-40 ${y} L10 ${y + 8}`, 3, 'wood', { within: trunk });
  stage.at(0, -162, {}, () => {
    drawMirrored(stage, () => {
      stage.fill('M0 0 C40 -14 76 14 76 58 C56 30 30 16 0 0 Z', `${role}-1`);
      stage.fill('M0 0 C30 -50 88 -38 106 4 C70 -12 36 -8 0 0 Z', role);
      stage.fill('M0 0 C-4 -48 30 -76 66 -62 C40 -46 20 -26 0 0 Z', `${role}+1`);
    });
    for (const x of [-11, 11]) stage.dot(x, 10, 12, 'wood');
  });
}

function drawPine(stage: Stage, role: string): void {
  stage.rect(-12, -32, 24, 32, 'wood');
  [76, 60, 42].forEach((halfWidth, index) => {
    const y = -30 - index * 50;
    stage.fill(
      `M${-halfWidth} ${y} Q-22 ${y - 40} 0 ${y - 84} Q22 ${y - 40} ${halfWidth} ${y} Q0 ${y + 16} ${-halfWidth} ${y} Z`,
      `${role}+${index * 0.6}`,
      WHOLE,
    );
  });
}

function drawChristmasTree(stage: Stage, role: string): void {
  drawPine(stage, role);
  [
    [-42, -40],
    [0, -36],
    [42, -42],
    [18, -62],
    [-26, -90],
    [26, -92],
    [-2, -106],
    [-14, -138],
    [10, -158],
  ].forEach(([x, y], index) => {
    stage.dot(x, y, 8.5, ['hero', 'gold', 'white'][index % 3], LIT);
  });
  stage.fill(star(0, -214, 26, 5, 0.5), 'gold', LIT);
  stage.glow(0, -214, 70, 0.4);
}

function drawCactus(stage: Stage, role: string): void {
  stage.line('M0 -52 C-44 -48 -46 -64 -46 -100', 26, `${role}-0.5`);
  stage.line('M0 -74 C44 -70 46 -86 46 -120', 26, `${role}-0.5`);
  stage.fill('M-21 0 L-21 -136 C-21 -168 21 -168 21 -136 L21 0 Z', role, WHOLE);
  for (const [x, y] of [
    [-8, -24],
    [8, -52],
    [-8, -82],
    [7, -116],
    [-46, -84],
    [46, -104],
  ]) {
    stage.line(`M${x - 5} ${y - 8} L${x} ${y} ${x + 5} ${y - 8}`, 2.5, 'cream');
  }
  flower(stage, 8, -160, 16, 'pink-1');
}

function drawSeaweed(stage: Stage, role: string): void {
  stage.line('M-8 0 C-44 -26 -10 -50 -36 -92', [9, 17, 4], `${role}-1`);
  stage.line('M8 0 C44 -24 12 -52 38 -80', [9, 17, 4], `${role}+1`);
  stage.line('M0 0 C-22 -40 22 -60 2 -96 Q-8 -116 6 -136', [10, 19, 4], role);
}

export const PLANT_MOTIFS = {
  leaves: definePattern('anywhere', drawAutumnLeaf, ['fur', 'hero-1', 'gold-1'], { size: 58, count: 20 }),
  blossom: definePattern('anywhere', (stage, role) => flower(stage, 0, 0, 26, role), ['pink', 'pink+2', 'pink-1'], {
    size: 46,
    count: 26,
  }),
  flowers: definePattern('ground', drawFlower, ['pink-1', 'gold', 'hero', 'plum', 'white'], { size: 90, count: 14 }),
  sunflowers: definePattern('ground', drawSunflower, ['gold'], { size: 135, count: 7 }),
  toadstools: definePattern('ground', drawToadstool, ['hero'], { size: 82, count: 7 }),
  palms: definePattern('ground', drawPalm, ['leaf'], { size: 225, count: 3 }),
  pines: definePattern('ground', drawPine, ['leaf-1', 'leaf'], { size: 170, count: 6 }),
  cactus: definePattern('ground', drawCactus, ['leaf+1'], { size: 145, count: 4 }),
  seaweed: definePattern('ground', drawSeaweed, ['leaf-2', 'pink-1.5', 'fur+1'], { size: 120, count: 9 }),
  christmasTree: defineFigure('ground', drawChristmasTree, ['leaf-1']),
};
