import sharp from 'sharp';
import { ApiError } from '../common/api-error';

const MAX_PIXEL_COUNT = 4096 * 4096;

// Uploads are untrusted, so libvips may use no decoder but these three.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadWebpBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadJpegBuffer'] });

export interface ImageFile {
  contentType: string;
  bytes: Uint8Array;
}

/** Decodes `body` completely, since a truncated file has a valid header. */
export async function validateImage(body: unknown): Promise<ImageFile> {
  if (!Buffer.isBuffer(body)) throw new ApiError('invalidImage');
  try {
    const image = sharp(body, { limitInputPixels: MAX_PIXEL_COUNT });
    const { format } = await image.metadata();
    await image.resize(1, 1, { fit: 'fill' }).raw().toBuffer();
    return { contentType: `image/${format}`, bytes: body };
  } catch {
    throw new ApiError('invalidImage');
  }
}
