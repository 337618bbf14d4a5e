import { star } from '../../geometry';
import type { Stage } from '../../stage';
import { drawHeart } from '../props/expressions';
import { WHOLE } from '../props/figures';

/** Returns the path of a rectangle centred on (`x`, `y`), with corners of the given `radius`. */
export function createRoundedRect(x: number, y: number, width: number, height: number, radius: number): string {
  const [left, right, top, bottom] = [x - width / 2, x + width / 2, y - height / 2, y + height / 2];
  return [
    `M${left + radius} ${top} L${right - radius} ${top} Q${right} ${top} ${right} ${top + radius}`,
    `L${right} ${bottom - radius} Q${right} ${bottom} ${right - radius} ${bottom}`,
    `L${left + radius} ${bottom} Q${left} ${bottom} ${left} ${bottom - radius}`,
    `L${left} ${top + radius} Q${left} ${top} ${left + radius} ${top}`,
  ].join(' ');
}

export function drawDie(stage: Stage): void {
  stage.fill('M-38 -36 L-20 -54 48 -54 Q56 -54 56 -46 L56 20 36 38 Z', 'cream-0.5', WHOLE);
  stage.fill(createRoundedRect(0, 0, 82, 82, 12), 'white', WHOLE);
  for (const [x, y] of [
    [-21, -21],
    [21, -21],
    [0, 0],
    [-21, 21],
    [21, 21],
  ])
    stage.dot(x, y, 8, 'ink');
}

/** The origin is the point about which the cards fan out. */
export function drawCardFan(stage: Stage): void {
  const drawCard = (rotation: number, drawSymbol: () => void): void => {
    stage.at(0, 0, { turn: rotation }, () => {
      stage.fill(createRoundedRect(0, -66, 66, 100, 8), 'white', WHOLE);
      drawSymbol();
    });
  };
  drawCard(-0.62, () => stage.fill(star(-6, -88, 19, 5, 0.5), 'blue'));
  drawCard(0.62, () => stage.fill('M6 -108 L21 -88 6 -68 -9 -88 Z', 'teal'));
  drawCard(0, () => drawHeart(stage, 0, -72, 23, 'hero'));
}

export function drawController(stage: Stage): void {
  stage.fill(
    'M-40 -32 L40 -32 C70 -32 86 38 60 42 C44 44 38 20 24 20 L-24 20 C-38 20 -44 44 -60 42 C-86 38 -70 -32 -40 -32 Z',
    ['white', 'cream'],
    WHOLE,
  );
  stage.rect(-54, -10, 34, 12, 'ink');
  stage.rect(-43, -21, 12, 34, 'ink');
  for (const [x, y, role] of [
    [38, -17, 'hero'],
    [52, -4, 'blue'],
    [38, 9, 'gold'],
    [24, -4, 'teal'],
  ] as const)
    stage.dot(x, y, 7.5, role);
  stage.line('M-7 -14 L5 -14', 5, 'ink');
}

export function drawTrophy(stage: Stage): void {
  for (const side of [-1, 1])
    stage.line(`M${side * 30} -78 C${side * 62} -84 ${side * 56} -46 ${side * 20} -44`, 7, 'gold-1');
  stage.fill('M-7 -36 L7 -36 12 -10 -12 -10 Z', 'gold-1');
  stage.fill('M-36 -90 L36 -90 C38 -12 -38 -12 -36 -90 Z', ['gold+1', 'gold-0.4'], WHOLE);
  stage.fill(star(0, -64, 16, 5, 0.5), 'white');
  stage.rect(-26, -13, 52, 15, 'wood');
}

export function drawPawn(stage: Stage, x: number, y: number, role: string): void {
  stage.at(x, y, {}, () => {
    stage.fill('M-6 -36 L6 -36 Q9 -14 20 -2 Q0 10 -20 -2 Q-9 -14 -6 -36 Z', role, WHOLE);
    stage.dot(0, -44, 14, `${role}+0.5`, WHOLE);
  });
}

export function drawBlock(stage: Stage, x: number, y: number, rotation: number, role: string): void {
  stage.at(x, y, { turn: rotation }, () => {
    stage.fill(createRoundedRect(0, 0, 60, 56, 6), [`${role}+0.8`, role], WHOLE);
    stage.fill(star(0, 1, 18, 5, 0.5), 'white');
  });
}
