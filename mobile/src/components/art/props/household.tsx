import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, type ColouredPlacement, type Placement, Stroke } from '../drawing';
import { paint } from '../paint';

export function Ball(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Circle r={12} fill={paint.white} />
      <Path d="M0 -12A12 12 0 0 0 0 12Q-10 0 0 -12Z" fill={paint.red} />
      <Path d="M0 -12A12 12 0 0 1 0 12Q10 0 0 -12Z" fill={paint.blue} />
      <Path d="M0 -12Q-6 0 0 12Q6 0 0 -12Z" fill={paint.yellow} />
    </At>
  );
}

export function Teddy(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Stroke d="M-7 5L-14 10M7 5L14 10" colour={paint.brown} width={7} />
      <Ellipse cy={12} rx={10} ry={11} fill={paint.brown} />
      <Ellipse cy={13} rx={5.5} ry={6.5} fill={paint.sand} />
      <Circle cx={-9} cy={21} r={4.8} fill={paint.brown} />
      <Circle cx={9} cy={21} r={4.8} fill={paint.brown} />
      <Circle cx={-9} cy={21} r={2.3} fill={paint.sand} />
      <Circle cx={9} cy={21} r={2.3} fill={paint.sand} />
      <Circle cx={-9.5} cy={-16} r={5} fill={paint.brown} />
      <Circle cx={9.5} cy={-16} r={5} fill={paint.brown} />
      <Circle cx={-9.5} cy={-16} r={2.5} fill={paint.sand} />
      <Circle cx={9.5} cy={-16} r={2.5} fill={paint.sand} />
      <Ellipse cy={-7} rx={12.5} ry={11} fill={paint.brown} />
      <Ellipse cy={-3.5} rx={5.5} ry={4.4} fill={paint.sand} />
      <Circle cx={-5} cy={-9.5} r={1.4} fill={paint.ink} />
      <Circle cx={5} cy={-9.5} r={1.4} fill={paint.ink} />
      <Ellipse cy={-5.2} rx={2} ry={1.4} fill={paint.ink} />
      <Stroke d="M-2 -2.3Q0 -0.8 2 -2.3" colour={paint.ink} width={0.9} />
    </At>
  );
}

export function Basket(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-23 -8H23L19 13Q18.5 16 15 16H-15Q-18.5 16 -19 13Z" fill={paint.wood} />
      <Stroke
        d="M-20 1H20M-18.5 8.5H18.5M-13 -6L-11 14M-4.5 -6L-4 14M4.5 -6L4 14M13 -6L11 14"
        colour={paint.brown}
        opacity={0.55}
        width={1.3}
      />
      <Rect x={-26} y={-12} width={52} height={6} rx={3} fill={paint.brown} />
    </At>
  );
}

/** Its point is on its place. */
export function Pencil(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Path d="M0 0L-4 -9H4Z" fill={paint.sand} />
      <Path d="M0 0L-1.6 -3.6H1.6Z" fill={paint.ink} />
      <Rect x={-4} y={-42} width={8} height={9} rx={2.5} fill={paint.berry} />
      <Rect x={-4} y={-35} width={8} height={26} fill={paint.gold} />
      <Rect x={-1.2} y={-35} width={2.4} height={26} fill={paint.yellow} />
      <Rect x={-4} y={-37} width={8} height={3} fill={paint.silver} />
    </At>
  );
}

export function Shirt({ colour = paint.red, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-5 -13Q0 -8 5 -13L11 -11L19 -3L13 3L10 0V15H-10V0L-13 3L-19 -3L-11 -11Z" fill={colour} />
      <Stroke d="M-9 3H9M-9 9H9" colour={paint.white} opacity={0.7} width={2} />
    </At>
  );
}

export function Car({ colour = paint.red, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path
        d="M-29 10Q-33 10 -33 5V0Q-33 -6 -25 -7L-18 -19Q-16 -22 -12 -22H7Q11 -22 13 -19L20 -8Q33 -7 33 1V6Q33 10 29 10Z"
        fill={colour}
      />
      <Path d="M-19 -8L-13.5 -18H-4V-8ZM0 -18H8.5L15 -8H0Z" fill={paint.cream} />
      <Ellipse cx={30} cy={-1} rx={2.5} ry={2.5} fill={paint.yellow} />
      <Circle cx={-18} cy={10} r={7.5} fill={paint.ink} />
      <Circle cx={18} cy={10} r={7.5} fill={paint.ink} />
      <Circle cx={-18} cy={10} r={3.2} fill={paint.mist} />
      <Circle cx={18} cy={10} r={3.2} fill={paint.mist} />
    </At>
  );
}

export function Landscape(place: Placement): ReactElement {
  return (
    <At {...place}>
      <Rect x={-24} y={-18} width={48} height={36} fill={paint.sky} />
      <Circle cx={13} cy={-8} r={5} fill={paint.yellow} />
      <Path d="M-8 18Q8 -4 24 4V18Z" fill={paint.lime} />
      <Path d="M-24 4Q-8 -6 12 18H-24Z" fill={paint.green} />
      <Rect x={-15} y={-5} width={11} height={9} fill={paint.cream} />
      <Path d="M-17 -4L-9.5 -12L-2 -4Z" fill={paint.red} />
      <Rect x={-11} y={-1} width={3} height={5} fill={paint.brown} />
    </At>
  );
}

export function Sock({ colour = paint.berry, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-3 -14H9V5Q9 9 5 11L-4 15Q-10 16 -11 11Q-11 8 -8 6L-3 3Z" fill={colour} />
      <Rect x={-3} y={-11} width={12} height={2.5} fill={paint.white} />
      <Rect x={-3} y={-6} width={12} height={2.5} fill={paint.white} />
      <Path d="M9 2V5Q9 9 5 11Q1 4 9 2ZM-4 15Q-10 16 -11 11Q-11 8 -8 6Q-3 9 -4 15Z" fill={paint.yellow} />
    </At>
  );
}
