import { mapChannels, tone, type Rgb } from '../colour/rgb';
import { clamp, distanceToBorder, smoothstep } from '../geometry/maths';
import { closed, type Point } from '../geometry/polygon';
import { wobble, type Random } from '../geometry/random';
import type { ColouredShape, Composition } from '../stage/compose';
import { Mask, roundness } from './raster/mask';
import { PIXEL_COUNT, type Sheet } from './raster/sheet';
import { traceStroke } from './raster/stroke';
import { TEXTURE_WIDTH, everyPixel, texture, texturePatch } from './raster/texture';

const PAPER: Rgb = [0.996, 0.982, 0.95];
const VIOLET_DENSITY: Rgb = [0.085, 0.12, 0.045];
const PEN_DENSITY: Rgb = [0.6, 0.75, 0.72];

interface Block {
  /** How much of each channel the pigment on a pixel absorbs. */
  pigment: Float32Array;
  textures: Record<'pool' | 'bloom' | 'sweep' | 'grain' | 'mottle', Float32Array>;
  sun: Point;
  /** Pigment strength of large scenery washes, from 0 to 1. */
  broadWashStrength: number;
  random: Random;
}

function densityOf(colour: Rgb): Rgb {
  return mapChannels(colour, (value, channel) => Math.max(0, -Math.log(Math.max(0.05, value) / PAPER[channel])));
}

function addPigment(pigment: Float32Array, pixel: number, density: Rgb, amount: number): void {
  for (let channel = 0; channel < 3; channel++) pigment[pixel * 3 + channel] += density[channel] * amount;
}

function bleedOf(shape: ColouredShape): number {
  if (shape.kind === 'halo') return 16;
  return shape.wet ? Math.ceil(shape.girth / 7) : 0;
}

/** The outline as first drawn, which the wash, the reserved paper and the pen each miss in their own way. */
function freehand({ kind }: ColouredShape, points: readonly Point[]): Point[] {
  return wobble(points, kind === 'cloud' || kind === 'halo' ? 4 : 1.2, 0, kind === 'cloud' ? 0.5 : 0.3);
}

function looseMask(shape: ColouredShape, hand: number): Mask {
  const looseness = clamp(shape.girth / 22, 0.35, shape.subject ? 1.2 : 2.6) * 0.75;
  return new Mask(shape, 9 + bleedOf(shape) * 2, (points) => wobble(freehand(shape, points), looseness, hand));
}

/** Wet-in-wet shapes lose their edge; clouds keep a crisp top and melt away underneath. */
function dampen({ textures }: Block, shape: ColouredShape, mask: Mask): void {
  if (bleedOf(shape)) mask.cover = mask.blurred(bleedOf(shape));
  const cloud = [shape, shape.within].find((part) => part?.kind === 'cloud')?.box;
  if (!cloud) return;
  mask.eachCovered((_cover, _pixel, texel, _x, y, index) => {
    mask.cover[index] *= smoothstep(0, 0.3, (cloud.bottom - y) / cloud.height + textures.pool[texel] * 0.08);
  });
}

/** Lifts earlier washes off the shape, as if they had been painted round it. */
function reservePaper(block: Block, shape: ColouredShape, hand: number): void {
  const { pigment } = block;
  const mask = looseMask(shape, hand);
  dampen(block, shape, mask);
  const rim = mask.blurred(2);
  const leavesGap = shape.girth > 14 && !shape.within && !shape.veil && !shape.bare && shape.kind !== 'cloud';
  const lifted = shape.veil ?? (shape.fine ? 0.85 : 0.98);
  const pooling = shape.veil ? 0.2 : 1.1;
  mask.eachInBox((cover, pixel, _texel, _x, _y, index) => {
    const reserved = leavesGap ? Math.max(cover, smoothstep(0.28, 0.45, rim[index])) : cover;
    const left = (1 - reserved * lifted) * (1 + Math.max(0, rim[index] - reserved) * pooling);
    for (let channel = 0; channel < 3; channel++) pigment[pixel * 3 + channel] *= left;
  });
}

/** Pale inside, with pigment pushed out to a frilled rim. */
function backrun(wetness: number): number {
  if (wetness <= 0) return 0.24 * smoothstep(-0.025, 0, wetness);
  return 0.24 * (1 - smoothstep(0, 0.1, wetness)) - 0.34 * smoothstep(0, 0.25, wetness);
}

/** A second sweep of the brush, which dries with a hard edge. */
function secondSweep(overlap: number): number {
  return smoothstep(0, 0.025, overlap) * (0.14 + 0.2 * (1 - smoothstep(0, 0.22, overlap)));
}

function getWashStrength(block: Block, shape: ColouredShape, isBroad: boolean): number {
  if (shape.kind === 'eye') return 1.4;
  if (shape.kind === 'shade') return 0.8;
  return shape.subject ? 0.9 : isBroad ? block.broadWashStrength : 0.8;
}

