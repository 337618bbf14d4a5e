import { arc, pointsOf, star, type Box } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, land, leaf, tree, wallWithWindow } from '../props';
import { drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';
import { createRoundedRect } from './pieces';

export const WINDOW: Box = { x: 90, y: 110, width: 220, height: 240 };
const FLOOR_Y = 640;

export function drawWindowView(stage: Stage): void {
  land(stage, 'M80 316 Q150 286 220 314 Q270 326 320 304', ['far-2', 'far-3'], { to: 360 });
  tree(stage, 146, 336, 0.6, 'deep', true);
}

export function drawWallAndFloor(stage: Stage): void {
  wallWithWindow(stage, ['wall-0.3', 'wall+0.6'], FLOOR_Y, WINDOW);
  for (let row = 0; row < 5; row++) {
    for (let x = 400 + (row % 2) * 55; x < 1270; x += 110)
      stage.fill(star(x, 130 + row * 76, 11, 4, 0.45), 'white', FINE);
  }
  stage.rect(-20, 490, 1320, FLOOR_Y - 490, ['panel+0.4', 'panel'], { brush: 1.57 });
  for (let x = 20; x < 1280; x += 62) stage.line(`M${x} 500 L${x} ${FLOOR_Y}`, 2.5, 'panel-1.5', FINE);
  stage.rect(-20, 482, 1320, 15, 'white');
  const floor = stage.rect(-20, FLOOR_Y, 1320, 340, ['floor-0.4', 'floor+0.6'], { land: true, brush: 0 });
  for (let x = -40; x < 1340; x += 85)
    stage.line(`M${x} ${FLOOR_Y} L${640 + (x - 640) * 1.6} 980`, 2.5, 'floor-2', { within: floor, fine: true });
  stage.rect(-20, FLOOR_Y - 16, 1320, 20, 'white');
}

/** The origin is the middle of the curtain rail. */
export function drawCurtains(stage: Stage): void {
  stage.line('M-156 0 L156 0', 9, 'wood');
  drawMirrored(stage, () => {
    const curtain = stage.fill(
      'M62 -6 L146 -6 Q152 100 142 190 L152 306 Q126 318 100 306 L116 190 Q70 120 62 -6 Z',
      ['hero+1', 'hero'],
      { brush: 1.5 },
    );
    for (const x of [92, 120])
      stage.line(`M${x} 0 Q${x + 4} 110 130 186`, [4, 2], 'hero-1.5', { within: curtain, fine: true });
    stage.line('M114 192 L144 188', 12, 'gold');
    stage.dot(160, 0, 9, 'gold');
  });
}

export function drawStringLights(stage: Stage): void {
  const roles = ['gold', 'hero+1', 'teal+1.5', 'plum+1', 'mint'];
  for (const path of ['M370 8 Q590 130 810 8', 'M810 8 Q1030 130 1250 8']) {
    const wire = pointsOf(path);
    stage.line(wire, 3, 'wood-1');
    [0.1, 0.26, 0.42, 0.58, 0.74, 0.9].forEach((fraction, index) => {
      const [x, y] = wire[Math.floor(fraction * wire.length)];
      stage.oval(x, y + 22, 12, 16, roles[index % roles.length], { lit: true, whole: true });
      stage.rect(x - 5, y - 1, 10, 9, 'wood-1');
      stage.glow(x, y + 22, 54, 0.4, { onlyAfterDark: true });
    });
  }
}

/** The origin is the middle of the shelf's top edge. */
export function drawShelf(stage: Stage): void {
  drawMirrored(stage, () => stage.fill('M70 10 L94 10 94 44 Z', 'wood-0.5'));
  for (const [x, height, role] of [
    [-112, 84, 'blue+1'],
    [-88, 70, 'hero'],
    [-64, 92, 'teal'],
  ] as const) {
    stage.rect(x, -height, 23, height, role, WHOLE);
    for (const y of [14 - height, -16]) stage.line(`M${x + 5} ${y} L${x + 18} ${y}`, 4, 'lamp');
  }
  stage.at(8, -40, {}, () => {
    drawMirrored(stage, () => {
      stage.line('M14 22 L24 38', 6, 'blue-1');
      stage.dot(22, -30, 12, 'gold');
    });
    stage.dot(0, 0, 34, 'blue', WHOLE);
    stage.dot(0, 0, 26, 'white', WHOLE);
    stage.line('M0 -19 L0 0 -9 11', 3.5, 'ink+1');
  });
  for (const rotation of [-0.9, 0.9, -0.42, 0.42, 0])
    leaf(stage, 90, -36, 72 - Math.abs(rotation) * 22, rotation, rotation ? 'leaf' : 'leaf+1');
  stage.fill('M66 -42 L114 -42 107 0 73 0 Z', 'fur', WHOLE);
  stage.line('M-126 6 L126 6', 14, 'wood+0.5');
}

export function drawRug(stage: Stage): void {
  stage.oval(640, 812, 430, 116, 'teal-0.4', { brush: 0, land: true });
  stage.oval(640, 812, 396, 100, 'cream', { brush: 0, land: true });
  stage.oval(640, 812, 372, 88, 'teal+1.4', { brush: 0, land: true });
}

/** The origin is on the floor, below the middle of the sofa. */
export function drawSofa(stage: Stage): void {
  stage.fill(
    'M-250 -40 L-250 -220 C-250 -310 -120 -290 0 -300 C120 -290 250 -310 250 -220 L250 -40 Z',
    ['gold+0.4', 'gold-1'],
    { brush: 1.5 },
  );
  stage.fill(createRoundedRect(0, -62, 520, 84, 20), ['gold+1', 'gold-0.6'], { brush: 0 });
  drawMirrored(stage, () => {
    stage.line('M262 -24 L268 2', [18, 11], 'wood-1');
    stage.fill('M232 -18 L232 -120 C216 -184 316 -184 300 -120 L296 -18 Z', ['gold+0.8', 'gold-0.5'], { brush: 1.5 });
  });
}

/** The origin is the middle of the table's front edge. */
export function drawTable(stage: Stage): void {
  stage.shade(arc(0, 50, 290, 30), undefined, 0.35);
  drawMirrored(stage, () => stage.line('M240 10 L254 68', [28, 17], 'wood-0.5', WHOLE));
  stage.fill('M-224 -176 L224 -176 292 0 -292 0 Z', ['wood+2', 'wood+3'], { brush: 0 });
  stage.line('M-286 6 L286 6', 22, 'wood+0.4');
}
