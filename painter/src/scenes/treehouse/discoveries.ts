import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawCheek, drawGrin, drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';

function drawSlothLimb(stage: Stage, x: number, bodyX: number, role: string): void {
  stage.line(`M${bodyX} 100 Q${x} 60 ${x} 0`, [40, 28, 25], role, WHOLE);
  for (const offsetX of [-8, 0, 8])
    stage.line(`M${x + offsetX} -2 Q${x + offsetX - 2} -14 ${x + offsetX + 3} -22`, [7, 3], 'white');
}

function drawSlothHead(stage: Stage): void {
  stage.oval(0, 0, 58, 52, 'sloth+0.4', WHOLE);
  const face = stage.fill('M0 -30 C30 -46 52 -20 48 6 C44 52 -44 52 -48 6 C-52 -20 -30 -46 0 -30 Z', 'white', WHOLE);
  drawMirrored(stage, () =>
    stage.line('M21 -7 Q36 -2 50 10', [25, 19, 12], 'sloth-2.5', { within: face, whole: true }),
  );
  for (const x of [-22, 22]) drawWideEye(stage, x, -6, 9);
  stage.oval(0, 8, 10, 7, 'ink');
  stage.line('M-17 20 Q0 36 17 20', [2.5, 4, 2.5], 'ink');
}

/** The origin is on the branch, midway between the claws. */
export function drawSloth(stage: Stage): void {
  drawSlothLimb(stage, -38, -30, 'sloth-1.2');
  drawSlothLimb(stage, 58, 44, 'sloth-1.2');
  drawSlothLimb(stage, -72, -56, 'sloth');
  drawSlothLimb(stage, 20, 20, 'sloth');
  stage.fill(
    'M-84 66 C-70 46 -50 72 -20 74 C10 74 30 54 60 62 C90 110 50 154 -14 154 C-66 154 -98 110 -84 66 Z',
    ['sloth', 'sloth-0.5'],
    WHOLE,
  );
  for (const [x, y] of [
    [-56, 96],
    [-32, 118],
    [-14, 92],
    [4, 122],
  ])
    stage.line(`M${x} ${y} Q${x - 3} ${y + 10} ${x + 2} ${y + 19}`, [1, 3.5, 1], 'sloth-2.5');
  stage.at(78, 112, { turn: -0.3 }, () => drawSlothHead(stage));
}

function drawGiraffeHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.line('M14 -36 L19 -70', 10, 'giraffe-0.4');
    stage.dot(19, -73, 9.5, 'patch');
    stage.fill('M32 -22 C42 -50 66 -50 78 -44 C72 -22 52 -12 32 -22 Z', 'giraffe', WHOLE);
    stage.line('M46 -28 L66 -38', [4, 9, 3], 'pink', { bare: true });
  });
  stage.fill('M-42 0 C-46 -60 46 -60 42 0 L44 36 -30 40 Z', ['giraffe+0.7', 'giraffe'], WHOLE);
  stage.oval(12, 36, 46, 32, 'white', WHOLE);
  for (const x of [-13, 24]) eye(stage, x, -11, 8);
  for (const x of [4, 30]) stage.oval(x, 22, 3, 4, 'ink');
  drawGrin(stage, 15, 36, 18);
  drawCheek(stage, -28, 8, 8);
}

