import { arc, star } from '../../geometry';
import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawMirrored, drawCheek, drawGrin, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';

function drawHelmet(stage: Stage, radius: number): void {
  stage.dot(0, 0, radius, ['visor', 'visor-1.2'], WHOLE);
  stage.line(arc(0, 0, radius - 8, radius - 8, 2.7, 3.4), [2, 5, 2], 'white');
}

function drawCowHead(stage: Stage): void {
  drawHelmet(stage, 62);
  drawMirrored(stage, () => {
    stage.line('M14 -28 Q27 -34 24 -48', [11, 4], 'gold');
    stage.fill('M22 -22 Q42 -34 54 -20 Q42 -4 24 -10 Z', 'patch');
  });
  const head = stage.fill('M-28 16 C-36 -52 36 -52 28 16 Z', 'white', WHOLE);
  stage.oval(-14, -34, 18, 12, 'patch', { within: head, bare: true });
  stage.oval(2, 21, 33, 22, 'pink+1', WHOLE);
  for (const x of [-11, 13]) {
    eye(stage, x, -10, 5.6);
    stage.oval(x + 1, 12, 2.6, 3.6, 'ink');
  }
  drawGrin(stage, 2, 25, 11);
}

function drawCow(stage: Stage): void {
  const drawLeg = (path: string, hoof: string, role: string): void => {
    stage.line(path, [24, 15], role);
    stage.line(hoof, 16, 'gold-1');
  };
  stage.line('M-60 -16 Q-92 -16 -98 -44', 7, 'white');
  stage.fill('M-97 -38 Q-116 -50 -104 -70 Q-84 -58 -97 -38 Z', 'gold-1');
  drawLeg('M-46 8 Q-76 22 -104 16', 'M-104 16 L-111 15', 'white-1.5');
  drawLeg('M44 16 Q76 34 100 30', 'M100 30 L107 30', 'white-1.5');
  for (const x of [-22, -10]) stage.line(`M${x} 44 L${x} 56`, 6, 'pink');
  stage.oval(-16, 38, 17, 13, 'pink');
  drawLeg('M-42 20 Q-64 46 -94 46', 'M-94 46 L-101 47', 'white');
  drawLeg('M30 24 Q56 54 82 54', 'M82 54 L89 55', 'white');
  const body = stage.fill('M-68 0 C-70 -52 64 -52 66 -2 C66 52 -68 52 -68 0 Z', 'white', WHOLE);
  for (const spot of [
    'M-50 -44 Q-60 -10 -36 -10 Q-26 -8 -22 -20 Q-2 -22 -10 -46 Z',
    'M-4 6 Q0 -12 16 -6 Q34 -6 30 12 Q26 28 10 24 Q-8 24 -4 6 Z',
    'M-72 6 Q-44 0 -42 18 Q-40 34 -60 40 Z',
  ]) {
    stage.fill(spot, 'patch', { within: body });
  }
  stage.at(80, -36, { turn: 0.16 }, () => drawCowHead(stage));
}

function drawSleepyMoon(stage: Stage): void {
  stage.fill('M14 -66 C-84 -70 -92 66 6 68 Q46 66 66 34 C10 52 -30 -14 14 -66 Z', ['lamp', 'gold+0.6'], {
    lit: true,
    whole: true,
  });
  stage.line('M-40 -6 Q-31 4 -21 -5', 3.2, 'ink');
  stage.line('M-24 32 Q-12 44 2 38', 3.2, 'ink');
  drawCheek(stage, -38, 18, 10);
}

export function drawJumpingCow(stage: Stage): void {
  stage.at(10, 146, { turn: -0.35, size: 0.95 }, () => drawSleepyMoon(stage));
  stage.at(0, 0, { turn: -0.18, size: 1.08 }, () => drawCow(stage));
}

function drawPandaHead(stage: Stage): void {
  drawHelmet(stage, 70);
  drawMirrored(stage, () => stage.dot(34, -34, 17, 'patch'));
  stage.fill('M-52 12 C-54 -58 54 -58 52 12 C50 60 -50 60 -52 12 Z', 'white', WHOLE);
  drawMirrored(stage, () => stage.at(22, 2, { turn: -0.5 }, () => stage.oval(0, 0, 14, 18, 'patch', { bare: true })));
  for (const x of [-21, 21]) drawWideEye(stage, x, 0, 7.5, -1);
  stage.oval(0, 17, 7.5, 5, 'ink');
  drawGrin(stage, 0, 28, 10.5);
  for (const x of [-34, 34]) drawCheek(stage, x, 27, 8);
}

