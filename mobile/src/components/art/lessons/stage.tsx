import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { paint } from '../paint';

export function Backdrop({ colour }: { colour: string }): ReactElement {
  return <Rect width={150} height={100} fill={colour} />;
}

/** Drawn after the people who sit at it, and before whatever lies on it. */
export function Table(): ReactElement {
  return (
    <>
      <Rect y={76} width={150} height={24} fill={paint.sand} />
      <Rect y={76} width={150} height={2} fill={paint.wood} opacity={0.45} />
    </>
  );
}

export function Grass(): ReactElement {
  return <Path d="M0 80Q40 72 80 77T150 76V100H0Z" fill={paint.lime} />;
}
