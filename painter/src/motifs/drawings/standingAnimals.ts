import { eye } from '../../scenes/props';
import { drawCheek, drawMirrored, drawWideEye } from '../../scenes/props/expressions';
import { WHOLE } from '../../scenes/props/figures';
import type { Stage } from '../../stage';
import { defineFigure } from '../definition';
import { LIT, drawEyes, drawSmile } from './face';

function drawHoofedLeg(stage: Stage, path: string, hoofX: number, hoofY: number, role: string): void {
  stage.line(`${path} ${hoofX} ${hoofY}`, [28, 18, 17], role);
  stage.oval(hoofX + 1, hoofY + 3, 12, 9, 'plum-1');
}

function drawHoofedAnimal(stage: Stage, role: string): void {
  drawHoofedLeg(stage, 'M-28 -80 L-28 -46', -16, -14, `${role}-1`);
  drawHoofedLeg(stage, 'M50 -92 L88 -76', 84, -48, `${role}-1`);
  drawHoofedLeg(stage, 'M-48 -88 L-60 -46', -56, -12, role);
  drawHoofedLeg(stage, 'M38 -86 L42 -46', 42, -12, role);
  stage.fill(
    'M-70 -100 C-70 -135 -30 -132 10 -130 C22 -150 26 -175 40 -192 L78 -165 C68 -140 70 -120 64 -98 C56 -66 20 -62 -10 -62 C-45 -60 -70 -68 -70 -100 Z',
    role,
    WHOLE,
  );
  stage.fill('M40 -204 Q28 -226 36 -244 Q56 -234 62 -214 Z', role);
  const head = stage.fill(
    'M32 -190 C36 -224 78 -228 94 -202 C102 -190 126 -184 124 -164 C122 -144 96 -144 78 -150 C50 -150 30 -166 32 -190 Z',
    role,
    WHOLE,
  );
  stage.dot(124, -160, 26, 'pink+1.5', { within: head, bare: true });
  stage.dot(113, -171, 2.8, 'ink');
  drawCheek(stage, 68, -168, 9);
  drawSmile(stage, 102, -159, 8);
  eye(stage, 76, -189, 7.5);
}

function drawManeAndTail(stage: Stage, roles: readonly string[]): void {
  roles.forEach((role, index) => {
    stage.line(
      `M-66 -114 C${-112 + index * 6} ${-146 + index * 12} ${-104 + index * 9} -84 ${-130 + index * 15} ${-66 + index * 7}`,
      [9, 20, 4],
      role,
    );
    stage.at(-index * 7, index * 20, {}, () => stage.line('M42 -210 Q14 -214 0 -184', [15, 25, 5], role));
  });
  stage.line('M52 -218 Q74 -226 88 -206', [13, 16, 4], roles[0]);
}

function drawUnicorn(stage: Stage, role: string): void {
  drawHoofedAnimal(stage, role);
  const horn = stage.fill('M66 -218 L106 -280 90 -208 Z', 'gold', LIT);
  for (const y of [-234, -250]) stage.line(`M70 ${y - 4} L104 ${y + 4}`, 3, 'fur', { within: horn });
  drawManeAndTail(stage, ['pink-1.5', 'gold', 'teal+2', 'plum']);
}

function drawHorse(stage: Stage, role: string): void {
  drawHoofedAnimal(stage, role);
  drawManeAndTail(stage, ['wood-2', 'wood-1', 'wood-2', 'wood-1']);
}

function drawReindeer(stage: Stage, role: string): void {
  stage.at(64, -214, {}, () => {
    drawMirrored(stage, () => {
      for (const path of ['M6 0 Q16 -40 44 -58', 'M17 -27 L8 -54', 'M22 -34 L48 -32'])
        stage.line(path, [13, 9], 'wood-1');
    });
  });
  stage.line('M-64 -116 L-84 -134', [20, 8], 'white');
  drawHoofedAnimal(stage, role);
  stage.line('M16 -138 Q40 -118 68 -126', 11, 'hero');
  stage.dot(123, -173, 12, 'hero', LIT);
}

function drawGiraffe(stage: Stage, role: string): void {
  for (const x of [-44, -24, 14, 34]) {
    stage.line(`M${x} -80 L${x} -8`, [18, 12], `${role}-0.5`);
    stage.oval(x, -5, 9, 7, 'wood');
  }
  stage.line('M-52 -102 Q-72 -92 -72 -62', [5, 5, 11], 'wood');
  stage.line('M24 -222 L2 -124', 12, 'wood');
  const body = stage.fill(
    'M-58 -90 C-58 -122 -20 -120 4 -122 L26 -230 54 -222 46 -90 C44 -54 -58 -52 -58 -90 Z',
    role,
    WHOLE,
  );
  for (const [x, y] of [
    [-38, -98],
    [-12, -78],
    [-6, -108],
    [26, -88],
    [26, -124],
    [34, -156],
    [30, -186],
  ]) {
    stage.dot(x, y, 10, 'fur-2', { within: body, bare: true });
  }
  for (const x of [34, 52]) stage.line(`M${x} -250 L${x - 2} -274`, [6, 6, 12], 'wood');
  stage.oval(12, -246, 16, 8, role);
  const head = stage.fill(
    'M20 -234 C20 -262 60 -264 72 -244 C104 -238 100 -204 70 -206 C40 -206 20 -212 20 -234 Z',
    role,
    WHOLE,
  );
  stage.dot(94, -218, 22, 'cream', { within: head, bare: true });
  eye(stage, 54, -237, 6);
  drawSmile(stage, 76, -219, 8);
}

