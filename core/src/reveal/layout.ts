export const CELL_COUNT = 400;
export const PAINTING_WIDTH = 1280;
export const PAINTING_HEIGHT = 960;

export type PaintingPoint = readonly [x: number, y: number];

/** Runs clockwise round `cell`, between two corners. On the painting's border `neighbour` is -1. */
export type RevealEdge = readonly [from: number, to: number, cell: number, neighbour: number, bulgePercent: number];

/** One mesh of equal brush dabs that tile a painting, and several orders in which to paint them. */
export interface RevealLayout {
  corners: readonly PaintingPoint[];
  edges: readonly RevealEdge[];
  orders: readonly (readonly number[])[];
}
