import { HEIGHT, WIDTH, clamp, lerp } from '../../geometry/maths';
import { boundsOf, type Box, type Point } from '../../geometry/polygon';
import type { Shape } from '../../stage';
import { blur } from './blur';
import { TEXTURE_WIDTH } from './texture';

/** How a medium's hand strays from the true outline. */
export type Bend = (points: readonly Point[]) => readonly Point[];

/** `index` is into the mask, `pixel` into the page and `texel` into a texture. */
type Visit = (cover: number, pixel: number, texel: number, x: number, y: number, index: number) => void;

const SCANLINES_PER_ROW = 4;
const FAINTEST = 0.004;

// A page has a thousand small masks, and reading each back from a canvas costs more than scanning it here.
function scan(points: readonly Point[], { x: left, y: top, width, height }: Box): Float32Array {
  const scanlines: { x: number; turn: number }[][] = [];
  points.forEach((point, index) => {
    const next = points[(index + 1) % points.length];
    const from = (point[1] - top) * SCANLINES_PER_ROW - 0.5;
    const to = (next[1] - top) * SCANLINES_PER_ROW - 0.5;
    const end = Math.min(height * SCANLINES_PER_ROW, Math.max(from, to));
    for (let line = Math.max(0, Math.ceil(Math.min(from, to))); line < end; line++) {
      const x = clamp(lerp(point[0], next[0], (line - from) / (to - from)) - left, 0, width - 0.001);
      (scanlines[line] ??= []).push({ x, turn: to > from ? 1 : -1 });
    }
  });

  const cover = new Float32Array(width * height);
  scanlines.forEach((crossings, line) => {
    let winding = 0;
    for (const { x, turn } of crossings.sort((a, b) => a.x - b.x)) {
      const change = (Number(winding + turn !== 0) - Number(winding !== 0)) / SCANLINES_PER_ROW;
      const column = Math.floor(x);
      const at = Math.floor(line / SCANLINES_PER_ROW) * width + column;
      winding += turn;
      cover[at] += change * (1 - x + column);
      if (column + 1 < width) cover[at + 1] += change * (x - column);
    }
  });
  for (let y = 0; y < height; y++) {
    for (let x = 1; x < width; x++) cover[y * width + x] += cover[y * width + x - 1];
  }
  return cover;
}

/** How much of each pixel one shape covers, within its box and some padding. */
export class Mask implements Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
  cover: Float32Array;

  constructor(shape: Pick<Shape, 'points' | 'within' | 'holes'>, padding = 2, bend: Bend = (points) => points) {
    const points = bend(shape.points);
    const own = boundsOf(points);
    const limit = shape.within?.box ?? own;
    this.x = clamp(Math.floor(Math.max(own.x, limit.x) - padding), 0, WIDTH - 1) | 0;
    this.y = clamp(Math.floor(Math.max(own.y, limit.y) - padding), 0, HEIGHT - 1) | 0;
    this.width = (clamp(Math.ceil(Math.min(own.right, limit.right) + padding), this.x + 1, WIDTH) - this.x) | 0;
    this.height = (clamp(Math.ceil(Math.min(own.bottom, limit.bottom) + padding), this.y + 1, HEIGHT) - this.y) | 0;
    const cover = scan(points, this);
    if (shape.within) {
      const parent = scan(bend(shape.within.points), this);
      for (let index = 0; index < cover.length; index++) cover[index] *= parent[index];
    }
    for (const hole of [...(shape.holes ?? []), ...(shape.within?.holes ?? [])]) {
      const opening = scan(hole, this);
      for (let index = 0; index < cover.length; index++) cover[index] *= 1 - opening[index];
    }
    this.cover = cover;
  }

  indexAt(x: number, y: number): number {
    return ((y | 0) - this.y) * this.width + (x | 0) - this.x;
  }

  at(x: number, y: number): number {
    const outside = x < this.x || y < this.y || x >= this.x + this.width || y >= this.y + this.height;
    return outside ? 0 : this.cover[this.indexAt(x, y)];
  }

  blurred(radius: number): Float32Array {
    return blur(this.cover, this.width, radius);
  }

  eachCovered(visit: Visit): void {
    this.walk(FAINTEST, visit);
  }

  eachInBox(visit: Visit): void {
    this.walk(-1, visit);
  }

  private walk(leastCover: number, visit: Visit): void {
    const { cover, x: left, y: top, width, height } = this;
    for (let y = top, index = 0; y < top + height; y++) {
      const [pixelRow, texelRow] = [y * WIDTH, y * TEXTURE_WIDTH];
      for (let x = left; x < left + width; x++, index++) {
        if (cover[index] > leastCover) visit(cover[index], pixelRow + x, texelRow + x, x, y, index);
      }
    }
  }
}

/** Roundness from a silhouette alone: negative on the side facing the sun, positive on the side turned away. */
export function roundness(shape: Shape, mask: Mask, sun: Point): Float32Array | undefined {
  if (shape.girth < 14 || shape.land || shape.veil || shape.within || shape.lit || shape.depth === 'sky')
    return undefined;
  const { width, height } = mask;
  const reach = Math.round(clamp(shape.girth / 6, 2, 14));
  const sunward = sun[0] > WIDTH / 2 ? reach : -reach;
  const soft = mask.blurred(reach);
  const softAt = (x: number, y: number): number => soft[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)];
  const turned = new Float32Array(soft.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      turned[y * width + x] = softAt(x + sunward, y - reach) - softAt(x - sunward, y + reach);
  }
  return turned;
}
