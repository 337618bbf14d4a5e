import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, Stroke } from '../drawing';
import { paint } from '../paint';
import { Person } from '../props/Person';
import { Ball, Basket, Pencil, Shirt, Teddy } from '../props/household';
import { Bubble, Drop } from '../props/nature';
import { Heart, Sparkle, Star } from '../props/symbols';

export function MakeBed(): ReactElement {
  return (
    <>
      <Rect x={11} y={30} width={8} height={50} rx={4} fill={paint.brown} />
      <Rect x={81} y={46} width={8} height={34} rx={4} fill={paint.brown} />
      <Rect x={18} y={54} width={64} height={12} rx={3} fill={paint.sand} />
      <At x={30} y={47} turn={14}>
        <Rect x={-12} y={-6} width={24} height={13} rx={6} fill={paint.white} />
      </At>
      <Path d="M42 45H72Q82 45 82 55V68H42Z" fill={paint.blue} />
      <Rect x={40} y={44} width={10} height={24} rx={3} fill={paint.sky} />
      <Rect x={16} y={66} width={68} height={7} rx={1} fill={paint.wood} />
      <Star x={60} y={54} scale={0.4} colour={paint.yellow} />
      <Star x={72} y={59} scale={0.4} colour={paint.yellow} />
      <Path d="M66 14A11 11 0 1 0 78 29A10 10 0 0 1 66 14Z" fill={paint.gold} />
      <Sparkle x={45} y={24} scale={0.8} />
    </>
  );
}

export function TidyToys(): ReactElement {
  return (
    <>
      <Teddy x={36} y={39} scale={1.15} />
      <Ball x={68} y={46} scale={1.15} />
      <Rect x={17} y={55} width={66} height={31} rx={4} fill={paint.teal} />
      <Rect x={14} y={52} width={72} height={8} rx={3} fill={paint.forest} />
      <Star x={50} y={73} scale={0.8} colour={paint.yellow} />
      <Circle cx={29} cy={73} r={3} fill={paint.cream} />
      <Circle cx={71} cy={73} r={3} fill={paint.cream} />
    </>
  );
}

export function BrushTeeth(): ReactElement {
  return (
    <>
      <Path
        d="M38 30C22 20 9 30 13 48C15 58 18 62 20 75C22 86 30 85 32 76C34 65 42 65 44 76C46 85 54 86 56 75C58 62 61 58 63 48C67 30 54 20 38 30Z"
        fill={paint.white}
      />
      <Circle cx={29} cy={45} r={2.2} fill={paint.ink} />
      <Circle cx={47} cy={45} r={2.2} fill={paint.ink} />
      <Stroke d="M32 52Q38 58 44 52" colour={paint.ink} width={2} />
      <Circle cx={23} cy={51} r={3} fill={paint.pink} />
      <Circle cx={53} cy={51} r={3} fill={paint.pink} />
      <Rect x={70} y={20} width={12} height={22} rx={2} fill={paint.white} />
      <Stroke d="M71 25H80M71 31H80M71 37H80" colour={paint.blue} width={1.4} />
      <Stroke d="M68 20Q64 25 68 30Q64 35 68 40" colour={paint.teal} width={5} />
      <Stroke d="M83 20V56" colour={paint.red} width={6} />
      <Stroke d="M83 56V82" colour={paint.red} width={9} />
      <Stroke d="M83 60V72" colour={paint.white} opacity={0.6} width={2} />
      <Sparkle x={18} y={18} />
      <Bubble x={54} y={17} scale={0.8} />
    </>
  );
}

export function WashDishes(): ReactElement {
  return (
    <>
      <Stroke d="M80 56V25Q80 16 71 16Q62 16 62 24" colour={paint.slate} width={6} />
      <Drop x={62} y={34} />
      <Circle cx={35} cy={44} r={22} fill={paint.white} />
      <Circle cx={35} cy={44} r={20.5} fill="none" stroke={paint.blue} strokeWidth={3} />
      <Circle cx={35} cy={44} r={12} fill="none" stroke={paint.mist} strokeWidth={2} />
      <Circle cx={20} cy={60} r={7} fill={paint.white} />
      <Circle cx={48} cy={58} r={8} fill={paint.white} />
      <Circle cx={60} cy={55} r={9} fill={paint.white} />
      <Circle cx={73} cy={59} r={8} fill={paint.white} />
      <Path d="M14 63H86L81 80Q79 86 72 86H28Q21 86 19 80Z" fill={paint.teal} />
      <Rect x={10} y={60} width={80} height={7} rx={3.5} fill={paint.forest} />
      <Bubble x={16} y={20} />
      <Bubble x={49} y={17} scale={0.7} />
      <Bubble x={69} y={45} scale={0.8} />
      <Bubble x={53} y={52} />
    </>
  );
}