function drawPenguin(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.oval(24, -6, 21, 9, 'fur');
    stage.line('M44 -104 Q68 -86 76 -56', [22, 22, 8], role);
  });
  stage.fill('M0 -176 C60 -176 52 -110 58 -66 C62 10 -62 10 -58 -66 C-52 -110 -60 -176 0 -176 Z', role, WHOLE);
  stage.fill(
    'M0 -140 C20 -170 52 -140 34 -104 C56 -50 36 -16 0 -16 C-36 -16 -56 -50 -34 -104 C-52 -140 -20 -170 0 -140 Z',
    'white',
    WHOLE,
  );
  drawEyes(stage, -131, 17, 6);
  stage.fill('M-12 -120 Q0 -126 12 -120 L0 -103 Z', 'fur');
}

function drawOwl(stage: Stage, role: string): void {
  const body = stage.fill('M-50 -166 Q0 -142 50 -166 C70 -90 72 -8 0 -8 C-72 -8 -70 -90 -50 -166 Z', role, WHOLE);
  stage.oval(0, -40, 36, 42, 'cream', { within: body });
  for (const [x, y] of [
    [-14, -56],
    [14, -56],
    [0, -36],
  ])
    stage.line(`M${x - 8} ${y} Q${x} ${y + 12} ${x + 8} ${y}`, 3.5, 'wood');
  drawMirrored(stage, () => {
    stage.fill('M54 -98 C82 -76 76 -38 52 -22 C38 -44 38 -76 54 -98 Z', `${role}-2`);
    stage.oval(18, -6, 13, 7, 'gold-1');
    stage.dot(25, -116, 26, 'gold+1.5', WHOLE);
    drawWideEye(stage, 24, -116, 17);
  });
  stage.fill('M-9 -102 L9 -102 0 -82 Z', 'fur');
}

function drawDuck(stage: Stage, role: string): void {
  for (const x of [-14, 18]) stage.fill(`M${x - 4} -24 L${x + 4} -24 ${x + 4} -8 ${x + 22} 0 ${x - 6} 0 Z`, 'fur');
  stage.fill('M-76 -92 Q-40 -72 10 -88 C74 -96 72 -18 0 -18 C-50 -18 -72 -48 -76 -92 Z', role, WHOLE);
  stage.fill('M-40 -64 Q0 -78 20 -58 C10 -30 -28 -34 -40 -64 Z', `${role}-1`);
  stage.fill('M56 -122 Q78 -114 92 -120 C94 -98 68 -96 54 -100 Z', 'fur');
  stage.dot(28, -116, 36, role, WHOLE);
  drawCheek(stage, 30, -104, 8);
  eye(stage, 41, -123, 6);
}

function drawFlamingo(stage: Stage, role: string): void {
  for (const path of ['M-4 -96 L-4 -4 14 -2', 'M-16 -96 L-44 -60 -2 -50']) stage.line(path, 7, `${role}-2`);
  stage.line('M28 -122 C76 -146 6 -186 30 -216', [22, 15, 17], role);
  stage.fill('M-76 -104 C-40 -170 50 -160 44 -118 C38 -82 -30 -80 -76 -104 Z', role, WHOLE);
  stage.fill('M-48 -112 Q-10 -146 18 -122 Q0 -94 -48 -112 Z', `${role}-1.5`);
  const beak = stage.line('M56 -220 Q78 -218 78 -194', [17, 14, 4], 'white');
  stage.dot(80, -194, 15, 'slate-1', { within: beak });
  stage.dot(42, -222, 20, role, WHOLE);
  eye(stage, 46, -225, 4.5);
}

function drawFrog(stage: Stage, role: string): void {
  drawMirrored(stage, () => {
    stage.oval(54, -34, 24, 30, `${role}-1`);
    stage.oval(66, -6, 26, 8, `${role}-1`);
  });
  const body = stage.oval(0, -44, 46, 42, role, WHOLE);
  stage.oval(0, -32, 27, 28, 'lamp', { within: body, bare: true });
  drawMirrored(stage, () => stage.dot(32, -126, 23, role));
  stage.oval(0, -94, 62, 37, role, WHOLE);
  drawMirrored(stage, () => {
    drawWideEye(stage, 32, -127, 15);
    drawCheek(stage, 44, -92, 9);
  });
  drawSmile(stage, 0, -96, 28);
}

export const STANDING_ANIMAL_MOTIFS = {
  unicorn: defineFigure('ground', drawUnicorn, ['white', 'pink+2', 'plum+4'], 265),
  horse: defineFigure('ground', drawHorse, ['tan', 'cream', 'steel'], 250),
  reindeer: defineFigure('ground', drawReindeer, ['wood+1']),
  giraffe: defineFigure('ground', drawGiraffe, ['gold']),
  penguin: defineFigure('ground', drawPenguin, ['slate-1'], 175),
  owl: defineFigure('ground', drawOwl, ['wood+1', 'plum'], 165),
  duck: defineFigure('ground', drawDuck, ['gold+0.4'], 155),
  flamingo: defineFigure('ground', drawFlamingo, ['pink-0.5'], 205),
  frog: defineFigure('ground', drawFrog, ['mint-1.5'], 160),
};
