import { TAU, arc, pointsOf, type Path, type Point } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, eye, flower, leaf, mouse, puff } from '../props';

// New enamel: a darker underside and one short glint.
function tube(stage: Stage, path: Path, width: number | readonly number[]): void {
  const spine = pointsOf(path);
  const body = stage.line(spine, width, 'hero');
  stage.line(
    spine.map(([x, y]) => [x - 1, y + 7]),
    7,
    'hero-2',
    { within: body, veil: 0.6 },
  );
  stage.line(
    spine.slice(spine.length * 0.3, spine.length * 0.7).map(([x, y]) => [x, y - 2]),
    [1, 3.4, 1],
    'hero+5',
    { veil: 0.8, fine: true },
  );
}

function wheel(stage: Stage, x: number, from: number, to: number): void {
  for (let offset = 0; offset < 14; offset++) {
    stage.line(
      `M${x} -105 L${x + 90 * Math.cos((offset * TAU) / 14 + 0.1)} ${-105 + 90 * Math.sin((offset * TAU) / 14 + 0.1)}`,
      1.8,
      'ink+3',
    );
  }
  stage.line(arc(x, -105, 89), 9, 'white', { bare: true });
  stage.line(arc(x, -105, 84), 1.5, 'ink+3');
  stage.line(arc(x, -105, 99), 14, 'ink+0.6', { bare: true });
  for (let a = 0.1; a < TAU; a += TAU / 26) stage.line(arc(x, -105, 100, 100, a, a + 0.09), 2.4, 'ink+3.5', FINE);
  tube(stage, arc(x, -105, 116, 116, from, to), [7, 11, 11, 7]);
}

function leg(stage: Stage, path: Path, [x, y]: Point, tone: string): void {
  stage.line(`M-20 -95 L${x} ${y}`, 8, 'ink+3');
  stage.line(`M${x - 15} ${y} L${x + 17} ${y}`, 9, 'ink');
  stage.at(x, y - 4, {}, () => {
    stage.fill(
      'M-26 -34 L-4 -34 -2 -24 C20 -28 42 -20 42 -8 C42 2 10 1 -18 0 C-32 -2 -28 -20 -26 -34 Z',
      `white${tone}`,
    );
    for (const offset of [24, 32]) stage.line(`M${offset} -10 Q${offset + 3} -6 ${offset + 2} -1`, 1.6, 'wood', FINE);
  });
  stage.line(path, [54, 42, 33, 29], `blue${tone}`);
  stage.line(`M${x - 28} ${y - 36} L${x - 1} ${y - 32}`, 12, 'blue+3');
}

function rabbitHead(stage: Stage): void {
  stage.fill('M-6 -40 C-34 -72 -58 -118 -54 -158 C-14 -142 18 -92 18 -42 Z', 'white-0.6');
  stage.fill('M2 -52 C-18 -78 -36 -108 -40 -136 C-16 -118 2 -86 8 -52 Z', 'pink', { bare: true });
  stage.fill('M-28 -30 C-70 -42 -122 -76 -140 -116 C-92 -124 -32 -90 -4 -44 Z', 'white');
  stage.fill('M-26 -42 C-60 -54 -98 -78 -116 -104 C-82 -102 -44 -76 -20 -48 Z', 'pink+0.7', { bare: true });
  const head = stage.fill(
    'M-46 2 C-48 -30 -20 -50 10 -47 C36 -44 48 -28 55 -12 C70 4 62 33 36 42 C2 52 -44 42 -46 2 Z',
    'white',
    { whole: true },
  );
  stage.shade('M-34 -30 C-38 20 -10 42 44 38 L40 60 -60 60 -60 -30 Z', head, 0.2);
  const helmet = stage.fill(
    'M-53 0 C-64 -42 -26 -68 10 -62 C32 -59 46 -48 50 -36 L62 -29 C20 -36 -20 -24 -53 0 Z',
    ['teal+1', 'teal-0.5'],
    { whole: true },
  );
  for (const [x, y] of [
    [-36, -30],
    [-12, -46],
    [18, -48],
  ]) {
    stage.dot(x, y, 5.5, 'white', { within: helmet, bare: true });
  }
  stage.line('M-30 -13 Q-28 24 -8 44', 3, 'teal-2');
  stage.oval(4, 17, 13, 10, 'pink', { veil: 0.85, wet: true });
  eye(stage, 20, -6, 7.6);
  const mouth = stage.fill('M29 18 Q40 25 51 19 C48 38 30 36 29 18 Z', 'ink', { bare: true });
  stage.oval(38, 33, 8, 5.5, 'pink-0.5', { within: mouth, bare: true });
  stage.line('M55 6 C57 23 36 27 27 16', [1.6, 2.6, 2], 'ink');
  stage.fill('M47 -3 Q56 -8 63 -3 Q62 6 55 8 Q49 5 47 -3 Z', 'pink-1', { bare: true });
}

