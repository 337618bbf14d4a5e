import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { At, type ColouredPlacement, type Placement, Stroke } from '../drawing';
import { paint } from '../paint';

/** Grows upwards from its stalk. */
export function Leaf({ colour = paint.green, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path d="M0 0C-10 -6 -8 -18 0 -24C8 -18 10 -6 0 0Z" fill={colour} />
      <Stroke d="M0 -3V-16" colour={paint.white} opacity={0.4} width={1.1} />
    </At>
  );
}

export function Cloud({ colour = paint.white, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-14 9A8 8 0 0 1 -13 -7A12 12 0 0 1 9 -8A8.7 8.7 0 1 1 13 9Z" fill={colour} />
    </At>
  );
}

export function Sun(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Circle r={7} fill={paint.gold} />
      <Stroke
        d="M0 -10V-13M0 10V13M10 0H13M-10 0H-13M7 7L9 9M-7 7L-9 9M7 -7L9 -9M-7 -7L-9 -9"
        colour={paint.gold}
        width={2}
      />
    </At>
  );
}

export function Drop(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Path d="M0 -4.5Q3 -0.5 3 1A3 3 0 0 1 -3 1Q-3 -0.5 0 -4.5Z" fill={paint.blue} />
    </At>
  );
}

export function Bubble(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Circle r={5} fill={paint.white} />
      <Circle r={5} fill="none" stroke={paint.sky} strokeWidth={1.1} />
      <Stroke d="M-2.6 -0.5Q-2.3 -2.3 -0.5 -2.6" colour={paint.sky} width={1} />
    </At>
  );
}

export function Flower({ colour = paint.berry, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Circle cy={-6} r={4.4} fill={colour} />
      <Circle cx={5.7} cy={-1.9} r={4.4} fill={colour} />
      <Circle cx={3.5} cy={4.9} r={4.4} fill={colour} />
      <Circle cx={-3.5} cy={4.9} r={4.4} fill={colour} />
      <Circle cx={-5.7} cy={-1.9} r={4.4} fill={colour} />
      <Circle r={3.8} fill={paint.yellow} />
    </At>
  );
}

export function Flowerpot(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-11 -5H11L8 12H-8Z" fill={paint.orange} />
      <Rect x={-13} y={-10} width={26} height={7} rx={2} fill={paint.red} />
    </At>
  );
}

export function WateringCan(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Circle cx={14} cy={-1} r={8} fill="none" stroke={paint.teal} strokeWidth={3.4} />
      <Stroke d="M-10 6L-24 -7" colour={paint.teal} width={4.5} />
      <Path d="M-31 -6L-23 -15L-20 -7L-23 -4Z" fill={paint.forest} />
      <Rect x={-12} y={-12} width={26} height={26} rx={4} fill={paint.teal} />
      <Rect x={-12} y={-5} width={26} height={5} fill={paint.white} opacity={0.45} />
    </At>
  );
}
