import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, Stroke } from '../drawing';
import { paint } from '../paint';
import { Car } from '../props/household';
import { Bubble, Drop, Flower, Flowerpot, Leaf, WateringCan } from '../props/nature';

export function WalkDog(): ReactElement {
  return (
    <>
      <Ellipse cx={52} cy={84} rx={38} ry={5} fill={paint.lime} />
      <Stroke d="M26 58Q16 54 16 44" colour={paint.wood} width={5} />
      <Stroke d="M37 66L40 81M55 66L52 81" colour={paint.brown} width={6.5} />
      <Stroke d="M29 66L24 81M61 66L67 81" colour={paint.wood} width={7} />
      <Rect x={23} y={51} width={45} height={21} rx={10.5} fill={paint.wood} />
      <Ellipse cx={40} cy={57} rx={8} ry={6} fill={paint.brown} />
      <Stroke d="M61 58L66 44" colour={paint.wood} width={14} />
      <Circle cx={68} cy={39} r={13} fill={paint.wood} />
      <Ellipse cx={81} cy={50} rx={3} ry={4.5} fill={paint.berry} />
      <Rect x={69} y={37} width={20} height={12} rx={6} fill={paint.sand} />
      <Circle cx={87} cy={39.5} r={3} fill={paint.ink} />
      <Circle cx={72} cy={35} r={2} fill={paint.ink} />
      <Path d="M63 26Q52 28 53 44Q56 50 62 45Q67 36 63 26Z" fill={paint.cocoa} />
      <Stroke d="M56 51L69 56" colour={paint.red} width={4} />
      <Stroke d="M56 51Q36 46 26 24" colour={paint.red} width={2.4} />
      <Circle cx={23} cy={19} r={6} fill="none" stroke={paint.red} strokeWidth={2.6} />
    </>
  );
}

export function WaterPlants(): ReactElement {
  return (
    <>
      <Stroke d="M30 70V48" colour={paint.forest} width={3} />
      <Leaf x={30} y={68} scale={0.7} turn={-55} />
      <Leaf x={30} y={68} scale={0.7} turn={55} />
      <Flower x={30} y={45} scale={1.1} />
      <Flowerpot x={30} y={77} scale={1.05} />
      <WateringCan x={69} y={27} scale={0.95} turn={-32} />
      <Drop x={46} y={45} scale={0.8} />
      <Drop x={52} y={52} scale={0.8} />
      <Drop x={44} y={55} scale={0.7} />
    </>
  );
}

export function WashCar(): ReactElement {
  return (
    <>
      <Car x={50} y={66} scale={1.2} />
      <Circle cx={30} cy={39} r={7} fill={paint.white} />
      <Circle cx={40} cy={36} r={8} fill={paint.white} />
      <Circle cx={51} cy={38} r={6} fill={paint.white} />
      <At x={62} y={32} turn={20}>
        <Rect x={-12} y={-7} width={24} height={14} rx={5} fill={paint.gold} />
        <Circle cx={-5} cy={-1} r={1.7} fill={paint.amber} />
        <Circle cx={2} cy={3} r={1.3} fill={paint.amber} />
        <Circle cx={6} cy={-2} r={1.7} fill={paint.amber} />
      </At>
      <Bubble x={18} y={28} scale={1.1} />
      <Bubble x={36} y={18} scale={0.9} />
      <Bubble x={83} y={42} />
      <Bubble x={80} y={20} scale={0.7} />
      <Bubble x={46} y={66} scale={0.8} />
    </>
  );
}

export function TakeBinOut(): ReactElement {
  return (
    <>
      <Path d="M22 38H66L62 82Q61.5 86 57 86H31Q26.5 86 26 82Z" fill={paint.green} />
      <Stroke d="M34 50L35.5 76M44 50V76M54 50L52.5 76" colour={paint.forest} width={3} />
      <Circle cx={50} cy={33} r={7} fill={paint.white} />
      <Rect x={55} y={24} width={7} height={14} rx={2} fill={paint.blue} />
      <Rect x={19} y={36} width={50} height={6} rx={3} fill={paint.forest} />
      <At x={40} y={25} turn={-20}>
        <Stroke d="M-6 -4V-9H6V-4" colour={paint.forest} width={3} />
        <Rect x={-25} y={-4} width={50} height={7} rx={3.5} fill={paint.forest} />
      </At>
      <Path d="M73 61L68 53L75 55L82 52L78 61Q90 68 89 79Q88 87 75 87Q61 87 61 78Q61 68 73 61Z" fill={paint.navy} />
      <Stroke d="M72 61H79" colour={paint.yellow} width={2.4} />
      <Stroke d="M68 71Q66 75 67 79" colour={paint.white} opacity={0.35} width={2} />
    </>
  );
}
