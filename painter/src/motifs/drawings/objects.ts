import { drawMirrored } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure, definePattern } from '../definition';
import { LIT } from './face';

function drawTower(stage: Stage, x: number, height: number, role: string): void {
  stage.rect(x - 24, -height, 48, height, role, WHOLE);
  stage.line(`M${x} ${-height - 50} L${x} ${-height - 80}`, 3, 'wood');
  stage.fill(`M${x} ${-height - 82} L${x + 28} ${-height - 72} ${x} ${-height - 62} Z`, 'hero');
  stage.fill(`M${x - 33} ${-height} L${x} ${-height - 58} ${x + 33} ${-height} Z`, 'plum-1', WHOLE);
  stage.line(`M${x} ${-height + 24} L${x} ${-height + 36}`, 14, 'lamp', LIT);
}

function drawCastle(stage: Stage, role: string): void {
  drawTower(stage, 0, 160, role);
  stage.fill(
    'M-64 0 L-64 -98 -38 -98 -38 -84 -14 -84 -14 -98 14 -98 14 -84 38 -84 38 -98 64 -98 64 0 Z',
    `${role}-1`,
    WHOLE,
  );
  for (const x of [-80, 80]) drawTower(stage, x, 116, role);
  stage.fill('M-24 0 L-24 -36 C-24 -70 24 -70 24 -36 L24 0 Z', 'wood', WHOLE);
}

function drawVolcano(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.line('M6 -120 Q26 -190 66 -160', [8, 17, 6], 'fur', LIT);
    stage.dot(80, -140, 7, 'hero', LIT);
  });
  stage.line('M0 -120 L0 -192', [12, 26], 'gold', LIT);
  const cone = stage.fill('M-120 0 Q-54 -54 -32 -126 Q0 -116 32 -126 Q54 -54 120 0 Q0 12 -120 0 Z', role, WHOLE);
  stage.fill(
    'M-60 -136 L60 -136 56 -76 Q36 -56 26 -90 Q14 -30 -4 -68 Q-10 -100 -24 -80 Q-44 -46 -56 -80 Z',
    'hero+0.5',
    { ...LIT, within: cone },
  );
  stage.glow(0, -140, 110, 0.3);
}

function drawMountain(stage: Stage, role: string): void {
  for (const [x, scale] of [
    [66, 0.72],
    [-24, 1],
  ]) {
    stage.at(x, 0, { size: scale }, () => {
      const peak = stage.fill('M-112 0 L0 -176 112 0 Q0 10 -112 0 Z', role, WHOLE);
      stage.fill('M-60 -180 L60 -180 52 -98 24 -118 6 -92 -14 -118 -46 -94 Z', 'foam', { within: peak });
    });
  }
}

function drawShell(stage: Stage, role: string): void {
  const shell = stage.fill('M-14 0 L-12 -10 C-74 -40 -30 -76 0 -72 C30 -76 74 -40 12 -10 L14 0 Z', role, WHOLE);
  for (const x of [-40, -14, 14, 40]) stage.line(`M0 -8 L${x} -74`, 3, `${role}-3`, { within: shell });
}

function drawTreasure(stage: Stage, role: string): void {
  stage.fill('M-72 -70 L-80 -126 C-70 -164 70 -164 80 -126 L72 -70 Z', `${role}-1.5`, WHOLE);
  stage.line('M-78 -126 C-68 -162 68 -162 78 -126', 10, 'gold-1');
  for (const [x, y] of [
    [0, -104],
    [-26, -94],
    [26, -94],
    [-52, -78],
    [52, -78],
    [-16, -76],
    [16, -76],
  ])
    stage.dot(x, y, 17, 'gold', LIT);
  const chest = stage.fill('M-80 -72 L80 -72 72 0 -72 0 Z', role, WHOLE);
  for (const x of [-58, 44]) stage.rect(x, -74, 14, 76, 'gold-1', { within: chest });
  stage.rect(-14, -66, 28, 32, 'gold');
  stage.line('M0 -56 L0 -44', [8, 4], 'ink');
  for (const x of [-92, 90]) stage.dot(x, -12, 13, 'gold', LIT);
  stage.glow(0, -90, 110, 0.3);
}

function drawPumpkin(stage: Stage, role: string): void {
  stage.line('M0 -36 Q0 -52 12 -56', [13, 8], 'leaf');
  for (const x of [-24, 24]) stage.oval(x, 0, 30, 39, `${role}-0.7`, WHOLE);
  stage.oval(0, 0, 29, 41, role, WHOLE);
  drawMirrored(stage, () => stage.fill('M9 -4 L19 -22 29 -4 Z', 'ink'));
  stage.fill('M-30 7 Q0 20 30 7 Q22 30 0 30 Q-22 30 -30 7 Z', 'ink');
}

function drawEasterEgg(stage: Stage, role: string): void {
  const egg = stage.fill('M0 -44 C30 -44 52 38 0 38 C-52 38 -30 -44 0 -44 Z', role, WHOLE);
  stage.line('M-36 4 L-24 -6 -12 4 0 -6 12 4 24 -6 36 4', 7, 'white', { within: egg, bare: true });
  stage.line('M-30 -24 Q0 -18 30 -24', 6, 'gold', { within: egg });
  for (const x of [-16, 0, 16]) stage.dot(x, 21, 4.5, 'white', { within: egg });
}

function drawPresent(stage: Stage, role: string): void {
  drawMirrored(stage, () => stage.fill('M0 -66 C10 -102 48 -84 26 -68 Z', 'gold'));
  stage.rect(-36, -54, 72, 54, role, WHOLE);
  stage.rect(-42, -68, 84, 18, `${role}+1`);
  stage.rect(-7, -68, 14, 68, 'gold');
}

export const OBJECT_MOTIFS = {
  castle: defineFigure('ground', drawCastle, ['pink+2', 'steel+1'], 260),
  volcano: defineFigure('ground', drawVolcano, ['wood'], 240),
  mountain: defineFigure('ground', drawMountain, ['whale+1', 'plum'], 240),
  shells: definePattern('ground', drawShell, ['pink+1', 'cream', 'plum+2'], { size: 66, count: 9 }),
  treasure: defineFigure('ground', drawTreasure, ['wood'], 165),
  pumpkins: definePattern('ground', drawPumpkin, ['fur'], { size: 105, count: 5 }),
  eggs: definePattern('ground', drawEasterEgg, ['pink-1', 'teal+1', 'plum', 'fur+1'], { size: 72, count: 9 }),
  presents: definePattern('ground', drawPresent, ['hero', 'teal', 'plum', 'blue+1'], { size: 88, count: 5 }),
};
