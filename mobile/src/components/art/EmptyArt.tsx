import { memo, type ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, Canvas, Stroke } from './drawing';
import { paint } from './paint';
import { Person } from './props/Person';
import { Landscape, Pencil } from './props/household';
import { Coin } from './props/money';
import { Cloud, Flower } from './props/nature';
import { Heart, Sparkle, Tick } from './props/symbols';

function Easel(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={47} fill={paint.butterWash} />
      <Stroke d="M50 13V20M38 62L30 88M62 62L70 88M50 62V82" colour={paint.brown} width={3.5} />
      <Rect x={23} y={20} width={54} height={42} rx={2} fill={paint.white} />
      <Landscape x={50} y={41} />
      <Path d="M58 22H75V60H42Q52 55 48 49Q60 44 54 37Q63 30 58 22Z" fill={paint.white} />
      <Stroke d="M57 47Q65 42 73 44" colour={paint.silver} width={1} />
      <Circle cx={66} cy={32} r={4.5} fill="none" stroke={paint.silver} strokeWidth={1} />
      <Rect x={19} y={61} width={62} height={5} rx={2.5} fill={paint.wood} />
      <At x={62} y={51} turn={48}>
        <Stroke d="M0 -12V-32" colour={paint.red} width={3.4} />
        <Rect x={-2.2} y={-13} width={4.4} height={6} fill={paint.silver} />
        <Path d="M-2.4 -7H2.4Q4 -2 0 2Q-4 -2 -2.4 -7Z" fill={paint.green} />
      </At>
      <Coin x={21} y={77} scale={0.8} />
      <Sparkle x={15} y={36} scale={0.7} />
      <Sparkle x={85} y={52} scale={0.6} />
    </>
  );
}

function Children(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={47} fill={paint.skyWash} />
      <Cloud x={50} y={17} scale={0.5} />
      <Person x={32} y={43} scale={0.82} look="bunches" colour={paint.gold} left={[-25, 6]} right={[22, 35]} />
      <Person x={68} y={43} scale={0.82} look="tuft" colour={paint.blue} left={[-22, 35]} right={[25, 6]} />
      <Path d="M13 79Q50 72 87 79A47 47 0 0 1 13 79Z" fill={paint.lime} />
      <Flower x={38} y={86} scale={0.35} colour={paint.white} />
      <Flower x={62} y={87} scale={0.35} colour={paint.white} />
    </>
  );
}

function Checklist(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={47} fill={paint.mintWash} />
      <Rect x={24} y={17} width={50} height={68} rx={5} fill={paint.wood} />
      <Rect x={28} y={23} width={42} height={58} rx={2} fill={paint.white} />
      <Rect x={38} y={13} width={22} height={11} rx={4} fill={paint.slate} />
      <Rect x={33} y={33} width={9} height={9} rx={2} fill={paint.mist} />
      <Rect x={33} y={48} width={9} height={9} rx={2} fill={paint.mist} />
      <Rect x={33} y={63} width={9} height={9} rx={2} fill={paint.mist} />
      <Tick x={38} y={37} />
      <Stroke d="M48 38H64M48 53H64M48 68H58" colour={paint.silver} width={2.6} />
      <Pencil x={68} y={76} scale={0.9} turn={24} />
      <Sparkle x={15} y={45} scale={0.8} />
    </>
  );
}

function FirstCoin(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={47} fill={paint.peachWash} />
      <Stroke d="M23 58Q14 59 15 53Q19 49 19 55" colour={paint.berry} width={2} />
      <Rect x={32} y={72} width={9} height={13} rx={3} fill={paint.berry} />
      <Rect x={55} y={72} width={9} height={13} rx={3} fill={paint.berry} />
      <Ellipse cx={48} cy={60} rx={27} ry={21} fill={paint.pink} />
      <Path d="M57 43L68 36L69 50Z" fill={paint.berry} />
      <Rect x={70} y={54} width={12} height={13} rx={5} fill={paint.berry} />
      <Circle cx={64} cy={55} r={2} fill={paint.ink} />
      <Circle cx={77} cy={60} r={1.2} fill={paint.ink} />
      <Stroke d="M61 66Q64 69 68 68" colour={paint.ink} width={1.3} />
      <Stroke d="M40 45H52" colour={paint.ink} width={2.6} />
      <Coin x={46} y={26} />
      <Sparkle x={27} y={27} scale={0.7} />
      <Sparkle x={66} y={21} scale={0.8} />
    </>
  );
}

function Frames(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={47} fill={paint.lilacWash} />
      <Stroke d="M32 28L46 14L60 28" colour={paint.slate} width={1.4} />
      <Circle cx={46} cy={14} r={2.2} fill={paint.amber} />
      <Rect x={17} y={26} width={58} height={46} rx={3} fill={paint.gold} />
      <Landscape x={46} y={49} />
      <At x={71} y={70} turn={8}>
        <Rect x={-15} y={-14} width={30} height={28} rx={2} fill={paint.brown} />
        <Rect x={-11.5} y={-10.5} width={23} height={21} fill={paint.cream} />
        <Heart scale={0.6} colour={paint.pink} />
      </At>
      <Sparkle x={83} y={38} scale={0.8} />
      <Sparkle x={34} y={82} scale={0.7} />
    </>
  );
}

function SleepingCloud(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={47} fill={paint.sky} />
      <Cloud x={50} y={42} scale={1.55} />
      <Stroke d="M37 40Q40.5 44 44 40M54 40Q57.5 44 61 40" colour={paint.ink} width={1.6} />
      <Ellipse cx={49} cy={48} rx={2} ry={1.6} fill={paint.ink} />
      <Circle cx={33} cy={46} r={2.8} fill={paint.pink} />
      <Circle cx={65} cy={46} r={2.8} fill={paint.pink} />
      <Stroke d="M13 68Q18 74 30 73M87 68Q82 74 70 73" colour={paint.navy} width={2.6} />
      <Stroke d="M40 70H47M40 76H47" colour={paint.white} width={2.4} />
      <Rect x={28} y={66} width={14} height={14} rx={4} fill={paint.orange} />
      <Rect x={58} y={66} width={14} height={14} rx={4} fill={paint.orange} />
      <Stroke d="M52 62V65M52 81V84" colour={paint.white} width={1.6} />
    </>
  );
}

const PICTURES = {
  goal: Easel,
  kids: Children,
  chores: Checklist,
  history: FirstCoin,
  gallery: Frames,
  offline: SleepingCloud,
};

export type EmptySubject = keyof typeof PICTURES;

interface EmptyArtProps {
  subject: EmptySubject;
  size: number;
}

export const EmptyArt = memo(function EmptyArt({ subject, size }: EmptyArtProps): ReactElement {
  const Picture = PICTURES[subject];
  return (
    <Canvas size={size}>
      <Picture />
    </Canvas>
  );
});
