import { arc } from '../../geometry';
import type { Stage } from '../../stage';
import { eye, puff } from '../props';
import { drawCheek, drawGrin, drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';

function drawHurdle(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.line('M40 0 L40 -52', 7, 'blue');
    stage.line('M30 1 L50 1', 7, 'blue');
  });
  const bar = stage.rect(-50, -62, 100, 18, 'white', WHOLE);
  for (const x of [-30, 10]) stage.rect(x, -62, 20, 18, 'hero', { within: bar });
}

function drawOstrich(stage: Stage): void {
  stage.line('M-10 26 Q-36 74 -58 70 L-112 56', [22, 10, 8], 'ostrich-1');
  for (const toe of ['M-112 56 L-130 70', 'M-112 56 L-114 76']) stage.line(toe, [9, 5], 'ostrich-1');
  stage.line('M14 28 Q54 40 74 34 L122 60', [22, 10, 8], 'ostrich');
  for (const toe of ['M122 60 L144 52', 'M122 60 L132 40']) stage.line(toe, [9, 5], 'ostrich');
  for (const turn of [0.7, 0.2, -0.3]) {
    stage.at(-44, -8, { turn }, () => stage.fill('M0 0 C-20 -26 -62 -24 -66 0 C-52 14 -24 12 0 0 Z', 'white', WHOLE));
  }
  stage.line('M36 -14 C74 -34 42 -96 62 -136', [24, 17, 16], 'ostrich', WHOLE);
  stage.fill(puff(stage, 0, 0, 56, 37, 11), ['plumage+1', 'plumage'], WHOLE);
  stage.fill(puff(stage, 48, -28, 17, 9, 7), 'white');
  stage.fill('M24 -6 C10 -30 -20 -22 -44 -18 Q-42 -6 -30 -5 Q-32 8 -16 7 C-6 24 28 16 24 -6 Z', 'white', WHOLE);
  stage.fill('M82 -140 L110 -128 Q94 -120 78 -128 Z', 'fur');
  stage.fill('M84 -154 Q110 -152 118 -142 L82 -136 Z', 'gold');
  stage.fill('M46 -154 L18 -172 24 -158 14 -146 Z', 'teal');
  const head = stage.oval(66, -148, 25, 24, 'ostrich+1', WHOLE);
  stage.line('M38 -154 Q62 -168 92 -164', 9, 'teal', { within: head });
  drawWideEye(stage, 72, -147, 10.5, 1);
}

export function drawHurdler(stage: Stage): void {
  drawHurdle(stage);
  stage.at(0, -152, { turn: -0.04 }, () => drawOstrich(stage));
}

function drawRhinoHead(stage: Stage): void {
  for (const [x, turn] of [
    [4, -0.1],
    [30, 0.55],
  ]) {
    stage.at(x, -30, { turn }, () => {
      stage.fill('M-6 2 Q-18 -22 0 -36 Q18 -22 6 2 Z', 'rhino');
      stage.oval(0, -17, 4.5, 9, 'pink', { bare: true });
    });
  }
  stage.fill('M-70 -2 Q-84 -34 -70 -64 Q-62 -32 -42 -16 Z', 'white', WHOLE);
  stage.fill('M-42 -16 Q-46 -34 -40 -46 Q-34 -32 -22 -26 Z', 'white', WHOLE);
  stage.fill(
    'M46 0 C46 -44 -6 -48 -26 -28 Q-44 -16 -62 -12 C-90 0 -82 44 -46 44 C0 48 46 44 46 0 Z',
    ['rhino+1.2', 'rhino+0.4'],
    WHOLE,
  );
  drawWideEye(stage, 0, -9, 12, -1);
  drawCheek(stage, 18, 16, 10);
  stage.oval(-64, 8, 3.4, 4.6, 'ink');
  drawGrin(stage, -34, 20, 17, -0.15);
}

