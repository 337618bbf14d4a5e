import type { Rgb } from '../../colour/rgb';
import { HEIGHT, WIDTH } from '../../geometry/maths';

/** Three channels from 0 to 1 for each pixel of the page, row by row. */
export type Sheet = Float32Array;

export const PIXEL_COUNT = WIDTH * HEIGHT;

export function blankSheet(colour: Rgb): Sheet {
  const sheet = new Float32Array(PIXEL_COUNT * 3);
  for (let pixel = 0; pixel < PIXEL_COUNT; pixel++) coat(sheet, pixel, colour, 1);
  return sheet;
}

/** Lays colour over one pixel. */
export function coat(sheet: Sheet, pixel: number, colour: Rgb, opacity: number, gain = 1): void {
  const at = pixel * 3;
  sheet[at] += (colour[0] * gain - sheet[at]) * opacity;
  sheet[at + 1] += (colour[1] * gain - sheet[at + 1]) * opacity;
  sheet[at + 2] += (colour[2] * gain - sheet[at + 2]) * opacity;
}

/** Darkens one pixel as if seen through tinted film. */
export function glaze(sheet: Sheet, pixel: number, colour: Rgb, strength: number): void {
  for (let channel = 0; channel < 3; channel++) sheet[pixel * 3 + channel] *= 1 + (colour[channel] - 1) * strength;
}
