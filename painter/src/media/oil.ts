import { mix, shift, tone, type Rgb } from '../colour/rgb';
import { HEIGHT, WIDTH, clamp, lerp, smoothstep } from '../geometry/maths';
import type { Point } from '../geometry/polygon';
import { noise, wobble, type Random } from '../geometry/random';
import type { ColouredShape, Composition } from '../stage/compose';
import { flowOf, strokeThrough } from './oilFlow';
import { blur } from './raster/blur';
import { Mask, roundness } from './raster/mask';
import { PIXEL_COUNT, blankSheet, coat, glaze, type Sheet } from './raster/sheet';
import { traceStroke } from './raster/stroke';
import { everyPixel, texture } from './raster/texture';

const PRIMER: Rgb = [0.95, 0.8, 0.62];
const IVORY: Rgb = [1, 0.98, 0.9];
const GAMMA = 1.3;
const PASSES = [
  { size: 1, coats: 2.4, contrast: 1 },
  { size: 0.55, coats: 0.7, contrast: 1 },
  { size: 0.3, coats: 0.14, contrast: 1.7 },
];
const HALO_PASSES = [{ size: 0.8, coats: 0.9, contrast: 1 }];

interface Easel {
  sheet: Sheet;
  /** How high the paint stands at each pixel. */
  relief: Float32Array;
  bristles: Float32Array;
  composition: Composition;
  random: Random;
}

/** How far strokes may stray from the shape's colour. */
function boldness(shape: ColouredShape): number {
  if (shape.subject) return shape.whole ? 0.35 : 0.65;
  return shape.kind === 'cloud' ? 0.4 : 1;
}

function isFigure(shape: ColouredShape): boolean {
  const isBackdrop = shape.depth === 'sky' || shape.land || shape.box.width > 600;
  return shape.girth > 12 && !(isBackdrop || shape.spine || shape.veil || shape.within || shape.bare || shape.fine);
}

/** A broken dark contour under a figure holds it against the busy ground. */
function underdraw({ sheet, composition }: Easel, shape: ColouredShape): void {
  const colour = mix(tone(shape.colourAt(shape.box.centreY), -3.5), composition.colour('blue-2'), 0.3);
  const strength = shape.subject ? 0.85 : 0.45;
  traceStroke(wobble(shape.points, 1.4), 3.2, (pixel, across, _along, x, y) => {
    coat(sheet, pixel, colour, clamp((0.75 + noise(x / 34, y / 34) * 0.45 - Math.abs(across)) * 3) * strength);
  });
}

function blockIn({ sheet, relief }: Easel, { colourAt, veil }: ColouredShape, mask: Mask): void {
  mask.eachCovered((cover, pixel, _texel, _x, y) => {
    coat(sheet, pixel, colourAt(y), cover * (veil ?? 1));
    if (!veil) relief[pixel] = lerp(relief[pixel], 1.3, cover);
  });
}

function loadBrush(random: Random, shape: ColouredShape, [x, y]: Point, shadow: number, variety: number): Rgb {
  const isSky = shape.kind === 'sky';
  const base = shape.colourAt(y + (isSky ? random(-130, 30) + 110 * noise(x / 240, y / 70) : random(-35, 35)));
  const deepen = isSky ? 0.12 * (1 - base[0]) * base[1] - 0.05 * (1 - base[2]) : 0;
  const shaded = shadow ? tone(base, -shadow * 1.7) : base;
  return shift(shaded, random(-0.06, 0.055) * variety - deepen, random(1.02, 1.36), random(-11, 11) * variety);
}

