import { star } from '../../geometry';
import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawCheek, drawGrin, drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';

/** The origin is the mouthpiece and the bell points along +x. */
function drawTrumpet(stage: Stage): void {
  stage.line('M36 2 C12 2 12 28 36 28 L72 28 C96 28 96 2 72 2', 8, 'gold-0.6');
  for (const x of [40, 54, 68]) {
    stage.line(`M${x} -16 L${x} 26`, 7, 'gold');
    stage.oval(x, -19, 6, 4, 'white');
  }
  stage.fill('M0 -5 L86 -6 Q122 -8 138 -36 L138 36 Q122 8 86 6 L0 5 Z', ['gold+1', 'gold-0.3'], WHOLE);
  stage.oval(138, 0, 10, 36, 'gold-1.2', WHOLE);
}

export function drawFrog(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.fill('M20 -14 C30 -70 82 -76 72 -36 Q66 -14 46 -6 Z', 'frog-0.6', WHOLE);
    stage.fill('M28 0 Q34 -18 56 -14 L80 -20 72 -9 86 0 Z', 'frog-0.2', WHOLE);
  });
  stage.line('M24 -86 Q66 -80 78 -116', [16, 13, 17], 'frog-0.6');
  const body = stage.oval(0, -54, 43, 52, 'frog', WHOLE);
  stage.oval(6, -44, 28, 38, 'lamp', { within: body, whole: true });
  stage.at(0, -122, { turn: -0.16 }, () => {
    stage.fill(
      'M-48 -22 C-60 -70 0 -72 -4 -34 L6 -34 C2 -72 62 -70 50 -22 C84 50 -84 56 -48 -22 Z',
      ['frog+1', 'frog+0.3'],
      WHOLE,
    );
    for (const x of [-26, 28]) drawWideEye(stage, x, -36, 15, 0.6);
    stage.line('M-24 4 Q2 22 32 6', [2.5, 4, 3], 'ink');
    drawCheek(stage, -37, 2, 11);
    stage.at(32, 6, { turn: -0.2, size: 0.92 }, () => drawTrumpet(stage));
  });
  stage.line('M-24 -78 Q22 -52 60 -106', [17, 13, 17], 'frog-0.3');
}

function drawPigHead(stage: Stage): void {
  drawMirrored(stage, () => stage.fill('M16 -44 Q40 -76 66 -66 Q70 -40 50 -22 Z', 'pig-0.8', WHOLE));
  stage.oval(0, 0, 60, 54, ['pig+0.6', 'pig'], WHOLE);
  drawGrin(stage, 3, 23, 18);
  stage.oval(3, 5, 23, 16, 'pig-1.2', WHOLE);
  for (const x of [-5, 11]) stage.oval(x, 5, 3.4, 5.5, 'ink');
  for (const x of [-23, 29]) eye(stage, x, -18, 7.5);
  drawMirrored(stage, () => drawCheek(stage, 42, 12, 10));
}

function drawSideDrum(stage: Stage): void {
  for (const leg of ['M0 40 L0 96', 'M0 92 L-22 116', 'M0 92 L22 116']) stage.line(leg, 5, 'ink+3');
  stage.fill('M-38 0 L38 0 38 42 Q0 56 -38 42 Z', 'hero', WHOLE);
  stage.line('M-36 8 L-20 44 0 12 20 44 36 8', 3, 'white');
  stage.oval(0, 0, 39, 12, 'white', WHOLE);
}

export function drawPig(stage: Stage): void {
  stage.line('M-78 -220 L-106 -282', 7, 'cream-1');
  stage.dot(-108, -286, 10, 'hero');
  stage.line('M80 -184 L122 -226', 7, 'cream-1');
  stage.dot(125, -229, 10, 'hero');
  for (const arm of ['M-36 -166 Q-74 -176 -78 -220', 'M36 -166 Q62 -154 80 -184'])
    stage.line(arm, [26, 21, 23], 'pig', WHOLE);
  const shirt = stage.oval(0, -140, 50, 58, 'gold', WHOLE);
  for (const y of [-164, -142]) stage.line(`M-54 ${y} Q0 ${y + 14} 54 ${y}`, 9, 'white', { within: shirt, bare: true });
  stage.at(0, -228, { turn: 0.12 }, () => drawPigHead(stage));
  drawMirrored(stage, () => stage.at(88, -122, {}, () => drawSideDrum(stage)));
  stage.dot(0, -62, 66, ['hero+0.6', 'hero-0.5'], WHOLE);
  stage.dot(0, -62, 53, 'white', WHOLE);
  stage.fill(star(0, -60, 36, 5, 0.48), 'blue+1', WHOLE);
}

function drawPiano(stage: Stage): void {
  for (const x of [-88, 88]) stage.line(`M${x} -70 L${x} -4`, [22, 12], 'hero-1');
  stage.fill('M-98 -146 L98 -146 114 -76 114 -56 -114 -56 -114 -76 Z', ['hero+0.8', 'hero-0.3'], WHOLE);
  stage.fill('M-91 -130 L91 -130 101 -76 -101 -76 Z', 'white', WHOLE);
  for (let index = -3; index <= 3; index++) {
    stage.line(`M${index * 23} -129 L${index * 25} -77`, 2, 'ink');
    if (index !== -1 && index !== 3) stage.rect(index * 23.6 - 7, -130, 14, 32, 'ink');
  }
}

export function drawPenguin(stage: Stage): void {
  for (const x of [-40, 40]) stage.oval(x, -16, 27, 11, 'fur', WHOLE);
  const belly = stage.oval(0, -76, 66, 58, 'penguin', WHOLE);
  stage.oval(0, -76, 46, 48, 'white', { within: belly, whole: true });
  stage.at(0, -130, { turn: 0.08 }, () => {
    stage.fill('M44 -76 Q84 -86 104 -132 C124 -90 92 -44 54 -36 Z', 'penguin', WHOLE);
    const body = stage.fill(
      'M-62 20 C-76 -50 -66 -176 0 -176 C66 -176 76 -50 62 20 Z',
      ['penguin+0.6', 'penguin'],
      WHOLE,
    );
    stage.fill(
      'M0 -130 C18 -164 58 -136 42 -84 C54 -50 52 -10 46 20 L-46 20 C-52 -10 -54 -50 -42 -84 C-58 -136 -18 -164 0 -130 Z',
      'white',
      { within: body, whole: true },
    );
    for (const x of [-21, 21]) eye(stage, x, -118, 8);
    stage.fill('M-11 -98 Q0 -72 11 -98 Z', 'fur-1');
    stage.fill('M-16 -102 Q0 -116 16 -102 L0 -91 Z', 'fur+0.6');
    drawMirrored(stage, () => {
      drawCheek(stage, 32, -98, 9);
      stage.fill('M0 -58 L28 -72 28 -44 Z', 'teal');
    });
    stage.dot(0, -58, 7, 'teal-1');
  });
  drawPiano(stage);
  stage.fill('M-50 -214 C-96 -196 -96 -150 -66 -122 Q-62 -160 -42 -182 Z', 'penguin', WHOLE);
}
