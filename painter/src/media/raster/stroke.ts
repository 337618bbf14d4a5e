import { HEIGHT, WIDTH, clamp } from '../../geometry/maths';
import type { Box, Point } from '../../geometry/polygon';

/** `across` runs from -1 to 1 over the stroke's width, and `along` from 0 to 1 over its length. */
type Visit = (pixel: number, across: number, along: number, x: number, y: number) => void;

const PAGE: Box = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
const lastStrokeAt = new Int32Array(WIDTH * HEIGHT);
let strokeCount = 0;

/** Visits each pixel under a stroke once, leaving out those beyond `limit`. */
export function traceStroke(path: readonly Point[], radius: number, visit: Visit, limit = PAGE): void {
  const stroke = (strokeCount = (strokeCount + 1) | 0);
  const segments = path.length - 1;
  for (let segment = 0; segment < segments; segment++) {
    const startX = path[segment][0];
    const startY = path[segment][1];
    const dx = path[segment + 1][0] - startX;
    const dy = path[segment + 1][1] - startY;
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length < 1e-3) continue;

    // `| 0` keeps the loops below in integer arithmetic.
    const left = Math.max(limit.x, startX + Math.min(0, dx) - radius) | 0;
    const right = Math.min(limit.x + limit.width - 1, startX + Math.max(0, dx) + radius) | 0;
    const top = Math.max(limit.y, startY + Math.min(0, dy) - radius) | 0;
    const bottom = Math.min(limit.y + limit.height - 1, startY + Math.max(0, dy) + radius) | 0;
    // Reaching back a little fills the wedge on the outside of a bend.
    const earliest = segment ? (-radius * 0.6) / length : 0;
    const perLength = 1 / (length * length);
    const perRadius = 1 / (length * radius);
    for (let y = top; y <= bottom; y++) {
      for (let x = left, pixel = y * WIDTH + left; x <= right; x++, pixel++) {
        if (lastStrokeAt[pixel] === stroke) continue;
        const along = ((x - startX) * dx + (y - startY) * dy) * perLength;
        const across = ((x - startX) * dy - (y - startY) * dx) * perRadius;
        if (along < earliest || along > 1 || across <= -1 || across >= 1) continue;
        lastStrokeAt[pixel] = stroke;
        visit(pixel, across, clamp((segment + along) / segments), x, y);
      }
    }
  }
}
