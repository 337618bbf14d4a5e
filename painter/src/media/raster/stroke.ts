import { HEIGHT, WIDTH, clamp } from '../../geometry/maths';
import type { Point } from '../../geometry/polygon';

/** `across` runs from -1 to 1 over the stroke's width, and `along` from 0 to 1 over its length. */
type Visit = (pixel: number, across: number, along: number, x: number, y: number) => void;

const lastStrokeAt = new Float64Array(WIDTH * HEIGHT);
let strokeCount = 0;

/** Visits each pixel under a stroke once. */
export function traceStroke(path: readonly Point[], radius: number, visit: Visit): void {
  const stroke = ++strokeCount;
  const segments = path.length - 1;
  for (let segment = 0; segment < segments; segment++) {
    const [startX, startY] = path[segment];
    const [endX, endY] = path[segment + 1];
    const dx = endX - startX;
    const dy = endY - startY;
    const length = Math.hypot(dx, dy);
    if (length < 1e-3) continue;

    const left = Math.max(0, Math.floor(Math.min(startX, endX) - radius));
    const right = Math.min(WIDTH - 1, Math.max(startX, endX) + radius);
    const top = Math.max(0, Math.floor(Math.min(startY, endY) - radius));
    const bottom = Math.min(HEIGHT - 1, Math.max(startY, endY) + radius);
    // Reaching back a little fills the wedge on the outside of a bend.
    const earliest = segment ? (-radius * 0.6) / length : 0;
    const perLength = 1 / (length * length);
    const perRadius = 1 / (length * radius);
    for (let y = top; y <= bottom; y++) {
      for (let x = left, pixel = y * WIDTH + left; x <= right; x++, pixel++) {
        const along = ((x - startX) * dx + (y - startY) * dy) * perLength;
        const across = ((x - startX) * dy - (y - startY) * dx) * perRadius;
        if (along < earliest || along > 1 || across <= -1 || across >= 1 || lastStrokeAt[pixel] === stroke) continue;
        lastStrokeAt[pixel] = stroke;
        visit(pixel, across, clamp((segment + along) / segments), x, y);
      }
    }
  }
}
