import { BRUSH_SLANT, CELL_COUNT, brushEdge } from '@paintjar/core';
import { Delaunay } from 'd3-delaunay';
import { HEIGHT, WIDTH, centroid, crop, type Point, type Random } from '../geometry';

export type Corner = [x: number, y: number];

/** Runs clockwise round `cell`. */
export interface Edge {
  from: Corner;
  to: Corner;
  cell: Cell;
  neighbour?: Cell;
  bulgePercent: number;
}

export interface Cell {
  id: number;
  centre: Point;
  corners: Corner[];
  edges: Edge[];
  neighbours: Cell[];
}

/** Neighbouring cells share the same corner and edge objects, so moving one leaves no gap. */
export interface Mesh {
  corners: Corner[];
  edges: Edge[];
  cells: Cell[];
}

const STRETCH = 2.1;
const COS = Math.cos(BRUSH_SLANT);
const SIN = Math.sin(BRUSH_SLANT);
const PAGE = { x: 0, y: 0, width: WIDTH, height: HEIGHT };

/** In brush space a slanted, drawn-out dab is round. */
export function toBrushSpace([x, y]: Point): Corner {
  return [(x * COS + y * SIN) / STRETCH, y * COS - x * SIN];
}

function toPage([along, across]: Point): Point {
  return [along * STRETCH * COS - across * SIN, along * STRETCH * SIN + across * COS];
}

function relaxedPolygons(random: Random): Point[][] {
  const side = Math.sqrt(CELL_COUNT);
  let sites = Array.from({ length: CELL_COUNT }, (_, index): Point => [
    (((index % side) + random()) * WIDTH) / side,
    ((Math.floor(index / side) + random()) * HEIGHT) / side,
  ]);
  let polygons: Point[][] = [];
  for (let round = 0; round < 14; round++) {
    const voronoi = Delaunay.from(sites.map(toBrushSpace)).voronoi([-3000, -3000, 3000, 3000]);
    polygons = sites.map((_, index) => crop(voronoi.cellPolygon(index).slice(1).map(toPage), PAGE));
    sites = polygons.map(centroid);
  }
  return polygons;
}

function shared<Value>(known: Map<string, Value>, key: string, fresh: Value): Value {
  const value = known.get(key) ?? fresh;
  known.set(key, value);
  return value;
}

function keyOf([x, y]: Point): string {
  return `${x.toFixed(4)},${y.toFixed(4)}`;
}

/** Straight-sided Voronoi cells that tile the page, drawn out along the slant of the brush. */
export function buildMesh(random: Random): Mesh {
  const corners = new Map<string, Corner>();
  const edges = new Map<string, Edge>();
  const cells = relaxedPolygons(random).map((polygon, id) => {
    const own = polygon.map((point) => shared<Corner>(corners, keyOf(point), [...point]));
    const cell: Cell = { id, centre: centroid(polygon), corners: own, edges: [], neighbours: [] };
    cell.edges = own.map((from, index) => {
      const to = own[(index + 1) % own.length];
      const edge = shared(edges, [keyOf(from), keyOf(to)].sort().join(), { from, to, cell, bulgePercent: 0 });
      if (edge.cell !== cell) {
        edge.neighbour = cell;
        edge.cell.neighbours.push(cell);
        cell.neighbours.push(edge.cell);
      }
      return edge;
    });
    return cell;
  });
  return { corners: [...corners.values()], edges: [...edges.values()], cells };
}

export function lineOf({ from, to, bulgePercent }: Edge): Point[] {
  return brushEdge(from, to, bulgePercent);
}

/** The cell as the app draws it, bulges included. */
export function outlineOf(cell: Cell): Point[] {
  return cell.edges.flatMap((edge) => (edge.cell === cell ? lineOf(edge) : lineOf(edge).reverse()).slice(1));
}
