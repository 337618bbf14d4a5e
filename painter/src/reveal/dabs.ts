import { CELL_COUNT } from '@paintjar/core';
import { HEIGHT, WIDTH, centroid, clamp, signedArea, type Point, type Random } from '../geometry';
import { lineOf, outlineOf, type Cell, type Corner, type Edge, type Mesh } from './mesh';

const CELL_AREA = (WIDTH * HEIGHT) / CELL_COUNT;
const ROUNDS = 30;
const SHORTEST_SIDE = 5;

/** The dab that usually comes first bulges into its neighbour, so fresh paint has a rounded edge. */
function bulge(edges: readonly Edge[], orders: readonly Cell[][], random: Random): void {
  const lateness = (cell: Cell): number => orders.reduce((sum, order) => sum + order.indexOf(cell), 0);
  for (const edge of edges) {
    if (!edge.neighbour) continue;
    edge.bulgePercent = Math.round(random(70, 120)) * (lateness(edge.cell) < lateness(edge.neighbour) ? 1 : -1);
  }
}

/** A corner on the page's border only slides along it. */
function nudge(corner: Corner, dx: number, dy: number): void {
  if (corner[0] % WIDTH) corner[0] = clamp(corner[0] + dx, 1, WIDTH - 1);
  if (corner[1] % HEIGHT) corner[1] = clamp(corner[1] + dy, 1, HEIGHT - 1);
}

/** Moves corners as little as it takes to reach an area. */
function resize({ corners }: Cell, area: number): void {
  const pulls = corners.map(([x, y], index) => {
    const before = corners[(index + corners.length - 1) % corners.length];
    const after = corners[(index + 1) % corners.length];
    return [x % WIDTH ? (after[1] - before[1]) / 2 : 0, y % HEIGHT ? (before[0] - after[0]) / 2 : 0];
  });
  const amount = (area - signedArea(corners)) / pulls.reduce((sum, [x, y]) => sum + x * x + y * y, 0);
  corners.forEach((corner, index) => nudge(corner, pulls[index][0] * amount, pulls[index][1] * amount));
}

function straddles(from: Point, to: Point, first: Point, second: Point): boolean {
  const side = (point: Point): number =>
    (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
  return side(first) * side(second) < 0;
}

function linesCross(first: readonly Point[], second: readonly Point[]): boolean {
  for (let i = 1; i < first.length; i++) {
    for (let j = 1; j < second.length; j++) {
      if (!straddles(first[i - 1], first[i], second[j - 1], second[j])) continue;
      if (straddles(second[j - 1], second[j], first[i - 1], first[i])) return true;
    }
  }
  return false;
}

/** Sides that cross another side of their dab, which would make dabs overlap. */
export function tangledEdges({ cells }: Mesh): Edge[] {
  return cells.flatMap(({ edges }) => {
    const lines = edges.map(lineOf);
    return edges.filter((_, index) => lines.some((line, other) => other !== index && linesCross(lines[index], line)));
  });
}

/** Stops a short side from shrinking through nothing and coming out backwards. */
function keepHeading({ from, to }: Edge, heading: number): void {
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
  const push = Math.max(0, SHORTEST_SIDE - (to[0] - from[0]) * cos - (to[1] - from[1]) * sin) / 2;
  nudge(from, -cos * push, -sin * push);
  nudge(to, cos * push, sin * push);
}

/** Turns the mesh's cells into brush dabs of equal area, with corners on tenths of a pixel. */
export function shapeDabs(mesh: Mesh, draftOrders: readonly Cell[][], random: Random): void {
  const { corners, edges, cells } = mesh;
  const headings = edges.map(({ from, to }) => Math.atan2(to[1] - from[1], to[0] - from[0]));
  bulge(edges, draftOrders, random);
  for (let round = 0; round < ROUNDS; round++) {
    for (const edge of tangledEdges(mesh)) edge.bulgePercent = Math.trunc(edge.bulgePercent * 0.7);
    const bulgeAreas = cells.map((cell) => signedArea(outlineOf(cell)) - signedArea(cell.corners));
    for (let pass = 0; pass < 10; pass++) {
      edges.forEach((edge, index) => keepHeading(edge, headings[index]));
      for (const cell of cells) resize(cell, CELL_AREA - bulgeAreas[cell.id]);
    }
  }
  for (const corner of corners) {
    corner[0] = Math.round(corner[0] * 10) / 10;
    corner[1] = Math.round(corner[1] * 10) / 10;
  }
  for (const cell of cells) cell.centre = centroid(outlineOf(cell));
}
