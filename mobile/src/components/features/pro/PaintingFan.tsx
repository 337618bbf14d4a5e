import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { cn } from '../../ui';

const FRAMES = [
  { source: SCENE_ART.seaside.thumbnails.glass, place: 'left-[2%] top-[20%] w-[38%] -rotate-6' },
  { source: SCENE_ART.seaside.thumbnails.chalk, place: 'right-[2%] top-[20%] w-[38%] rotate-6' },
  { source: SCENE_ART.bike.styles.oil, place: 'left-[23%] top-0 w-[54%]' },
];

/** Three framed paintings, as decoration. */
export function PaintingFan(): ReactElement {
  // Yoga applies an aspect ratio before a maximum width, so they are on separate views.
  return (
    <View aria-hidden className="w-full max-w-[440px] self-center">
      <View className="aspect-[12/5] w-full">
        {FRAMES.map(({ source, place }) => (
          <View key={place} className={cn('absolute aspect-[4/3] rounded-2xl border border-line bg-white p-1', place)}>
            <View className="flex-1 overflow-hidden rounded-input">
              <Image accessibilityLabel="" source={source} style={StyleSheet.absoluteFill} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
