import { TAU, arc, star } from '../../geometry';
import type { Stage } from '../../stage';
import { mouse, puff } from '../props';
import { drawCheek, drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';

const SPOKE_COUNT = 10;
const ZEBRA_STRIPES = [
  'M-50 -26 Q-20 -30 12 -16',
  'M-48 -52 Q-20 -52 6 -36',
  'M-42 -78 Q-18 -74 -2 -56',
  'M-28 -102 Q-10 -92 -2 -76',
  'M56 -100 Q44 -84 44 -66',
  'M36 -34 Q34 -44 38 -56',
];

/** Draws a wheel that rests on y = 0. */
function drawWheel(stage: Stage, x: number, radius: number): void {
  stage.at(x, -radius, {}, () => {
    stage.dot(0, 0, radius, 'iron', WHOLE);
    stage.dot(0, 0, radius - 9, 'hero', WHOLE);
    for (let index = 0; index < SPOKE_COUNT; index++) {
      stage.at(0, 0, { turn: (index * TAU) / SPOKE_COUNT }, () =>
        stage.line(`M0 0 L${radius - 16} 0`, radius / 13, 'white', { bare: true }),
      );
    }
    stage.dot(0, 0, radius * 0.25, 'gold');
  });
}

function drawZebra(stage: Stage): void {
  const mane = stage.line('M-46 -14 C-48 -60 -36 -104 -4 -116', 26, 'white', WHOLE);
  for (const path of ['M-66 -24 L-36 -27', 'M-64 -54 L-34 -51', 'M-58 -84 L-28 -74', 'M-42 -114 L-16 -94']) {
    stage.line(path, 15, 'iron-1', { within: mane });
  }
  const head = stage.fill(
    'M-44 0 C-44 -50 -34 -104 6 -112 C34 -116 50 -96 76 -80 C104 -62 86 -26 58 -32 Q36 -36 24 -44 Q20 -20 28 0 Z',
    'white',
    WHOLE,
  );
  for (const path of ZEBRA_STRIPES) stage.line(path, [14, 10, 1], 'iron-1', { within: head });
  stage.oval(84, -52, 30, 38, 'muzzle', { within: head, whole: true });
  stage.oval(78, -66, 3.4, 4.6, 'ink');
  stage.line('M56 -54 Q66 -40 82 -45', [2, 3.6, 2], 'ink');
  drawWideEye(stage, 22, -83, 11, 1);
  drawCheek(stage, 17, -58, 9);
  stage.fill('M-12 -110 C-18 -146 38 -150 38 -112 Z', 'blue', WHOLE);
  stage.line('M-10 -109 Q26 -116 56 -108', [9, 9, 5], 'blue-1.5');
  stage.fill('M-16 -100 Q-44 -118 -36 -146 Q-6 -134 -4 -104 Z', 'white', WHOLE);
  stage.line('M-14 -110 L-28 -133', [3, 9, 2], 'pink', { bare: true });
  stage.fill('M-42 -6 L-82 -28 -72 -8 -84 6 Z', 'gold');
  stage.line('M-44 -5 Q-8 4 28 -5', 16, 'gold');
}

function drawCab(stage: Stage): void {
  stage.rect(-264, -372, 216, 280, ['hero+0.6', 'hero-0.4'], { brush: 1.57 });
  stage.fill(
    'M-246 -196 L-246 -332 Q-246 -356 -222 -356 L-90 -356 Q-66 -356 -66 -332 L-66 -196 Z',
    ['teal+3', 'teal+1.5'],
    WHOLE,
  );
  stage.fill('M-286 -366 Q-290 -386 -270 -390 Q-156 -416 -42 -390 Q-22 -386 -26 -366 Z', 'blue', {
    brush: 0,
    whole: true,
  });
  stage.at(-166, -204, { size: 1.08 }, () => drawZebra(stage));
  stage.line('M-254 -190 L-58 -190', 13, 'gold');
  const foreleg = stage.line('M-184 -194 Q-176 -166 -128 -182', [28, 22], 'white', WHOLE);
  for (const x of [-176, -158, -140]) stage.line(`M${x + 4} -204 L${x - 4} -160`, 8, 'iron-1', { within: foreleg });
  stage.line('M-124 -183 L-117 -186', 23, 'iron');
}

function drawBoiler(stage: Stage): void {
  stage.fill('M128 -240 L126 -286 102 -332 194 -332 170 -286 168 -240 Z', ['blue+0.6', 'blue-0.6'], WHOLE);
  stage.line('M102 -336 L194 -336', 18, 'gold');
  stage.dot(40, -298, 9, 'gold-1');
  stage.fill('M6 -240 C2 -312 78 -312 74 -240 Z', ['gold+1.5', 'gold-0.5'], WHOLE);
  stage.line('M22 -258 Q22 -276 34 -281', [2, 6, 2], 'white', { bare: true });
  stage.fill('M196 -246 C252 -236 252 -122 196 -110 Z', 'iron', WHOLE);
  const boiler = stage.rect(-50, -248, 250, 140, ['engine+1', 'engine-0.6'], { brush: 0 });
  stage.shade('M-50 -146 L200 -146 200 -100 -50 -100 Z', boiler, 0.25);
  stage.line('M-30 -226 L184 -226', [4, 9, 4], 'engine+4', { bare: true });
  for (const x of [-8, 98, 194]) stage.line(`M${x} -246 Q${x + 12} -180 ${x} -110`, 12, 'gold');
  for (const x of [51, 152]) stage.fill(star(x, -178, 25, 5, 0.5), 'white', WHOLE);
  stage.fill('M232 -194 L260 -206 260 -154 232 -166 Z', 'gold', WHOLE);
  stage.oval(262, -180, 10, 26, 'lamp+1', { lit: true });
  stage.glow(266, -180, 190, 0.6, { onlyAfterDark: true });
}

export function drawEngine(stage: Stage): void {
  drawBoiler(stage);
  drawCab(stage);
  const plough = stage.fill('M196 -96 L234 -96 290 -12 196 -12 Z', 'gold', WHOLE);
  for (const x of [0, 1, 2]) stage.line(`M${206 + x * 11} -90 L${212 + x * 26} -10`, 6, 'hero', { within: plough });
  stage.line('M-272 -100 L232 -100', 26, 'blue', { brush: 0 });
  drawWheel(stage, -160, 76);
  for (const x of [8, 128]) drawWheel(stage, x, 52);
  stage.line('M-140 -44 L24 -34 144 -34', 11, 'gold+1');
  for (const [x, y] of [
    [-140, -44],
    [24, -34],
    [144, -34],
  ])
    stage.dot(x, y, 8, 'iron');
}

/** Draws a suitcase whose bottom edge is centred on the origin. */
export function drawSuitcase(stage: Stage, role: string): void {
  stage.line('M-15 -64 C-17 -86 17 -86 15 -64', 6, 'wood-1.5');
  const body = stage.fill(
    'M-44 -66 L44 -66 Q54 -66 54 -56 L54 -10 Q54 0 44 0 L-44 0 Q-54 0 -54 -10 L-54 -56 Q-54 -66 -44 -66 Z',
    role,
    WHOLE,
  );
  drawMirrored(stage, () => {
    stage.line('M32 -70 L32 4', 9, 'wood-0.5', { within: body });
    stage.rect(26, -46, 12, 11, 'gold+1');
  });
  stage.dot(-6, -40, 12, 'white');
  stage.fill(star(-6, -40, 8, 5, 0.5), 'hero', { bare: true });
  stage.at(8, -17, { turn: -0.2 }, () => stage.rect(-11, -6, 22, 12, 'cream'));
}

export function drawLuggageWagon(stage: Stage): void {
  stage.line('M120 -84 L190 -92', 11, 'iron');
  stage.at(-74, -196, { size: 0.86, turn: -0.26 }, () => drawSuitcase(stage, 'pink-0.6'));
  stage.at(-62, -132, { size: 1.08 }, () => drawSuitcase(stage, 'teal+1'));
  stage.at(62, -132, { size: 1.12 }, () => drawSuitcase(stage, 'plum'));
  stage.at(62, -204, { size: 1.45 }, () => {
    stage.line('M-14 -6 C-30 -2 -30 -20 -46 -18', [3.5, 1.5], 'pink');
    mouse(stage, 'hero');
  });
  const side = stage.fill('M-138 -140 L138 -140 128 -56 -128 -56 Z', ['gold+0.8', 'gold-0.4'], { brush: 0 });
  for (const x of [-90, -45, 0, 45, 90]) stage.line(`M${x} -140 L${x * 0.95} -56`, 3, 'fur-1', { within: side });
  stage.line('M-140 -138 L140 -138', 14, 'hero');
  stage.line('M-134 -62 L134 -62', 18, 'blue');
  for (const x of [-74, 74]) drawWheel(stage, x, 42);
}

export function drawSteam(stage: Stage): void {
  for (const [x, y, radius] of [
    [560, 104, 56],
    [690, 122, 48],
    [786, 166, 36],
    [842, 226, 24],
  ]) {
    const cloud = stage.fill(puff(stage, x, y, radius * 1.15, radius * 0.75, 7), 'white', WHOLE);
    stage.line(arc(x, y - radius * 0.3, radius * 1.4, radius * 1.1, 0.3, 2.8), radius * 0.5, 'cloudShade', {
      within: cloud,
      veil: 0.7,
      wet: true,
    });
  }
}
