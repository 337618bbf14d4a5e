import { arc, pointsOf, star } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, eye, mouse } from '../props';
import { drawMirrored, drawCheek, drawGrin } from '../props/expressions';
import { WHOLE } from '../props/figures';

export function drawMarshmallow(stage: Stage, x: number, y: number, size: number, turn: number, role = 'white'): void {
  stage.at(x, y, { size, turn }, () => {
    stage.fill('M-13 -11 Q0 -14 13 -11 Q18 0 13 11 Q0 14 -13 11 Q-18 0 -13 -11 Z', role, WHOLE);
    stage.line('M9 -10 Q4 0 9 10', 1.6, 'pink-1');
  });
}

function drawLantern(stage: Stage): void {
  stage.line('M0 -90 L0 -30', 3, 'cream');
  stage.fill('M-13 -20 L13 -20 Q24 2 14 20 L-14 20 Q-24 2 -13 -20 Z', 'lamp', { lit: true });
  stage.oval(0, 3, 5, 9, 'white', { lit: true, bare: true });
  stage.fill('M-18 -18 Q0 -46 18 -18 Z', 'hero');
  stage.line('M-15 23 L15 23', 8, 'hero');
  stage.glow(0, 0, 110, 0.4);
  stage.glow(0, 0, 240, 0.4, { onlyAfterDark: true });
}

export function drawTent(stage: Stage): void {
  stage.line('M-196 -300 L-198 -334', 8, 'wood');
  const side = stage.fill(
    'M0 -346 Q-100 -306 -196 -308 Q-226 -160 -296 -40 L-176 1 -40 -20 Z',
    ['canvas-0.5', 'canvas-1.3'],
    {
      brush: 1.9,
    },
  );
  stage.line('M-290 -88 L-140 -52', 24, 'teal-0.6', { within: side });
  stage.at(-166, -196, { turn: 0.3 }, () => {
    stage.rect(-22, -22, 44, 44, 'gold+1');
    for (const offset of [-10, 10]) {
      drawMirrored(stage, () => stage.line(`M16 ${offset} L29 ${offset}`, 2.4, 'wood-1'));
      for (const y of [-29, 16]) stage.line(`M${offset} ${y} L${offset} ${y + 13}`, 2.4, 'wood-1');
    }
  });
  stage.line('M0 -340 L0 -418', 7, 'wood');
  stage.fill('M3 -420 Q36 -422 72 -398 Q36 -398 3 -380 Z', 'hero');
  const front = stage.fill('M0 -352 Q70 -160 186 0 Q0 12 -180 2 Q-66 -160 0 -352 Z', ['canvas+0.5', 'canvas'], {
    brush: 1.3,
  });
  stage.line('M-170 -54 L176 -54', 24, 'teal', { within: front });
  const inside = stage.fill('M0 -290 Q40 -150 112 5 L-108 6 Q-40 -150 0 -290 Z', ['plum-4', 'plum-2.5'], WHOLE);
  stage.fill('M-50 -44 Q-56 -80 -34 -78 L34 -78 Q56 -80 50 -44 Z', 'white', { within: inside });
  const bed = stage.fill('M-84 10 L-56 -48 Q0 -62 56 -48 L86 10 Z', 'blue+1.5', { within: inside });
  for (const y of [-36, -14]) stage.line(`M-80 ${y + 4} Q0 ${y - 10} 80 ${y + 4}`, 5, 'white', { within: bed });
  drawMirrored(stage, () => {
    stage.fill('M0 -296 Q56 -170 112 -84 L128 4 92 5 102 -78 C50 -96 14 -190 0 -296 Z', ['gold+2', 'gold+0.6'], {
      brush: 1.2,
    });
    stage.line('M94 -78 L120 -86', 8, 'hero');
  });
  stage.at(0, -138, {}, () => drawLantern(stage));
  stage.line('M-198 -322 Q-262 -190 -346 -104', 3, 'white');
  stage.line('M-352 -114 L-342 -90', 7, 'wood-1');
  const cord = pointsOf('M-196 -312 Q-110 -236 -8 -338');
  stage.line(cord, 2.4, 'wood-2');
  ['white', 'teal', 'hero', 'white', 'blue'].forEach((role, index) => {
    const [x, y] = cord[Math.floor(((index + 0.8) / 5.8) * cord.length)];
    stage.at(x, y, { turn: 0.45 - index * 0.26 }, () => stage.fill('M-13 0 L13 0 0 29 Z', role));
  });
}

