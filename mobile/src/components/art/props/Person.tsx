import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, type ColouredPlacement, Stroke } from '../drawing';
import { paint } from '../paint';

type Point = readonly [x: number, y: number];

const FRINGE = 'M-14.5 0C-18 -21 18 -21 14.5 0Q12 -6 7 -8Q-2 -3 -11 -6Z';
const PARTING = 'M-14.5 2C-19 -21 19 -21 14.5 2Q9 -3 0 -9Q-9 -3 -14.5 2Z';

const LOOKS = {
  bunches: {
    skin: paint.brown,
    hair: paint.ink,
    front: PARTING,
    back: 'M-21 -12a7 7 0 1 0 14 0a7 7 0 1 0 -14 0M7 -12a7 7 0 1 0 14 0a7 7 0 1 0 -14 0',
  },
  tuft: { skin: paint.peach, hair: paint.brick, front: FRINGE, back: 'M-5 -13Q-5 -20 1 -21L0 -17Q4 -20 8 -19L4 -13Z' },
  bob: { skin: paint.tan, hair: paint.cocoa, front: PARTING, back: 'M-16 -4C-16 -20 16 -20 16 -4L19 13Q0 20 -19 13Z' },
  crop: { skin: paint.tan, hair: paint.ink, front: FRINGE, back: 'M-15 -2C-21 -23 21 -23 15 -2Z' },
};

interface PersonProps extends ColouredPlacement {
  look: keyof typeof LOOKS;
  /** Where the hand on the left of the picture is, measured from the nose. */
  left?: Point;
  right?: Point;
  isWondering?: boolean;
}

/** Drawn from the waist up, and placed by the nose. */
export function Person({
  look,
  colour = paint.teal,
  left = [-19, 40],
  right = [19, 40],
  isWondering,
  ...place
}: PersonProps): ReactElement {
  const { skin, hair, front, back } = LOOKS[look];
  const arm = (shoulder: number, [x, y]: Point): string =>
    `M${shoulder} 21Q${(shoulder * 2 + x) / 1.8} ${Math.max(y - 8, 25)} ${x} ${y}`;
  return (
    <At {...place}>
      <Path d={back} fill={hair} />
      <Path d="M-13 46V26Q-13 15 0 15Q13 15 13 26V46Z" fill={colour} />
      <Stroke d="M-8 30H8M-8 37H8" colour={paint.white} opacity={0.35} width={2.4} />
      <Stroke d={arm(-9, left) + arm(9, right)} colour={colour} width={7.5} />
      <Circle cx={left[0]} cy={left[1]} r={4.4} fill={skin} />
      <Circle cx={right[0]} cy={right[1]} r={4.4} fill={skin} />
      <Ellipse cy={15} rx={4.5} ry={4.5} fill={skin} />
      <Ellipse cy={2} rx={16.5} ry={3.6} fill={skin} />
      <Circle r={14} fill={skin} />
      <Path d={front} fill={hair} />
      <Circle cx={-5} cy={1} r={1.6} fill={paint.ink} />
      <Circle cx={5} cy={1} r={1.6} fill={paint.ink} />
      <Circle cx={-9} cy={5.5} r={2.4} fill={paint.red} opacity={0.3} />
      <Circle cx={9} cy={5.5} r={2.4} fill={paint.red} opacity={0.3} />
      {isWondering ? (
        <Ellipse cy={7.5} rx={1.8} ry={2} fill={paint.ink} />
      ) : (
        <Stroke d="M-3.8 6.2Q0 10.2 3.8 6.2" colour={paint.ink} width={1.4} />
      )}
    </At>
  );
}

/** An open palm that reaches in from the left. */
export function Hand({ colour = paint.blue, ...place }: ColouredPlacement): ReactElement {
  return (
    <At {...place}>
      <Path d="M-16 -4Q-8 -9 0 -6L9 -5Q13 -3 10 0L23 -5Q29 -5 26 0Q17 8 7 10Q-5 11 -16 7Z" fill={paint.tan} />
      <Stroke d="M10 0Q5 2 -1 1" colour={paint.brown} opacity={0.6} width={1} />
      <Rect x={-60} y={-7} width={44} height={17} fill={colour} />
      <Rect x={-19} y={-8} width={5} height={19} rx={2} fill={paint.white} />
    </At>
  );
}
