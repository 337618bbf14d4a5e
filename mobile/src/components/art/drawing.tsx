import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees, clockwise. */
  turn?: number;
}

export interface ColouredPlacement extends Placement {
  colour?: string;
}

export function At({ x = 0, y = 0, scale = 1, turn = 0, children }: Placement & { children: ReactNode }): ReactElement {
  return <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${scale})`}>{children}</G>;
}

interface StrokeProps {
  d: string;
  colour: string;
  width: number;
  opacity?: number;
}

export function Stroke({ colour, width, ...path }: StrokeProps): ReactElement {
  return (
    <Path {...path} fill="none" stroke={colour} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  );
}

/** A square of 100 by 100 units that screen readers skip. */
export function Canvas({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {children}
      </Svg>
    </View>
  );
}
