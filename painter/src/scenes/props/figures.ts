import { arc } from '../../geometry';
import type { ShapeOptions, Stage } from '../../stage';

export const WHOLE: ShapeOptions = { whole: true };

export function drawGroundShadow(stage: Stage, x: number, y: number, radius: number): void {
  stage.shade(arc(x, y, radius, 7 + radius * 0.07), undefined, 0.32);
}
