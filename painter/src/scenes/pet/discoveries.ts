import { arc } from '../../geometry';
import type { Stage } from '../../stage';
import { eye, mouse, puff } from '../props';
import { drawMirrored, drawCheek, drawGrin } from '../props/expressions';

export const BONE_PATH =
  'M-28 -7 L28 -7 C32 -26 58 -16 47 0 C58 16 32 26 28 7 L-28 7 C-32 26 -58 16 -47 0 C-58 -16 -32 -26 -28 -7 Z';

function drawDuckling(stage: Stage): void {
  stage.fill('M30 -30 C52 -40 66 -56 82 -58 C88 -34 68 -6 38 0 Z', 'duck-0.8');
  stage.fill('M-72 -34 C-50 -22 -36 -44 -4 -48 C56 -50 64 26 0 26 C-50 26 -72 0 -72 -34 Z', 'duck', { whole: true });
  stage.fill(
    'M-4 -26 C-16 -52 -44 -76 -66 -78 Q-70 -64 -60 -58 Q-66 -44 -52 -40 C-50 -14 -16 -2 -4 -26 Z',
    'duck-0.7',
    { whole: true },
  );
  for (const tuft of ['M8 -114 Q4 -130 -8 -134', 'M12 -114 Q14 -132 24 -138']) stage.line(tuft, [8, 3], 'duck-0.5');
  stage.oval(12, -80, 42, 39, ['duck+0.8', 'duck'], { whole: true });
  stage.fill('M14 -70 C18 -44 50 -46 56 -66 Z', 'fur-1');
  stage.fill('M10 -71 C22 -84 34 -82 42 -78 Q54 -76 66 -79 C66 -62 30 -60 10 -71 Z', 'fur+0.5');
  eye(stage, 2, -90, 7);
  eye(stage, 36, -93, 6.5);
  drawCheek(stage, -12, -70, 9);
}

export function drawDucklingInTub(stage: Stage): void {
  drawMirrored(stage, () => stage.line(arc(114, -62, 20, 17, -1.7, 1.9), 7, 'tin-2'));
  stage.fill(puff(stage, 0, -104, 102, 24, 11), ['foam', 'bubble'], { whole: true });
  stage.at(0, -118, { size: 1.08, turn: -0.06 }, () => drawDuckling(stage));
  const tub = stage.fill('M-116 -92 Q0 -76 116 -92 L96 0 Q0 20 -96 0 Z', ['tin+0.8', 'tin-0.6'], { brush: 0 });
  for (const y of [-46, -22]) stage.line(`M-116 ${y} Q0 ${y + 22} 116 ${y}`, 5, 'tin-2', { within: tub });
  stage.line('M-118 -92 Q0 -74 118 -92', 13, 'tin+2');
  stage.fill(puff(stage, -74, -88, 34, 20, 7), 'foam', { whole: true });
  stage.fill(puff(stage, 84, -92, 26, 15, 6), 'foam', { whole: true });
}

function drawKittenHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.fill('M14 -38 Q32 -66 52 -70 Q60 -44 50 -16 Z', 'kitten');
    stage.fill('M27 -38 Q36 -54 47 -58 Q50 -44 46 -28 Z', 'pink', { bare: true });
  });
  const face = stage.fill('M-58 8 C-58 -62 58 -62 58 8 C56 56 -56 56 -58 8 Z', ['kitten+0.6', 'kitten+1'], {
    whole: true,
  });
  stage.fill('M0 -8 C10 10 38 12 34 50 L-34 50 C-38 12 -10 10 0 -8 Z', 'white', {
    within: face,
    bare: true,
    whole: true,
  });
  for (const x of [-13, 0, 13]) stage.line(`M${x} -44 L${x * 0.8} -26`, [6, 2], 'kitten-2.5', { within: face });
  for (const x of [-24, 24]) eye(stage, x, -3, 9.5);
  drawMirrored(stage, () => {
    drawCheek(stage, 39, 16, 9);
    for (const whisker of ['M46 14 L76 8', 'M46 22 L74 26']) stage.line(whisker, [2, 1], 'ink');
  });
  drawGrin(stage, 0, 22, 10);
  stage.fill('M-7 10 L7 10 0 19 Z', 'pink-1.5');
}

export function drawKitten(stage: Stage): void {
  const tail = stage.line('M56 -56 C110 -60 84 -116 104 -140 Q114 -150 124 -142', [20, 19, 15], 'kitten');
  stage.dot(122, -146, 20, 'white', { within: tail });
  stage.line('M26 -36 L22 -8', 20, 'kitten-1');
  const paw = stage.line('M-30 -56 Q-84 -56 -112 -98', [26, 21, 25], 'kitten');
  stage.dot(-114, -102, 22, 'white', { within: paw });
  const fur = stage.fill(
    'M-44 -84 C-10 -78 20 -92 50 -78 C80 -62 76 -30 72 -8 C72 6 40 6 44 -10 Q44 -22 36 -26 Q12 -20 -10 -26 L-14 -6 C-16 6 -48 6 -42 -10 C-42 -30 -58 -54 -44 -84 Z',
    ['kitten+0.6', 'kitten'],
    { whole: true },
  );
  for (const x of [12, 32, 52])
    stage.line(`M${x} -88 Q${x + 6} -70 ${x - 2} -52`, [10, 6, 2], 'kitten-2.5', { within: fur, bare: true });
  for (const x of [-28, 58]) stage.dot(x, 4, 20, 'white', { within: fur });
  stage.line('M-48 -70 Q-22 -58 -4 -82', 9, 'gold');
  stage.at(-32, -116, { turn: 0.16 }, () => drawKittenHead(stage));
}

export function drawTortoise(stage: Stage): void {
  for (const leg of ['M-26 -30 L-18 -8', 'M44 -30 L34 -8']) stage.line(leg, 24, 'tortoise-1.5');
  stage.fill('M76 -42 Q98 -38 112 -46 Q102 -22 74 -24 Z', 'tortoise');
  for (const leg of ['M-48 -30 L-64 -4', 'M60 -30 L72 -4']) stage.line(leg, [26, 30], 'tortoise');
  stage.fill(
    'M-60 -26 C-86 -26 -100 -40 -106 -56 C-160 -54 -164 -126 -116 -128 C-80 -128 -76 -96 -74 -76 Q-70 -62 -56 -60 Z',
    ['tortoise+1', 'tortoise'],
    { whole: true },
  );
  eye(stage, -134, -100, 6);
  eye(stage, -106, -100, 6.5);
  drawGrin(stage, -122, -84, 12, 0.05);
  drawCheek(stage, -94, -82, 8);
  const shell = stage.fill('M-76 -36 C-76 -140 86 -140 86 -36 Z', ['shell+0.5', 'shell-0.6'], { whole: true });
  for (const [x, y] of [
    [-46, -62],
    [5, -64],
    [56, -62],
    [-22, -104],
    [32, -104],
  ]) {
    stage.at(x, y, {}, () =>
      stage.fill('M0 -22 L20 -11 20 11 0 22 -20 11 -20 -11 Z', 'gold', { within: shell, whole: true }),
    );
  }
  stage.line('M-76 -38 Q5 -24 86 -38', 15, 'shell-1');
  stage.at(14, -112, { size: 1.05, flip: true }, () => {
    stage.line('M-14 -4 C-40 0 -36 -24 -54 -22', [4, 2], 'pink');
    mouse(stage, 'teal');
    stage.at(46, -24, { size: 0.62, turn: -0.45 }, () => stage.fill(BONE_PATH, 'white', { whole: true }));
  });
}
