import { memo, type ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, Canvas, Stroke } from './drawing';
import { paint } from './paint';
import { Leaf } from './props/nature';
import { Padlock, Sparkle, Star } from './props/symbols';

function Acorn(): ReactElement {
  return (
    <>
      <At x={50} y={47} turn={14}>
        <Stroke d="M0 -16Q0 -21 4 -23" colour={paint.cocoa} width={3.5} />
        <Path d="M-14 -2H14Q15 15 3 20L0 23L-3 20Q-15 15 -14 -2Z" fill={paint.wood} />
        <Stroke d="M-8 5Q-8 11 -5 14" colour={paint.sand} width={2.5} />
        <Path d="M-18 -2Q-17 -17 0 -17Q17 -17 18 -2Q0 4 -18 -2Z" fill={paint.cocoa} />
        <Stroke
          d="M-11 -6Q-8 -3 -5 -6M-3 -5Q0 -2 3 -5M5 -6Q8 -3 11 -6M-7 -11Q-4 -8 -1 -11M1 -11Q4 -8 7 -11"
          colour={paint.wood}
          width={1.2}
        />
      </At>
    </>
  );
}

function Sprout(): ReactElement {
  return (
    <>
      <Stroke d="M50 66Q48 56 50 46" colour={paint.forest} width={3.5} />
      <Leaf x={49} y={50} scale={1.05} turn={-58} />
      <Leaf x={50} y={47} scale={1.2} turn={42} colour={paint.forest} />
      <Path d="M32 68Q50 55 68 68Q50 76 32 68Z" fill={paint.brown} />
    </>
  );
}

function Sapling(): ReactElement {
  return (
    <>
      <Ellipse cx={50} cy={69} rx={17} ry={4} fill={paint.lime} />
      <Stroke d="M50 69V34" colour={paint.brown} width={3.6} />
      <Stroke d="M50 57L43 52M50 55L57 50M50 44L45 39M50 43L55 38" colour={paint.brown} width={2.4} />
      <Leaf x={50} y={35} scale={0.75} />
      <Leaf x={45} y={40} scale={0.72} turn={-50} colour={paint.forest} />
      <Leaf x={55} y={39} scale={0.72} turn={50} colour={paint.forest} />
      <Leaf x={44} y={53} scale={0.78} turn={-66} />
      <Leaf x={56} y={51} scale={0.78} turn={66} />
    </>
  );
}

function Oak(): ReactElement {
  return (
    <>
      <Ellipse cx={50} cy={70} rx={19} ry={4} fill={paint.lime} />
      <Circle cx={35} cy={44} r={11} fill={paint.forest} />
      <Circle cx={65} cy={44} r={11} fill={paint.forest} />
      <Circle cx={50} cy={42} r={14} fill={paint.forest} />
      <Path d="M42 71Q47 63 45 55L38 47L42 45L50 52L58 44L62 47L55 55Q53 63 58 71Z" fill={paint.brown} />
      <Circle cx={39} cy={34} r={11} fill={paint.green} />
      <Circle cx={61} cy={34} r={11} fill={paint.green} />
      <Circle cx={50} cy={29} r={12} fill={paint.green} />
      <Circle cx={50} cy={38} r={9} fill={paint.green} />
      <Circle cx={40} cy={33} r={2.2} fill={paint.yellow} />
      <Circle cx={54} cy={26} r={2.2} fill={paint.yellow} />
      <Circle cx={62} cy={38} r={2.2} fill={paint.yellow} />
      <Circle cx={31} cy={47} r={2.2} fill={paint.yellow} />
      <Circle cx={49} cy={40} r={2.2} fill={paint.yellow} />
    </>
  );
}

function Champion(): ReactElement {
  return (
    <>
      <Stroke d="M37 31H29Q28 45 41 47M63 31H71Q72 45 59 47" colour={paint.amber} width={3.4} />
      <Rect x={46.5} y={52} width={7} height={12} fill={paint.amber} />
      <Path d="M35 25H65V38Q65 55 50 55Q35 55 35 38Z" fill={paint.gold} />
      <Rect x={38} y={62} width={24} height={8} rx={2.5} fill={paint.cocoa} />
      <Star x={50} y={38} scale={0.75} colour={paint.white} />
      <Sparkle x={29} y={56} scale={0.65} />
      <Sparkle x={71} y={56} scale={0.65} />
    </>
  );
}

const BADGES = {
  acorn: { Picture: Acorn, rim: paint.wood, ribbon: paint.brown },
  sprout: { Picture: Sprout, rim: paint.lime, ribbon: paint.green },
  sapling: { Picture: Sapling, rim: paint.teal, ribbon: paint.blue },
  oak: { Picture: Oak, rim: paint.violet, ribbon: paint.berry },
  champion: { Picture: Champion, rim: paint.gold, ribbon: paint.red },
};

const SCALLOPS = 16;
const ROSETTE = Array.from({ length: SCALLOPS + 1 }, (_, index) => {
  const angle = (index / SCALLOPS) * 2 * Math.PI;
  const point = `${(50 + 39 * Math.sin(angle)).toFixed(1)} ${(46 - 39 * Math.cos(angle)).toFixed(1)}`;
  return index === 0 ? `M${point}` : `A10 10 0 0 1 ${point}`;
}).join('');

interface LevelBadgeProps {
  level: keyof typeof BADGES;
  size: number;
  isLocked?: boolean;
}

export const LevelBadge = memo(function LevelBadge({ level, size, isLocked }: LevelBadgeProps): ReactElement {
  const { Picture, rim, ribbon } = BADGES[level];
  return (
    <Canvas size={size}>
      <Path d="M27 68L15 92L28 90L35 99L48 76ZM73 68L85 92L72 90L65 99L52 76Z" fill={isLocked ? paint.slate : ribbon} />
      <Path d={ROSETTE} fill={isLocked ? paint.silver : rim} />
      <Circle cx={50} cy={46} r={33} fill={paint.cream} />
      <Picture />
      {isLocked && (
        <>
          <Circle cx={50} cy={46} r={33} fill={paint.mist} opacity={0.75} />
          <Circle cx={77} cy={74} r={16} fill={paint.silver} />
          <Circle cx={77} cy={74} r={14} fill={paint.white} />
          <Padlock x={77} y={74} scale={0.85} colour={paint.silver} />
        </>
      )}
    </Canvas>
  );
});