function layWash(block: Block, shape: ColouredShape, hand: number): void {
  const { pigment, random } = block;
  const { pool, bloom, sweep, grain, mottle } = block.textures;
  const mask = looseMask(shape, hand);
  const soft = mask.blurred(shape.girth > 30 ? 3 : 1);
  dampen(block, shape, mask);

  const isBroad = shape.girth > 60 && !shape.subject;
  const turned = roundness(shape, mask, block.sun);
  const strength = (shape.veil ?? 1) * getWashStrength(block, shape, isBroad);
  const edgeDarkening = shape.girth > 8 && !bleedOf(shape) ? 1.3 : 0.26;
  const [poolPatch, bloomPatch, warmPatch, rosePatch] = Array.from({ length: 4 }, () => texturePatch(random));
  const rowDensities = Array.from({ length: mask.height }, (_, row) => densityOf(shape.colourAt(mask.y + row)));

  mask.eachCovered((cover, pixel, texel, _x, y, index) => {
    let load = 1 + 0.3 * pool[texel + poolPatch] + edgeDarkening * (1 - soft[index]);
    let wetted = cover;
    if (shape.kind !== 'eye') load += backrun(bloom[texel + bloomPatch] - 0.62);
    if (turned) {
      load += turned[index] * 0.42;
      const shadow = smoothstep(0.1, 0.5, turned[index] + mottle[texel + poolPatch] * 0.14);
      addPigment(pigment, pixel, VIOLET_DENSITY, cover * shadow);
    }
    if (isBroad) {
      load += secondSweep(sweep[texel + warmPatch] - 0.25) * smoothstep(-0.5, 0.3, pool[texel + rosePatch]);
      // The brush skips the paper where it runs dry.
      wetted *= 1 - 0.9 * smoothstep(1.2, 1.4, grain[texel] * 0.42 - sweep[texel + warmPatch]);
    } else {
      load += 0.24 * mottle[texel + bloomPatch];
    }
    const amount = Math.max(0.2, load) * wetted * strength;
    const density = rowDensities[y - mask.y];
    const warmth = pool[texel + warmPatch] * 0.26;
    pigment[pixel * 3] += density[0] * amount * (1 - warmth);
    pigment[pixel * 3 + 1] += density[1] * amount * (1 + pool[texel + rosePatch] * 0.2);
    pigment[pixel * 3 + 2] += density[2] * amount * (1 + warmth);
  });
}

function takesPen(shape: ColouredShape): boolean {
  return (
    shape.girth > 7 && shape.depth !== 'sky' && !(shape.veil || shape.bare || shape.within || shape.fine || shape.land)
  );
}

function penOutline({ pigment, textures, random }: Block, shape: ColouredShape, hand: number): void {
  const own = densityOf(tone(shape.colourAt(shape.box.centreY), -2));
  const ink = mapChannels(own, (density, channel) => density * 0.35 + PEN_DENSITY[channel]);
  const weight = shape.subject ? 0.95 : 0.22;
  const patch = texturePatch(random);
  traceStroke(closed(wobble(freehand(shape, shape.points), 0.7, hand, 0.1)), 1.45, (pixel, across, _along, x, y) => {
    const flow = clamp(0.7 + textures.sweep[y * TEXTURE_WIDTH + x + patch] * 0.7);
    addPigment(pigment, pixel, ink, (1 - across * across) * weight * flow);
  });
}

/** Settles the pigment into the paper's grain, inside a ragged white margin. */
function dry({ pigment, textures: { pool, bloom, grain } }: Block): Sheet {
  const sheet = new Float32Array(pigment.length);
  everyPixel((pixel, texel, x, y) => {
    const depth = distanceToBorder(x, y) - 22 + bloom[texel] * 9 + grain[texel] * 1.5;
    const painted = smoothstep(0, 1.5, depth) * (1.4 - 0.4 * smoothstep(0, 7, depth));
    const settled = 1 + grain[texel] * (0.09 + 0.07 * pool[texel + 77]);
    const relief = 1 + (grain[texel] - grain[texel + TEXTURE_WIDTH + 1]) * 0.011;
    for (let channel = 0; channel < 3; channel++) {
      const at = pixel * 3 + channel;
      sheet[at] = PAPER[channel] * relief * Math.exp(-pigment[at] * settled * painted);
    }
  });
  return sheet;
}

/** Line and wash. Every shape is a wash of its own, laid slightly off its reserved patch of paper. */
export function watercolour({ shapes, sun, isDark }: Composition, random: Random): Sheet {
  const textures = {
    pool: texture(260, 200, 5),
    bloom: texture(330, 260, 6, 0.52),
    sweep: texture(520, 90, 5, 0.48),
    grain: texture(4.2),
    mottle: texture(46, 46, 3),
  };
  const broadWashStrength = isDark ? 0.92 : 0.66;
  const block = { pigment: new Float32Array(PIXEL_COUNT * 3), textures, sun, broadWashStrength, random };
  for (const shape of shapes) {
    const hand = random(0, 99);
    if (shape.kind !== 'shade') reservePaper(block, shape, hand + 0.6);
    layWash(block, shape, hand);
    if (takesPen(shape)) penOutline(block, shape, hand + 5);
  }
  return dry(block);
}
