import { TAU, arc, star, type Point } from '../../geometry';
import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawMirrored, drawCheek, drawGrin, drawHeart, drawWideEye } from '../props/expressions';

function drawHoneyPot(stage: Stage): void {
  stage.line(arc(0, -22, 24, 34, 3.14, 6.28), 4, 'wood-1');
  const pot = stage.fill('M-24 -22 C-46 6 -32 34 0 34 C32 34 46 6 24 -22 Z', ['hero+1.5', 'hero'], { whole: true });
  stage.fill('M-40 -26 L40 -26 40 -6 Q22 -12 18 2 C14 18 4 14 4 2 Q-2 -10 -10 0 Q-18 8 -22 -6 L-40 -6 Z', 'gold', {
    within: pot,
  });
  stage.line('M-25 -23 L25 -23', 10, 'gold+1');
}

export function drawBee(stage: Stage): void {
  stage.fill('M-4 -36 C-30 -90 -6 -140 24 -130 C54 -116 32 -64 -4 -36 Z', ['foam', 'wing'], { whole: true });
  stage.fill('M-10 -34 C-70 -44 -116 -100 -82 -126 C-44 -146 -10 -90 -10 -34 Z', ['foam', 'wing'], { whole: true });
  stage.line('M-14 -42 Q-36 -84 -70 -108', [3, 1], 'wing-3');
  for (const leg of ['M-50 40 Q-50 66 -68 70', 'M-24 46 Q-22 72 -40 78']) stage.line(leg, [5, 6], 'ink');
  stage.fill('M-88 -4 L-114 12 -86 20 Z', 'ink');
  const body = stage.oval(-18, 4, 76, 53, ['petal+0.5', 'petal-0.6'], { whole: true });
  for (const x of [-58, -16])
    stage.line(`M${x + 6} -54 Q${x - 18} 4 ${x + 6} 62`, 20, 'ink', { within: body, whole: true });
  stage.at(44, 128, { turn: 0.16 }, () => drawHoneyPot(stage));
  for (const arm of ['M16 40 Q24 66 48 72', 'M52 30 Q66 54 56 72']) stage.line(arm, [5, 6], 'ink');
  for (const [x, lean] of [
    [54, 4],
    [80, 28],
  ]) {
    stage.line(`M${x} -52 Q${x} -78 ${x + lean + 8} -90`, 4, 'ink');
    stage.dot(x + lean + 8, -90, 8, 'ink');
  }
  stage.oval(62, -12, 50, 47, ['petal+1', 'petal'], { whole: true });
  eye(stage, 52, -20, 9);
  eye(stage, 88, -20, 8.5);
  drawCheek(stage, 34, 2, 10);
  drawGrin(stage, 71, 0, 16);
}

function drawStrawberry(stage: Stage, x: number, y: number, turn: number): void {
  stage.at(x, y, { turn }, () => {
    stage.fill('M0 -28 C52 -42 34 22 0 38 C-34 22 -52 -42 0 -28 Z', ['hero+0.8', 'hero-0.4'], { whole: true });
    for (const [offsetX, offsetY] of [
      [-18, -8],
      [0, -6],
      [18, -8],
      [-9, 9],
      [9, 9],
      [0, 23],
    ]) {
      stage.oval(offsetX, offsetY, 2, 3.2, 'lamp');
    }
    stage.fill(star(0, -31, 20, 6, 0.42), 'stalk', { whole: true });
  });
}

function drawWheelbarrow(stage: Stage): void {
  stage.line('M-100 -84 L54 -26', 9, 'wood');
  stage.line('M-30 -52 L-40 -14', 8, 'wood');
  drawStrawberry(stage, 12, -146, 0.1);
  drawStrawberry(stage, -22, -108, -0.4);
  drawStrawberry(stage, 46, -108, 0.45);
  stage.fill('M-64 -92 L92 -92 52 -38 -42 -42 Z', ['blue+2', 'blue+0.6'], { whole: true });
  stage.line('M-66 -92 L94 -92', 9, 'blue');
  drawHeart(stage, 2, -65, 15, 'white');
  stage.dot(58, -26, 28, 'wood-1.5', { whole: true });
  stage.dot(58, -26, 17, 'gold');
  stage.dot(58, -26, 4, 'ink');
}

