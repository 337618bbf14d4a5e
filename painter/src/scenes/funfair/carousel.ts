import { star } from '../../geometry';
import type { Stage } from '../../stage';
import { eye, mouse } from '../props';
import { drawCheek } from '../props/expressions';
import { WHOLE } from '../props/figures';

const ROOF = { radius: 262, eave: -440, apex: -610, panelCount: 9 };

function drawPole(stage: Stage, x: number, bottom: number, width: number): void {
  const post = stage.line(`M${x} -420 L${x} ${bottom}`, width, 'gold');
  for (let y = -400; y < bottom; y += 34) {
    stage.line(`M${x - 12} ${y + 8} L${x + 12} ${y - 8}`, 6, 'white', { within: post });
  }
}

function drawHorseLeg(stage: Stage, path: string, hoof: string, role: string): void {
  stage.line(path, [36, 19, 16], role);
  stage.line(hoof, [17, 20], 'gold-0.6');
}

function drawHorse(stage: Stage): void {
  stage.fill(
    'M-82 -30 C-120 -70 -160 -44 -152 -4 Q-150 20 -168 30 Q-140 40 -128 20 Q-128 42 -138 54 C-96 40 -116 -10 -86 -12 Z',
    ['plum+1', 'pink'],
    WHOLE,
  );
  drawHorseLeg(stage, 'M-44 14 Q-36 54 -50 64 L-70 94', 'M-70 94 L-74 101', 'white-1.6');
  drawHorseLeg(stage, 'M70 -4 Q126 -16 130 0 L138 30', 'M138 30 L140 38', 'white-1.6');
  drawHorseLeg(stage, 'M-62 6 Q-70 46 -90 52 L-118 78', 'M-118 78 L-124 84', 'white');
  drawHorseLeg(stage, 'M58 14 Q112 30 102 46 L82 72', 'M82 72 L77 78', 'white');
  stage.fill(
    'M96 -138 C70 -160 40 -146 40 -128 C16 -126 12 -106 20 -96 C0 -88 2 -70 10 -62 Q-2 -48 8 -38 L70 -60 Z',
    ['plum+1', 'pink'],
    WHOLE,
  );
  const body = stage.fill(
    'M-90 -10 C-92 -48 -50 -52 -20 -42 Q18 -36 34 -56 C44 -90 52 -130 88 -134 C112 -134 126 -114 152 -94 C170 -76 148 -52 128 -60 Q108 -64 98 -72 C92 -54 100 -30 92 -4 C84 40 30 42 -10 40 C-50 44 -88 34 -90 -10 Z',
    'white',
    WHOLE,
  );
  stage.dot(154, -72, 24, 'pink+2', { within: body, bare: true, whole: true });
  stage.fill('M74 -126 Q66 -150 76 -164 Q94 -150 92 -130 Z', 'white');
  stage.fill('M86 -138 Q116 -148 124 -120 Q102 -116 86 -138 Z', 'plum+1');
  eye(stage, 106, -104, 7);
  drawCheek(stage, 98, -85, 9);
  stage.dot(150, -83, 2.8, 'ink');
  stage.line('M124 -76 Q134 -65 148 -67', 2.6, 'ink');
  stage.line('M28 -54 Q56 -14 102 -22', 14, 'candy', { within: body });
  stage.dot(72, -22, 9, 'gold');
  stage.line('M138 -110 Q120 -90 116 -58', 6, 'candy', { within: body });
  stage.fill('M-56 -46 Q-14 -34 24 -48 C34 30 -62 30 -56 -46 Z', 'gold', WHOLE);
  stage.fill('M-47 -46 Q-14 -36 15 -47 C22 16 -52 16 -47 -46 Z', 'teal', WHOLE);
  stage.fill(star(-15, -18, 12, 5, 0.5), 'white', { bare: true });
}

function drawRoof(stage: Stage): void {
  const { radius, eave, apex, panelCount } = ROOF;
  const getRimPoint = (seam: number): [number, number] => {
    const angle = (seam / panelCount - 0.5) * 2.5;
    return [(radius * Math.sin(angle)) / Math.sin(1.25), eave + 30 * Math.cos(angle)];
  };
  stage.line(`M0 ${apex} L0 ${apex - 70}`, 6, 'gold-1');
  stage.at(3, apex - 72, {}, () => stage.fill('M0 0 Q30 -4 62 18 Q30 20 0 36 Z', 'candy'));
  for (let panel = 0; panel < panelCount; panel++) {
    const [[left, leftY], [right, rightY]] = [getRimPoint(panel), getRimPoint(panel + 1)];
    stage.fill(
      `M${left} ${leftY} L${right} ${rightY} C${right + 2} ${rightY + 66} ${left - 2} ${leftY + 66} ${left} ${leftY} Z`,
      panel % 2 ? 'teal+2.5' : 'teal',
      WHOLE,
    );
    stage.fill(
      `M0 ${apex} Q${right * 0.36} ${eave - 56} ${right} ${rightY} L${left} ${leftY} Q${left * 0.36} ${eave - 56} 0 ${apex} Z`,
      panel % 2 ? 'white' : ['candy+0.8', 'candy'],
      { whole: true, brush: 1.57 - (left + right) / 520 },
    );
  }
  const band = Array.from({ length: 127 }, (_, step) => getRimPoint((step / 126) * panelCount));
  stage.line(band, 22, 'gold');
  for (let seam = 0; seam <= panelCount; seam++) {
    stage.dot(...getRimPoint(seam), 7, 'white', { lit: true });
    stage.glow(...getRimPoint(seam), 60, 0.5, { onlyAfterDark: true });
  }
  stage.dot(0, apex, 14, 'gold');
}

function drawPlatform(stage: Stage): void {
  const skirt = stage.fill('M-250 -6 L250 -6 250 30 C200 78 -200 78 -250 30 Z', ['candy', 'candy-1'], { brush: 0 });
  for (let x = -210; x <= 210; x += 70) stage.fill(star(x, 48 - (x * x) / 2300, 11, 5, 0.5), 'lamp', { within: skirt });
  stage.oval(0, -6, 252, 38, ['gold', 'gold+1.6'], { brush: 0 });
}

function drawBackdrop(stage: Stage): void {
  const wall = stage.fill('M-224 -420 L224 -420 224 -22 Q0 -50 -224 -22 Z', ['blue-0.6', 'plum-0.6'], { brush: 1.57 });
  for (const [x, y] of [
    [-170, -330],
    [-100, -322],
    [-164, -250],
    [170, -80],
    [-30, -76],
    [-184, -62],
    [176, -330],
    [184, -200],
  ]) {
    stage.fill(star(x, y, 11, 5, 0.5, x), 'lamp', { within: wall, lit: true, bare: true });
  }
}

export function drawCarousel(stage: Stage): void {
  drawPlatform(stage);
  drawBackdrop(stage);
  for (const x of [-224, 224]) drawPole(stage, x, -4, 17);
  drawPole(stage, 16, 14, 13);
  stage.at(2, -160, { size: 1.16, turn: -0.08 }, () => drawHorse(stage));
  stage.at(-26, -204, { size: 1.5 }, () => {
    stage.line('M-14 -6 C-36 -4 -30 -28 -50 -28', [3.5, 1.5], 'pink');
    mouse(stage, 'gold');
  });
  drawRoof(stage);
}
