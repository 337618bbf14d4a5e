import { Delaunay } from 'd3-delaunay';
import { arc } from '../geometry/curves';
import { TAU } from '../geometry/maths';
import { boundsOf, cornersOf, type Point } from '../geometry/polygon';
import type { Random } from '../geometry/random';
import type { Shape } from '../stage';

export interface Pane {
  points: Point[];
  /** Set where the pane does not take its shape's colour. */
  role?: string;
}

const RING_RADII = [0, 104, 180, 290, 420, 570, 740, 930, 1150, 1400, 1700];

function rayRole(ring: number, ray: number): string | undefined {
  if (ring === 1) return ray % 2 ? 'sun-1' : 'halo';
  return ring === 2 && ray % 2 === 0 ? 'halo' : undefined;
}

/** Rings of panes that fan out from the sun across the whole page. */
export function sunburst([x, y]: Point): Pane[] {
  const panes: Pane[] = [];
  for (let ring = 1; ring < RING_RADII.length; ring++) {
    const rays = ring < 3 ? 14 : ring < 6 ? 28 : 56;
    for (let ray = 0; ray < rays; ray++) {
      const from = (ray / rays) * TAU;
      const to = from + TAU / rays;
      const stagger = Math.floor((ray * 28) / rays) % 2 ? 60 : 0;
      const [inner, outer] = [ring - 1, ring].map((index) => RING_RADII[index] + (index > 2 ? stagger : 0));
      const points = [...arc(x, y, outer, outer, from, to), ...arc(x, y, inner, inner, to, from)];
      panes.push({ points, role: rayRole(ring, ray) });
    }
  }
  return panes;
}

/** Even shards that cover a shape's box, or a single pane where cutting would spoil it. */
export function shards(shape: Shape, random: Random): Pane[] {
  const { box, girth, subject } = shape;
  const stretch = shape.land && Math.abs(shape.brush ?? 0) < 1 ? 1.9 : 1;
  const count = Math.round((box.width * box.height) / stretch / (subject ? 66 : 74) ** 2);
  if (count < 3 || girth < (subject ? 45 : 28) || shape.whole || shape.kind === 'cloud')
    return [{ points: cornersOf(box) }];

  let sites = Array.from({ length: count }, (): Delaunay.Point => [
    random(box.x, box.right) / stretch,
    random(box.y, box.bottom),
  ]);
  let cells: Point[][] = [];
  for (let round = 0; round < 3; round++) {
    const voronoi = Delaunay.from(sites).voronoi([
      box.x / stretch - 3,
      box.y - 3,
      box.right / stretch + 3,
      box.bottom + 3,
    ]);
    cells = [...voronoi.cellPolygons()];
    sites = cells.map(boundsOf).map(({ centreX, centreY }) => [centreX, centreY]);
  }
  return cells.map((cell) => ({ points: cell.map(([x, y]) => [x * stretch, y]) }));
}
