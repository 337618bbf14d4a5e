import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, type ColouredPlacement, type Placement, Stroke } from '../drawing';
import { paint } from '../paint';
import { Drop, Leaf } from './nature';

export function Apple({ colour = paint.red, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Stroke d="M0 -6L-1 -12" colour={paint.cocoa} width={1.8} />
      <Leaf y={-8} scale={0.36} turn={55} />
      <Path d="M0 -7C12 -13 14 5 5 10Q2 11 0 10Q-2 11 -5 10C-14 5 -12 -13 0 -7Z" fill={colour} />
      <Stroke d="M-6.5 0Q-6.5 -3 -4.5 -4" colour={paint.white} opacity={0.5} width={1.6} />
    </At>
  );
}

export function Loaf(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Rect x={-6} y={-22} width={12} height={44} rx={6} fill={paint.gold} />
      <Stroke d="M-3 -12L3 -15M-3 -4L3 -7M-3 4L3 1M-3 12L3 9" colour={paint.cream} width={1.8} />
    </At>
  );
}

export function Bottle(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-3 -15H3Q3 -11 7 -8V13Q7 16 4 16H-4Q-7 16 -7 13V-8Q-3 -11 -3 -15Z" fill={paint.sky} />
      <Rect x={-4} y={-19} width={8} height={5} rx={1.5} fill={paint.blue} />
      <Rect x={-7} y={-3} width={14} height={12} fill={paint.white} />
      <Drop y={3.2} scale={0.95} />
    </At>
  );
}

export function Kite(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Stroke d="M0 18Q-8 24 -2 29T-6 40" colour={paint.slate} width={1} />
      <Path d="M0 -16L13 -3L0 18L-13 -3Z" fill={paint.red} />
      <Path d="M0 -16L13 -3H-13L0 18Z" fill={paint.yellow} />
      <Path d="M-8 22L0 28V22L-8 28ZM-4 32L4 38V32L-4 38Z" fill={paint.blue} />
    </At>
  );
}

export function Skateboard(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Circle cx={-15} cy={6} r={4.5} fill={paint.navy} />
      <Circle cx={15} cy={6} r={4.5} fill={paint.navy} />
      <Circle cx={-15} cy={6} r={1.7} fill={paint.yellow} />
      <Circle cx={15} cy={6} r={1.7} fill={paint.yellow} />
      <Stroke d="M-28 -5Q-25 0 -19 0H19Q25 0 28 -5" colour={paint.red} width={4.5} />
      <Stroke d="M-8 0H8" colour={paint.yellow} width={1.4} />
    </At>
  );
}

export function Balloon({ colour = paint.red, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Stroke d="M0 11Q-3 22 1 30T0 52" colour={paint.slate} width={0.8} />
      <Path d="M0 10L-2.5 14H2.5Z" fill={colour} />
      <Ellipse rx={9.5} ry={11.5} fill={colour} />
      <Stroke d="M-5.5 -2Q-5.5 -6 -2.5 -7.5" colour={paint.white} opacity={0.5} width={1.8} />
    </At>
  );
}

export function Gem({ colour = paint.teal, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-6 -7H6L11 -1L0 11L-11 -1Z" fill={colour} />
      <Path d="M-6 -7H0L-4 -1H4L0 11L-4 -1H-11ZM0 -7H6L11 -1H4Z" fill={paint.white} opacity={0.4} />
    </At>
  );
}