export function LayTable(): ReactElement {
  return (
    <>
      <Rect x={7} y={22} width={86} height={58} rx={7} fill={paint.red} />
      <Stroke d="M10 30H90M10 72H90" colour={paint.white} opacity={0.25} width={3} />
      <Circle cx={50} cy={51} r={23} fill={paint.white} />
      <Circle cx={50} cy={51} r={15} fill="none" stroke={paint.mist} strokeWidth={2.5} />
      <Stroke d="M12.5 32V42Q12.5 48 17.5 48Q22.5 48 22.5 42V32M17.5 32V48" colour={paint.white} width={2.4} />
      <Stroke d="M17.5 48V71M84 52V71" colour={paint.white} width={4} />
      <Path d="M86 30Q76 35 78 55H86Z" fill={paint.white} />
    </>
  );
}

export function DoLaundry(): ReactElement {
  return (
    <>
      <Shirt x={38} y={38} scale={1.25} turn={-14} colour={paint.blue} />
      <At x={70} y={36} turn={14}>
        <Path d="M-6 18V-12Q-6 -18 0 -18H9Q15 -17 14 -12Q13 -8 6 -7V18Z" fill={paint.berry} />
        <Stroke d="M-4.8 1H4.8M-4.8 7H4.8" colour={paint.white} width={2.4} />
      </At>
      <Basket x={50} y={66} scale={1.4} />
      <Path d="M56 49H67V68Q67 74 61 74H52Q47 73 48 68Q49 65 56 64Z" fill={paint.yellow} />
      <Rect x={56} y={53} width={11} height={3.5} fill={paint.red} />
    </>
  );
}

export function FeedPet(): ReactElement {
  return (
    <>
      <Stroke d="M24 78Q9 76 13 58" colour={paint.orange} width={6} />
      <Ellipse cx={37} cy={66} rx={17} ry={19} fill={paint.orange} />
      <Ellipse cx={39} cy={69} rx={8} ry={12} fill={paint.cream} />
      <Path d="M20 34L20 13L35 23H43L58 13L58 34Z" fill={paint.orange} />
      <Path d="M23 26V19L30 24ZM55 26V19L48 24Z" fill={paint.pink} />
      <Ellipse cx={39} cy={37} rx={21} ry={17} fill={paint.orange} />
      <Circle cx={31} cy={35} r={2.3} fill={paint.ink} />
      <Circle cx={47} cy={35} r={2.3} fill={paint.ink} />
      <Path d="M36 40H42L39 43.5Z" fill={paint.berry} />
      <Stroke
        d="M34 46Q38 47 39 43.5Q40 47 44 46M25 41L14 39M25 44L15 47M53 41L64 39M53 44L63 47"
        colour={paint.ink}
        width={1.2}
      />
      <Stroke d="M35 23V27M39 22V28M43 23V27" colour={paint.brick} width={1.8} />
      <Ellipse cx={30} cy={84} rx={6} ry={3.5} fill={paint.cream} />
      <Ellipse cx={44} cy={84} rx={6} ry={3.5} fill={paint.cream} />
      <Circle cx={65} cy={69} r={4} fill={paint.brown} />
      <Circle cx={72} cy={66} r={4.5} fill={paint.cocoa} />
      <Circle cx={79} cy={69} r={4} fill={paint.brown} />
      <Path d="M59 70H85L90 86H54Z" fill={paint.blue} />
      <Heart x={72} y={78} scale={0.42} colour={paint.white} />
    </>
  );
}

