import { mix, shift, type Rgb } from '../colour/rgb';
import { HEIGHT, TAU, WIDTH, clamp, lerp } from '../geometry/maths';
import { distance, type Point } from '../geometry/polygon';
import { noise, wobble, type Random } from '../geometry/random';
import type { ColouredShape, Composition } from '../stage/compose';
import { Mask, type Bend } from './raster/mask';
import { blankSheet, coat, glaze, type Sheet } from './raster/sheet';
import { traceStroke } from './raster/stroke';
import { texture, texturePatch } from './raster/texture';

const SHADOW: Rgb = [0.42, 0.36, 0.52];
const CORE: Rgb = [1, 0.985, 0.95];
const SKY_DISC_RADII = [760, 570, 410, 260];

interface ShadowBox {
  sheet: Sheet;
  composition: Composition;
  random: Random;
}

function castShadow(sheet: Sheet, mask: Mask, lift: number): void {
  const soft = mask.blurred(Math.ceil(lift * 0.8));
  const right = Math.round(lift * 0.45);
  const down = Math.round(lift * (lift > 7 ? 0.15 : 0.75));
  const strength = lift > 7 ? 1.25 : 0.85;
  mask.eachInBox((cover, pixel, _texel, x, y, index) => {
    if (cover > 0.999) return;
    const depth = soft[index - Math.min(down, y - mask.y) * mask.width - Math.min(right, x - mask.x)] * strength;
    if (depth > 0.003) glaze(sheet, pixel, SHADOW, Math.min(1, depth));
  });
}

/** Glues one piece in, `lift` pixels above what lies behind it. */
function layPiece({ sheet, random }: ShadowBox, mask: Mask, colour: Rgb, lift: number, opacity = 1): void {
  const pulp = texture(46, 46, 2);
  const grain = texture(3.1, 3.8);
  const brushMarks = texture(150, 14, 3, 0.7);
  const patch = texturePatch(random);
  if (lift) castShadow(sheet, mask, lift);
  mask.eachCovered((cover, pixel, texel, x, y) => {
    const at = texel + patch;
    coat(sheet, pixel, colour, cover * opacity, 1 + pulp[at] * 0.012 + grain[at] * 0.03);
    const streak = brushMarks[at] * (0.6 + pulp[at] * 0.4) * cover * 0.13;
    for (let channel = 0; channel < 3; channel++)
      sheet[pixel * 3 + channel] += streak * colour[channel] * (1 - colour[channel]);
    const cutEdge = lift && x > 1 && y > 1 ? cover - mask.at(x - 1, y - 1) : 0;
    if (cutEdge > 0.01) coat(sheet, pixel, CORE, clamp(cutEdge) * 0.55);
  });
}

function loop(pointAt: (angle: number) => Point): { points: Point[] } {
  return { points: Array.from({ length: 720 }, (_, step) => pointAt((step / 720) * TAU)) };
}

function scallopedDisc([x, y]: Point, radius: number): Mask {
  const disc = loop((angle) => {
    const scallop = 13 * Math.abs(Math.sin(angle * Math.round(radius / 34 + 3)));
    const reach = radius + scallop + radius * 0.04 * noise(Math.cos(angle) + radius, Math.sin(angle));
    return [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach * 0.9];
  });
  return new Mask(disc, 26);
}

/** The sky is a stack of discs that pale toward the sun. */
function laySky(box: ShadowBox, sky: ColouredShape): void {
  const { sun, colour, isDark } = box.composition;
  const [top, bottom] = sky.span ?? [sky.box.y, sky.box.bottom];
  layPiece(box, new Mask(sky), shift(sky.colourAt(top), -0.14, 1.3), 0);
  SKY_DISC_RADII.forEach((radius, layer) => {
    const paper = shift(sky.colourAt(lerp(top, bottom, layer * 0.16)), -0.06 + layer * 0.015, 1.3);
    layPiece(box, scallopedDisc(sun, radius), paper, 7);
  });
  layPiece(box, scallopedDisc(sun, 128), colour(isDark ? 'skyLow' : 'halo'), 7);
  layPiece(box, scallopedDisc(sun, 84), colour(isDark ? 'skyLow+1.5' : 'sun+1.2'), 7);
}

