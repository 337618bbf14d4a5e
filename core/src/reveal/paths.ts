import { brushEdge } from './brushEdge';
import { CELL_COUNT, type PaintingPoint, type RevealLayout } from './layout';

interface Link {
  to: number;
  points: PaintingPoint[];
}

function orderFor(layout: RevealLayout, seed: number): readonly number[] {
  return layout.orders[(seed >>> 0) % layout.orders.length];
}

/** The edges with a chosen cell on one side only, by starting corner, each turned to keep that cell on its right. */
function boundaryLinks(layout: RevealLayout, chosen: Set<number>): Map<number, Link[]> {
  const links = new Map<number, Link[]>();
  for (const edge of layout.edges) {
    const forward = chosen.has(edge[2]);
    if (forward === chosen.has(edge[3])) continue;
    const [from, to, , , bulgePercent] = edge;
    const points = brushEdge(layout.corners[from], layout.corners[to], bulgePercent);
    const start = forward ? from : to;
    const link = forward ? { to, points } : { to: from, points: points.reverse() };
    links.set(start, [...(links.get(start) ?? []), link]);
  }
  return links;
}

/**
 * One SVG path round the cells painted as the cleared count goes from `from` to `to`. It has no inner seams, and
 * holes wind the other way, so it fills the same under the even-odd and non-zero rules.
 */
export function cellsPath(layout: RevealLayout, seed: number, from: number, to: number): string {
  const links = boundaryLinks(layout, new Set(orderFor(layout, seed).slice(from, to)));
  let path = '';
  for (const [start, exits] of links) {
    while (exits.length > 0) {
      const loop: string[] = [];
      for (let link = exits.pop(); link; link = link.to === start ? undefined : links.get(link.to)?.pop()) {
        loop.push(link.points.slice(1).join(' '));
      }
      path += `M${layout.corners[start].join()}L${loop.join(' ')}Z`;
    }
  }
  return path;
}

/** One SVG path round everything still unpainted; empty once the painting is whole. */
export function coverPath(layout: RevealLayout, seed: number, cleared: number): string {
  return cellsPath(layout, seed, cleared, CELL_COUNT);
}

/** The middle of the cell painted at `turn`, which counts from 0. */
export function cellCentre(layout: RevealLayout, seed: number, turn: number): { x: number; y: number } {
  const cell = orderFor(layout, seed)[Math.min(CELL_COUNT - 1, Math.max(0, turn))];
  const corners = layout.edges
    .filter((edge) => edge[2] === cell || edge[3] === cell)
    .map(([from, to, owner]) => layout.corners[owner === cell ? from : to]);
  return {
    x: corners.reduce((sum, [x]) => sum + x, 0) / corners.length,
    y: corners.reduce((sum, [, y]) => sum + y, 0) / corners.length,
  };
}