function drawBearHead(stage: Stage): void {
  for (const x of [-56, 52]) {
    stage.dot(x, -44, 23, 'bear');
    stage.dot(x, -44, 12, 'muzzle', { bare: true });
  }
  stage.fill('M-72 10 C-74 -76 70 -76 72 10 C74 74 -72 76 -72 10 Z', ['bear+1', 'bear+0.2'], WHOLE);
  stage.dot(-4, -92, 15, 'white');
  stage.fill('M-44 -48 C-42 -98 36 -98 40 -50 Z', 'teal');
  stage.line('M-42 -46 Q-2 -60 38 -48', 17, 'teal+2');
  stage.oval(14, 26, 34, 29, 'muzzle', WHOLE);
  drawGrin(stage, 16, 29, 19);
  stage.line('M17 16 L16 32', 2.6, 'ink');
  stage.fill('M3 8 Q17 1 31 8 Q28 22 17 23 Q6 22 3 8 Z', 'ink');
  eye(stage, -20, -8, 8);
  eye(stage, 42, -10, 7.6);
  stage.line('M-30 -25 Q-22 -31 -13 -27', 3, 'bear-3');
  stage.line('M35 -29 Q43 -32 50 -26', 3, 'bear-3');
  drawCheek(stage, -42, 22, 13);
  drawCheek(stage, 59, 16, 8);
}

function drawBearLeg(stage: Stage, x: number, y: number, turn: number): void {
  stage.line(`M${x - 30} ${y - 50} Q${x - 16} ${y - 24} ${x} ${y}`, [66, 50], 'bear-0.3');
  stage.at(x + 6, y + 2, { turn }, () => {
    stage.oval(0, 0, 27, 34, 'bear+0.6', WHOLE);
    stage.oval(0, 10, 15, 14, 'muzzle', { bare: true });
    for (const toe of [-13, 0, 13]) stage.dot(toe, Math.abs(toe) * 0.45 - 18, 5.4, 'muzzle', { bare: true });
  });
}

export function drawBear(stage: Stage): void {
  const log = stage.fill('M-126 -10 L104 -10 C124 -8 124 50 104 52 L-126 52 Z', ['wood-0.4', 'wood-1.6'], { brush: 0 });
  for (const y of [10, 32]) stage.line(`M-100 ${y} Q0 ${y + 6} 110 ${y}`, [1, 3, 1], 'wood-3', { within: log });
  stage.oval(-126, 21, 20, 31, 'muzzle');
  stage.line(arc(-126, 21, 9, 16), 2.4, 'wood');
  stage.line('M36 -132 Q76 -112 104 -112', [40, 32], 'hero-1.2');
  stage.oval(-6, -32, 76, 40, 'bear');
  drawBearLeg(stage, 72, 12, 0.45);
  drawBearLeg(stage, -12, 22, 0.05);
  const shirt = stage.fill(
    'M-44 -164 C-78 -130 -90 -76 -82 -38 Q0 -12 72 -46 C78 -90 66 -136 44 -164 Z',
    'hero',
    WHOLE,
  );
  for (const x of [-52, -12, 28, 62]) {
    stage.line(`M${x * 0.6} -170 Q${x * 1.15} -100 ${x} -20`, 13, 'hero-3', { within: shirt, veil: 0.5 });
  }
  for (const y of [-132, -96, -60]) {
    stage.line(`M-90 ${y} Q0 ${y + 22} 90 ${y - 6}`, 13, 'hero-3', { within: shirt, veil: 0.5 });
  }
  stage.line('M6 -76 Q120 -122 226 -128', [7, 4], 'wood-2');
  drawMarshmallow(stage, 204, -127, 1.4, -0.08);
  stage.dot(112, -112, 19, 'bear+0.6', WHOLE);
  stage.line('M-50 -130 Q-52 -76 14 -84', [40, 36, 33], 'hero+0.6');
  stage.dot(32, -87, 20, 'bear+0.6', WHOLE);
  stage.at(4, -204, { turn: 0.08 }, () => drawBearHead(stage));
}

