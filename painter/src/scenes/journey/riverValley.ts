import { arc, pointsOf } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, flower, frond, land, leaf, puff, tuft } from '../props';
import { WHOLE } from '../props/figures';

const ARCH_CENTRES = [-40, 220, 480, 740, 1000, 1260];
const ARCH_RADIUS = 96;
const ARCH_STONE_COUNT = 9;
const BRIDGE_BASE_Y = 780;

function drawPyramid(stage: Stage, x: number, y: number, size: number): void {
  stage.at(x, y, { size }, () => {
    const face = stage.fill('M0 -120 L120 0 -120 0 Z', ['pyramid+1', 'pyramid'], { brush: 0 });
    for (let rowY = -96; rowY < 0; rowY += 20)
      stage.line(`M-120 ${rowY} L120 ${rowY}`, 2, 'pyramid-2', { within: face, fine: true });
    stage.fill('M0 -120 L120 0 44 0 Z', 'pyramid-1.6', { brush: 0.8 });
  });
}

/** Draws a palm tree rooted at the origin that leans to the right. */
function drawPalm(stage: Stage): void {
  const spine = pointsOf('M0 0 Q-10 -170 34 -300');
  const trunk = stage.line(spine, [28, 16], 'wood+1');
  for (let index = 5; index < spine.length; index += 7) {
    const [x, y] = spine[index];
    stage.line(`M${x - 16} ${y - 4} Q${x} ${y + 6} ${x + 16} ${y}`, 3, 'wood-1.5', { within: trunk, fine: true });
  }
  for (const [turn, role] of [
    [0.55, 'deep+1'],
    [-0.85, 'leaf+1.5'],
    [-0.15, 'leaf'],
  ] as const) {
    for (const flip of [false, true]) {
      stage.at(34, -304, { flip, turn: flip ? 0.15 - turn : 0.15 + turn }, () => {
        stage.fill('M0 0 C30 -48 100 -40 126 16 L100 2 96 16 76 -2 68 12 50 -4 40 10 26 -2 Z', role, WHOLE);
      });
    }
  }
  for (const x of [24, 44]) stage.dot(x, -292, 11, 'wood-1');
}

export function drawDesert(stage: Stage): void {
  land(
    stage,
    'M-20 480 C120 420 240 440 380 480 C560 440 760 460 900 500 C1040 480 1180 490 1300 510',
    ['far', 'far+2'],
    { to: 620 },
  );
  drawPyramid(stage, 1076, 556, 0.66);
  drawPyramid(stage, 1176, 562, 1.02);
  land(stage, 'M-20 530 C160 500 320 550 520 540 C760 520 1000 566 1300 540', ['sand', 'sand-1'], {
    to: 720,
    brush: 0.1,
  });
}

export function drawRiver(stage: Stage): void {
  const { random } = stage;
  land(stage, 'M-20 600 C300 570 800 610 1300 590', ['field', 'grass'], { to: 760 });
  stage.at(56, 620, { size: 1.05 }, () => drawPalm(stage));
  for (const x of [20, 100, 1080, 1150, 1260])
    stage.fill(puff(stage, x, 620, 38, random(18, 28), 7), ['leaf+2', 'leaf']);
  stage.fill('M-20 716 Q640 704 1300 716 L1300 980 -20 980 Z', ['shallow+1', 'shallow', 'sea+1', 'sea'], {
    land: true,
    brush: 0,
  });
  for (let count = 0; count < 34; count++) {
    stage.at(random(0, 1240), random(736, 940), {}, () => {
      stage.line(`M0 0 Q20 5 ${random(40, 70)} 0`, [1, 4, 1], random.pick(['foam', 'foam', 'sea']), FINE);
    });
  }
}

export function drawBridge(stage: Stage): void {
  const arches = ARCH_CENTRES.map((x) => arc(x, BRIDGE_BASE_Y, ARCH_RADIUS, ARCH_RADIUS, Math.PI, Math.PI * 2));
  const wall = stage.fill(
    [...pointsOf('M1400 780 L1400 640 -180 640 -180 780'), ...arches.flat()],
    ['stone+0.6', 'stone-0.6'],
    { brush: 0 },
  );
  ARCH_CENTRES.forEach((x) => {
    for (let index = 0; index < ARCH_STONE_COUNT; index++) {
      const [from, to] = [index, index + 1].map((step) => Math.PI * (1 + step / ARCH_STONE_COUNT));
      const innerEdge = arc(x, BRIDGE_BASE_Y, ARCH_RADIUS, ARCH_RADIUS, from, to);
      const outerEdge = arc(x, BRIDGE_BASE_Y, ARCH_RADIUS + 20, ARCH_RADIUS + 20, to, from);
      stage.fill([...innerEdge, ...outerEdge], index % 2 ? 'cream' : 'cream-1');
    }
    for (const [offsetX, y] of [
      [96, 672],
      [132, 672],
      [114, 692],
    ])
      stage.rect(x + offsetX, y, 30, 13, 'stone-1.6', { within: wall, fine: true });
    stage.line(`M${x + 84} 782 Q${x + 130} 790 ${x + 176} 782`, [2, 9, 2], 'foam');
  });
  stage.rect(-20, 640, 1320, 16, 'cream', { brush: 0 });
  for (let x = 0; x < 1290; x += 44) stage.rect(x, 630, 24, 10, 'wood');
  stage.line('M-20 627 L1300 627', 7, 'iron+1');
}

export function drawRipple(stage: Stage, x: number, y: number, radius: number): void {
  stage.line(arc(x, y, radius, 8 + radius * 0.08, -0.3, Math.PI + 0.3), [2, 8, 2], 'foam');
}

function drawWaterLily(stage: Stage, x: number, y: number): void {
  stage.fill([[x, y], ...arc(x, y, 42, 14, 0.9, 6.7)], 'leaf+1', WHOLE);
  for (const turn of [-1.2, 1.2, -0.6, 0.6, 0])
    leaf(stage, x - 4, y, 32, turn, Math.abs(turn) === 0.6 ? 'pink+1' : 'white');
}

export function drawRiverBank(stage: Stage): void {
  drawWaterLily(stage, 400, 836);
  drawWaterLily(stage, 748, 834);
  land(stage, 'M270 980 C340 890 460 868 570 870 C680 872 780 910 840 980', ['sand+0.5', 'sand-0.8'], {
    to: 990,
    brush: 0,
  });
  for (const x of [390, 730]) tuft(stage, x, 940, 62, 'leaf', 5);
  for (const [x, y, role] of [
    [432, 904, 'hero+1'],
    [690, 906, 'plum+1'],
  ] as const)
    flower(stage, x, y, 15, role, 40);
  for (const [x, y] of [
    [520, 900],
    [600, 922],
    [622, 916],
  ])
    stage.oval(x, y, 10, 6, 'rock+1');
  frond(stage, 24, 985, 210, 0.1, 'deep');
  tuft(stage, 90, 975, 76, 'leaf', 6);
  frond(stage, 1266, 985, 190, -0.12, 'deep');
  tuft(stage, 1200, 975, 76, 'leaf', 6);
}
