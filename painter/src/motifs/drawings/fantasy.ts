import { arc } from '../../geometry';
import { eye, puff } from '../../scenes/props';
import { drawCheek, drawGrin, drawMirrored, drawWideEye } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure } from '../definition';
import { LIT, drawEyes, drawSmile } from './face';

/** Each spike is [x, y, rotation in radians]. */
function drawSpikes(stage: Stage, spikes: readonly number[][], role: string): void {
  for (const [x, y, turn] of spikes) stage.at(x, y, { turn }, () => stage.fill('M-14 6 L0 -24 14 6 Z', role));
}

function drawDinosaur(stage: Stage, role: string): void {
  drawSpikes(
    stage,
    [
      [14, -198, -0.7],
      [0, -168, -1.4],
      [-8, -136, -1.1],
      [-28, -108, -0.8],
      [-56, -88, -0.4],
      [-88, -84, 0.1],
    ],
    'fur',
  );
  stage.line('M30 -56 L38 -12 56 -10', [32, 22, 18], `${role}-1.5`);
  const body = stage.fill(
    'M-134 -102 C-70 -60 -6 -92 0 -164 C0 -222 66 -218 96 -200 C134 -192 132 -136 92 -134 L56 -130 C76 -70 52 -34 0 -34 C-60 -30 -116 -50 -134 -102 Z',
    role,
    WHOLE,
  );
  stage.oval(56, -74, 28, 50, 'lamp', { within: body, bare: true });
  for (const [x, y] of [
    [-56, -62],
    [-30, -82],
    [-82, -66],
  ])
    stage.dot(x, y, 6.5, `${role}-2`, { within: body, bare: true });
  stage.line('M-6 -58 L-12 -12 10 -10', [46, 25, 20], `${role}-0.6`);
  stage.line('M38 -108 L68 -98 80 -106', [15, 11], `${role}-0.6`);
  for (const x of [74, 90, 106]) stage.fill(`M${x - 6} -156 L${x} -143 ${x + 6} -157 Z`, 'white');
  stage.line('M54 -164 Q74 -150 120 -160', 4, 'ink');
  stage.dot(108, -181, 3, 'ink');
  drawCheek(stage, 36, -158, 9);
  drawWideEye(stage, 54, -186, 13, 1);
}

function drawDragon(stage: Stage, role: string): void {
  stage.fill('M6 -20 L22 -112 Q-2 -100 -18 -112 L-20 -20 Z', 'fur-1', WHOLE);
  stage.fill('M-136 -20 L-144 -58 -110 -40 Z', 'fur');
  drawSpikes(
    stage,
    [
      [-58, 2, -0.5],
      [-86, 8, 0.1],
    ],
    'fur',
  );
  for (const x of [46, 66]) stage.line(`M${x} -92 Q${x - 4} -114 ${x - 16} -124`, [14, 4], 'gold');
  const body = stage.fill(
    'M-128 -36 C-96 36 -60 -4 -30 -16 C0 -28 26 -20 32 -56 C28 -106 84 -108 98 -84 C138 -84 138 -36 98 -36 L72 -34 C70 30 30 52 -14 48 C-70 50 -124 44 -128 -36 Z',
    role,
    WHOLE,
  );
  stage.line('M72 -28 C62 30 20 50 -36 48', [20, 36, 12], 'lamp', { within: body, bare: true });
  stage.line('M-28 26 L-40 60 -22 66', [32, 18, 15], `${role}-1`);
  stage.line('M34 12 L58 36 74 28', [20, 14], `${role}-1`);
  const wing = stage.fill(
    'M6 -6 C10 -50 -6 -96 -30 -120 Q-80 -106 -108 -66 Q-78 -76 -72 -44 Q-46 -54 -38 -16 Q-16 -26 6 -6 Z',
    'fur+1',
    WHOLE,
  );
  for (const tip of ['-72 -44', '-38 -16']) stage.line(`M-30 -118 L${tip}`, 4, `${role}-1`, { within: wing });
  stage.fill(
    'M124 -48 C146 -76 172 -66 194 -72 L178 -52 200 -40 176 -34 184 -14 C160 -22 140 -20 124 -48 Z',
    'hero+1',
    LIT,
  );
  stage.fill('M126 -48 Q150 -60 172 -44 Q148 -30 126 -48 Z', 'lamp', { ...LIT, bare: true });
  stage.line('M82 -54 Q98 -44 124 -50', 3.5, 'ink');
  stage.dot(114, -69, 3, 'ink');
  drawWideEye(stage, 70, -74, 13, 1);
}