export function drawCampfire(stage: Stage): void {
  const flame =
    'M0 0 C-64 0 -70 -52 -50 -92 Q-44 -72 -32 -68 C-38 -106 -14 -126 2 -156 C10 -124 34 -112 30 -78 Q44 -86 48 -106 C74 -60 64 0 0 0 Z';
  for (const [size, roles] of [
    [1, ['hero+0.6', 'fur']],
    [0.7, ['gold', 'gold+1']],
    [0.38, ['lamp+1']],
  ] as const) {
    stage.at(0, -16, { size, flip: size === 0.7 }, () =>
      stage.fill(flame, roles, { lit: true, brush: 1.57, whole: true }),
    );
  }
  drawMirrored(stage, () => {
    stage.line('M-44 -24 L58 2', 22, 'wood-0.6');
    stage.dot(59, 2, 9, 'muzzle');
  });
  for (const x of [-84, 84, -46, 46, 0]) {
    stage.oval(x, 24 - (x * x) / 400, 23, 15, stage.random.pick(['rock', 'rock+1.5']), WHOLE);
  }
  for (const [x, y] of [
    [-52, -132],
    [40, -150],
    [62, -178],
  ]) {
    stage.fill(star(x, y, 10, 4, 0.4), 'lamp', { lit: true });
  }
  stage.glow(0, -60, 170, 0.25);
  stage.glow(0, -60, 380, 0.5, { onlyAfterDark: true });
}

export function drawMouseOnStump(stage: Stage): void {
  stage.fill('M-38 -40 L38 -40 Q38 -4 52 8 Q0 20 -52 8 Q-38 -4 -38 -40 Z', 'wood', { brush: 1.57 });
  for (const x of [-20, 2, 22]) stage.line(`M${x} -24 L${x * 1.15} 6`, 2.4, 'wood-2', FINE);
  stage.oval(0, -40, 39, 12, 'muzzle');
  stage.at(2, -40, { size: 1.25, flip: true }, () => {
    stage.line('M-14 -4 C-40 0 -30 -24 -46 -26', [3.5, 1.5], 'pink');
    stage.line('M16 -12 L74 -44', 2.6, 'wood-2');
    drawMarshmallow(stage, 68, -41, 0.7, -0.5, 'pink+2');
    mouse(stage, 'blue+1');
  });
}

export function drawBackpack(stage: Stage): void {
  stage.line('M-16 -96 Q0 -126 16 -96', 6, 'wood-1');
  drawMirrored(stage, () => stage.line('M32 -88 C64 -80 62 -24 40 -14', 8, 'wood-1'));
  stage.fill('M-42 -8 C-50 -70 -40 -102 0 -102 C40 -102 50 -70 42 -8 Q0 8 -42 -8 Z', ['blue+1.5', 'blue+0.4'], WHOLE);
  stage.fill('M-38 -84 Q0 -118 38 -84 C40 -44 -40 -44 -38 -84 Z', 'gold', WHOLE);
  stage.fill('M-25 -40 L25 -40 Q28 -8 0 -9 Q-28 -8 -25 -40 Z', 'gold', WHOLE);
  stage.dot(0, -31, 4, 'hero');
  drawMirrored(stage, () => stage.line('M17 -76 L17 -52', 7, 'hero'));
}
