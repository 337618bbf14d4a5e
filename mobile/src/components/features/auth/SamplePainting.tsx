import { clearedCells } from '@paintjar/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { SketchCover } from '../painting/SketchCover';

const PAINTED_PERCENT = 60;

export function SamplePainting(): ReactElement {
  return (
    <View aria-hidden className="aspect-[4/3] w-full overflow-hidden rounded-hero border border-line">
      <Image source={SCENE_ART.seaside.styles.oil} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <SketchCover sceneId="seaside" seed={1} painted={clearedCells(PAINTED_PERCENT, 100)} />
    </View>
  );
}
