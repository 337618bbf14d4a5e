import { arc } from '../../geometry';
import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawMirrored, drawCheek, drawGrin, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';

const BALLOONS = [
  [-36, -172, 'plum'],
  [34, -174, 'fur'],
  [-72, -116, 'gold'],
  [72, -118, 'mint'],
  [0, -118, 'candy'],
] as const;

function drawBalloons(stage: Stage): void {
  for (const [x, y] of BALLOONS) stage.line(`M0 0 L${x * 0.78} ${y + 40}`, 2, 'blue-1');
  for (const [x, y, role] of BALLOONS) {
    stage.at(x, y, { turn: x / 190 }, () => {
      stage.fill('M0 38 L7 50 -7 50 Z', role);
      stage.fill('M0 42 C-48 24 -46 -42 0 -42 C46 -42 48 24 0 42 Z', [`${role}+1`, role], WHOLE);
      stage.line('M-22 -12 Q-20 -26 -8 -30', [3, 6, 3], 'white');
    });
  }
}

function drawMonkeyHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.dot(44, 2, 16, 'monkey');
    stage.dot(46, 2, 9, 'muzzle', { bare: true });
  });
  stage.fill('M-8 -34 L-10 -50 0 -42 8 -52 10 -34 Z', 'monkey');
  stage.oval(0, 0, 42, 39, 'monkey', WHOLE);
  stage.fill('M0 -16 C-16 -38 -42 -18 -27 4 C-44 44 44 44 27 4 C42 -18 16 -38 0 -16 Z', 'muzzle', {
    whole: true,
    bare: true,
  });
  for (const x of [-13, 13]) {
    eye(stage, x, -7, 5.6);
    stage.dot(x * 0.28, 5, 1.9, 'ink');
  }
  drawGrin(stage, 0, 12, 15);
}

export function drawMonkey(stage: Stage): void {
  drawBalloons(stage);
  stage.line('M-10 150 C40 170 76 140 66 110 C58 90 32 100 42 118', [11, 9, 7], 'monkey-0.5');
  stage.line('M-18 102 Q20 70 2 6', [17, 13], 'monkey');
  stage.dot(1, 2, 11, 'muzzle');
  stage.line('M-48 104 Q-84 124 -108 96', [17, 13], 'monkey');
  stage.oval(-112, 90, 10, 13, 'muzzle');
  stage.line('M-42 152 Q-82 156 -74 190', [20, 14], 'monkey');
  stage.line('M-74 194 L-92 196', 14, 'muzzle');
  stage.line('M-22 156 Q-26 196 4 200', [20, 14], 'monkey');
  stage.line('M8 200 L8 216', 14, 'muzzle');
  const body = stage.oval(-32, 128, 29, 40, 'monkey', WHOLE);
  stage.oval(-35, 134, 17, 25, 'muzzle', { within: body, bare: true });
  stage.at(-52, 60, { turn: -0.25 }, () => drawMonkeyHead(stage));
}

function drawIceCream(stage: Stage): void {
  const cone = stage.fill('M-23 -34 L23 -34 0 34 Z', 'wafer');
  for (const y of [-34, -18, -2])
    drawMirrored(stage, () => stage.line(`M-24 ${y} L24 ${y + 26}`, 2, 'wafer-3', { within: cone }));
  ['pink', 'mint+1.5', 'white'].forEach((role, scoop) => {
    stage.at(scoop * scoop * 2, -38 - scoop * 28, { turn: scoop * 0.1, size: 1 - scoop * 0.06 }, () => {
      stage.fill('M-26 -4 C-32 -44 32 -44 26 -4 Q34 8 16 7 Q8 14 0 7 Q-8 14 -16 7 Q-34 8 -26 -4 Z', role, WHOLE);
    });
  });
  stage.dot(15, -130, 8, 'candy');
}

function drawElephantLeg(stage: Stage, x: number, y: number, turn: number, role: string): void {
  stage.at(x, y, { turn }, () => {
    const leg = stage.fill('M-25 -10 L25 -10 Q20 40 24 68 Q0 76 -24 68 Q-20 40 -25 -10 Z', role, WHOLE);
    for (const toe of [-10, 3, 16]) stage.oval(toe, 68, 5.4, 8, 'white', { within: leg, bare: true });
  });
}