export function drawPanda(stage: Stage): void {
  const drawLimb = (path: string, x: number, y: number, radius: number): void => {
    stage.line(path, [radius * 2.2, radius * 1.8], 'fur+0.4');
    stage.dot(x, y, radius, 'white', WHOLE);
  };
  stage.line('M40 -10 L44 34', 44, 'steel');
  drawLimb('M-18 50 Q-48 66 -44 94', -46, 104, 18);
  drawLimb('M18 52 Q34 86 60 88', 70, 90, 18);
  drawLimb('M30 0 Q62 12 78 -10', 84, -18, 14);
  stage.fill(star(-116, -20, 40, 5, 0.55, -0.3), ['lamp', 'gold'], { lit: true, whole: true });
  stage.glow(-116, -20, 90, 0.3);
  for (const x of [-126, -110]) stage.dot(x, -25 - (x + 118) * 0.3, 3, 'ink');
  stage.line('M-122 -13 Q-113 -7 -108 -17', 2.4, 'ink');
  drawLimb('M-30 0 Q-58 22 -82 12', -90, 8, 14);
  stage.fill('M-36 -20 C-56 20 -52 70 0 70 C52 70 56 20 36 -20 Z', ['fur+1', 'fur'], WHOLE);
  stage.rect(-24, 14, 48, 28, 'white');
  ['hero', 'teal', 'blue'].forEach((role, index) => stage.dot(index * 14 - 14, 28, 5, role, { bare: true }));
  stage.line('M-36 -12 Q0 8 36 -12', 15, 'steel');
  stage.at(0, -72, { turn: -0.12 }, () => drawPandaHead(stage));
}

function drawBabyAlien(stage: Stage): void {
  stage.line('M0 -52 Q-2 -68 6 -76', 4, 'alien-1');
  stage.dot(7, -79, 7, 'lamp', { lit: true });
  drawMirrored(stage, () => {
    stage.line('M20 -26 Q34 -30 38 -46', 9, 'alien');
    stage.oval(13, -2, 12, 6, 'alien-1');
  });
  stage.fill('M-26 -22 C-28 -72 28 -72 26 -22 C26 2 -26 2 -26 -22 Z', 'alien+0.6', WHOLE);
  drawWideEye(stage, 0, -39, 10, -1);
  drawGrin(stage, 0, -21, 8.5);
}

export function drawAlien(stage: Stage): void {
  const drawHand = (x: number, y: number, turn: number): void =>
    stage.at(x, y, { turn }, () => {
      stage.fill('M-8 8 Q-28 -10 -18 -16 L-8 -8 Q-8 -28 0 -28 Q8 -28 8 -8 L18 -16 Q28 -10 8 8 Z', 'alien');
    });
  drawMirrored(stage, () => {
    stage.line('M18 -40 L22 -8', 18, 'alien-1');
    stage.oval(30, -5, 23, 10, 'alien-0.5');
    stage.line('M24 -180 Q28 -208 46 -214', 7, 'alien-0.5');
    stage.dot(50, -216, 11, 'lamp', { lit: true });
  });
  stage.line('M-28 -84 Q-80 -84 -94 -132', 15, 'alien-0.4');
  drawHand(-95, -136, -0.3);
  stage.line('M28 -82 Q58 -78 72 -58', 15, 'alien-0.4');
  stage.at(128, 6, {}, () => drawBabyAlien(stage));
  drawHand(73, -57, 2.3);
  const tunic = stage.fill('M-28 -102 Q-46 -60 -46 -34 Q0 -18 46 -34 Q46 -60 28 -102 Z', ['plum', 'plum-1.5'], WHOLE);
  stage.fill(star(0, -58, 17, 5, 0.5), 'lamp', { within: tunic });
  stage.at(0, -138, { turn: -0.1 }, () => {
    stage.fill('M-66 0 C-68 -70 68 -70 66 0 C64 62 -64 62 -66 0 Z', ['alien+0.8', 'alien'], WHOLE);
    for (const x of [-34, 34, 0]) drawWideEye(stage, x, x ? -8 : -20, x ? 13 : 17, -1);
    drawGrin(stage, 0, 16, 19);
    stage.rect(-10, 16, 8, 7, 'white', { bare: true });
    for (const x of [-42, 42]) drawCheek(stage, x, 19, 10);
  });
}
