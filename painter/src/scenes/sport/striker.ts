import { TAU, arc, headingAt, pointsOf, star } from '../../geometry';
import type { Shape, Stage } from '../../stage';
import { drawCheek, drawGrin, drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';

const HIP_Y = -240;
const PENTAGON_WAIST = Math.cos(Math.PI / 5);
const HEAD_SPOTS = [
  [-40, -44],
  [-16, -56],
  [10, -48],
  [30, -58],
  [52, -42],
  [-60, -22],
  [-70, 4],
  [-52, -2],
  [74, -8],
];

function drawSpottedLimb(stage: Stage, path: string, widths: readonly number[], role: string): Shape {
  const spine = pointsOf(path);
  const limb = stage.line(spine, widths, role, WHOLE);
  for (let index = 2; index < spine.length; index += 5) {
    const [x, y] = spine[index];
    const offset = index % 2 ? 8 : -8;
    stage.at(x, y, { turn: headingAt(spine, index, 2) }, () => {
      stage.oval(0, offset, stage.random(5, 6.5), 5, 'spot', { within: limb, bare: true });
    });
  }
  return limb;
}

/** Draws a sock and a football boot that points right, with the heel at the origin. */
function drawBoot(stage: Stage): void {
  const sock = stage.fill('M-23 -104 L25 -104 Q26 -70 19 -34 L-17 -34 Q-26 -70 -23 -104 Z', 'hero', WHOLE);
  for (const y of [-90, -72]) stage.line(`M-28 ${y} L28 ${y}`, 8, 'white', { within: sock });
  for (const x of [-14, 4, 38, 56]) stage.line(`M${x} 0 L${x} 7`, 8, 'white');
  const boot = stage.fill(
    'M-22 -44 Q0 -34 20 -44 C34 -30 72 -34 72 -10 Q72 2 56 2 L-16 2 C-30 0 -28 -24 -22 -44 Z',
    'blue',
    WHOLE,
  );
  stage.line('M-30 0 L74 0', 10, 'white', { within: boot });
  stage.fill(star(4, -21, 12, 5, 0.5), 'gold', { bare: true });
  for (const x of [28, 40]) stage.line(`M${x + 4} -40 L${x} -27`, 4, 'white', { within: boot });
}

function drawPaw(stage: Stage, x: number, y: number, rotation: number): void {
  stage.at(x, y, { turn: rotation }, () => {
    stage.oval(0, 0, 24, 25, 'cheetah+0.6', WHOLE);
    stage.oval(0, 7, 10, 8, 'pink', { bare: true });
    for (const toeX of [-11, 0, 11]) stage.dot(toeX, Math.abs(toeX) * 0.45 - 12, 4.2, 'pink', { bare: true });
  });
}

function drawCheetahHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.fill('M28 -62 C40 -96 76 -100 80 -82 Q86 -56 70 -32 Z', 'cheetah-0.4', WHOLE);
    stage.fill('M46 -60 Q56 -82 69 -80 Q74 -62 66 -46 Z', 'pink', { bare: true });
  });
  const head = stage.fill(
    'M0 -72 C50 -72 80 -42 82 -4 L92 14 82 18 86 32 72 36 C44 78 -44 78 -72 36 L-86 32 -82 18 -92 14 -82 -4 C-80 -42 -50 -72 0 -72 Z',
    ['cheetah+0.2', 'cheetah+1'],
    WHOLE,
  );
  for (const [x, y] of HEAD_SPOTS) stage.oval(x, y, 6, 5, 'spot', { within: head, bare: true });
  stage.at(12, 0, {}, () => {
    stage.oval(0, 40, 40, 32, 'white', { within: head, whole: true, bare: true });
    drawGrin(stage, 0, 31, 22);
    stage.line('M0 20 L0 35', 3, 'ink');
    stage.fill('M-13 9 Q0 3 13 9 Q10 21 0 24 Q-10 21 -13 9 Z', 'pink-2');
    for (const x of [-30, 30]) drawWideEye(stage, x, -14, 16, 1);
    drawMirrored(stage, () => {
      drawCheek(stage, 52, 18, 11);
      for (const y of [28, 46]) stage.line(`M34 ${22 + y / 4} Q66 ${y - 4} 100 ${y}`, [2.4, 1.2], 'spot');
    });
  });
}

