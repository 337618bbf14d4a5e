import { isPresetStyle } from '@paintjar/core';
import type { ImageSource } from 'expo-image';
import { useEffect } from 'react';
import { SCENE_ART } from '../../assets/paintings';
import { findCachedImage, getImageFileName, useImageCache, type ImageKey } from '../stores/imageCacheStore';

/**
 * Returns a preset's bundled asset module or a custom style's cached file uri. For a custom style it is undefined
 * during the first lookup, and null until the image has been downloaded or painted.
 */
export function useLocalImage({ sceneId, styleId }: ImageKey): number | string | null | undefined {
  const cachedUri = useImageCache((uris) => uris[getImageFileName({ sceneId, styleId })]);
  useEffect(() => {
    if (!isPresetStyle(styleId)) findCachedImage({ sceneId, styleId }).catch(console.error);
  }, [sceneId, styleId]);
  return isPresetStyle(styleId) ? SCENE_ART[sceneId].styles[styleId] : cachedUri;
}

/** Returns the finished painting as an expo-image source. A missing custom image falls back to the watercolour preset. */
export function usePaintingSource(key: ImageKey): ImageSource | number | undefined {
  const image = useLocalImage(key);
  if (image === null) return SCENE_ART[key.sceneId].styles.watercolour;
  return typeof image === 'string' ? { uri: image } : image;
}
