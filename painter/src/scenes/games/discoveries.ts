import { TAU, arc } from '../../geometry';
import type { Stage } from '../../stage';
import { eye, mouse } from '../props';
import { drawCheek, drawGrin, drawHeart, drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';
import { createRoundedRect, drawBlock, drawCardFan } from './pieces';

function drawRobotHead(stage: Stage): void {
  stage.line('M0 -50 L0 -82', 6, 'metal-2');
  stage.dot(0, -88, 12, 'hero', { lit: true });
  stage.fill(createRoundedRect(0, 0, 164, 42, 10), 'hero', WHOLE);
  stage.fill(createRoundedRect(0, 0, 136, 106, 24), ['metal+1', 'metal'], WHOLE);
  stage.fill(createRoundedRect(2, 1, 108, 78, 18), 'white', WHOLE);
  for (const x of [-19, 29]) {
    eye(stage, x, -10, 11);
    drawCheek(stage, x * 1.5 - 4, 14, 9);
  }
  drawGrin(stage, 5, 10, 17);
}

export function drawRobot(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.line('M30 -90 L34 -24', 24, 'metal-1', WHOLE);
    for (const y of [-62, -46]) stage.line(`M21 ${y} L44 ${y}`, 3, 'metal-3');
    stage.fill('M8 0 C6 -42 68 -42 70 0 Z', 'hero', WHOLE);
  });
  stage.line('M-54 -176 Q-100 -164 -94 -116', 19, 'metal-1', WHOLE);
  stage.line(arc(-94, -96, 16, 16, 2.3, 7.1), 10, 'gold');
  stage.line('M54 -172 Q104 -160 122 -206', 19, 'metal-1', WHOLE);
  drawBlock(stage, 140, -258, 0.25, 'fur');
  stage.line(arc(129, -226, 19, 17, -0.4, 4.1), 10, 'gold');
  stage.rect(-18, -218, 36, 24, 'metal-2');
  stage.fill(createRoundedRect(0, -138, 122, 124, 18), ['metal+0.8', 'metal-0.3'], WHOLE);
  stage.fill(createRoundedRect(0, -154, 78, 58, 10), 'lamp', WHOLE);
  drawHeart(stage, 0, -155, 21, 'hero');
  ['hero', 'white', 'gold'].forEach((role, index) => stage.dot((index - 1) * 28, -102, 9, role));
  stage.at(-2, -264, { turn: -0.08 }, () => drawRobotHead(stage));
}

function drawDinosaurHead(stage: Stage): void {
  stage.fill(
    'M62 10 C70 -70 -10 -84 -36 -44 C-60 -46 -108 -48 -112 -6 C-114 14 -106 26 -98 34 C-86 70 50 84 62 10 Z',
    ['dinosaur+1', 'dinosaur+0.3'],
    WHOLE,
  );
  const mouth = stage.fill('M-92 16 Q-40 26 6 8 C0 54 -74 58 -92 16 Z', 'ink');
  stage.oval(-34, 47, 24, 12, 'pink', { within: mouth, bare: true });
  for (const x of [-72, -48, -24])
    stage.fill(`M${x - 11} 12 L${x + 11} 12 ${x} 33 Z`, 'white', { within: mouth, bare: true });
  stage.oval(-2, -24, 18, 20, 'white', WHOLE);
  eye(stage, -6, -23, 12);
  for (const x of [-94, -74]) stage.oval(x, -18, 3.5, 5, 'ink');
  drawCheek(stage, 30, 14, 14);
}

export function drawDinosaur(stage: Stage): void {
  for (const [x, y, rotation] of [
    [6, -338, 0.4],
    [40, -306, 1.1],
    [46, -256, 1.5],
    [52, -200, 1.2],
    [72, -152, 1.1],
    [100, -110, 0.3],
  ]) {
    stage.at(x, y, { turn: rotation }, () => stage.fill('M-22 10 Q-12 -20 0 -30 Q12 -20 22 10 Z', 'fur', WHOLE));
  }
  stage.fill('M-52 -70 L-50 -28 C-90 -30 -92 -4 -80 -4 L-10 -4 -6 -70 Z', 'dinosaur-1', WHOLE);
  const body = stage.fill(
    'M-40 -240 C-56 -190 -92 -140 -74 -80 C-56 -26 40 -24 90 -48 C130 -66 152 -110 148 -156 C130 -116 104 -100 86 -118 C66 -150 46 -190 42 -260 Z',
    ['dinosaur+0.4', 'dinosaur-0.3'],
    WHOLE,
  );
  stage.oval(-58, -122, 52, 92, 'lamp', { within: body, whole: true });
  for (const y of [-140, -112, -84]) stage.line(`M-84 ${y} Q-46 ${y + 10} -10 ${y}`, 3, 'gold-1.5', { within: body });
  for (const [x, y] of [
    [46, -142],
    [64, -112],
    [104, -80],
  ])
    stage.dot(x, y, 8, 'dinosaur-1.8', { bare: true });
  stage.fill(
    'M0 -70 C0 -118 72 -114 70 -60 Q68 -36 60 -24 L60 4 -14 4 C-28 2 -22 -24 12 -24 Q0 -46 0 -70 Z',
    'dinosaur',
    WHOLE,
  );
  for (const x of [-10, 8, 26]) stage.fill(`M${x - 7} 4 Q${x} -20 ${x + 7} 4 Z`, 'white');
  stage.at(-74, -140, { size: 0.66, turn: -0.55 }, () => drawCardFan(stage));
  stage.line('M4 -180 Q-24 -140 -72 -150', [28, 21, 23], 'dinosaur-0.4', WHOLE);
  stage.at(-16, -282, { turn: 0.1 }, () => drawDinosaurHead(stage));
}

function drawKernel(stage: Stage, x: number, y: number): void {
  stage.at(x, y, { turn: stage.random(0, TAU) }, () => {
    stage.fill(
      'M-8 -7 C-12 -26 14 -26 9 -8 C27 -12 26 13 9 8 C10 23 -10 23 -7 8 C-26 14 -26 -12 -8 -7 Z',
      ['white', 'lamp+0.6'],
      WHOLE,
    );
  });
}

export function drawPopcorn(stage: Stage): void {
  stage.at(4, -126, { size: 1.1, flip: true }, () => mouse(stage, 'blue+1'));
  for (const x of [-38, 40, -12, 14]) drawKernel(stage, x, -132 + Math.abs(x) * 0.1);
  for (const x of [-58, 58, -30, 30, 0]) drawKernel(stage, x, -110);
  const tub = stage.fill('M-68 -106 Q0 -94 68 -106 L50 0 Q0 10 -50 0 Z', 'white', WHOLE);
  for (const x of [-56, -19, 19, 56])
    stage.line(`M${x} -110 L${x * 0.72} 10`, [21, 15], 'hero', { within: tub, whole: true });
  drawKernel(stage, -80, -6);
  drawKernel(stage, 82, -8);
}