function createSpikeOutline(outerRadius: number): Point[] {
  return Array.from({ length: 44 }, (_, index) => {
    const isTip = index % 2 === 0;
    const angle = (index / 44) * TAU - (isTip ? 0.08 : 0);
    const radius = isTip ? outerRadius : outerRadius * 0.8;
    return [Math.cos(angle) * radius * 0.84, Math.sin(angle) * radius];
  });
}

export function drawHedgehog(stage: Stage): void {
  stage.line('M-10 -36 L-36 -14 -24 -4', 17, 'snout-2');
  stage.line('M22 -36 L36 -8 54 -8', 17, 'snout-1.5');
  stage.at(-14, -118, { turn: 0.25 }, () => {
    stage.fill(createSpikeOutline(106), 'wood-1.2', { whole: true });
    stage.fill(createSpikeOutline(78), 'wood+0.4', { whole: true });
  });
  stage.oval(18, -72, 43, 50, ['snout', 'snout-0.6'], { whole: true });
  stage.fill(
    'M-16 -150 C-14 -196 50 -200 68 -166 Q84 -156 106 -162 C100 -116 60 -100 26 -102 C-2 -104 -18 -124 -16 -150 Z',
    ['snout+0.6', 'snout'],
    { whole: true },
  );
  stage.dot(-10, -172, 14, 'snout');
  stage.dot(-9, -171, 7.5, 'pink', { bare: true });
  stage.dot(106, -162, 9, 'ink');
  eye(stage, 28, -156, 8);
  eye(stage, 57, -162, 6.5);
  drawCheek(stage, 12, -132, 11);
  drawGrin(stage, 54, -134, 15, -0.25);
  stage.at(176, 0, { turn: 0.04 }, () => drawWheelbarrow(stage));
  stage.line('M14 -88 Q44 -72 78 -88', [19, 15, 18], 'snout-1.2');
}

function drawPresent(stage: Stage): void {
  drawMirrored(stage, () => stage.fill('M0 -44 C10 -78 44 -56 0 -44 Z', 'gold'));
  const box = stage.rect(-28, -44, 56, 46, 'teal+0.5', { whole: true });
  stage.rect(-6, -46, 12, 50, 'gold', { within: box });
}

export function drawSnail(stage: Stage): void {
  for (const feeler of ['M-88 -100 L-102 -138', 'M-66 -100 L-60 -142']) stage.line(feeler, 9, 'snail');
  stage.fill(
    'M-110 -76 C-112 -118 -46 -122 -44 -78 C-42 -50 -30 -36 0 -34 L60 -30 Q84 -10 112 4 C60 8 -20 -2 -62 4 C-104 4 -106 -40 -110 -76 Z',
    ['snail+0.6', 'snail-0.3'],
    { whole: true },
  );
  drawWideEye(stage, -103, -144, 15, -0.6);
  drawWideEye(stage, -59, -148, 15, -0.6);
  drawGrin(stage, -80, -84, 15);
  drawCheek(stage, -56, -76, 8);
  stage.at(36, -126, { turn: 0.18 }, () => drawPresent(stage));
  stage.dot(22, -72, 60, ['pink+0.3', 'pink-1.5'], { whole: true });
  const spiral = Array.from({ length: 90 }, (_, step): Point => {
    const [angle, radius] = [step * 0.155 + 1.1, 3 + step * 0.6];
    return [22 + Math.cos(angle) * radius, -72 + Math.sin(angle) * radius];
  });
  stage.line(spiral, [4, 6], 'plum-2.5');
}
