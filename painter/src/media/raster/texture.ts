import { HEIGHT, WIDTH, clamp, lerp } from '../../geometry/maths';
import { noise, type Random } from '../../geometry/random';

// Textures are larger than the page, so that each shape can take a different patch.
const SPARE = 400;
export const TEXTURE_WIDTH = WIDTH + SPARE;
const TEXTURE_HEIGHT = HEIGHT + SPARE;

const textures = new Map<string, Float32Array>();

/** An offset to add to a texel index. */
export function texturePatch(random: Random): number {
  return Math.floor(random(0, SPARE - 4)) * TEXTURE_WIDTH + Math.floor(random(0, SPARE - 4));
}

/** Samples layered noise only as finely as its smallest feature needs, and blends between the samples. */
function weave(scaleX: number, scaleY: number, octaves: number, gain: number): Float32Array {
  const step = clamp(Math.floor(Math.min(scaleX, scaleY) / 2 ** octaves), 1, 8);
  const columns = Math.ceil(TEXTURE_WIDTH / step) + 1;
  const rows = Math.ceil(TEXTURE_HEIGHT / step) + 1;
  const samples = new Float32Array(columns * rows);
  for (let octave = 0; octave < octaves; octave++) {
    const frequency = step * 2 ** octave;
    const strength = gain ** octave;
    for (let y = 0; y < rows; y++) {
      for (let x = 0; x < columns; x++) {
        samples[y * columns + x] +=
          strength * noise((x * frequency) / scaleX + octave * 31 + scaleX, (y * frequency) / scaleY + scaleY);
      }
    }
  }

  const texels = new Float32Array(TEXTURE_WIDTH * TEXTURE_HEIGHT);
  for (let y = 0; y < TEXTURE_HEIGHT; y++) {
    for (let x = 0; x < TEXTURE_WIDTH; x++) {
      const across = (x % step) / step;
      const at = ((y / step) | 0) * columns + ((x / step) | 0);
      const above = lerp(samples[at], samples[at + 1], across);
      const below = lerp(samples[at + columns], samples[at + columns + 1], across);
      texels[y * TEXTURE_WIDTH + x] = lerp(above, below, (y % step) / step);
    }
  }
  return texels;
}

/** Noise from about -1 to 1 with features of the given size in pixels, made once for each thread. */
export function texture(scaleX: number, scaleY = scaleX, octaves = 1, gain = 0.5): Float32Array {
  const key = [scaleX, scaleY, octaves, gain].join();
  const texels = textures.get(key) ?? weave(scaleX, scaleY, octaves, gain);
  textures.set(key, texels);
  return texels;
}

export function everyPixel(visit: (pixel: number, texel: number, x: number, y: number) => void): void {
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) visit(y * WIDTH + x, y * TEXTURE_WIDTH + x, x, y);
  }
}
