import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { shift, tone, type Rgb } from '../colour/rgb';
import { HEIGHT, WIDTH, clamp } from '../geometry/maths';
import { boundsOf, cornersOf, type Box, type Point } from '../geometry/polygon';
import type { Random } from '../geometry/random';
import type { Shape } from '../stage';
import type { ColouredShape, Composition } from '../stage/compose';
import { shards, sunburst } from './glassPanes';
import { blur } from './raster/blur';
import { PIXEL_COUNT, type Sheet } from './raster/sheet';
import { everyPixel, texture } from './raster/texture';

const LEAD = '#1c1824';
const BORDER = { depth: 26, tile: 80, roles: ['blue', 'gold', 'hero', 'gold'] };

interface Bench {
  context: SKRSContext2D;
  composition: Composition;
  random: Random;
}

function css(colour: Rgb): string {
  return `rgb(${colour.map((value) => Math.round(value * 255)).join()})`;
}

function tracePolygons(context: SKRSContext2D, ...polygons: (readonly Point[])[]): void {
  context.beginPath();
  for (const polygon of polygons) {
    polygon.forEach(([x, y], index) => (index ? context.lineTo(x, y) : context.moveTo(x, y)));
    context.closePath();
  }
}

function clipTo(context: SKRSContext2D, { points, holes }: Shape): void {
  tracePolygons(context, points, ...(holes ?? []));
  context.clip(holes ? 'evenodd' : 'nonzero');
}

function lead(context: SKRSContext2D, points: readonly Point[], width: number): void {
  tracePolygons(context, points);
  context.strokeStyle = LEAD;
  context.lineWidth = width;
  context.stroke();
}

/** `variety` is how far the pane may stray from the given colour. */
function setPane({ context, random }: Bench, points: readonly Point[], base: Rgb, variety: number): void {
  const { centreX, centreY, width, height } = boundsOf(points);
  const colour = shift(tone(base, random(-1.1, 0.8) * variety), 0, 1.4, random(-9, 9) * variety);
  const x = centreX + random(-0.3, 0.3) * width;
  const y = centreY + random(-0.3, 0.3) * height;
  const light = context.createRadialGradient(x, y, 0, x, y, Math.max(width, height, 2) * 0.7);
  light.addColorStop(0, css(shift(colour, 0.06)));
  light.addColorStop(1, css(tone(colour, -0.8)));
  tracePolygons(context, points);
  context.fillStyle = light;
  context.fill();
}

function setInLead(bench: Bench, shape: ColouredShape): void {
  const { context, composition, random } = bench;
  // Lead sits outside the shape, so slender parts keep their colour.
  lead(context, shape.points, shape.girth < 20 || shape.within ? 5.5 : shape.subject ? 11 : 8);
  clipTo(context, shape);
  const isSky = shape.kind === 'sky';
  const panes = isSky ? sunburst(composition.sun) : shards(shape, random);
  const variety = shape.subject || shape.lit || shape.kind === 'cloud' ? 0.3 : 1;
  for (const { points, role } of panes) {
    const colour = role ? composition.colour(role) : shape.colourAt(boundsOf(points).centreY - (isSky ? 170 : 0));
    setPane(bench, points, colour, variety);
  }
  if (panes.length > 1) for (const { points } of panes) lead(context, points, shape.subject ? 1.6 : 2.8);
}

function paintOnGlass(context: SKRSContext2D, shape: ColouredShape): void {
  context.globalAlpha = shape.veil ?? 1;
  context.fillStyle = css(shape.colourAt(shape.box.centreY));
  tracePolygons(context, shape.points);
  context.fill();
}

function setBorder(bench: Bench): void {
  const { depth, tile, roles } = BORDER;
  const setTile = (box: Box, index: number): void => {
    setPane(bench, cornersOf(box), bench.composition.colour(roles[index % roles.length]), 0.7);
    lead(bench.context, cornersOf(box), 6);
  };
  for (let row = 0; row < HEIGHT / tile; row++) {
    for (const x of [0, WIDTH - depth]) setTile({ x, y: row * tile, width: depth, height: tile }, row);
  }
  for (let column = 0; column < WIDTH / tile; column++) {
    for (const y of [0, HEIGHT - depth]) setTile({ x: column * tile, y, width: tile, height: depth }, column);
  }
}

/** Uneven glass deepens its own colour, most of all beside the lead, which catches a little light. */
function backlight(rgba: Uint8ClampedArray): Sheet {
  const sheet = new Float32Array(PIXEL_COUNT * 3);
  const ripple = texture(11, 9);
  const streak = texture(520, 90, 5, 0.48);
  const metal = new Float32Array(PIXEL_COUNT);
  everyPixel((pixel) => {
    metal[pixel] = clamp((75 - Math.max(rgba[pixel * 4], rgba[pixel * 4 + 1], rgba[pixel * 4 + 2])) / 35);
  });
  const rounded = blur(metal, WIDTH, 1);
  const nearMetal = blur(metal, WIDTH, 5);
  everyPixel((pixel, texel, x, y) => {
    const thickness =
      metal[pixel] > 0.5 ? 1 : 0.92 + ripple[texel] * 0.14 + streak[texel] * 0.24 + nearMetal[pixel] * 0.9;
    const gleam = x && y ? Math.max(0, rounded[pixel] - rounded[pixel - WIDTH - 1]) * metal[pixel] * 0.6 : 0;
    const sparkle = (ripple[texel] - ripple[texel + 2]) * 0.022;
    for (let channel = 0; channel < 3; channel++) {
      sheet[pixel * 3 + channel] = (rgba[pixel * 4 + channel] / 256) ** thickness + gleam + sparkle;
    }
  });
  return sheet;
}

/** Stained glass. Each shape is cut into its own panes, so the lead always follows the drawing. */
export function glass(composition: Composition, random: Random): Sheet {
  const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
  const bench = { context, composition, random };
  context.lineJoin = 'round';
  for (const shape of composition.shapes) {
    if (shape.kind === 'halo' || shape.kind === 'shade' || (shape.fine && !shape.subject && !shape.lit)) continue;
    const isSmallMark = shape.kind === 'eye' || shape.girth < (shape.bare ? 28 : 6.5);
    context.save();
    if (shape.within) clipTo(context, shape.within);
    if (shape.veil || isSmallMark) paintOnGlass(context, shape);
    else setInLead(bench, shape);
    context.restore();
  }
  setBorder(bench);
  return backlight(context.getImageData(0, 0, WIDTH, HEIGHT).data);
}
