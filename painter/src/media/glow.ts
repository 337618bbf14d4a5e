import type { Rgb } from '../colour/rgb';
import { HEIGHT, WIDTH, clamp, smoothstep } from '../geometry/maths';
import type { Glow } from '../stage';
import type { Sheet } from './raster/sheet';

const LAMPLIGHT: Rgb = [1, 0.88, 0.4];

function beamShare(dx: number, dy: number): number {
  return 1 - smoothstep(0.1, 0.15, Math.abs(dy + dx * 0.05) / (Math.abs(dx) + 70));
}

/** Adds warm light over a finished painting. */
export function shine(sheet: Sheet, { centre: [centreX, centreY], radius, power, beam }: Glow): void {
  const right = Math.min(WIDTH, centreX + radius);
  const bottom = Math.min(HEIGHT, centreY + radius);
  for (let y = Math.max(0, Math.ceil(centreY - radius)); y < bottom; y++) {
    for (let x = Math.max(0, Math.ceil(centreX - radius)); x < right; x++) {
      const dx = x - centreX;
      const dy = y - centreY;
      const fade = clamp(1 - Math.sqrt(dx * dx + dy * dy) / radius);
      const light = fade * (beam ? beamShare(dx, dy) : fade) * power;
      const at = (y * WIDTH + x) * 3;
      for (let channel = 0; channel < 3; channel++)
        sheet[at + channel] += (1 - sheet[at + channel]) * light * LAMPLIGHT[channel];
    }
  }
}
