import { join } from 'node:path';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';

const SCENE_DIRECTORY = join(__dirname, '../../mobile/assets/paintings/seaside');
const WIDTH = 320;
const HEIGHT = 240;
const CHANNEL_COUNT = 3;

function readPixels(image: Buffer | string) {
  return sharp(image).resize(WIDTH, HEIGHT, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

/** Ignores brightness, because the browser and sharp resample thin pencil lines differently. */
function getChromaDistance(first: Buffer, second: Buffer, offset: number) {
  const [red, green, blue] = [offset, offset + 1, offset + 2].map((index) => first[index] - second[index]);
  return Math.hypot(red - green, green - blue, blue - red);
}

/**
 * The percentage of on-screen pixels that are closer to the finished painting than to its sketch. `painting` must show
 * the seaside scene in oil, which is the default of `Seed.questline`.
 */
export async function measureRevealedPercent(painting: Locator) {
  const [actual, finished, sketch] = await Promise.all([
    readPixels(await painting.screenshot()),
    readPixels(join(SCENE_DIRECTORY, 'oil.webp')),
    readPixels(join(SCENE_DIRECTORY, 'sketch.webp')),
  ]);
  let revealedCount = 0;
  for (let offset = 0; offset < actual.length; offset += CHANNEL_COUNT) {
    if (getChromaDistance(actual, finished, offset) < getChromaDistance(actual, sketch, offset)) revealedCount++;
  }
  return (revealedCount * 100) / (WIDTH * HEIGHT);
}