function rabbit(stage: Stage): void {
  stage.fill(puff(stage, -122, -282, 17, 17, 7), 'white');
  stage.oval(-68, -278, 42, 32, 'blue', { bare: true });
  leg(stage, 'M-82 -278 C34 -276 30 -246 -8 -178', [4, -130], '+0');
  stage.fill(
    'M-34 -398 C-80 -420 -110 -384 -176 -420 L-164 -398 -184 -384 C-120 -356 -84 -396 -36 -380 Z',
    ['hero+0.6', 'hero-0.5'],
    { brush: 0.1 },
  );
  stage.fill('M-36 -390 C-76 -384 -96 -352 -146 -356 L-134 -342 -144 -326 C-90 -326 -70 -366 -32 -376 Z', 'hero-1', {
    brush: -0.4,
  });
  const jumper = stage.fill(
    'M-110 -288 C-106 -340 -74 -388 -36 -400 L12 -384 C16 -346 -4 -306 -24 -282 C-50 -292 -84 -294 -110 -288 Z',
    ['gold+0.7', 'gold-0.3'],
    { brush: 0.3 },
  );
  for (const y of [-312, -338, -364]) {
    stage.line(`M-120 ${y - 4} Q-50 ${y - 8} 20 ${y + 24}`, 10, 'white', { within: jumper, bare: true });
  }
  stage.line('M105 -310 Q96 -322 50 -312', 10, 'ink+4');
  stage.line('M72 -316 L44 -311', 14, 'wood-1');
  stage.line('M-30 -364 Q-2 -322 48 -320', [33, 27, 23], 'gold');
  stage.fill('M50 -330 C64 -336 82 -328 80 -314 C78 -302 60 -304 50 -309 Z', 'white');
  for (const x of [65, 72]) stage.line(`M${x} -317 L${x} -307`, 1.5, 'wood', FINE);
  stage.line('M-40 -398 Q-14 -378 18 -386', 23, 'hero');
  stage.at(2, -438, { size: 1.1, turn: -0.06 }, () => rabbitHead(stage));
}

function flowerBasket(stage: Stage): void {
  for (const [x, turn] of [
    [140, -0.5],
    [166, 0],
    [196, 0.7],
    [204, 1.3],
  ]) {
    leaf(stage, x, -314, 52, turn, 'leaf');
  }
  for (const [x, y, role] of [
    [142, -334, 'pink'],
    [198, -338, 'gold'],
    [170, -352, 'white'],
    [172, -324, 'plum'],
  ] as const) {
    flower(stage, x, y, 18, role);
  }
  const basket = stage.fill('M122 -314 L218 -314 C216 -284 210 -262 202 -250 L140 -250 C130 -264 124 -286 122 -314 Z', [
    'sand-1.5',
    'sand-3',
  ]);
  for (let row = 0; row < 4; row++) {
    for (let x = 122 + (row % 2) * 11; x < 216; x += 22) {
      stage.line(`M${x} ${-299 + row * 13} L${x + 11} ${-299 + row * 13}`, 3.5, 'wood', { within: basket, fine: true });
    }
  }
  stage.line('M120 -314 L220 -314', 9, 'wood+1');
}

export function bicycle(stage: Stage): void {
  leg(stage, 'M-62 -268 C-22 -220 -22 -190 -52 -112', [-34, -58], '-0.7');
  stage.line('M-14 -366 Q30 -340 78 -336', [28, 21], 'gold-1.5');
  stage.dot(90, -335, 13, 'white-1');
  wheel(stage, -165, 3.0, 5.5);
  wheel(stage, 175, 3.4, 5.4);
  stage.line('M-165 -118 L-20 -123', 3.5, 'ink+1');
  stage.line('M-165 -92 L-20 -67', 3.5, 'ink+1');
  stage.line('M-165 -105 L-236 -232', 5, 'ink+4');
  stage.line('M-262 -234 L-150 -232 -60 -204', 7, 'ink+4');
  stage.line('M-226 -242 C-262 -236 -270 -270 -292 -256', [4, 2], 'pink-1');
  stage.at(-212, -237, { size: 1.05 }, () => mouse(stage, 'plum'));
  stage.line('M110 -286 L130 -288', 6, 'ink+4');
  stage.line('M-58 -205 L-70 -240', 9, 'ink+4');
  stage.line('M116 -262 L104 -312 Q100 -326 90 -334', 10, 'ink+4');
  for (const [path, width] of [
    ['M-165 -105 L-57 -202', 11],
    ['M-165 -105 L-20 -95', 11],
    ['M-20 -95 L-61 -214', 15],
    ['M-20 -95 Q60 -150 123 -232', 17],
    ['M-55 -198 Q40 -204 116 -260', 15],
    ['M113 -272 L140 -172 Q152 -122 175 -105', [18, 15, 10]],
  ] as const) {
    tube(stage, path, width);
  }
  for (const x of [-165, 175]) {
    stage.dot(x, -105, 13, 'gold');
    stage.dot(x, -105, 4.5, 'ink');
  }
  stage.dot(-20, -95, 30, 'gold');
  stage.dot(-20, -95, 19, 'gold-2');
  stage.dot(-20, -95, 7, 'ink');
  stage.fill(
    'M-116 -252 C-100 -262 -60 -252 -28 -250 C-20 -244 -26 -238 -40 -236 C-70 -230 -116 -222 -116 -252 Z',
    'wood-1',
  );
  flowerBasket(stage);
  rabbit(stage);
}