export function drawGiraffe(stage: Stage): void {
  stage.line('M-82 -176 Q-110 -160 -110 -116', 7, 'giraffe-0.5');
  stage.line('M-110 -122 L-112 -88', [8, 17, 3], 'patch');
  stage.line('M46 -150 L92 -104 Q102 -94 98 -80 L88 -44', [34, 22, 19], 'giraffe-1', WHOLE);
  stage.fill('M78 -50 L100 -44 98 -23 72 -30 Z', 'patch-1.5');
  for (const [hipX, footX, role] of [
    [-40, -26, 'giraffe-1'],
    [-66, -86, 'giraffe'],
    [24, 20, 'giraffe'],
  ] as const) {
    stage.line(`M${hipX} -150 L${footX} -16`, [36, 21, 19], role, WHOLE);
    stage.fill(`M${footX - 11} -20 L${footX + 11} -20 ${footX + 15} 0 ${footX - 12} 0 Z`, 'patch-1.5');
  }
  stage.line('M62 -410 Q40 -300 0 -216', [18, 24, 14], 'patch');
  const body = stage.fill(
    'M64 -420 C52 -330 36 -260 4 -216 C-30 -204 -92 -212 -90 -156 C-88 -100 0 -108 40 -116 C84 -128 78 -190 82 -230 C88 -300 100 -360 112 -410 Z',
    ['giraffe+0.5', 'giraffe'],
    WHOLE,
  );
  for (const [x, y, size] of [
    [82, -352, 0.8],
    [60, -312, 0.9],
    [78, -276, 0.8],
    [42, -250, 1],
    [62, -208, 1],
    [12, -194, 1.1],
    [-34, -184, 1.1],
    [-72, -164, 0.9],
    [42, -156, 1.1],
    [-4, -144, 1],
    [-46, -136, 0.8],
  ]) {
    stage.at(x, y, { size, turn: x }, () =>
      stage.fill('M-15 -9 L2 -17 17 -6 12 13 -10 14 Z', 'patch', { within: body, whole: true }),
    );
  }
  stage.at(86, -340, { turn: 0.15 }, () => {
    drawMirrored(stage, () => stage.fill('M0 0 L34 -19 Q42 0 34 19 Z', 'teal', WHOLE));
    stage.dot(0, 0, 9, 'teal-1');
  });
  stage.at(96, -428, { turn: -0.12 }, () => drawGiraffeHead(stage));
}

function drawSquirrelHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.fill('M10 -32 C8 -76 50 -76 36 -20 Z', 'squirrel', WHOLE);
    stage.line('M25 -38 L27 -50', [10, 9], 'pink', { bare: true });
  });
  const head = stage.fill(
    'M0 -42 C30 -42 42 -20 44 -2 C60 26 30 44 0 44 C-30 44 -60 26 -44 -2 C-42 -20 -30 -42 0 -42 Z',
    ['squirrel+0.8', 'squirrel+0.3'],
    WHOLE,
  );
  stage.fill('M-50 24 C-36 0 -14 6 -4 4 C10 6 34 0 50 24 L0 60 Z', 'white', { within: head, whole: true });
  for (const x of [-22, 15]) eye(stage, x, -9, 7.5);
  drawGrin(stage, -4, 17, 14);
  stage.rect(-9, 18, 10, 9, 'white', { bare: true });
  stage.oval(-4, 7, 6.5, 4.5, 'ink');
  drawCheek(stage, 30, 14, 8);
}

/** The origin is the middle of the swing's seat. */
export function drawSquirrel(stage: Stage): void {
  const tail = stage.fill(
    'M20 -8 C100 0 126 -60 114 -116 C134 -104 152 -116 152 -140 C150 -206 50 -210 50 -130 C50 -96 66 -70 20 -52 Z',
    ['squirrel+0.8', 'squirrel-0.5'],
    WHOLE,
  );
  stage.line('M50 -30 C100 -50 78 -100 80 -134 C84 -172 128 -166 126 -138', [4, 16, 12, 5], 'squirrel+2.6', {
    within: tail,
    bare: true,
  });
  drawMirrored(stage, () => stage.line('M54 0 L54 -186', 7, 'timber-1', { bare: true }));
  stage.line('M-62 4 L62 4', 16, 'blue+1');
  drawMirrored(stage, () => stage.line('M18 -66 Q40 -58 52 -78', [18, 14, 17], 'squirrel-0.4'));
  const body = stage.fill('M-22 -86 C-50 -40 -44 -2 -20 -2 L20 -2 C44 -2 50 -40 22 -86 Z', 'squirrel', WHOLE);
  stage.oval(-4, -40, 22, 34, 'white', { within: body, whole: true });
  for (const x of [-22, 20])
    stage.line(`M${x} -14 Q${x - 14} -2 ${x - 16} 20 L${x - 34} 20`, [28, 17, 14], 'squirrel-0.4', WHOLE);
  stage.at(0, -116, { size: 0.94, turn: -0.08 }, () => drawSquirrelHead(stage));
}

/** Uses the same origin as `drawSquirrel`. */
export function drawSwingRopes(stage: Stage): void {
  for (const [x, topY] of [
    [-54, -404],
    [54, -414],
  ]) {
    stage.line(`M${x} 0 L${x} ${topY}`, 7, 'timber-1');
    for (const offsetX of [-5, 5]) stage.line(`M${x + offsetX} ${topY} L${x + offsetX} ${topY + 36}`, 8, 'timber+1');
  }
}
