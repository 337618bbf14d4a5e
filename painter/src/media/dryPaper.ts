import type { Rgb } from '../colour/rgb';
import { distanceToBorder, lerp, smoothstep } from '../geometry/maths';
import type { Point } from '../geometry/polygon';
import { noise, type Random } from '../geometry/random';
import type { Shape } from '../stage';
import { Mask } from './raster/mask';
import { blankSheet, coat, type Sheet } from './raster/sheet';
import { traceStroke } from './raster/stroke';
import { TEXTURE_WIDTH, everyPixel, texture, texturePatch } from './raster/texture';

interface Stick {
  radius: number;
  colour: Rgb;
  pressure: number;
  within?: Mask;
  opacity?: number;
}

type MakeStroke = (path: Point[], y: number) => void;

const STROKE_POINTS = 11;

export function hairlineOf(shape: Shape): readonly Point[] | undefined {
  return shape.girth < 6 ? shape.spine : undefined;
}

function touches(path: readonly Point[], mask: Mask): boolean {
  return path.some(([x, y]) => mask.at(x, y) > 0.1);
}

/** Paper for crayon, chalk and pencil: a stroke leaves colour only where its pressure beats the paper's tooth. */
export class DryPaper {
  readonly sheet: Sheet;
  readonly tooth = texture(3.1, 3.8);
  private readonly drift = texture(46, 46, 2);
  private readonly parentMasks = new Map<Shape, Mask>();

  constructor(
    private readonly paperColour: Rgb,
    readonly random: Random,
  ) {
    this.sheet = blankSheet(paperColour);
  }

  rub(path: readonly Point[], { radius, colour, pressure, within, opacity = 0.9 }: Stick): void {
    const { sheet, tooth, drift } = this;
    const patch = texturePatch(this.random);
    const isOutline = path.length > STROKE_POINTS;
    traceStroke(
      path,
      radius,
      (pixel, across, along, x, y) => {
        const inside = within ? within.at(x, y) : 1;
        if (inside < 0.02) return;
        const texel = y * TEXTURE_WIDTH + x;
        const contact = isOutline ? 1 : Math.min(1, 0.45 + Math.min(along, 1 - along) * 5);
        const sway = drift[texel + patch];
        const onPage = smoothstep(14, 26, distanceToBorder(x, y) + sway * 9);
        const force = pressure * (contact - across * across * across * across) * (1 + 0.22 * sway) * onPage;
        const bite = smoothstep(-0.16, 0.24, force - 0.5 - tooth[texel] * 0.36 - tooth[texel + patch] * 0.16);
        coat(sheet, pixel, colour, bite * Math.min(1, force * 4) * inside * opacity);
      },
      within,
    );
  }

  /** Colours in with wrist-sized patches of back-and-forth strokes. */
  scribble(mask: Mask, { angle, gap, reach }: { angle: number; gap: number; reach: number }, stroke: MakeStroke): void {
    const { random } = this;
    const extent = Math.hypot(mask.width, mask.height) / 2;
    const isSmall = mask.width * mask.height < 90_000;
    for (let band = -extent + random(0, Math.min(extent, reach) / 2); band < extent + reach / 2; band += reach * 0.8) {
      for (let row = -extent, side = 1; row < extent; row += gap * random(0.55, 1.45), side = -side) {
        const middle = band + reach * (0.25 * noise(band, row / 70) + random(-0.08, 0.08));
        const centre = turnAbout(centreOf(mask), angle, middle, row);
        const slant = angle + 0.2 * noise(band + 9, row / 130) + (side * gap * 0.7) / reach;
        const bow = reach * random(0.02, 0.07);
        const halfLength = reach * random(0.42, 0.6);
        const path = strokePath((share) =>
          turnAbout(centre, slant, (share * 2 - 1) * halfLength, bow * (share * 2 - 1) ** 2),
        );
        if (isSmall || touches(path, mask)) stroke(path, centre[1]);
      }
    }
  }

  /** Colours a big area with one unbroken zigzag for each band, leaving paper between the strokes. */
  zigzag(mask: Mask, { angle, gap }: { angle: number; gap: number }, stroke: MakeStroke): void {
    const extent = Math.hypot(mask.width, mask.height) / 2;
    for (let band = -extent; band < extent + 90; band += 170) {
      for (let row = -extent, swing = band, side = 1; row < extent; side = -side) {
        const nextSwing = band + side * this.random(80, 118) + 40 * noise(0, row / 160);
        const nextRow = row + gap * this.random(0.5, 1.5);
        const lean = 0.3 * noise(band, row / 420);
        const path = strokePath((share) => {
          const along = lerp(swing, nextSwing, share);
          const across = lerp(row, nextRow, share) + (along - band) * lean + (along - band) ** 2 / 900;
          return turnAbout(centreOf(mask), angle, along, across);
        });
        if (touches(path, mask)) stroke(path, path[STROKE_POINTS >> 1][1]);
        [swing, row] = [nextSwing, nextRow];
      }
    }
  }

  /** Presses a mark too small for strokes, such as an eye. */
  press(mask: Mask, colour: Rgb, opacity = 1): void {
    mask.eachCovered((cover, pixel, _texel, x, y) => {
      if (distanceToBorder(x, y) > 24) coat(this.sheet, pixel, colour, cover * opacity);
    });
  }

  erase(mask: Mask, amount = 1): void {
    const { sheet, paperColour } = this;
    mask.eachCovered((cover, pixel) => coat(sheet, pixel, paperColour, cover * amount));
  }

  parentMask({ within }: Shape): Mask | undefined {
    if (within && !this.parentMasks.has(within)) this.parentMasks.set(within, new Mask(within));
    return within && this.parentMasks.get(within);
  }

  finish(): Sheet {
    const { sheet, tooth, drift } = this;
    everyPixel((pixel, texel) => {
      const relief = 1 + (tooth[texel] - tooth[texel + TEXTURE_WIDTH + 1]) * 0.012 + drift[texel] * 0.004;
      for (let channel = 0; channel < 3; channel++) sheet[pixel * 3 + channel] *= relief;
    });
    return sheet;
  }
}

function strokePath(pointAt: (share: number) => Point): Point[] {
  const path: Point[] = [];
  for (let step = 0; step < STROKE_POINTS; step++) path.push(pointAt(step / (STROKE_POINTS - 1)));
  return path;
}

function centreOf(mask: Mask): Point {
  return [mask.x + mask.width / 2, mask.y + mask.height / 2];
}

function turnAbout(origin: Point, angle: number, along: number, across: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [origin[0] + along * cos - across * sin, origin[1] + along * sin + across * cos];
}
