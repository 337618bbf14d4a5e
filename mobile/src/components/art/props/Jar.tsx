import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { coinPile } from '../coinPile';
import { At, type Placement, Stroke } from '../drawing';
import { paint } from '../paint';
import { Bag, Heart, Star } from './symbols';

export interface JarContents {
  colour: string;
  kind: 'save' | 'spend' | 'share';
  /** From 0, empty, to 1, full. */
  fill: number;
}

const GLASS = 'M29 14V18C29 22 16 22 16 35V84Q16 96 28 96H72Q84 96 84 84V35C84 22 71 22 71 18V14Z';
const EMBLEMS = { save: Star, spend: Bag, share: Heart };

export function Jar({ colour, kind, fill, ...place }: JarContents & Placement): ReactElement {
  const Emblem = EMBLEMS[kind];
  return (
    <At {...place}>
      <At x={-50} y={-50}>
        <Path d={GLASS} fill={paint.sky} opacity={0.2} />
        {coinPile(fill).map(({ edges, faces, stamps }, row) => (
          <G key={row}>
            <Path d={edges} fill={paint.amber} />
            <Path d={faces} fill={paint.yellow} />
            <Path d={stamps} fill={paint.gold} />
          </G>
        ))}
        <Stroke d={GLASS} colour={paint.glass} width={2.4} />
        <Stroke d="M22.5 54V73M22.5 79V80" colour={paint.white} opacity={0.55} width={3} />
        <Rect x={14.5} y={36} width={71} height={9} rx={2} fill={colour} />
        <Circle cx={50} cy={40.5} r={13} fill={colour} />
        <Circle cx={50} cy={40.5} r={10.6} fill={paint.cream} />
        <Emblem x={50} y={40.5} scale={0.76} colour={colour} />
        <Rect x={24} y={4} width={52} height={12} rx={4} fill={colour} />
        <Stroke
          d="M32 7.5V12.5M41 7.5V12.5M50 7.5V12.5M59 7.5V12.5M68 7.5V12.5"
          colour={paint.white}
          opacity={0.35}
          width={1.6}
        />
      </At>
    </At>
  );
}
