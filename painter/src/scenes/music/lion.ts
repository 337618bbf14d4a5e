import { TAU, star } from '../../geometry';
import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawCheek, drawMirrored } from '../props/expressions';
import { WHOLE } from '../props/figures';

const MANE_TIP_COUNT = 13;

function createManePath(radius: number, phase: number): string {
  const formatPoint = (index: number, scale: number): string => {
    const angle = ((index + phase) / MANE_TIP_COUNT) * TAU;
    return `${Math.cos(angle) * radius * scale} ${Math.sin(angle) * radius * scale}`;
  };
  const segments = Array.from({ length: MANE_TIP_COUNT }, (_, index) => [
    `Q${formatPoint(index + 0.1, 0.98)} ${formatPoint(index + 0.7, 1)}`,
    `Q${formatPoint(index + 0.95, 0.92)} ${formatPoint(index + 1, 0.8)}`,
  ]);
  return `M${formatPoint(0, 0.8)} ${segments.flat().join(' ')}`;
}

function drawHead(stage: Stage): void {
  stage.fill(createManePath(146, 0), ['mane', 'mane-0.6'], WHOLE);
  stage.fill(createManePath(120, 0.5), ['fur+0.6', 'fur'], WHOLE);
  drawMirrored(stage, () => {
    stage.dot(62, -60, 24, 'lion', WHOLE);
    stage.dot(63, -61, 13, 'pink', { bare: true });
  });
  stage.fill(
    'M-76 -10 C-78 -100 78 -100 76 -10 C88 54 40 86 0 86 C-40 86 -88 54 -76 -10 Z',
    ['lion+0.8', 'lion'],
    WHOLE,
  );
  const mouth = stage.oval(0, 44, 24, 28, 'ink');
  stage.oval(0, 66, 17, 13, 'pink', { within: mouth, bare: true });
  drawMirrored(stage, () => {
    stage.oval(21, 24, 25, 19, 'white', WHOLE);
    drawCheek(stage, 57, 8, 13);
    stage.line('M20 -48 Q34 -58 48 -46', [2, 5.5, 2], 'mane-1');
    for (const whisker of ['M34 22 L72 20', 'M34 30 L68 38']) stage.line(whisker, [2.4, 1], 'ink');
  });
  for (const x of [-32, 32]) eye(stage, x, -20, 12.5);
  stage.fill('M-18 2 Q0 -8 18 2 Q14 18 0 22 Q-14 18 -18 2 Z', 'ink');
}

/** The origin is the sound hole and the neck points along +x. */
function drawGuitar(stage: Stage): void {
  const bodyPath =
    'M60 0 C60 -62 6 -64 -18 -46 C-36 -38 -46 -74 -86 -72 C-156 -66 -156 66 -86 72 C-46 74 -36 38 -18 46 C6 64 60 62 60 0 Z';
  stage.at(3, 0, { size: 1.09 }, () => stage.fill(bodyPath, 'white', WHOLE));
  stage.fill(bodyPath, ['hero+0.8', 'hero-0.4'], WHOLE);
  stage.dot(0, 0, 30, 'gold');
  stage.dot(0, 0, 23, 'ink');
  stage.rect(28, -14, 180, 28, 'wood-0.6', WHOLE);
  for (let x = 60; x < 200; x += 26) stage.line(`M${x} -13 L${x} 13`, 2.5, 'gold');
  for (const x of [218, 240]) for (const y of [-27, 27]) stage.dot(x, y, 7, 'white');
  stage.fill('M204 -16 L252 -23 Q262 0 252 23 L204 16 Z', 'hero', WHOLE);
  stage.line('M-92 -22 L-92 22', 13, 'gold');
  for (const y of [-8, 0, 8]) stage.line(`M-92 ${y} L214 ${y}`, 1.8, 'white');
}

function drawFoot(stage: Stage): void {
  stage.fill('M-26 0 C-34 -44 54 -48 56 -8 Q56 0 46 0 Z', 'lion', WHOLE);
  for (const x of [24, 39]) stage.line(`M${x} -16 Q${x + 4} -10 ${x + 3} -2`, 2.5, 'mane');
}

/** The origin is on the floor, between the feet. */
export function drawLion(stage: Stage): void {
  stage.line('M-40 -120 C-110 -60 -170 -100 -156 -190', 14, 'lion-0.4');
  stage.fill('M-156 -176 C-194 -190 -172 -232 -146 -246 C-148 -222 -118 -190 -156 -176 Z', 'fur', WHOLE);
  stage.at(-50, 0, { flip: true }, () => drawFoot(stage));
  stage.at(104, -16, { turn: -0.5 }, () => drawFoot(stage));
  stage.fill(
    'M-62 -170 L60 -170 Q104 -120 116 -56 L64 -36 Q44 -86 6 -102 Q-16 -70 -22 -28 L-80 -28 Q-82 -110 -62 -170 Z',
    ['teal+0.6', 'teal+1.6'],
    WHOLE,
  );
  stage.line('M50 -274 Q110 -200 146 -252', [46, 38, 32], 'lion-0.3', WHOLE);
  const shirt = stage.fill('M-54 -310 L54 -310 Q76 -230 66 -156 Q0 -138 -68 -156 Q-76 -230 -54 -310 Z', 'white', WHOLE);
  stage.fill(star(4, -262, 22, 5, 0.5), 'gold', { within: shirt });
  stage.at(12, -186, { turn: -0.46, size: 0.9 }, () => drawGuitar(stage));
  stage.oval(146, -252, 20, 23, 'lion', WHOLE);
  stage.line('M-56 -278 C-130 -240 -90 -196 -44 -184', [46, 38, 34, 42], 'lion', WHOLE);
  for (const finger of ['M-42 -190 L-26 -186', 'M-44 -177 L-29 -173', 'M138 -272 L142 -258', 'M151 -273 L154 -260'])
    stage.line(finger, 2.5, 'mane');
  stage.at(-8, -400, { turn: -0.12, size: 0.96 }, () => drawHead(stage));
}
