import type { Stage } from '../../stage';
import { eye, flower, puff } from '../props';
import { drawCheek, drawMirrored, drawWideEye } from '../props/expressions';
import { WHOLE } from '../props/figures';
import { drawSuitcase } from './train';

function drawLlama(stage: Stage): void {
  stage.line('M8 0 Q4 -30 -6 -58', [36, 28], 'white', WHOLE);
  stage.line('M-14 -24 Q2 -20 18 -32', 10, 'hero');
  stage.at(-10, -66, { turn: -0.2 }, () => {
    drawMirrored(stage, () => {
      stage.line('M14 -14 Q24 -30 18 -46', [12, 14, 5], 'white');
      stage.line('M17 -22 Q21 -30 19 -38', 4, 'pink', { bare: true });
    });
    stage.oval(0, 0, 27, 24, 'white', WHOLE);
    stage.fill(puff(stage, 0, -21, 13, 7, 6), 'cream');
    stage.oval(0, 10, 13, 12, 'cream-0.6', WHOLE);
    stage.oval(0, 5, 4, 2.8, 'ink');
    stage.line('M-7 12 Q0 19 7 12', 2.2, 'ink');
    for (const x of [-14, 14]) eye(stage, x, -4, 4.2);
  });
}

export function drawHotAirBalloon(stage: Stage): void {
  drawMirrored(stage, () => stage.line('M24 108 L44 226', 3, 'wood-1'));
  for (const [halfWidth, role] of [
    [1, 'plum'],
    [0.76, 'gold'],
    [0.48, 'hero'],
    [0.17, 'white'],
  ] as const) {
    const [neck, shoulder, crown] = [26, 96, 60].map((x) => x * halfWidth);
    stage.fill(
      `M${-neck} 104 C${-crown} 70 ${-shoulder} 44 ${-shoulder} -4 C${-shoulder} -56 ${-crown} -90 0 -90 C${crown} -90 ${shoulder} -56 ${shoulder} -4 C${shoulder} 44 ${crown} 70 ${neck} 104 Z`,
      role,
      { whole: true, brush: 1.57 },
    );
  }
  stage.line('M-26 106 L26 106', 12, 'teal');
  stage.at(4, 232, { size: 0.98 }, () => drawLlama(stage));
  const basket = stage.fill('M-46 226 L46 226 Q44 262 34 274 L-34 274 Q-44 262 -46 226 Z', 'basket', WHOLE);
  for (const y of [244, 259]) stage.line(`M-46 ${y} L46 ${y}`, 2.4, 'wood-1', { within: basket });
  for (const x of [-24, 0, 24]) stage.line(`M${x} 226 L${x * 0.8} 276`, 2.4, 'wood-1', { within: basket });
  stage.line('M-47 227 L47 227', 10, 'wood');
}

export function drawFlamingo(stage: Stage): void {
  stage.line('M-4 -96 L-2 -48 -4 0', 7, 'flamingo-2');
  stage.line('M-16 -96 L-52 -58 10 -48 18 -34', 7, 'flamingo-2');
  stage.line('M34 -122 C88 -140 46 -176 34 -200 C22 -228 40 -244 58 -240', [28, 18, 17, 20], 'flamingo', WHOLE);
  stage.fill(
    'M-88 -138 Q-66 -130 -50 -144 C-10 -176 52 -152 50 -118 C46 -78 -64 -72 -88 -138 Z',
    ['flamingo+0.8', 'flamingo'],
    WHOLE,
  );
  stage.fill(
    'M22 -134 C0 -156 -32 -138 -62 -128 Q-54 -118 -42 -120 Q-42 -108 -26 -110 C-6 -92 32 -106 22 -134 Z',
    'flamingo-1.4',
    WHOLE,
  );
  const beak = stage.fill('M74 -250 C102 -248 112 -228 104 -202 Q92 -224 72 -226 Z', 'white', WHOLE);
  stage.dot(108, -208, 20, 'iron-1', { within: beak });
  stage.oval(58, -238, 23, 21, 'flamingo+0.8', WHOLE);
  drawWideEye(stage, 62, -242, 8.5, 1);
}

function drawSunHat(stage: Stage): void {
  stage.oval(0, 0, 52, 11, 'gold+1', WHOLE);
  const crown = stage.fill('M-27 -2 C-30 -44 30 -44 27 -2 Q0 5 -27 -2 Z', 'gold+1', WHOLE);
  stage.line('M-30 -8 Q0 0 30 -8', 10, 'hero', { within: crown });
  flower(stage, 20, -11, 12, 'white');
}

function drawHippoHead(stage: Stage): void {
  drawMirrored(stage, () => {
    stage.oval(50, -70, 15, 17, 'hippo');
    stage.oval(51, -70, 7, 9, 'pink', { bare: true });
  });
  stage.fill('M-56 0 C-72 -106 72 -106 56 0 Z', 'hippo+0.5', WHOLE);
  for (const x of [-22, 22]) drawWideEye(stage, x, -44, 12.5, -1);
  stage.fill(
    'M0 -20 C30 -36 80 -26 80 20 C80 84 -80 84 -80 20 C-80 -26 -30 -36 0 -20 Z',
    ['hippo+2.4', 'hippo+1.4'],
    WHOLE,
  );
  const mouth = stage.fill('M-54 18 Q0 36 54 18 C42 68 -42 68 -54 18 Z', 'ink', WHOLE);
  stage.oval(0, 56, 26, 13, 'pink', { within: mouth, bare: true });
  drawMirrored(stage, () => {
    stage.oval(30, -6, 6, 8, 'hippo-4');
    stage.line('M29 20 L28 34', 15, 'white', { within: mouth, bare: true });
    drawCheek(stage, 64, 10, 9);
  });
  stage.at(0, -80, { turn: -0.08, size: 0.92 }, () => drawSunHat(stage));
}

export function drawHippo(stage: Stage): void {
  stage.line('M186 -30 Q214 -34 212 -60', [11, 6], 'hippo-0.6');
  stage.oval(212, -64, 6, 10, 'hippo-3');
  stage.at(122, -86, { size: 0.8, turn: 0.14 }, () => drawSuitcase(stage, 'hero'));
  stage.fill('M-50 0 C-50 -120 196 -126 198 0 Q70 22 -50 0 Z', ['hippo+0.4', 'hippo-0.8'], WHOLE);
  for (const [x, y] of [
    [140, -52],
    [162, -36],
    [134, -30],
  ])
    stage.oval(x, y, 7, 5, 'hippo-2', { bare: true });
  stage.at(0, -62, { turn: -0.08 }, () => drawHippoHead(stage));
}
