import type { Stage } from '../../stage';
import { eye } from '../props';
import { drawCheek } from '../props/expressions';
import { drawBubble } from './scenery';

function drawTail(stage: Stage): void {
  const fur = stage.fill('M-146 -28 C-208 -44 -236 -112 -204 -174 C-190 -122 -160 -88 -108 -58 Z', 'puppy');
  stage.fill('M-250 -104 L-212 -112 -204 -102 -196 -120 -170 -122 -190 -190 -250 -190 Z', 'white', { within: fur });
}

function drawFarLegs(stage: Stage): void {
  const front = stage.fill('M100 -24 C140 -30 180 -26 214 -14 C254 0 244 50 208 42 C180 30 140 34 104 40 Z', 'puppy-1');
  stage.dot(234, 20, 46, 'cream', { within: front });
  for (const toe of ['M236 12 L220 6', 'M230 30 L214 22']) stage.line(toe, 3, 'puppyEar');
  const hind = stage.fill(
    'M-70 40 C-76 90 -104 130 -146 152 C-182 166 -198 126 -170 112 C-146 98 -140 70 -140 40 Z',
    'puppy-1',
  );
  stage.dot(-172, 146, 40, 'cream', { within: hind });
}

function drawBody(stage: Stage): void {
  const fur = stage.fill(
    'M60 -90 C10 -62 -50 -72 -100 -64 C-150 -56 -170 -14 -166 20 C-178 38 -200 42 -226 42 C-268 42 -276 94 -240 102 C-196 108 -128 100 -88 58 C-50 76 0 86 48 78 C80 98 120 116 158 132 C202 148 226 100 190 82 C166 68 142 52 126 30 C146 -10 130 -70 60 -90 Z',
    ['puppy+0.6', 'puppy-0.2'],
    { whole: true, brush: 0.1 },
  );
  const patchOptions = { within: fur, whole: true };
  stage.fill('M-128 -80 C-136 -30 -96 -6 -66 -18 C-40 6 14 -10 16 -90 Z', 'puppyEar+0.5', patchOptions);
  stage.fill('M-92 62 C-60 36 -10 50 34 52 L52 90 -80 100 Z', 'white', patchOptions);
  stage.fill('M50 -40 C50 0 84 24 128 34 L170 -40 Z', 'white', patchOptions);
  stage.dot(196, 122, 54, 'white', patchOptions);
  stage.dot(-254, 72, 52, 'white', patchOptions);
  stage.line('M-88 58 Q-70 34 -78 8', [4, 3.5, 1], 'puppyEar');
  stage.line('M48 78 Q26 58 26 30', [4, 3.5, 1], 'puppyEar');
  for (const toe of ['M204 110 L186 100', 'M192 130 L174 118', 'M-262 64 L-244 64', 'M-258 86 L-240 83']) {
    stage.line(toe, 3, 'puppyEar');
  }
}

function drawCollar(stage: Stage): void {
  stage.line('M30 -74 C44 -26 100 -10 138 -36', 22, 'hero');
  stage.dot(100, -2, 17, ['gold+1', 'gold-0.5'], { whole: true });
}

function drawMuzzle(stage: Stage): void {
  stage.fill('M-36 36 Q-16 48 0 36 Q16 48 36 36 C30 84 -30 84 -36 36 Z', 'ink');
  stage.fill('M-19 58 Q0 48 19 58 C26 108 -24 110 -19 58 Z', ['pink-0.6', 'pink+0.4'], { whole: true });
  stage.line('M0 58 L0 80', [3, 1.5], 'pink-2.5');
  stage.line('M-48 26 C-38 46 -10 48 0 32 C10 48 38 46 48 26', [3, 5, 5, 3], 'ink');
  stage.line('M0 16 L0 34', 4.5, 'ink');
  stage.fill('M-22 2 C-22 -12 22 -12 22 2 C22 14 8 22 0 22 C-8 22 -22 14 -22 2 Z', 'ink');
  stage.oval(5, -2, 8, 3.2, 'white', { lit: true, kind: 'glint' });
}

function drawHead(stage: Stage): void {
  stage.fill(
    'M46 -88 C84 -124 146 -116 172 -64 C188 -26 160 2 132 -10 C108 -20 96 -40 76 -44 Z',
    ['puppyEar+0.5', 'puppyEar-0.5'],
    { whole: true },
  );
  const face = stage.fill(
    'M-92 -10 C-96 -70 -50 -102 0 -102 C52 -102 96 -70 94 -10 C108 46 70 90 6 90 C-62 90 -104 44 -92 -10 Z',
    ['puppy+0.9', 'puppy+0.1'],
    { whole: true },
  );
  stage.fill(
    'M0 -110 C4 -60 0 -24 -20 -2 C-60 12 -66 60 -40 100 L66 100 C88 60 82 12 42 -2 C22 -24 18 -60 22 -110 Z',
    'white',
    { within: face, whole: true },
  );
  stage.fill(
    'M-44 -92 C-88 -126 -162 -120 -198 -74 C-218 -42 -188 -6 -150 -14 C-116 -22 -100 -42 -80 -48 Q-54 -62 -44 -92 Z',
    ['puppyEar+0.8', 'puppyEar-0.4'],
    { whole: true },
  );
  for (const brow of ['M-48 -62 Q-34 -72 -20 -66', 'M42 -66 Q56 -72 68 -60'])
    stage.line(brow, [2, 5.5, 2], 'puppyEar-1');
  for (const x of [-30, 54]) eye(stage, x, -26, 15.5);
  drawCheek(stage, -66, 18, 17);
  drawCheek(stage, 84, 14, 11);
  stage.at(12, 4, {}, () => drawMuzzle(stage));
  for (const [x, y, radius] of [
    [10, -134, 14],
    [-24, -106, 15],
    [28, -108, 16],
    [0, -112, 19],
    [36, -160, 9],
  ])
    drawBubble(stage, x, y, radius);
}

/** The origin is the centre of the torso. */
export function drawPuppy(stage: Stage): void {
  drawTail(stage);
  drawFarLegs(stage);
  drawBody(stage);
  drawCollar(stage);
  stage.at(100, -140, { size: 1.1, turn: 0.04 }, () => drawHead(stage));
}
