import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Each dab redraws the cover, so a large deposit paints several cells with one. */
const MOST_DABS = 24;
const DAB_MS = 90;
/** Long enough to see where a single dab lands. */
const SHORTEST_STROKE_MS = 900;

/** The cells from `from` to `to`, which go on in equal dabs. */
export interface Stroke {
  from: number;
  to: number;
  dabs: number;
}

interface Dabbing {
  /** How many cells show paint at this moment. */
  painted: number;
  stroke: Stroke;
  isPainting: boolean;
  /** Runs from 0 to the stroke's dabs. */
  clock: SharedValue<number>;
}

function strokeBetween(from: number, to: number): Stroke {
  return from < to ? { from, to, dabs: Math.min(MOST_DABS, to - from) } : { from: to, to, dabs: 0 };
}

/** The cells that are painted once a dab, counted from 0, has landed. */
export function cellsAfter({ from, to, dabs }: Stroke, dab: number): number {
  return dab < dabs ? from + Math.ceil(((to - from) * (dab + 1)) / dabs) : to;
}

/** Follows a rising cell count dab by dab, the first in the same render. A falling count shows at once. */
export function useDabs(cleared: number, clearedAtFirst: number, isAnimated: boolean): Dabbing {
  const isStatic = useReducedMotion() || !isAnimated;
  const clock = useSharedValue(0);
  const [{ stroke, dab }, setProgress] = useState(() => ({
    stroke: strokeBetween(isStatic ? cleared : clearedAtFirst, cleared),
    dab: 0,
  }));
  const painted = cellsAfter(stroke, dab);
  if (stroke.to !== cleared) setProgress({ stroke: strokeBetween(isStatic ? cleared : painted, cleared), dab: 0 });

  useEffect(() => {
    if (stroke.dabs === 0) return;
    const duration = Math.max(SHORTEST_STROKE_MS, stroke.dabs * DAB_MS);
    clock.set(withTiming(stroke.dabs, { duration, easing: Easing.linear }));
    return () => clock.set(0);
  }, [clock, stroke]);

  const land = (landed: number): void =>
    setProgress((progress) => (progress.stroke === stroke ? { stroke, dab: landed } : progress));
  useAnimatedReaction(
    () => Math.floor(clock.get()),
    (landed, before) => {
      if (landed > (before ?? 0)) scheduleOnRN(land, landed);
    },
    [stroke],
  );

  return { painted, stroke, isPainting: dab < stroke.dabs, clock };
}
