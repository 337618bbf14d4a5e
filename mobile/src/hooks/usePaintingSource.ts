import { isPresetStyle, type Painting } from '@paintjar/core';
import type { ImageSource } from 'expo-image';
import { SCENE_ART } from '../../assets/paintings';

/** The finished picture of a painting, for expo-image. */
export function usePaintingSource({ sceneId, styleId }: Painting): ImageSource | number {
  return SCENE_ART[sceneId].styles[isPresetStyle(styleId) ? styleId : 'watercolour'];
}
