import { palettes } from './palette';

export type Rgb = readonly number[];

export function channels(hex: string): Rgb {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

function luminance(colour: Rgb): number {
  const [red, green, blue] = colour
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio. */
export function contrast(first: Rgb, second: Rgb): number {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

/** The text tone that reads best on a `#rrggbb` fill, such as a child's colour. */
export function readableTone(fill: string): 'white' | 'on-gold' {
  const against = (text: string): number => contrast(channels(fill), channels(text));
  return against(palettes.light.white) >= against(palettes.light['on-gold']) ? 'white' : 'on-gold';
}

export function withAlpha(hex: string, alpha: number): string {
  return `rgba(${channels(hex).join(', ')}, ${alpha})`;
}
