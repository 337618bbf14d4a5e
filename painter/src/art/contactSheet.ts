import sharp, { type Sharp } from 'sharp';
import { HEIGHT, WIDTH } from '../geometry';

const GAP = 10;

export async function contactSheet(pictures: readonly Sharp[], columns: number, tileWidth: number): Promise<Sharp> {
  const stepX = tileWidth + GAP;
  const stepY = Math.round((tileWidth * HEIGHT) / WIDTH) + GAP;
  const tiles = await Promise.all(
    pictures.map(async (picture, index) => ({
      input: await picture.resize(tileWidth).png({ compressionLevel: 0 }).toBuffer(),
      left: GAP + (index % columns) * stepX,
      top: GAP + Math.floor(index / columns) * stepY,
    })),
  );
  const width = GAP + columns * stepX;
  const height = GAP + Math.ceil(pictures.length / columns) * stepY;
  return sharp({ create: { width, height, channels: 3, background: '#e9e4db' } }).composite(tiles);
}
