import type { PropsWithChildren, ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 4;

interface PinchZoomProps extends PropsWithChildren {
  width: number;
  height: number;
}

/** Scales its children on a pinch and pans them on a drag. They always cover their unscaled bounds. */
export function PinchZoom({ width, height, children }: PinchZoomProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveContent = (deltaX: number, deltaY: number): void => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + deltaY, -height * overflowRatio, height * overflowRatio));
  };
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => moveContent(changeX, changeY));
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveContent(0, 0);
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View style={[{ width, height }, zoomStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
