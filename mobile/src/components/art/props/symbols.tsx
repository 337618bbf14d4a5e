import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { At, type ColouredPlacement, Stroke } from '../drawing';
import { paint } from '../paint';

export function Star({ colour = paint.gold, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path
        d="M0 -9.5L2.9 -3.6L9.3 -2.7L4.6 1.9L5.8 8.3L0 5.2L-5.8 8.3L-4.6 1.9L-9.3 -2.7L-2.9 -3.6Z"
        fill={colour}
        stroke={colour}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </At>
  );
}

export function Heart({ colour = paint.berry, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path
        d="M0 10C-5 6 -10 2.5 -10 -2.5C-10 -9 -2.5 -10 0 -4.5C2.5 -10 10 -9 10 -2.5C10 2.5 5 6 0 10Z"
        fill={colour}
      />
    </At>
  );
}

export function Bag({ colour = paint.blue, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Stroke d="M-3.8 -3V-6A3.8 3.8 0 0 1 3.8 -6V-3" colour={colour} width={1.8} />
      <Path d="M-7 -4H7L8.3 7Q8.4 9 6.4 9H-6.4Q-8.4 9 -8.3 7Z" fill={colour} />
      <Circle cx={-3.8} cy={-1} r={1} fill={paint.cream} />
      <Circle cx={3.8} cy={-1} r={1} fill={paint.cream} />
    </At>
  );
}

export function Sparkle({ colour = paint.gold, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path d="M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z" fill={colour} />
    </At>
  );
}

export function Tick({ colour = paint.green, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Stroke d="M-4 0L-1 3L4.5 -3.5" colour={colour} width={2.6} />
    </At>
  );
}

export function Padlock({ colour = paint.gold, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Stroke d="M-5 -2V-6A5 5 0 0 1 5 -6V-2" colour={paint.slate} width={2.8} />
      <Rect x={-9} y={-3} width={18} height={14} rx={3} fill={colour} />
      <Circle cy={2.5} r={2} fill={paint.ink} />
      <Stroke d="M0 3V7" colour={paint.ink} width={1.8} />
    </At>
  );
}
