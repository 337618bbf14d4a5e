import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { At, type ColouredPlacement, type Placement } from '../drawing';
import { paint } from '../paint';
import { Star } from './symbols';

const METALS = {
  gold: { edge: paint.amber, face: paint.yellow },
  silver: { edge: paint.slate, face: paint.mist },
  copper: { edge: paint.brown, face: paint.tan },
};

export function Coin({ metal = 'gold', ...place }: Placement & { metal?: keyof typeof METALS }): ReactElement {
  const { edge, face } = METALS[metal];
  return (
    <At {...place}>
      <Circle r={10} fill={edge} />
      <Circle r={8.7} fill={face} />
      <Circle r={6.7} fill="none" stroke={edge} opacity={0.45} strokeWidth={0.8} />
      <Star scale={0.4} colour={edge} />
    </At>
  );
}

/** Stands on its place and grows upwards. */
export function CoinStack({ count, ...place }: Placement & { count: number }): ReactElement {
  return (
    <At {...place}>
      {Array.from({ length: count }, (_, index) => (
        <Rect
          key={index}
          x={(index % 2) - 10.5}
          y={-5 * (index + 1)}
          width={20}
          height={5}
          rx={2}
          fill={index % 2 ? paint.gold : paint.yellow}
          stroke={paint.amber}
        />
      ))}
    </At>
  );
}

export function Note({ colour = paint.green, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Rect x={-20} y={-11} width={40} height={22} rx={2.5} fill={colour} />
      <Rect x={-17} y={-8} width={34} height={16} rx={2} fill={paint.white} opacity={0.4} />
      <Circle r={6} fill={colour} />
      <Star scale={0.35} colour={paint.cream} />
      <Circle cx={-12} r={1.8} fill={colour} />
      <Circle cx={12} r={1.8} fill={colour} />
    </At>
  );
}
