import { mapChannels, mix, shift, type Rgb } from '../colour/rgb';
import { WIDTH, clamp, distanceToBorder, smoothstep } from '../geometry/maths';
import { closed } from '../geometry/polygon';
import { wobble, type Random } from '../geometry/random';
import type { ColouredShape, Composition } from '../stage/compose';
import { DryPaper, hairlineOf } from './dryPaper';
import { blur } from './raster/blur';
import { Mask } from './raster/mask';
import { PIXEL_COUNT, coat, type Sheet } from './raster/sheet';

const BOARD: Rgb = [0.075, 0.075, 0.15];
const CHALKS = {
  white: [0.96, 0.98, 1],
  mulberry: [0.62, 0.2, 0.55],
  ice: [0.55, 0.85, 1],
  pink: [1, 0.3, 0.75],
  magenta: [1, 0.2, 0.9],
  cyan: [0, 0.8, 1],
  cloud: [0.45, 0.9, 1],
  zenith: [0.2, 0.25, 0.85],
  dusk: [0.95, 0.25, 0.7],
} satisfies Record<string, Rgb>;

/** The neon chalk nearest to a colour. */
function neon(colour: Rgb): Rgb {
  const brightest = Math.max(...colour);
  const dimmest = Math.min(...colour);
  if (brightest - dimmest < 0.15 && brightest > 0.8) return CHALKS.white;
  // A pure grey has no hue to saturate.
  if (brightest - dimmest < 0.002) return mix(colour, CHALKS.white, 0.4);
  if (brightest < 0.5 && colour[0] === brightest) return CHALKS.mulberry;
  const pure = mapChannels(colour, (value) => ((value - dimmest) / (brightest - dimmest + 1e-3)) * 0.9 + 0.1);
  if (pure[2] > 0.95) return mix(pure, CHALKS.ice, 0.3);
  return pure[1] < 0.3 ? mix(pure, CHALKS.pink, 0.3) : pure;
}

function getSkyChalk(skyColour: Rgb): Rgb {
  return shift(skyColour, 0, 2);
}

function smudgeSky(board: DryPaper, sky: ColouredShape, mask: Mask, hasCustomColours: boolean): void {
  const { random } = board;
  board.scribble(mask, { angle: -0.25, gap: 26, reach: 300 }, (path, y) => {
    const colour = hasCustomColours ? getSkyChalk(sky.colourAt(y)) : mix(CHALKS.zenith, CHALKS.dusk, clamp(y / 520));
    const radius = random(10, 22);
    const pressure = random(0.35, 0.6) + (hasCustomColours ? 0.2 : 0);
    board.rub(path, { radius, colour, pressure, within: mask, opacity: hasCustomColours ? 0.52 : 0.24 });
  });
}

function dashedRing(board: DryPaper, { points }: ColouredShape, colour: Rgb): void {
  for (let start = 0; start < points.length - 8; start += 11) {
    board.rub(points.slice(start, start + 7), { radius: 2.4, colour, pressure: 0.8 });
  }
}

function colourIn(board: DryPaper, shape: ColouredShape, mask: Mask, colour: Rgb, hasCustomColours: boolean): void {
  const { random, sheet } = board;
  const isBright = Boolean(shape.subject || shape.lit);
  const reach = clamp(shape.girth * 1.6, 40, 170);
  const chalkAt = (y: number): Rgb => (shape.kind === 'cloud' ? colour : neon(shape.colourAt(y)));

  if (shape.girth > 45 && !isBright && shape.kind !== 'cloud') {
    const haze = colour[0] > 0.95 ? CHALKS.magenta : CHALKS.cyan;
    return board.scribble(mask, { angle: (shape.brush ?? -0.6) - 0.15, gap: 13, reach }, (path, y) => {
      const hazy = mix(chalkAt(y), haze, hasCustomColours ? 0 : 0.5);
      board.rub(path, { radius: random(4, 9), colour: hazy, pressure: random(0.4, 0.62), within: mask, opacity: 0.26 });
    });
  }

  // Chalk is rubbed in with a finger first, so that no dark gap can cut across a face.
  const rubbedIn = isBright ? (shape.whole ? 0.72 : 0.48) : 0.22;
  mask.eachCovered((cover, pixel, _texel, x, y) => {
    coat(sheet, pixel, colour, cover * smoothstep(18, 30, distanceToBorder(x, y)) * rubbedIn);
  });
  board.scribble(mask, { angle: -0.8, gap: isBright ? 2.8 : 7, reach }, (path, y) => {
    const pressure = isBright ? random(0.75, 1.05) : random(0.4, 0.62);
    board.rub(path, { radius: 2.6, colour: chalkAt(y), pressure, within: mask, opacity: isBright ? 0.88 : 0.55 });
  });
}

function outline(board: DryPaper, shape: ColouredShape, colour: Rgb): void {
  const edge = closed(wobble(shape.points, 0.9, board.random(0, 99), 0.2));
  const radius = shape.girth > 18 ? 3.2 : 1.8;
  const within = board.parentMask(shape);
  if (shape.subject && !within && shape.girth > 20)
    board.rub(edge, { radius: radius + 1.2, colour: BOARD, pressure: 1.1 });
  board.rub(edge, { radius, colour, pressure: 1, within });
  if (shape.girth > 12) board.rub(edge, { radius: 1.1, colour: mix(colour, [1, 1, 1], 0.7), pressure: 0.9, within });
}

function drawShape(board: DryPaper, shape: ColouredShape, composition: Composition): void {
  if (shape.kind === 'halo') return dashedRing(board, shape, composition.colour('gold'));
  const colour = shape.kind === 'cloud' ? CHALKS.cloud : neon(shape.colourAt(shape.box.centreY));
  const isInk = shape.paint === 'ink';

  const hairline = hairlineOf(shape);
  if (hairline && !(isInk && shape.subject)) {
    const stick = { radius: Math.max(1.5, shape.girth / 2), colour, pressure: 0.9, within: board.parentMask(shape) };
    return board.rub(wobble(hairline, 0.8, board.random(0, 99)), stick);
  }

  const mask = new Mask(shape);
  if (shape.kind === 'sky') return smudgeSky(board, shape, mask, composition.hasCustomColours);
  if (isInk || shape.kind === 'glint' || shape.area < 90) return board.press(mask, isInk ? BOARD : colour);
  if (!shape.veil) board.erase(mask);
  colourIn(board, shape, mask, colour, composition.hasCustomColours);
  if (!shape.veil && !shape.bare) outline(board, shape, colour);
}

function addNeonGlow(sheet: Sheet): void {
  const light = new Float32Array(PIXEL_COUNT);
  for (let channel = 0; channel < 3; channel++) {
    for (let pixel = 0; pixel < light.length; pixel++) light[pixel] = sheet[pixel * 3 + channel] ** 2;
    const near = blur(light, WIDTH, 5);
    const far = blur(light, WIDTH, 20);
    for (let pixel = 0; pixel < light.length; pixel++) {
      const at = pixel * 3 + channel;
      sheet[at] += (1 - sheet[at]) * (near[pixel] + far[pixel]) * 0.6 * (1 - near[pixel]) ** 2;
    }
  }
}

/** Neon chalk on a blackboard. */
export function chalk(composition: Composition, random: Random): Sheet {
  const board = new DryPaper(BOARD, random);
  for (const shape of composition.shapes) if (shape.kind !== 'shade') drawShape(board, shape, composition);
  addNeonGlow(board.sheet);
  return board.finish();
}
