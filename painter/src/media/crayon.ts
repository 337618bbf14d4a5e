import { appearance, mix, shift, tone, type Rgb } from '../colour/rgb';
import { TAU, clamp, distanceToBorder, lerp, smoothstep } from '../geometry/maths';
import { closed, type Point } from '../geometry/polygon';
import { wobble, type Random } from '../geometry/random';
import type { ColouredShape, Composition } from '../stage/compose';
import { DryPaper, hairlineOf } from './dryPaper';
import { Mask } from './raster/mask';
import { coat, type Sheet } from './raster/sheet';

const PAPER: Rgb = [1, 0.985, 0.945];

interface Colouring {
  shape: ColouredShape;
  /** The crayon to use at each height. */
  waxAt: (y: number) => Rgb;
  isBroad: boolean;
  hand: number;
}

function crayonsFor(shape: ColouredShape): (y: number) => Rgb {
  const crayons = new Map<number, Rgb>();
  return (y) => {
    const band = y >> 4;
    let wax = crayons.get(band);
    if (!wax) {
      const colour = shape.colourAt(y);
      wax = shape.kind === 'sky' ? shift(colour, -0.09 * (1 - colour[0]), 1.55) : shift(colour, -0.02, 1.3);
      crayons.set(band, wax);
    }
    return wax;
  };
}

/** A dark sky needs a heavy first coat, or the paper between the strokes turns night into day. */
function firstCoatWeight({ shape, isBroad }: Colouring): number {
  if (shape.kind !== 'sky') return isBroad ? 0.48 : 0.85;
  return lerp(0.95, 0.2, smoothstep(0.4, 0.74, appearance(shape.colourAt(shape.box.y)).lightness));
}

function colourIn(paper: DryPaper, colouring: Colouring, mask: Mask): void {
  const { random, sheet, tooth } = paper;
  const { shape, waxAt, isBroad } = colouring;
  const isSky = shape.kind === 'sky';
  const angle = isSky ? -0.5 : (shape.brush ?? -0.6) - 0.3;
  const reach = clamp(shape.girth * 1.6, 40, 170);

  if (!shape.veil) {
    // The flat of the crayon goes down first, so the gaps between strokes are not stark white.
    const weight = firstCoatWeight(colouring);
    mask.eachCovered((cover, pixel, texel, x, y) => {
      const grip = smoothstep(0.8, -0.3, tooth[texel]) * smoothstep(24, 60, distanceToBorder(x, y));
      coat(sheet, pixel, waxAt(y), cover * grip * weight);
    });
  }
  if (isBroad && !shape.veil && shape.box.width > 300) {
    paper.zigzag(mask, { angle, gap: isSky ? 11.5 : 7.5 }, (path, y) => {
      const colour = shift(waxAt(y + random(-30, 30)), random(-0.04, 0.015), 1.25, random(-10, 10));
      paper.rub(path, { radius: random(4, 6.4), colour, pressure: random(0.6, 0.86), within: mask });
    });
  } else {
    paper.scribble(mask, { angle, gap: shape.subject ? 3 : 4, reach }, (path, y) => {
      const pressure = (shape.veil ? 0.35 + shape.veil * 0.4 : 0.92) * random(0.78, 1.2);
      paper.rub(path, { radius: 3.2, colour: waxAt(y + random(-40, 40)), pressure, within: mask });
    });
  }
  if (!shape.veil && !isBroad) {
    paper.scribble(mask, { angle: angle + 0.55, gap: 9, reach }, (path, y) => {
      const colour = shift(waxAt(y), -0.05, 1.15, random(-24, 24));
      paper.rub(path, { radius: random(1.8, 3), colour, pressure: random(0.45, 0.75), within: mask, opacity: 0.75 });
    });
  }
}

function sunRays(paper: DryPaper, { box }: ColouredShape, colour: Rgb): void {
  for (let ray = 0; ray < 16; ray++) {
    const angle = (ray * TAU) / 16;
    const path = [0.65, paper.random(0.9, 1.17)].map((reach): Point => [
      box.centreX + Math.cos(angle) * reach * box.width,
      box.centreY + Math.sin(angle) * reach * box.width,
    ]);
    paper.rub(path, { radius: 6, colour, pressure: 0.82 });
  }
}

function outline(paper: DryPaper, { shape, waxAt, isBroad, hand }: Colouring, { colour }: Composition): void {
  const wax = waxAt(shape.box.centreY);
  const { lightness, chroma } = appearance(wax);
  const isWhite = lightness > 0.88 && chroma < 0.06;
  const edge = isWhite ? colour(shape.subject ? 'shadow-2' : 'blue+3') : tone(wax, -2);
  paper.rub(closed(wobble(shape.points, isBroad ? 2.4 : 1.4, hand + 3, 0.2)), {
    radius: shape.girth > 18 ? 3.1 : 1.9,
    colour: shape.subject ? mix(edge, colour('ink'), 0.35) : edge,
    pressure: shape.subject ? 0.98 : 0.8,
  });
}

function drawShape(paper: DryPaper, shape: ColouredShape, composition: Composition): void {
  const hand = paper.random(0, 99);
  const isBroad = shape.girth > 45 && !shape.subject && !shape.lit;
  const colouring = { shape, hand, isBroad, waxAt: crayonsFor(shape) };
  const colour = colouring.waxAt(shape.box.centreY);

  const hairline = hairlineOf(shape);
  if (hairline) {
    const radius = Math.max(1.7, shape.girth * 0.6);
    return paper.rub(wobble(hairline, 1, hand), { radius, colour, pressure: 0.98, within: paper.parentMask(shape) });
  }
  if (shape.kind === 'eye' || shape.kind === 'glint' || shape.area < 90)
    return paper.press(new Mask(shape), colour, 0.92);

  const mask = new Mask(shape, 4, (points) => wobble(points, isBroad ? 3.5 : 1.1, hand, 0.7));
  if (shape.kind === 'shade') {
    const stick = {
      radius: 2.2,
      colour: tone(colour, -1),
      pressure: 0.7,
      within: mask,
      opacity: (shape.veil ?? 1) * 1.2,
    };
    return paper.scribble(mask, { angle: -1, gap: 6, reach: 50 }, (path) => paper.rub(path, stick));
  }
  paper.erase(new Mask(shape), shape.veil ?? 0.97);
  colourIn(paper, colouring, mask);
  if (shape.kind === 'sun') sunRays(paper, shape, composition.colour('gold-0.5'));
  if (!shape.veil && !shape.bare && !shape.fine && !shape.within) outline(paper, colouring, composition);
}

/** A blunt crayon cannot model a slender part without breaking it up. */
function isTooDelicate(shape: ColouredShape): boolean {
  return Boolean(shape.subject && shape.spine && (shape.veil || (shape.fine && !shape.within)));
}

export function crayon(composition: Composition, random: Random): Sheet {
  const paper = new DryPaper(PAPER, random);
  for (const shape of composition.shapes) if (!isTooDelicate(shape)) drawShape(paper, shape, composition);
  return paper.finish();
}
