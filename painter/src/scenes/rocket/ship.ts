import { TAU, arc, star } from '../../geometry';
import type { Stage } from '../../stage';
import { mouse, puff } from '../props';
import { drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';

function drawFlame(stage: Stage): void {
  const outline = 'M-46 0 C-76 40 -70 90 -52 128 L-38 98 Q-30 160 0 206 Q30 160 38 98 L52 128 C70 90 76 40 46 0 Z';
  for (const [size, roles] of [
    [1, ['fur', 'hero+1']],
    [0.7, ['gold+1', 'gold']],
    [0.38, ['white']],
  ] as const) {
    stage.at(0, 0, { size }, () => stage.fill(outline, roles, { lit: true, whole: true, brush: 2.2 }));
  }
  stage.glow(0, 70, 190, 0.3);
}

function drawPorthole(stage: Stage): void {
  stage.dot(0, 0, 62, ['visor', 'visor-1'], { whole: true, lit: true });
  stage.at(-2, 68, { size: 1.42 }, () => mouse(stage, 'fur'));
  const opening = arc(0, 0, 58);
  stage.dot(0, 0, 76, ['gold+0.6', 'gold-0.8'], { holes: [opening], whole: true });
  stage.line(opening, 3, 'gold-4');
  for (let rivet = 0; rivet < 10; rivet++) {
    stage.dot(67 * Math.cos((rivet * TAU) / 10), 67 * Math.sin((rivet * TAU) / 10), 3, 'gold-4');
  }
}

export function drawShip(stage: Stage): void {
  stage.at(0, 196, {}, () => drawFlame(stage));
  stage.fill('M-46 160 L46 160 58 200 Q0 214 -58 200 Z', ['steel-2', 'steel'], WHOLE);
  drawMirrored(stage, () => {
    stage.fill('M90 10 C160 50 186 130 162 236 C146 184 116 156 62 146 Z', ['hero+0.6', 'hero-0.4'], {
      brush: 2,
      whole: true,
    });
  });
  const hull = stage.fill('M0 -336 C130 -220 132 10 68 168 Q0 186 -68 168 C-132 10 -130 -220 0 -336 Z', 'white', {
    brush: 2.2,
    whole: true,
  });
  stage.fill('M-110 -350 L110 -350 110 -216 Q0 -168 -110 -216 Z', ['hero+0.8', 'hero'], { within: hull, whole: true });
  stage.line('M-110 -212 Q0 -164 110 -212', 14, 'gold', { within: hull });
  stage.line('M-120 118 Q0 160 120 118', 36, 'teal', { within: hull });
  stage.shade('M0 -340 C84 -200 92 10 38 190 L150 190 150 -340 Z', hull, 0.32);
  stage.line('M-18 -290 Q-42 -260 -54 -226', [3, 10, 3], 'hero+4', { bare: true });
  stage.fill('M0 66 C20 96 18 180 0 246 C-18 180 -20 96 0 66 Z', 'hero+0.4');
  for (const x of [-50, 0, 50]) stage.fill(star(x, x ? 22 : 30, x ? 15 : 21, 5, 0.48), 'blue+0.6');
  stage.at(0, -88, { turn: -0.45 }, () => drawPorthole(stage));
}

export function drawExhaust(stage: Stage): void {
  for (const [x, y, radius, role] of [
    [60, 840, 100, 'smoke-1.5'],
    [214, 806, 72, 'smoke-1'],
    [452, 704, 38, 'lamp'],
    [398, 750, 52, 'lamp+2'],
    [322, 806, 66, 'pink+3'],
    [330, 912, 66, 'smoke-0.5'],
    [190, 896, 88, 'smoke+1'],
    [40, 950, 80, 'white'],
  ] as const) {
    const cloud = stage.fill(puff(stage, x, y, radius * 1.1, radius * 0.85, 8), role, WHOLE);
    stage.at(x, y, { size: radius / 50 }, () => {
      stage.shade('M-70 14 Q-40 36 -22 20 Q4 38 22 14 Q52 18 62 -16 L80 70 -70 70 Z', cloud, 0.18);
    });
  }
}