/** Torn paper shows a strip of its pale core along the top. */
function layTorn(box: ShadowBox, shape: ColouredShape, colour: Rgb): void {
  const hand = box.random(0, 99);
  const core = new Mask(shape, 30, (points) => wobble(points, 2.2, hand, 0.7).map(([x, y]) => [x, y - 4]));
  layPiece(box, core, mix(colour, CORE, 0.8), 11);
  layPiece(box, new Mask(shape, 2, (points) => wobble(points, 1.5, hand + 9, 0.7)), colour, 0);
}

/** Scissors cut the big curves of the scenery in short straight snips. */
function scissorsFor(shape: ColouredShape): Bend {
  const isRough = shape.girth > 20 && !shape.spine && !shape.subject;
  return (points) => {
    const kept = isRough ? points.filter((point, i) => i % 3 === 0 || distance(point, points[i - 1]) > 9) : points;
    return wobble(kept, 0.9, 0, 0.1);
  };
}

function liftOf(shape: ColouredShape): number {
  if (shape.veil || shape.area < 40) return 0;
  if (shape.within || shape.girth < 7) return 1.4;
  return shape.girth < 22 ? 4.5 : 7;
}

function layShape(box: ShadowBox, shape: ColouredShape): void {
  if (shape.kind === 'sky') return laySky(box, shape);
  const colour = shift(shape.colourAt(shape.box.y + shape.box.height * 0.35), box.random(-0.008, 0.012), 1.04);
  if (shape.land) return layTorn(box, shape, colour);
  const lift = liftOf(shape);
  const mask = new Mask(shape, 3 + lift * 3, scissorsFor(shape));
  if (shape.kind !== 'shade') return layPiece(box, mask, colour, lift, shape.veil);
  mask.eachCovered((cover, pixel) => glaze(box.sheet, pixel, colour, cover * (shape.veil ?? 1) * 0.8));
}

function layFrame(box: ShadowBox, inset: number, colour: Rgb): void {
  const opening = loop((angle) => {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const squared = (cos ** 16 + sin ** 16) ** (-1 / 16);
    const margin = inset + 6 * noise(cos * 3 + inset, sin * 3);
    return [WIDTH / 2 + cos * squared * (WIDTH / 2 - margin), HEIGHT / 2 + sin * squared * (HEIGHT / 2 - margin)];
  });
  const mask = new Mask(opening, 99);
  mask.cover = mask.cover.map((cover) => 1 - cover);
  layPiece(box, mask, colour, 7);
}

function addFibres({ sheet, random }: ShadowBox): void {
  for (let count = 0; count < 9000; count++) {
    const [x, y, angle, length] = [random(0, WIDTH), random(0, HEIGHT), random(0, TAU), random(3, 9)];
    const end = (heading: number): Point => [x + Math.cos(heading) * length, y + Math.sin(heading) * length];
    const [colour, opacity] = random() < 0.8 ? [CORE, 0.11] : [SHADOW, 0.08];
    traceStroke([end(angle + Math.PI), [x, y], end(angle + random(-0.9, 0.9))], 0.8, (pixel, across) => {
      coat(sheet, pixel, colour, (1 - Math.abs(across)) * opacity);
    });
  }
}

/** A shadow box of cut and torn paper: flat sheets, pale cores, fibres, and a shadow under every layer. */
export function papercut(composition: Composition, random: Random): Sheet {
  const box = { sheet: blankSheet(CORE), composition, random };
  for (const shape of composition.shapes) if (shape.kind !== 'halo') layShape(box, shape);
  layFrame(box, 31, composition.colour('hero+1.5'));
  layFrame(box, 16, CORE);
  addFibres(box);
  return box.sheet;
}
