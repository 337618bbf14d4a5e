import { TAU } from '../../geometry';
import type { ShapeOptions, Stage } from '../../stage';

export const FINE: ShapeOptions = { fine: true };

/** The path of a lobed, woolly oval: a bush, a tree's crown, a fleece. */
export function puff(stage: Stage, x: number, y: number, radiusX: number, radiusY: number, lobes: number): string {
  const angles = Array.from({ length: lobes }, (_, lobe) => ((lobe + stage.random(-0.22, 0.22)) / lobes) * TAU);
  const rim = (angle: number, reach: number): string =>
    `${x + Math.cos(angle) * radiusX * reach} ${y + Math.sin(angle) * radiusY * reach}`;
  const swell = 1 + 2.5 / lobes;
  const curves = angles.map((from, lobe) => {
    const to = angles[lobe + 1] ?? angles[0] + TAU;
    return `C${rim(from + 0.06, swell)} ${rim(to - 0.06, swell)} ${rim(to, 1)}`;
  });
  return `M${rim(angles[0], 1)} ${curves.join(' ')}`;
}
