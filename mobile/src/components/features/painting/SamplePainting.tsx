import { clearedCells, type SceneId } from '@paintjar/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { cn } from '../../ui';
import { SketchCover } from './SketchCover';

interface SamplePaintingProps {
  sceneId: SceneId;
  seed: number;
  paintedPercent: number;
  className: string;
}

/** A decorative, partly revealed painting that has no Questline. */
export function SamplePainting({ sceneId, seed, paintedPercent, className }: SamplePaintingProps): ReactElement {
  return (
    <View aria-hidden className={cn('aspect-[4/3] w-full overflow-hidden', className)}>
      <Image source={SCENE_ART[sceneId].styles.oil} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <SketchCover sceneId={sceneId} seed={seed} painted={clearedCells(paintedPercent, 100)} />
    </View>
  );
}
