import type { RevealLayout } from '@paintjar/core';
import { seededRandom } from '../geometry';
import type { Subject } from '../stage';
import { shapeDabs, tangledEdges } from './dabs';
import { buildMesh } from './mesh';
import { paintingOrders } from './order';

const ORDER_COUNT = 12;

export function layOutReveal(subjects: readonly Subject[], seed: string): RevealLayout {
  const random = seededRandom(seed);
  const mesh = buildMesh(random);
  // Shaping needs to know which dabs come first, and moves them, so the final orders are planned afterwards.
  shapeDabs(mesh, paintingOrders(mesh.cells, subjects, ORDER_COUNT, random), random);
  if (tangledEdges(mesh).length > 0) return layOutReveal(subjects, `${seed} again`);

  const { corners, edges, cells } = mesh;
  return {
    corners,
    edges: edges.map(({ from, to, cell, neighbour, bulgePercent }) => [
      corners.indexOf(from),
      corners.indexOf(to),
      cell.id,
      neighbour?.id ?? -1,
      bulgePercent,
    ]),
    orders: paintingOrders(cells, subjects, ORDER_COUNT, random).map((order) => order.map(({ id }) => id)),
  };
}