function drawMonster(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.line('M28 -36 L30 -10 46 -9', 21, `${role}-1`);
    stage.line('M56 -84 Q88 -88 92 -124', [19, 16, 23], `${role}-1`);
    stage.line('M30 -152 Q52 -164 50 -190', [21, 5], 'gold');
  });
  stage.fill(puff(stage, 0, -96, 62, 64, 15), role, WHOLE);
  drawWideEye(stage, 0, -118, 26);
  drawGrin(stage, 0, -82, 32);
  drawMirrored(stage, () => stage.fill('M7 -78 L15 -63 23 -81 Z', 'white'));
}

function drawGhost(stage: Stage, role: string): void {
  stage.fill(
    'M-52 -96 C-56 -184 56 -184 52 -96 Q72 -112 84 -100 Q78 -72 56 -62 L62 -4 Q44 -26 30 0 Q14 -24 0 2 Q-16 -24 -32 0 Q-46 -26 -66 -6 L-56 -62 Q-78 -72 -84 -100 Q-72 -112 -52 -96 Z',
    role,
    LIT,
  );
  drawEyes(stage, -116, 19, 9);
  drawGrin(stage, 0, -96, 14);
}

function drawRobot(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.rect(12, -44, 18, 34, 'steel-2');
    stage.rect(8, -14, 36, 14, 'hero');
    stage.line('M44 -96 L72 -86 80 -112', 13, 'steel-2');
    stage.line(arc(81, -126, 12, 12, -0.8, 3.9), 8, 'hero');
  });
  stage.line('M0 -100 L0 -204', [18, 4], 'steel-2');
  stage.dot(0, -206, 10, 'hero', LIT);
  stage.rect(-46, -112, 92, 72, role, WHOLE);
  stage.rect(-31, -94, 62, 32, 'white');
  ['hero', 'gold', 'mint-1'].forEach((buttonRole, index) => stage.dot(index * 19 - 19, -78, 7, buttonRole));
  stage.rect(-44, -184, 88, 64, `${role}+1`, WHOLE);
  drawMirrored(stage, () => drawWideEye(stage, 20, -160, 13));
  drawSmile(stage, 0, -139, 15);
}

function drawAlien(stage: Stage, role: string): void {
  stage.fill('M-62 0 C-74 -142 74 -142 62 0 Z', 'ice+1', WHOLE);
  drawMirrored(stage, () => stage.line('M12 -62 L22 -86', [4, 4, 11], role));
  stage.rect(-16, -20, 32, 24, role);
  stage.oval(0, -42, 39, 29, role, WHOLE);
  for (const x of [-20, 0, 20]) drawWideEye(stage, x, x === 0 ? -53 : -47, 9.5);
  drawSmile(stage, 0, -30, 12);
  stage.oval(0, 32, 46, 16, 'gold', LIT);
  stage.oval(0, 12, 108, 25, 'plum', WHOLE);
  for (const x of [-72, -36, 0, 36, 72]) stage.dot(x, 17 - Math.abs(x) / 12, 8, 'lamp', LIT);
}

function drawSnowman(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.line('M40 -78 L94 -112', [7, 5], 'wood');
    stage.line('M76 -101 L98 -94', 5, 'wood');
  });
  stage.oval(0, -54, 61, 56, 'ice-1', WHOLE);
  stage.oval(-3, -56, 56, 52, role, { ...WHOLE, bare: true });
  stage.dot(0, -136, 41, role, WHOLE);
  stage.line('M22 -98 L32 -62', 16, 'hero-1');
  stage.line('M-32 -104 Q0 -88 32 -104', 16, 'hero');
  for (const y of [-68, -46, -24]) stage.dot(-2, y, 5.5, 'ink');
  stage.rect(-27, -212, 54, 42, 'slate');
  stage.line('M-42 -169 L42 -169', 11, 'slate');
  drawMirrored(stage, () => eye(stage, 15, -146, 5.5));
  drawSmile(stage, 0, -120, 14);
  stage.fill('M-3 -140 L38 -130 -3 -126 Z', 'fur');
}

export const FANTASY_MOTIFS = {
  dinosaur: defineFigure('ground', drawDinosaur, ['leaf+1', 'plum', 'teal+1'], 255),
  dragon: defineFigure('air', drawDragon, ['leaf+0.5', 'hero', 'plum'], 270),
  monster: defineFigure('ground', drawMonster, ['plum', 'teal+1', 'fur'], 200),
  ghost: defineFigure('air', drawGhost, ['white'], 170),
  robot: defineFigure('ground', drawRobot, ['steel', 'teal+1', 'gold'], 210),
  alien: defineFigure('air', drawAlien, ['mint-1'], 200),
  snowman: defineFigure('ground', drawSnowman, ['foam'], 220),
};