function layStroke(easel: Easel, shape: ColouredShape, mask: Mask, path: Point[], radius: number, colour: Rgb): void {
  const { sheet, relief, bristles, random } = easel;
  // Two neighbouring colours ride on one brush and streak along its bristles.
  const streak = mix(colour, IVORY, 0.26 * boldness(shape) * (0.3 + colour[1]));
  const middleBristle = Math.floor(random(100, bristles.length - 100));
  const thickness = random(0.7, 1.6) * Math.min(1, radius / 6) * (shape.subject ? boldness(shape) : 1);
  const spill = shape.within || shape.subject ? 0 : shape.girth < 70 ? 1.5 : radius / 2;
  const opacity = shape.veil ? shape.veil * 1.3 : 1;

  traceStroke(path, radius, (pixel, across, along, x, y) => {
    const bristle = bristles[middleBristle + Math.floor(across * radius * 2)];
    const taper = Math.min(along * 7, (1 - along) * 3.5 + bristle * 0.45 - 0.1, 1);
    let amount = clamp((taper - across * across) * radius * 0.7) * opacity;
    if (amount <= 0) return;
    const inside = mask.at(x, y);
    if (inside < 0.999) {
      amount *= Math.max(
        inside,
        mask.at(x + spill, y),
        mask.at(x - spill, y),
        mask.at(x, y + spill),
        mask.at(x, y - spill),
      );
    }
    coat(sheet, pixel, colour, amount * 0.94);
    coat(sheet, pixel, streak, amount * clamp(bristle + 0.15));
    const ridge = 0.9 * (1 - along) + 0.7 * across * across + 0.42 * bristle;
    relief[pixel] = lerp(relief[pixel], 0.8 + thickness * ridge, amount);
  });
}

function brushOver(easel: Easel, shape: ColouredShape, mask: Mask): void {
  const { random, composition } = easel;
  const isHalo = shape.kind === 'halo';
  const turned = roundness(shape, mask, composition.sun);
  const flow = flowOf(shape, composition.sun);
  const widest = clamp(shape.girth / 5, 2.2, shape.subject || isHalo ? 7 : 18);
  for (const { size, coats, contrast } of isHalo ? HALO_PASSES : PASSES) {
    const brush = widest * size;
    if (brush < 2) continue;
    for (let strokes = (mask.width * mask.height * coats) / brush ** 2 / 11; strokes > 0; strokes--) {
      const start: Point = [mask.x + random(0, mask.width), mask.y + random(0, mask.height)];
      if (mask.at(...start) < 0.9) continue;
      const radius = brush * random(0.75, 1.2);
      const shadow = turned?.[mask.indexAt(...start)] ?? 0;
      const colour = loadBrush(random, shape, start, shadow, boldness(shape) * contrast);
      layStroke(easel, shape, mask, strokeThrough(start, radius + 2, flow, mask, random), radius, colour);
    }
  }
}

/** Equals `value ** GAMMA`, which V8 computes more slowly. */
function applyGamma(value: number): number {
  return value > 0 ? Math.exp(GAMMA * Math.log(value)) : 0;
}

function lightRidges({ sheet, relief }: Easel): void {
  const soft = blur(relief, WIDTH, 1);
  const weave = texture(4.2);
  everyPixel((pixel, texel, x, y) => {
    const before = x && y ? pixel - WIDTH - 1 : pixel;
    const after = x < WIDTH - 1 && y < HEIGHT - 1 ? pixel + WIDTH + 1 : pixel;
    const slope = (relief[after] - relief[before]) * 0.5 + (soft[after] - soft[before]) * 0.9 + weave[texel] * 0.03;
    const light = 1 + clamp(slope, -1, 1) * 0.19;
    const gloss = smoothstep(0.4, 1.3, slope) * 0.12;
    for (let at = pixel * 3; at < pixel * 3 + 3; at++) sheet[at] = applyGamma(sheet[at]) * light + gloss;
  });
}

/** Impasto. Shapes are brushed back to front, coarse to fine, and the ridges are then lit from the upper left. */
export function oil(composition: Composition, random: Random): Sheet {
  const sheet = blankSheet(PRIMER);
  const bristles = Float32Array.from({ length: 4096 }, (_, index) => noise(index / 7, 0.5) * 0.7 + random(-0.2, 0.2));
  const easel = { sheet, relief: new Float32Array(PIXEL_COUNT), bristles, composition, random };
  for (const shape of composition.shapes) {
    const mask = new Mask(shape, 3, (points) => wobble(points, 1.1, 0, 0.6));
    if (shape.kind === 'shade') {
      mask.eachCovered((cover, pixel) => glaze(sheet, pixel, shape.colourAt(0), cover * (shape.veil ?? 1)));
    } else if (shape.kind === 'halo') {
      brushOver(easel, shape, mask);
    } else {
      if (isFigure(shape)) underdraw(easel, shape);
      blockIn(easel, shape, mask);
      if (shape.girth >= 9 && shape.kind !== 'eye' && !shape.veil) brushOver(easel, shape, mask);
    }
  }
  lightRidges(easel);
  return sheet;
}
