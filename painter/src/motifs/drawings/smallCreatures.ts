import { eye } from '../../scenes/props';
import { drawMirrored, drawWideEye } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { definePattern } from '../definition';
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

export const SMALL_CREATURE_MOTIFS = {
  butterflies: definePattern('air', drawButterfly, ['pink-2', 'fur', 'plum', 'blue+1', 'gold'], { size: 92, count: 9 }),
  bees: definePattern('air', drawBee, ['gold'], { size: 78, count: 8 }),
  ladybirds: definePattern('ground', drawLadybird, ['hero'], { size: 76, count: 8 }),
  fireflies: definePattern('anywhere', drawFirefly, ['lamp'], { size: 46, count: 18 }),
  birds: definePattern('air', drawBird, ['hero', 'blue+1', 'gold', 'mint-1'], { size: 96, count: 6 }),
  bats: definePattern('air', drawBat, ['slate'], { size: 92, count: 6 }),
};
