import { arc, star } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, land } from '../props';
import { drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';

export function drawMilkyWay(stage: Stage): void {
  const sweep = 'M-60 470 C240 380 420 520 700 440 C940 370 1060 260 1340 320';
  stage.line(sweep, [150, 260, 170, 220], 'nebula', { veil: 0.28, wet: true });
  stage.line(sweep, [50, 120, 60, 90], 'pink', { veil: 0.2, wet: true });
}

export function drawStars(stage: Stage): void {
  [
    [400, 370, 13],
    [680, 90, 16],
    [350, 480, 15],
    [310, 610, 19],
    [70, 400, 13],
    [866, 610, 21],
    [960, 270, 14],
    [1212, 300, 14],
    [600, 730, 14],
    [1210, 650, 16],
    [950, 70, 12],
    [70, 80, 14],
  ].forEach(([x, y, radius], index) => {
    const outline = index % 3 === 1 ? star(x, y, radius * 1.2, 4, 0.36) : star(x, y, radius, 5, 0.5, index);
    stage.fill(outline, index % 3 === 1 ? 'white' : 'lamp', { lit: true });
  });
}

export function drawComet(stage: Stage): void {
  ['pink', 'visor', 'lamp'].forEach((role, index) => {
    const spread = [-1, 1, 0][index];
    const tail = `M-10 ${spread * 9} Q-60 ${spread * 14 - 14} ${spread ? -104 : -134} ${spread * 20}`;
    stage.line(tail, [12, 10, 1], role, { lit: true });
  });
  stage.fill(star(0, 0, 27, 5, 0.5, 0.3), 'gold+1', { lit: true });
}

export function drawRingedPlanet(stage: Stage): void {
  stage.line(arc(0, 0, 108, 26, Math.PI, Math.PI * 2), [18, 10, 18], 'teal+2');
  const globe = stage.dot(0, 0, 62, ['gold+1', 'fur+1'], WHOLE);
  for (const y of [-38, -12, 40]) stage.line(`M-70 ${y} Q0 ${y + 20} 70 ${y}`, 11, 'fur', { within: globe });
  stage.shade('M20 -70 C60 -20 40 50 -40 66 L80 80 80 -70 Z', globe, 0.3);
  stage.line(arc(0, 0, 108, 26, 0, Math.PI), [18, 15, 18], 'teal+3');
}

export function drawEarth(stage: Stage): void {
  stage.dot(0, 0, 82, 'visor', { veil: 0.25, wet: true });
  const globe = stage.dot(0, 0, 68, ['ocean+1', 'ocean'], WHOLE);
  for (const continent of [
    'M-62 -40 Q-40 -62 -14 -52 Q-4 -40 -20 -32 Q-18 -18 -34 -12 Q-30 -2 -16 0 Q6 8 -6 26 Q-18 36 -22 56 Q-36 44 -34 26 Q-48 14 -42 -4 Q-62 -16 -62 -40 Z',
    'M18 -50 Q40 -66 70 -40 L72 -6 Q58 -8 56 10 Q54 36 38 42 Q28 30 30 10 Q8 8 12 -12 Q18 -24 32 -24 Q14 -34 18 -50 Z',
  ]) {
    stage.fill(continent, 'mint', { within: globe });
  }
  stage.shade('M-70 0 C-40 60 30 64 72 20 L72 80 -72 80 Z', globe, 0.3);
}

function drawCrater(stage: Stage, x: number, y: number, radius: number): void {
  stage.oval(x, y, radius, radius * 0.36, 'crust+2', WHOLE);
  stage.oval(x, y - 1, radius * 0.76, radius * 0.22, 'crust-2.5', WHOLE);
}

function drawCrystals(stage: Stage, x: number, y: number, size: number): void {
  for (const [turn, length] of [
    [-0.55, 0.7],
    [0.5, 0.62],
    [0, 1],
  ]) {
    stage.at(x + turn * 16, y, { turn, size: size * length }, () => {
      const crystal = stage.fill('M-10 0 L-17 -66 0 -92 17 -66 10 0 Z', ['visor', 'teal+1.5']);
      stage.shade('M0 -96 L2 4 20 4 20 -96 Z', crystal, 0.3);
    });
  }
}

export function drawAlienWorld(stage: Stage): void {
  const { random } = stage;
  land(
    stage,
    'M300 880 Q480 830 540 786 Q570 776 600 800 Q760 800 880 760 L912 706 Q934 714 956 704 L990 750 Q1100 756 1160 730 Q1220 690 1300 730',
    ['nebula', 'nebula-1'],
    { to: 900 },
  );
  land(stage, 'M-20 930 C300 850 800 776 1300 786', ['crust+1.2', 'crust', 'crust-1'], { to: 980, brush: -0.1 });
  drawCrater(stage, 560, 872, 58);
  drawCrater(stage, 720, 910, 42);
  drawCrater(stage, 900, 884, 48);
  drawCrater(stage, 1170, 816, 34);
  for (let count = 0; count < 30; count++)
    stage.oval(random(460, 1260), random(850, 940), random(3, 7), 2.5, 'crust-2', FINE);
  drawCrystals(stage, 650, 836, 0.66);
  drawCrystals(stage, 1236, 830, 0.9);
}

export function drawSaucer(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.line('M36 -36 L58 0', 7, 'steel-1');
    stage.line('M48 2 L70 2', 8, 'steel');
  });
  stage.dot(0, -68, 42, ['visor+1', 'visor-1'], WHOLE);
  stage.line('M-26 -80 Q-22 -96 -6 -100', 5, 'white');
  stage.fill(
    'M-92 -46 Q-60 -74 -40 -72 Q0 -62 40 -72 Q60 -74 92 -46 C70 -14 -70 -14 -92 -46 Z',
    ['teal+2', 'teal'],
    WHOLE,
  );
  for (const x of [-60, -22, 22, 60]) stage.dot(x, -42 - (x * x) / 560, 7.5, 'lamp', { lit: true });
}