export function drawGoalkeeper(stage: Stage): void {
  drawMirrored(stage, () => {
    const leg = stage.fill('M8 -54 L46 -66 68 -4 Q46 6 26 2 Z', 'rhino', WHOLE);
    for (const x of [37, 48, 59]) stage.oval(x, 3 - x * 0.08, 4.6, 7, 'white', { within: leg, bare: true });
    stage.line('M30 -128 Q72 -118 96 -142', [34, 27], 'gold-0.4');
    stage.at(106, -156, { turn: 0.6 }, () => {
      stage.fill('M-14 16 Q-36 -2 -28 -8 L-17 -2 C-24 -38 24 -38 20 -2 L15 16 Z', 'hero', WHOLE);
      for (const x of [-5, 6]) stage.line(`M${x} -26 L${x} -10`, 2.2, 'hero-3');
      stage.line('M-14 17 L14 17', 9, 'white');
    });
  });
  stage.fill('M-50 -78 L50 -78 60 -42 12 -30 0 -44 -12 -30 -60 -42 Z', 'plum-1', WHOLE);
  const jersey = stage.fill('M-36 -146 L36 -146 Q60 -108 53 -68 Q0 -52 -53 -68 Q-60 -108 -36 -146 Z', 'gold', WHOLE);
  stage.line('M-60 -98 Q0 -80 60 -98', 14, 'plum', { within: jersey });
  stage.at(8, -174, { turn: 0.1 }, () => drawRhinoHead(stage));
}

function drawKangarooHead(stage: Stage): void {
  for (const [x, turn] of [
    [4, 0.12],
    [-16, -0.5],
  ]) {
    stage.at(x, -20, { turn }, () => {
      stage.fill('M-8 2 C-22 -24 -12 -48 0 -60 C12 -48 22 -24 8 2 Z', 'kangaroo', WHOLE);
      stage.oval(0, -26, 6, 18, 'pink', { bare: true });
    });
  }
  const head = stage.fill(
    'M-32 0 C-32 -36 14 -38 30 -18 Q44 -10 58 -6 C72 6 56 28 30 30 C0 36 -32 30 -32 0 Z',
    'kangaroo+0.8',
    WHOLE,
  );
  stage.oval(42, 22, 34, 18, 'cream', { within: head, bare: true, whole: true });
  stage.oval(59, -1, 8, 6.5, 'ink');
  stage.line('M22 12 Q34 24 50 16', [2, 3.2, 2], 'ink');
  eye(stage, 12, -7, 7);
  drawCheek(stage, -4, 12, 9);
}

function drawTennisRacket(stage: Stage): void {
  stage.line('M0 14 L0 -40', 9, 'blue');
  const face = stage.oval(0, -78, 30, 39, 'white', WHOLE);
  for (const offset of [-21, -7, 7, 21]) {
    stage.line(`M${offset * 0.8} -120 L${offset * 0.8} -36`, 1.8, 'blue', { within: face });
    stage.line(`M-32 ${offset - 78} L32 ${offset - 78}`, 1.8, 'blue', { within: face });
  }
  stage.line(arc(0, -78, 30, 39), 7, 'hero');
}

export function drawKangaroo(stage: Stage): void {
  stage.fill('M-30 -84 C-60 -50 -84 -24 -128 -44 C-110 4 -50 0 -10 -26 Z', 'kangaroo-0.5', WHOLE);
  stage.line('M20 -16 L84 -13', [22, 17], 'kangaroo-1.4');
  stage.line('M26 -156 Q86 -146 100 -176', [22, 16, 15], 'kangaroo-0.5');
  stage.dot(103, -178, 11, 'kangaroo-1.4');
  const body = stage.fill(
    'M-14 -190 C-24 -150 -56 -120 -54 -70 C-50 -6 72 -4 72 -72 C72 -116 36 -146 28 -190 Z',
    'kangaroo',
    WHOLE,
  );
  stage.oval(50, -96, 36, 76, 'cream', { within: body, bare: true, whole: true });
  stage.at(56, -94, { size: 0.54, turn: 0.05 }, () => drawKangarooHead(stage));
  stage.fill('M20 -86 Q50 -72 80 -84 C84 -22 18 -16 20 -86 Z', 'cream-0.6', WHOLE);
  stage.fill(
    'M-48 -62 C-48 -108 18 -104 18 -58 Q16 -32 -4 -20 L46 -16 C64 -14 64 3 46 3 L-26 3 Q-40 0 -34 -22 Q-48 -38 -48 -62 Z',
    'kangaroo-0.4',
    WHOLE,
  );
  stage.at(-70, -150, { turn: -0.28, size: 0.92 }, () => drawTennisRacket(stage));
  stage.line('M-12 -150 Q-42 -120 -68 -148', [24, 17, 16], 'kangaroo+0.4');
  stage.dot(-70, -150, 11, 'kangaroo-1.4');
  stage.at(8, -200, { turn: -0.08 }, () => drawKangarooHead(stage));
  const ball = stage.dot(122, -14, 16, 'tennisBall', WHOLE);
  for (const x of [102, 142]) stage.line(arc(x, -14, 14), 2.6, 'white', { within: ball });
}
