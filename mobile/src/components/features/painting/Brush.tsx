import { cellCentre, PAINTING_HEIGHT, PAINTING_WIDTH, type Painting } from '@paintjar/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { SCENE_ART } from '../../../../assets/paintings';
import { cellsAfter, type Stroke } from './useDabs';

const SIZE = 64;
const LIFT = 7;

interface BrushProps {
  painting: Painting;
  stroke: Stroke;
  clock: SharedValue<number>;
}

/** Hops from dab to dab, so that the eye finds even the smallest patch of new paint. */
export const Brush = memo(function Brush({ painting, stroke, clock }: BrushProps): ReactElement {
  const layout = SCENE_ART[painting.sceneId].layout();
  const stops = Array.from({ length: stroke.dabs }, (_, dab) => {
    const { x, y } = cellCentre(layout, painting.seed, cellsAfter(stroke, dab) - 1);
    return { x: (x * 100) / PAINTING_WIDTH, y: (y * 100) / PAINTING_HEIGHT };
  });

  const travel = useAnimatedStyle(() => {
    const time = clock.get();
    const from = stops[Math.min(stops.length - 1, Math.max(0, Math.floor(time)))];
    const to = stops[Math.min(stops.length - 1, Math.max(0, Math.ceil(time)))];
    const along = time % 1;
    return {
      opacity: Math.min(1, (1 - time / stops.length) * 10),
      transform: [
        { translateX: `${from.x + (to.x - from.x) * along}%` },
        { translateY: `${from.y + (to.y - from.y) * along}%` },
      ],
    };
  });
  const hop = useAnimatedStyle(() => ({
    transform: [{ translateY: -SIZE - LIFT * Math.sin((clock.get() % 1) * Math.PI) }],
  }));

  return (
    <Animated.View testID="brush" style={[StyleSheet.absoluteFill, travel]}>
      <Animated.View style={hop}>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 64 64">
          <G stroke="#ffffff" strokeWidth={1.5} strokeLinejoin="round">
            <Path d="M22 34C33 20 50 5 58 2c3-1 5 1 4 4-3 8-18 25-32 36z" fill="#b36205" />
            <Path d="M15 42l7-8 8 8-8 7z" fill="#aab0bc" />
            <Path d="M15 42l7 7c-1 9-10 13-21 14 4-6 1-18 14-21z" fill="#f2765c" />
          </G>
        </Svg>
      </Animated.View>
    </Animated.View>
  );
});
