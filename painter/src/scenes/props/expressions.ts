import type { Stage } from '../../stage';
import { eye } from './creatures';

/** Calls `draw` twice: once as given and once mirrored about x = 0. */
export function drawMirrored(stage: Stage, draw: () => void): void {
  for (const flip of [false, true]) stage.at(0, 0, { flip }, draw);
}

/** Draws an eye with a white. `gaze` ranges from -1 (left) to 1 (right). */
export function drawWideEye(stage: Stage, x: number, y: number, radius: number, gaze = 0): void {
  stage.oval(x, y, radius * 0.92, radius * 1.04, 'white', { whole: true });
  eye(stage, x + gaze * radius * 0.22, y + radius * 0.04, radius * 0.7);
}

export function drawCheek(stage: Stage, x: number, y: number, radius: number): void {
  stage.oval(x, y, radius, radius * 0.7, 'pink', { veil: 0.85, wet: true });
}

/** Draws an open mouth whose top edge is centred on (`x`, `y`). `rotation` is clockwise, in radians. */
export function drawGrin(stage: Stage, x: number, y: number, halfWidth: number, rotation = 0): void {
  stage.at(x, y, { size: halfWidth / 18, turn: rotation }, () => {
    const mouth = stage.fill('M-18 3 Q-19 -1 -14 0 Q0 5 14 0 Q19 -1 18 3 C14 27 -14 27 -18 3 Z', 'ink');
    stage.oval(0, 20, 11, 8, 'pink', { within: mouth, bare: true });
  });
}

export function drawHeart(stage: Stage, x: number, y: number, radius: number, role: string, rotation = 0): void {
  stage.at(x, y, { size: radius / 20, turn: rotation }, () => {
    stage.fill('M0 20 C-36 -4 -16 -30 0 -10 C16 -30 36 -4 0 20 Z', role, { whole: true });
  });
}
