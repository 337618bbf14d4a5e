import { TAU, arc } from '../../geometry';
import type { Stage } from '../../stage';
import { FINE, eye, mouse } from '../props';
import { drawCheek, drawGrin, drawHeart } from '../props/expressions';

const PETAL_COUNT = 15;

/** The leaf's base is the origin and its tip points along +x. */
function drawBroadLeaf(stage: Stage): void {
  const blade = stage.fill('M0 0 C4 -62 96 -64 176 4 C100 58 6 60 0 0 Z', ['stalk+0.8', 'stalk'], {
    whole: true,
    brush: 0,
  });
  stage.shade('M-4 0 Q80 -10 180 4 L180 70 -4 70 Z', blade, 0.25);
  stage.line('M0 0 Q80 -10 160 3', [5, 1.5], 'stalk-2.5');
  for (const x of [26, 62, 98]) {
    for (const side of [-1, 1]) stage.line(`M${x} -4 L${x + 26} ${side * (36 - x / 6) - 3}`, [3, 1], 'stalk-2.5', FINE);
  }
}

function drawWateringCan(stage: Stage): void {
  stage.line(arc(-4, -46, 38, 44, 3.14, 6.28), 11, 'teal-1.5');
  stage.line('M40 28 L118 -30', [26, 14], 'teal-0.5');
  stage.fill('M106 -34 L124 -66 Q150 -56 152 -26 L116 -20 Z', 'gold', { whole: true });
  stage.fill('M-46 -46 L42 -46 54 48 Q0 60 -56 48 Z', ['teal+1.4', 'teal'], { whole: true });
  stage.line('M-48 -46 L44 -46', 10, 'teal-1');
  drawHeart(stage, -1, 4, 26, 'white');
}

function drawPetalRing(stage: Stage, offset: number, size: number, roles: string[]): void {
  for (let petal = 0; petal < PETAL_COUNT; petal++) {
    const turn = ((petal + offset) / PETAL_COUNT) * TAU;
    stage.at(0, 0, { turn, size: size * stage.random(0.97, 1.03) }, () => {
      stage.fill('M-16 -104 C-50 -146 -30 -196 4 -222 C32 -190 48 -146 16 -104 Z', roles[petal % roles.length], {
        whole: true,
        brush: turn + 1.57,
      });
      stage.line('M0 -124 L1 -172', [3.5, 1], 'petal-2', FINE);
    });
  }
}

function drawFlowerHead(stage: Stage): void {
  drawPetalRing(stage, 0.5, 1.04, ['petal-1.4']);
  drawPetalRing(stage, 0, 0.96, ['petal', 'petal+0.6', 'petal+0.2']);
  stage.dot(0, 0, 126, ['wood', 'wood-1'], { whole: true });
  for (const [x, y] of arc(0, 0, 113).filter((_, index) => index % 6 === 1)) stage.dot(x, y, 3.6, 'petal', FINE);
  stage.dot(0, 0, 101, ['seedhead+0.8', 'seedhead'], { whole: true });
  for (const x of [-36, 40]) {
    eye(stage, x, -10, 15);
    stage.line(`M${x - 12} -40 Q${x} -50 ${x + 12} -40`, [2, 4.5, 2], 'wood');
    drawCheek(stage, x * 1.65 - 2, 24, 19);
  }
  drawGrin(stage, 2, 22, 29);
}

/** The origin is the base of the stem. */
export function drawSunflower(stage: Stage): void {
  stage.line('M-14 -272 Q70 -262 130 -306', [19, 14], 'stalk-0.5');
  stage.line('M-16 -250 Q-56 -256 -86 -282', [19, 14], 'stalk-0.5');
  stage.at(-4, -60, { size: 0.82, turn: -0.5 }, () => drawBroadLeaf(stage));
  stage.at(-16, -100, { size: 0.7, turn: 0.6, flip: true }, () => drawBroadLeaf(stage));
  stage.line('M0 0 C-10 -140 -40 -260 4 -460', [40, 32, 28], ['stalk', 'stalk-0.8'], { brush: 1.5 });
  stage.at(-80, -280, { size: 0.98, turn: 0.1, flip: true }, () => drawBroadLeaf(stage));
  stage.at(-176, -300, { size: 1.3 }, () => {
    stage.line('M-14 -4 C-40 0 -36 -24 -54 -22', [4, 2], 'pink');
    mouse(stage, 'hero');
  });
  stage.at(176, -240, { size: 0.96, turn: 0.5 }, () => drawWateringCan(stage));
  stage.at(118, -300, { size: 0.66, turn: -0.34 }, () => drawBroadLeaf(stage));
  stage.at(24, -574, { turn: 0.14, size: 1.02 }, () => drawFlowerHead(stage));
}
