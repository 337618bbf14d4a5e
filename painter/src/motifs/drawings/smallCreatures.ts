import { eye } from '../../scenes/props';
import { drawMirrored, drawWideEye } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure, definePattern } from '../definition';
import { LIT, drawSmile } from './face';

function drawButterfly(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.fill('M0 0 C50 -6 52 44 24 40 C10 38 2 20 0 0 Z', `${role}+1.5`, WHOLE);
    stage.fill('M0 0 C8 -50 62 -58 56 -20 C52 2 24 6 0 0 Z', role, WHOLE);
    stage.dot(35, -21, 9, 'white');
    stage.dot(25, 22, 6, 'lamp');
    stage.line('M1 -20 Q4 -40 13 -46', [2.5, 2.5, 5], 'slate');
  });
  stage.line('M0 -18 L0 26', [13, 10, 6], 'slate');
}

function drawBee(stage: Stage, role: string): void {
  stage.oval(-14, -32, 13, 20, 'ice+1');
  stage.oval(8, -34, 14, 21, 'white');
  stage.fill('M-34 -6 L-50 2 -34 8 Z', 'ink');
  const body = stage.oval(0, 0, 38, 26, role, WHOLE);
  for (const x of [-20, 0]) stage.line(`M${x} -30 Q${x - 7} 0 ${x} 30`, 10, 'ink', { within: body });
  eye(stage, 22, -6, 5);
  drawSmile(stage, 24, 7, 6);
}

function drawLadybird(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    for (const y of [-12, 4, 20]) stage.line(`M20 ${y} L42 ${y * 1.5}`, 3.5, 'slate');
    stage.line('M6 -42 L15 -57', [2.5, 5], 'slate');
  });
  stage.dot(0, -29, 18, 'slate');
  const shell = stage.oval(0, 5, 33, 32, role, WHOLE);
  stage.line('M0 -27 L0 37', 2.5, 'ink');
  drawMirrored(stage, () => {
    for (const [x, y] of [
      [13, -10],
      [22, 7],
      [11, 21],
    ])
      stage.dot(x, y, 6, 'ink', { within: shell });
    drawWideEye(stage, 8, -36, 5.5);
  });
}

function drawFirefly(stage: Stage, role: string): void {
  stage.oval(-12, 4, 17, 13, role, LIT);
  stage.oval(-2, -15, 7, 13, 'ice');
  stage.oval(12, 0, 13, 9, 'wood');
  drawWideEye(stage, 18, -2, 4.5);
  stage.glow(-12, 4, 70, 0.8);
}

function drawBird(stage: Stage, role: string): void {
  stage.fill('M-24 0 L-62 -14 -54 2 -62 16 -22 16 Z', `${role}-1`);
  stage.fill('M40 -16 L60 -8 40 -1 Z', 'gold-1');
  const body = stage.fill('M-34 4 C-14 -4 0 -6 6 -18 C18 -38 48 -28 44 -4 C40 32 -14 38 -34 4 Z', role, WHOLE);
  stage.oval(18, 24, 28, 17, 'cream', { within: body });
  stage.fill('M8 4 C10 -26 -14 -50 -40 -48 C-38 -20 -24 8 8 4 Z', `${role}+1.5`, WHOLE);
  eye(stage, 29, -13, 4.5);
}

function drawBat(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.fill('M8 -6 Q26 -12 36 -32 Q66 -24 76 10 Q60 -2 52 16 Q38 2 30 20 Q20 8 8 16 Z', role, WHOLE);
    stage.fill('M3 -16 L16 -36 18 -8 Z', `${role}-1`);
  });
  stage.oval(0, 2, 19, 22, `${role}-1`, WHOLE);
  drawMirrored(stage, () => drawWideEye(stage, 8, -3, 6.5));
}

function drawSnail(stage: Stage, role: string): void {
  stage.fill('M-86 0 Q-30 -34 34 -28 C26 -92 90 -92 84 -40 Q82 2 40 0 Z', 'gold+1', WHOLE);
  for (const x of [46, 76]) {
    stage.line(`M${30 + x / 2} -68 L${x} -100`, 6, 'gold+1');
    drawWideEye(stage, x, -104, 11, 1);
  }
  const shell = stage.dot(-16, -60, 50, role, WHOLE);
  stage.line('M-40 -22 C-84 -90 10 -118 16 -62 C16 -26 -38 -30 -32 -62 Q-22 -78 -10 -60', 6, 'white', {
    within: shell,
  });
  drawSmile(stage, 62, -50, 11);
}

function drawSnake(stage: Stage, role: string): void {
  stage.line('M-60 -20 Q-98 -18 -104 -58', [30, 6], role);
  const lowerCoil = stage.line('M-54 -20 Q0 -8 54 -20', 38, `${role}-1`);
  const upperCoil = stage.line('M-36 -50 Q0 -40 36 -50', 36, role);
  for (const x of [-48, -16, 16, 48]) stage.dot(x, -13, 7, 'gold', { within: lowerCoil });
  for (const x of [-30, 0]) stage.dot(x, -46, 7, 'gold', { within: upperCoil });
  stage.line('M28 -54 C30 -90 -28 -96 0 -140', 30, role);
  for (const y of [-142, -126]) stage.line(`M52 -138 L74 -136 86 ${y}`, 4, 'hero');
  stage.oval(20, -144, 38, 26, role, WHOLE);
  drawWideEye(stage, 18, -154, 11, 1);
  drawSmile(stage, 36, -137, 14);
}

function drawChicken(stage: Stage, role: string): void {
  for (const x of [-14, 14]) stage.line(`M${x} -36 L${x} -4 ${x + 16} -3`, 7, 'gold-1');
  for (const [x, y] of [
    [24, -152],
    [40, -160],
    [55, -152],
  ])
    stage.dot(x, y, 12, 'hero');
  stage.fill('M62 -132 L90 -121 62 -110 Z', 'gold');
  stage.fill(
    'M-80 -128 Q-40 -126 -24 -100 Q4 -96 10 -120 C14 -164 72 -158 68 -110 C80 -6 -78 2 -72 -88 L-90 -100 -72 -108 Z',
    role,
    WHOLE,
  );
  stage.fill('M-42 -80 Q0 -92 24 -72 C12 -40 -30 -46 -42 -80 Z', `${role}-1.5`);
  stage.oval(66, -102, 7, 11, 'hero');
  eye(stage, 46, -127, 6);
}

export const SMALL_CREATURE_MOTIFS = {
  butterflies: definePattern('air', drawButterfly, ['pink-2', 'fur', 'plum', 'blue+1', 'gold'], { size: 92, count: 9 }),
  bees: definePattern('air', drawBee, ['gold'], { size: 78, count: 8 }),
  ladybirds: definePattern('ground', drawLadybird, ['hero'], { size: 76, count: 8 }),
  fireflies: definePattern('anywhere', drawFirefly, ['lamp'], { size: 46, count: 18 }),
  birds: definePattern('air', drawBird, ['hero', 'blue+1', 'gold', 'mint-1'], { size: 96, count: 6 }),
  snail: defineFigure('ground', drawSnail, ['pink-1', 'teal+1', 'fur'], 140),
  snake: defineFigure('ground', drawSnake, ['leaf', 'plum'], 180),
  chicken: defineFigure('ground', drawChicken, ['white', 'tan'], 160),
  bats: definePattern('air', drawBat, ['slate+2.5'], { size: 92, count: 6 }),
};
