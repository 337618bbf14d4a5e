import { eye } from '../../scenes/props';
import { drawCheek, drawMirrored, drawWideEye } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure, definePattern } from '../definition';
import { drawFace, drawSmile } from './face';

function drawFish(stage: Stage, role: string): void {
  stage.fill('M-26 0 L-62 -25 Q-52 0 -62 25 Z', `${role}-1`);
  stage.fill('M-18 -18 Q-8 -46 20 -24 Z', `${role}-1`);
  const body = stage.fill('M-40 0 C-14 -40 34 -34 48 0 C34 34 -14 40 -40 0 Z', role, WHOLE);
  for (const x of [-16, 6]) stage.line(`M${x} -32 Q${x + 10} 0 ${x} 32`, 9, 'white', { within: body, bare: true });
  eye(stage, 30, -5, 5);
}

function drawDolphin(stage: Stage, role: string): void {
  stage.fill('M12 -56 Q-8 -92 -38 -90 Q-24 -70 -32 -46 Z', `${role}-1`);
  stage.fill('M-88 26 Q-122 30 -130 58 Q-106 58 -92 48 Q-84 66 -62 72 Q-62 42 -88 26 Z', `${role}-1`);
  const body = stage.fill(
    'M-96 40 C-90 -70 70 -92 90 -16 Q122 -8 118 4 C96 14 60 12 30 6 C-20 -2 -56 6 -84 44 Z',
    role,
    WHOLE,
  );
  stage.line('M116 8 C50 8 -30 -26 -82 44', [10, 28, 8], 'white', { within: body, bare: true });
  stage.fill('M30 -8 Q22 30 -8 36 Q0 12 2 -10 Z', `${role}-1`);
  stage.line('M70 -10 Q84 2 112 -1', 3, 'ink');
  eye(stage, 62, -26, 6.5);
}

function drawWhale(stage: Stage, role: string): void {
  stage.at(40, -62, {}, () => drawMirrored(stage, () => stage.line('M0 0 C2 -44 22 -50 34 -32', [5, 14, 8], 'ice')));
  stage.fill('M-92 -36 Q-130 -44 -132 -78 Q-104 -76 -94 -60 Q-82 -78 -56 -78 Q-60 -46 -92 -36 Z', `${role}-1`);
  const body = stage.fill(
    'M-102 -48 L-84 -48 C-74 0 -44 -20 -24 -42 C30 -92 112 -56 110 6 C108 66 -108 84 -102 -48 Z',
    role,
    WHOLE,
  );
  stage.oval(50, 52, 84, 32, 'white', { within: body, bare: true });
  drawCheek(stage, 48, 4, 10);
  drawSmile(stage, 84, 4, 16);
  drawWideEye(stage, 60, -18, 11, 1);
}

function drawShark(stage: Stage, role: string): void {
  stage.fill('M26 -38 Q6 -84 -24 -92 L-26 -32 Z', `${role}-1`);
  stage.fill('M-80 0 Q-100 -48 -130 -56 L-114 0 -126 42 Q-98 32 -80 0 Z', `${role}-1`);
  const body = stage.fill('M-100 0 C-40 -56 70 -62 122 -8 C90 56 -40 56 -100 0 Z', role, WHOLE);
  stage.oval(36, 40, 100, 36, 'white', { within: body, bare: true });
  stage.fill('M10 18 Q0 58 -30 66 L-22 16 Z', `${role}-1`);
  stage.fill('M46 6 L102 6 Q76 42 46 6 Z', 'ink');
  for (const x of [59, 74, 89]) stage.fill(`M${x - 7} 5 L${x} 17 ${x + 7} 5 Z`, 'white', { bare: true });
  for (const x of [10, 22]) stage.line(`M${x} -20 Q${x - 6} -8 ${x} 2`, 3, `${role}-3`);
  drawWideEye(stage, 68, -19, 10, 1);
}

function drawOctopus(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.line('M34 6 C80 26 104 -4 92 -30', [24, 17, 8], `${role}-1`);
    stage.line('M28 14 C56 52 92 54 104 30', [24, 17, 8], role);
    stage.line('M20 16 C28 66 50 86 74 72', [24, 17, 8], `${role}-1`);
    stage.line('M8 16 C6 60 10 92 32 94', [22, 16, 8], role);
  });
  stage.oval(0, -28, 57, 58, role, WHOLE);
  drawFace(stage, 0, -20, 1.35);
}

function drawJellyfish(stage: Stage, role: string): void {
  for (const x of [-27, -9, 9, 27]) stage.line(`M${x} 0 C${x - 18} 28 ${x + 18} 44 ${x} 74`, [9, 4], `${role}-1`);
  stage.fill('M-46 4 C-52 -68 52 -68 46 4 Q0 18 -46 4 Z', role, WHOLE);
  drawFace(stage, 0, -20, 0.85);
}

function drawTurtle(stage: Stage, role: string): void {
  for (const x of [-44, 34]) stage.line(`M${x} -30 L${x - 4} -10`, 27, 'mint');
  stage.line('M-66 -32 L-90 -28', [14, 4], 'mint');
  stage.line('M50 -36 Q78 -40 84 -64', 28, 'mint');
  stage.oval(90, -74, 31, 27, 'mint', WHOLE);
  const shell = stage.fill('M-74 -30 C-72 -128 62 -128 64 -30 Z', role, WHOLE);
  for (const [x, y] of [
    [-44, -56],
    [-5, -52],
    [34, -56],
    [-24, -88],
    [14, -88],
  ])
    stage.dot(x, y, 15, `${role}+2`, { within: shell });
  stage.line('M-72 -30 L62 -30', 12, 'gold');
  eye(stage, 97, -81, 6);
  drawSmile(stage, 102, -66, 9);
}

export const SEA_LIFE_MOTIFS = {
  fish: definePattern('water', drawFish, ['fur', 'gold', 'pink-1', 'plum'], { size: 84, count: 10 }),
  jellyfish: definePattern('water', drawJellyfish, ['pink', 'plum+2'], { size: 110, count: 5 }),
  dolphin: defineFigure('water', drawDolphin, ['blue+2.5', 'steel'], 205),
  whale: defineFigure('water', drawWhale, ['whale+1'], 215),
  shark: defineFigure('water', drawShark, ['steel-1.5'], 205),
  octopus: defineFigure('water', drawOctopus, ['pink-2', 'plum', 'fur'], 190),
  turtle: defineFigure('ground', drawTurtle, ['leaf-1'], 155),
};
