import { lerp } from './maths';

export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Bounds extends Box {
  right: number;
  bottom: number;
  centreX: number;
  centreY: number;
}

export function boundsOf(points: readonly Point[]): Bounds {
  let [x, y, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    x = Math.min(x, point[0]);
    y = Math.min(y, point[1]);
    right = Math.max(right, point[0]);
    bottom = Math.max(bottom, point[1]);
  }
  return {
    x,
    y,
    right,
    bottom,
    width: right - x,
    height: bottom - y,
    centreX: (x + right) / 2,
    centreY: (y + bottom) / 2,
  };
}

export function grow({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + margin * 2, height: height + margin * 2 };
}

export function cornersOf({ x, y, width, height }: Box): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function between(from: Point, to: Point, share: number): Point {
  return [lerp(from[0], to[0], share), lerp(from[1], to[1], share)];
}

export function closed(polygon: readonly Point[]): Point[] {
  return [...polygon, polygon[0]];
}

/** Positive for a polygon that runs clockwise on the page. */
export function signedArea(polygon: readonly Point[]): number {
  return polygon.reduce((sum, [x, y], index) => {
    const next = polygon[(index + 1) % polygon.length];
    return sum + (x * next[1] - y * next[0]) / 2;
  }, 0);
}

export function centroid(polygon: readonly Point[]): Point {
  const moment = (axis: number): number =>
    polygon.reduce((sum, point, index) => {
      const next = polygon[(index + 1) % polygon.length];
      return sum + (point[axis] + next[axis]) * (point[0] * next[1] - point[1] * next[0]);
    }, 0);
  const weight = 6 * signedArea(polygon);
  return [moment(0) / weight, moment(1) / weight];
}

function cut(polygon: readonly Point[], axis: 0 | 1, limit: number, side: 1 | -1): Point[] {
  return polygon.flatMap((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    const depth = (point[axis] - limit) * side;
    const nextDepth = (next[axis] - limit) * side;
    const kept = depth >= 0 ? [point] : [];
    if (depth * nextDepth < 0) {
      const [x, y] = between(point, next, depth / (depth - nextDepth));
      kept.push(axis === 0 ? [limit, y] : [x, limit]);
    }
    return kept;
  });
}

/** The part of a polygon that lies inside a box. */
export function crop(polygon: readonly Point[], { x, y, width, height }: Box): Point[] {
  const column = cut(cut(polygon, 0, x, 1), 0, x + width, -1);
  return cut(cut(column, 1, y, 1), 1, y + height, -1);
}
