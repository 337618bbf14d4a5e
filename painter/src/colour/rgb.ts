import { clampChroma, convertOklabToRgb, convertRgbToOklab, rgb } from 'culori';
import { clamp, lerp } from '../geometry/maths';

/** Channels from 0 to 1. */
export type Rgb = readonly [red: number, green: number, blue: number];

const DEGREE = Math.PI / 180;

export function parseColour(css: string): Rgb {
  const colour = rgb(css);
  if (!colour) throw new Error(`"${css}" is not a colour`);
  return [colour.r, colour.g, colour.b];
}

export function mapChannels(colour: Rgb, change: (value: number, channel: number) => number): Rgb {
  return [change(colour[0], 0), change(colour[1], 1), change(colour[2], 2)];
}

export function mix(from: Rgb, to: Rgb, share: number): Rgb {
  return [lerp(from[0], to[0], share), lerp(from[1], to[1], share), lerp(from[2], to[2], share)];
}

/** A colour's OKLCH coordinates. Greys count as faintly warm. */
export function appearance(colour: Rgb): { lightness: number; chroma: number; hue: number } {
  const { l, a, b } = convertRgbToOklab({ r: colour[0], g: colour[1], b: colour[2] });
  const chroma = Math.hypot(a, b);
  return { lightness: l, chroma, hue: chroma ? (Math.atan2(b, a) / DEGREE + 360) % 360 : 80 };
}

export function convertOklchToRgb(lightness: number, c: number, h: number): Rgb {
  const l = clamp(lightness, 0.05, 0.995);
  // Most colours stay inside sRGB, and so skip the slow search for a chroma that fits.
  const direct = convertOklabToRgb({ l, a: c * Math.cos(h * DEGREE), b: c * Math.sin(h * DEGREE) });
  const fits = Math.min(direct.r, direct.g, direct.b) >= 0 && Math.max(direct.r, direct.g, direct.b) <= 1;
  const { r, g, b } = fits ? direct : rgb(clampChroma({ mode: 'oklch', l, c, h }, 'oklch'));
  return [clamp(r), clamp(g), clamp(b)];
}

export function shift(colour: Rgb, lighter: number, chromaFactor = 1, hueDegrees = 0): Rgb {
  const { lightness, chroma, hue } = appearance(colour);
  return convertOklchToRgb(lightness + lighter, chroma * chromaFactor, hue + hueDegrees);
}

/** Steps up are lighter and warmer, steps down darker and cooler. */
export function tone(colour: Rgb, steps: number): Rgb {
  const { hue } = appearance(colour);
  const towardYellow = hue > 105 && hue < 290 ? -1 : 1;
  return shift(colour, steps * 0.06, 1 - steps * (steps < 0 ? 0.05 : 0.06), steps * 6 * towardYellow);
}

export function multiplyColours(colour: Rgb, filter: Rgb): Rgb {
  return mapChannels(colour, (value, channel) => value * filter[channel]);
}
