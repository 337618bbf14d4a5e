import { isPresetStyle, type Painting } from '@paintjar/core';
import { SCENE_ART } from '../../../../assets/paintings';
import { services } from '../../../services/appServices';
import { downloadImage, uploadImage } from '../../../services/paintingsApi';
import { submit } from '../../../stores/familyStore';
import { cacheImage, findCachedImage } from '../../../stores/imageCacheStore';
import { statusOf, StorageError } from '../../../sync/errors';
import { syncAndRequestPreview } from './stylePreview';

async function paintImage(painting: Painting, signal: AbortSignal): Promise<Uint8Array> {
  const { questlineId, sceneId, styleId } = painting;
  const { previewPath } = await syncAndRequestPreview({ questlineId, sceneId, styleId }, signal);
  const bytes = await downloadImage(previewPath, signal);
  await cacheImage(painting, bytes);
  return bytes;
}

async function readOrPaintImage(painting: Painting, signal: AbortSignal): Promise<Uint8Array> {
  const { sceneId, styleId } = painting;
  const localImage = isPresetStyle(styleId) ? SCENE_ART[sceneId].styles[styleId] : await findCachedImage(painting);
  return localImage === null ? paintImage(painting, signal) : services().device.images.read(localImage);
}

async function uploadPainting(painting: Painting, signal: AbortSignal): Promise<void> {
  const { questlineId, sceneId, styleId } = painting;
  const imageRemotePath = await uploadImage(await readOrPaintImage(painting, signal), signal);
  const result = await submit({
    kind: 'painting.set',
    data: { questlineId, sceneId, styleId, imageRemotePath, onlyIfCurrent: true },
  });
  if (!result.ok && result.problem.code === 'storageFailed') throw new StorageError('painting.set was not saved');
}

/** Ensures that the image of `painting` exists both on this device and on the server. */
export async function syncPaintingImage(painting: Painting, signal: AbortSignal): Promise<void> {
  if (!painting.imageRemotePath) return uploadPainting(painting, signal);
  if (isPresetStyle(painting.styleId) || (await findCachedImage(painting))) return;
  try {
    await cacheImage(painting, await downloadImage(painting.imageRemotePath, signal));
  } catch (error) {
    if (statusOf(error) !== 404) throw error;
    // The upload expired before its painting.set reached the server.
    await uploadPainting(painting, signal);
  }
}