export function drawElephant(stage: Stage): void {
  stage.line('M-96 -120 Q-126 -116 -124 -84', [9, 5], 'elephant-0.6');
  stage.oval(-124, -78, 7, 11, 'elephant-3');
  drawElephantLeg(stage, -34, -74, -0.12, 'elephant-1.2');
  drawElephantLeg(stage, 56, -88, -0.85, 'elephant-1.2');
  drawElephantLeg(stage, -68, -72, 0.16, 'elephant');
  drawElephantLeg(stage, 22, -70, 0, 'elephant');
  const body = stage.oval(-16, -108, 88, 66, ['elephant+0.6', 'elephant'], WHOLE);
  stage.oval(-42, -160, 52, 70, 'gold', { within: body, whole: true });
  stage.oval(-42, -162, 42, 61, 'candy', { within: body, whole: true });
  stage.at(176, -196, { turn: 0.04 }, () => drawIceCream(stage));
  stage.fill(
    'M4 -170 C4 -240 108 -244 118 -176 C122 -150 150 -146 160 -186 Q174 -202 188 -184 C180 -120 126 -108 98 -128 C70 -96 4 -112 4 -170 Z',
    ['elephant+1.2', 'elephant+0.4'],
    WHOLE,
  );
  stage.fill('M36 -204 C6 -248 -58 -226 -48 -176 C-42 -130 0 -108 26 -140 Q44 -170 36 -204 Z', 'elephant+0.2', WHOLE);
  stage.fill('M22 -196 C2 -224 -40 -212 -33 -178 C-28 -146 0 -130 15 -150 Q28 -172 22 -196 Z', 'pink+1.5', {
    bare: true,
    whole: true,
  });
  drawWideEye(stage, 84, -182, 12, 1);
  drawCheek(stage, 60, -156, 12);
  drawGrin(stage, 85, -143, 14, 0.45);
  stage.at(62, -220, { turn: 0.08 }, () => {
    const hat = stage.fill('M-24 0 L0 -52 24 0 Q0 8 -24 0 Z', 'gold');
    for (const y of [-8, -26]) stage.line(`M-26 ${y + 4} L26 ${y - 6}`, 7, 'teal', { within: hat });
    stage.dot(0, -54, 8, 'candy');
  });
}

function drawDrum(stage: Stage): void {
  const side = stage.fill('M-78 0 L78 0 88 62 Q0 82 -88 62 Z', 'white', WHOLE);
  for (const x of [-66, -22, 22, 66])
    stage.fill(`M${x - 24} 76 L${x * 0.92} 8 ${x + 24} 76 Z`, 'plum', { within: side });
  stage.line('M-87 62 Q0 82 87 62', 10, 'gold');
  stage.oval(0, 0, 82, 15, 'gold', WHOLE);
}

function drawBeachBall(stage: Stage): void {
  const ball = stage.dot(0, 0, 44, 'white', WHOLE);
  ['candy', 'gold', 'blue+1'].forEach((role, index) => {
    stage.at(-6, -8, { turn: index * 2.09 }, () =>
      stage.fill('M0 0 Q-4 -36 -36 -56 L30 -66 Q30 -24 0 0 Z', role, { within: ball }),
    );
  });
  stage.dot(-6, -8, 8, 'white');
  stage.line(arc(0, 0, 44), 2.4, 'blue-1');
}

export function drawSeal(stage: Stage): void {
  drawDrum(stage);
  stage.fill('M-44 -90 Q-80 -92 -112 -124 C-122 -90 -86 -56 -44 -56 Z', 'seal-1', WHOLE);
  const body = stage.fill(
    'M-50 -140 C-46 -110 -66 -84 -60 -46 C-52 10 40 12 72 -14 Q98 -34 100 -66 Q126 -72 130 -104 Q104 -104 92 -88 Q80 -108 56 -106 Q58 -78 78 -66 C60 -40 26 -70 20 -140 Z',
    ['seal+0.8', 'seal'],
    WHOLE,
  );
  stage.oval(-44, -50, 30, 54, 'seal+4', { within: body, bare: true, whole: true });
  stage.fill('M-10 -66 C-20 -36 -8 -6 34 6 C36 -16 22 -30 16 -60 Z', 'seal-1.2', WHOLE);
  stage.at(-16, -150, { turn: -0.16 }, () => {
    stage.at(0, -86, {}, () => drawBeachBall(stage));
    stage.oval(0, 0, 49, 43, 'seal+1.2', WHOLE);
    drawGrin(stage, -4, 22, 11);
    stage.at(-4, 0, {}, () => {
      drawMirrored(stage, () => {
        stage.oval(11, 14, 14, 10.5, 'seal+5');
        for (const y of [6, 17, 28]) stage.line(`M20 ${11 + y / 5} L56 ${y}`, 1.6, 'ink');
        stage.fill('M0 48 L24 37 24 61 Z', 'candy');
      });
      stage.dot(0, 48, 7, 'candy-1');
      stage.oval(0, 6, 8, 5.6, 'ink');
      for (const x of [-20, 20]) eye(stage, x, -10, 7.4);
    });
  });
}
