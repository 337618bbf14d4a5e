import { eye } from '../../scenes/props';
import { drawCheek, drawMirrored } from '../../scenes/props/expressions';
import type { ShapeOptions, Stage } from '../../stage';

export const LIT: ShapeOptions = { lit: true, whole: true };

/** Draws two eyes and two cheeks, mirrored about x = 0. `offsetX` is the x of the right eye. */
export function drawEyes(stage: Stage, y: number, offsetX: number, radius = 7): void {
  drawMirrored(stage, () => {
    drawCheek(stage, offsetX + radius * 1.6, y + radius * 2.1, radius * 1.2);
    eye(stage, offsetX, y, radius);
  });
}

export function drawSmile(stage: Stage, x: number, y: number, halfWidth: number): void {
  stage.line(`M${x - halfWidth} ${y} Q${x} ${y + halfWidth} ${x + halfWidth} ${y}`, [2.5, 4, 2.5], 'ink');
}

export function drawFace(stage: Stage, x: number, y: number, scale = 1): void {
  stage.at(x, y, { size: scale }, () => {
    drawEyes(stage, 0, 16, 6);
    drawSmile(stage, 0, 15, 10);
  });
}