export function SweepFloor(): ReactElement {
  return (
    <>
      <At x={44} y={58} turn={24}>
        <Stroke d="M0 -46V0" colour={paint.brown} width={5} />
        <Path d="M-10 2H10L19 28Q0 32 -19 28Z" fill={paint.gold} />
        <Stroke d="M-6 11L-10 27M0 11V28M6 11L10 27" colour={paint.amber} width={1.6} />
        <Rect x={-11} y={-3} width={22} height={9} rx={3} fill={paint.red} />
      </At>
      <Path d="M56 87Q58 78 65 79Q70 70 77 78Q86 77 88 87Z" fill={paint.silver} />
      <Circle cx={66} cy={67} r={2} fill={paint.slate} />
      <Circle cx={79} cy={65} r={2.6} fill={paint.silver} />
      <Circle cx={86} cy={72} r={1.6} fill={paint.slate} />
      <Sparkle x={20} y={34} scale={1.2} />
      <Sparkle x={32} y={20} scale={0.7} />
    </>
  );
}

export function DoHomework(): ReactElement {
  return (
    <>
      <At x={44} y={50} turn={-6}>
        <Rect x={-28} y={-35} width={56} height={71} rx={5} fill={paint.blue} />
        <Rect x={-23} y={-32} width={48} height={64} rx={3} fill={paint.white} />
        <Stroke d="M-13 -19H16M-13 -8H16M-13 3H10" colour={paint.silver} width={2.4} />
        <Stroke d="M-13 19Q-9 9 -7 17T0 17T8 18" colour={paint.navy} width={2.2} />
        <Stroke d="M-31 -23H-21M-31 -8H-21M-31 7H-21M-31 22H-21" colour={paint.navy} width={3} />
      </At>
      <Pencil x={57} y={68} scale={1.25} turn={32} />
    </>
  );
}

export function ReadBook(): ReactElement {
  return (
    <>
      <Person x={50} y={32} scale={1.15} look="bunches" colour={paint.gold} />
      <Path d="M19 49Q38 46 50 54Q62 46 81 49V60H19Z" fill={paint.white} />
      <Path d="M15 53Q36 51 50 59V89Q36 81 15 83Z" fill={paint.red} />
      <Path d="M85 53Q64 51 50 59V89Q64 81 85 83Z" fill={paint.brick} />
      <Star x={68} y={68} scale={0.7} colour={paint.yellow} />
      <Stroke d="M25 63Q34 63 42 66M25 71Q34 71 42 74" colour={paint.cream} width={2} />
      <Circle cx={15} cy={69} r={5} fill={paint.brown} />
      <Circle cx={85} cy={69} r={5} fill={paint.brown} />
    </>
  );
}

export function HelpCook(): ReactElement {
  return (
    <>
      <Stroke d="M60 50L77 19" colour={paint.brown} width={4.5} />
      <Stroke d="M32 36Q26 30 32 25Q37 20 32 14M48 36Q42 30 48 25Q53 20 48 14" colour={paint.white} width={3.5} />
      <Stroke d="M12 57H22M78 57H88" colour={paint.ink} width={5} />
      <Circle cx={34} cy={46} r={6} fill={paint.green} />
      <Circle cx={46} cy={46} r={5} fill={paint.orange} />
      <Path d="M21 48H79V72Q79 84 67 84H33Q21 84 21 72Z" fill={paint.red} />
      <Rect x={17} y={45} width={66} height={7} rx={3.5} fill={paint.brick} />
      <Circle cx={35} cy={64} r={3.4} fill={paint.cream} />
      <Circle cx={50} cy={72} r={3.4} fill={paint.cream} />
      <Circle cx={65} cy={64} r={3.4} fill={paint.cream} />
    </>
  );
}

export function AnyChore(): ReactElement {
  return (
    <>
      <Star x={50} y={52} scale={3.3} />
      <Circle cx={42} cy={50} r={2.5} fill={paint.ink} />
      <Circle cx={58} cy={50} r={2.5} fill={paint.ink} />
      <Stroke d="M44 58Q50 64 56 58" colour={paint.ink} width={2.2} />
      <Circle cx={36} cy={56} r={3} fill={paint.red} opacity={0.35} />
      <Circle cx={64} cy={56} r={3} fill={paint.red} opacity={0.35} />
      <Sparkle x={20} y={22} colour={paint.white} />
      <Sparkle x={80} y={22} scale={0.8} colour={paint.white} />
    </>
  );
}
