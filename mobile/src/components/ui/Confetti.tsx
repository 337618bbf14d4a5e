import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { childColours } from '../../theme';

const PIECES = 48;
const DURATION_MS = 3200;

interface Flight {
  colour: string;
  leftPercent: number;
  delay: number;
  sway: number;
  turns: number;
}

function planFlights(): Flight[] {
  return Array.from({ length: PIECES }, (_, index) => ({
    colour: childColours[index % childColours.length].hex,
    leftPercent: Math.random() * 100,
    delay: Math.random() * 0.4,
    sway: 10 + Math.random() * 30,
    turns: Math.random() * 6 - 3,
  }));
}

function Piece({ flight, clock, fall }: { flight: Flight; clock: SharedValue<number>; fall: number }): ReactElement {
  const { colour, leftPercent, delay, sway, turns } = flight;
  const motion = useAnimatedStyle(() => {
    const progress = Math.min(1, Math.max(0, (clock.get() - delay) / 0.6));
    return {
      opacity: Math.min(1, (1 - progress) * 5),
      transform: [
        { translateY: progress * fall },
        { translateX: Math.sin(progress * turns * 4) * sway },
        { rotate: `${progress * turns * 360}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: -20,
          left: `${leftPercent}%`,
          width: 8,
          height: 14,
          borderRadius: 3,
          backgroundColor: colour,
        },
        motion,
      ]}
    />
  );
}

/** Falls once over its parent when it mounts. Draws nothing under the reduce-motion setting. */
export function Confetti(): ReactElement | null {
  const reducedMotion = useReducedMotion();
  const { height } = useWindowDimensions();
  const [flights] = useState(planFlights);
  const clock = useSharedValue(0);
  useEffect(() => clock.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })), [clock]);

  if (reducedMotion) return null;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      {flights.map((flight, index) => (
        <Piece key={index} flight={flight} clock={clock} fall={height} />
      ))}
    </View>
  );
}