function drawShirt(stage: Stage): void {
  const shirt = stage.fill(
    'M-62 -414 L22 -416 82 -400 72 -344 40 -350 Q52 -300 56 -256 Q0 -232 -66 -246 Q-78 -300 -78 -344 L-104 -328 -130 -378 Z',
    ['hero+0.8', 'hero-0.2'],
    WHOLE,
  );
  for (const cuff of ['M78 -406 L66 -338', 'M-128 -386 L-96 -326']) stage.line(cuff, 13, 'white', { within: shirt });
  stage.line('M-54 -412 Q-16 -366 18 -414', 11, 'white', { within: shirt });
  stage.fill('M-38 -352 L16 -356 17 -342 -4 -276 -24 -275 -2 -339 -37 -336 Z', 'white', WHOLE);
}

function drawUpperBody(stage: Stage): void {
  drawSpottedLimb(stage, 'M-90 -368 Q-156 -344 -150 -296', [42, 36, 33], 'cheetah');
  drawPaw(stage, -148, -286, 3);
  drawSpottedLimb(stage, 'M50 -378 Q140 -352 166 -424', [42, 36, 33], 'cheetah');
  drawPaw(stage, 170, -437, 0.35);
  drawShirt(stage);
  stage.at(-12, -482, { size: 1.14, turn: 0.24 }, () => drawCheetahHead(stage));
}

export function drawCheetah(stage: Stage): void {
  const tail = drawSpottedLimb(
    stage,
    'M-50 -222 C-104 -210 -96 -120 -160 -118 C-200 -118 -216 -156 -206 -186',
    [24, 24, 28],
    'cheetah',
  );
  stage.dot(-204, -194, 26, 'spot', { within: tail });
  drawSpottedLimb(stage, 'M-24 -220 Q-10 -160 -25 -112', [62, 54, 42], 'cheetah-0.4');
  stage.at(-40, -12, { turn: 0.14 }, () => drawBoot(stage));
  drawSpottedLimb(stage, 'M24 -228 Q90 -222 138 -186', [64, 56, 42], 'cheetah');
  stage.at(222, -128, { turn: -0.98 }, () => drawBoot(stage));
  const shorts = stage.fill(
    'M-64 -262 L50 -270 92 -254 68 -178 28 -188 26 -166 -56 -158 Q-72 -210 -64 -262 Z',
    'white',
    WHOLE,
  );
  for (const hem of ['M88 -260 L62 -172', 'M-62 -162 L22 -171']) stage.line(hem, 11, 'blue', { within: shorts });
  stage.at(0, HIP_Y, { turn: -0.15 }, () => stage.at(0, 6 - HIP_Y, {}, () => drawUpperBody(stage)));
}

export function drawFootball(stage: Stage): void {
  const ball = stage.dot(0, 0, 58, 'white', WHOLE);
  for (let index = 0; index < 5; index++) {
    stage.at(0, 0, { turn: (index * TAU) / 5 }, () => {
      stage.line('M0 -20 L0 -42', 2.6, 'ink+1');
      stage.line('M18 -50 L42 -33', 2.6, 'ink+1', { within: ball });
      stage.fill(star(0, -57, 20, 5, PENTAGON_WAIST, Math.PI), 'ink+0.6', { within: ball });
    });
  }
  stage.fill(star(0, 0, 22, 5, PENTAGON_WAIST), 'ink+0.6');
  stage.line(arc(0, 0, 58), 3, 'ink+1');
}
