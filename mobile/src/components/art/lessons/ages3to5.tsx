import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Stroke } from '../drawing';
import { paint } from '../paint';
import { Person } from '../props/Person';
import { Ball, Basket, Car, Shirt, Sock, Teddy } from '../props/household';
import { Coin } from '../props/money';
import { Cloud, Sun } from '../props/nature';
import { Apple, Bottle, Kite } from '../props/shopping';
import { Heart, Padlock, Sparkle, Star } from '../props/symbols';
import { Backdrop, Grass, Table } from './stage';

export function MeetTheCoins(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Person x={48} y={33} look="bunches" colour={paint.red} right={[29, 8]} />
      <Coin x={82} y={30} scale={1.35} />
      <Sparkle x={101} y={17} scale={0.8} />
      <Sparkle x={103} y={37} scale={0.5} />
      <Table />
      <Coin x={98} y={68} scale={0.8} metal="silver" />
      <Coin x={110} y={66} scale={0.9} metal="silver" />
      <Coin x={122} y={69} scale={0.7} metal="silver" />
      <Path d="M87 70H133Q131 89 110 89Q89 89 87 70Z" fill={paint.teal} />
      <Stroke d="M96 77H124" colour={paint.white} opacity={0.5} width={2} />
      <Coin x={24} y={87} scale={0.85} />
      <Coin x={45} y={88} scale={0.6} metal="copper" />
      <Coin x={64} y={87} scale={0.75} metal="copper" />
    </>
  );
}

export function WorkAndEarn(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.mintWash} />
      <Person x={43} y={33} look="tuft" colour={paint.blue} left={[-26, 12]} right={[29, 22]} />
      <Sock x={14} y={59} scale={0.9} />
      <Circle cx={17} cy={45} r={4.4} fill={paint.peach} />
      <Table />
      <Teddy x={114} y={50} scale={1.45} />
      <Coin x={87} y={55} scale={0.95} />
      <Sparkle x={85} y={36} scale={0.7} />
      <Sock x={66} y={84} scale={0.8} turn={10} colour={paint.violet} />
      <Sock x={81} y={84} scale={0.8} turn={10} colour={paint.violet} />
    </>
  );
}

export function WorthTheWait(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.lilacWash} />
      <Person x={69} y={36} scale={0.95} look="bob" colour={paint.teal} left={[-7, 20]} right={[7, 20]} />
      <Table />
      <Path d="M14 44H38Q38 58 28 64Q38 70 38 84H14Q14 70 24 64Q14 58 14 44Z" fill={paint.white} />
      <Path d="M17 52H35Q33 59 26 63Q19 59 17 52ZM16 84Q26 67 36 84Z" fill={paint.gold} />
      <Stroke d="M26 62V78" colour={paint.gold} width={1.2} />
      <Rect x={10} y={40} width={32} height={5} rx={2.5} fill={paint.brown} />
      <Rect x={10} y={83} width={32} height={5} rx={2.5} fill={paint.brown} />
      <Rect x={102} y={71} width={17} height={17} rx={2} fill={paint.red} />
      <Rect x={120} y={71} width={17} height={17} rx={2} fill={paint.blue} />
      <Rect x={111} y={54} width={17} height={17} rx={2} fill={paint.green} />
      <Rect x={113} y={37} width={17} height={17} rx={2} fill={paint.gold} />
      <Path d="M110 37L121.5 20L133 37Z" fill={paint.violet} />
      <Star x={121.5} y={45.5} scale={0.45} colour={paint.white} />
      <Circle cx={119.5} cy={62.5} r={4} fill={paint.white} />
      <Heart x={110.5} y={79} scale={0.42} colour={paint.white} />
      <Sparkle x={128.5} y={79.5} scale={0.85} colour={paint.white} />
      <Sparkle x={136} y={18} scale={0.7} />
    </>
  );
}

export function ThisOrThat(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.butterWash} />
      <Circle cx={27} cy={32} r={22} fill={paint.white} />
      <Circle cx={53} cy={44} r={2.6} fill={paint.white} />
      <Circle cx={123} cy={32} r={22} fill={paint.white} />
      <Circle cx={97} cy={44} r={2.6} fill={paint.white} />
      <Car x={27} y={35} scale={0.52} />
      <Circle cx={123} cy={32} r={15} fill={paint.mist} />
      <Ball x={123} y={32} scale={1.2} turn={20} />
      <Person x={75} y={36} look="crop" colour={paint.violet} left={[-11, 29]} right={[11, 29]} isWondering />
      <Table />
      <Coin x={75} y={64} scale={0.9} />
    </>
  );
}

export function NeedsAndWants(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.peachWash} />
      <Cloud x={86} y={16} scale={0.6} />
      <Grass />
      <Stroke d="M0 9Q30 18 62 0" colour={paint.slate} width={0.8} />
      <Shirt x={31} y={25} scale={0.95} turn={-5} colour={paint.blue} />
      <Stroke d="M22 11V17M38 9V15" colour={paint.brown} width={2} />
      <Bottle x={18} y={60} scale={0.9} turn={-8} />
      <Apple x={33} y={58} scale={0.75} />
      <Apple x={46} y={59} scale={0.65} colour={paint.gold} />
      <Basket x={31} y={75} scale={0.95} />
      <Teddy x={82} y={59} scale={1.2} />
      <Kite x={128} y={26} turn={14} />
      <Car x={125} y={85} scale={0.5} colour={paint.blue} />
    </>
  );
}

export function PlayShop(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Grass />
      <Rect x={29} y={18} width={4} height={60} fill={paint.brown} />
      <Rect x={117} y={18} width={4} height={60} fill={paint.brown} />
      <Person x={75} y={44} scale={0.8} look="bob" colour={paint.gold} right={[27, 10]} />
      <Coin x={101} y={46} scale={0.65} />
      <Path d="M32 6H118L125 20H25Z" fill={paint.white} />
      <Path
        d="M32 6H49L45 20A10 7 0 0 1 25 20ZM66 6H84L85 20A10 7 0 0 1 65 20ZM101 6H118L125 20A10 7 0 0 1 105 20Z"
        fill={paint.red}
      />
      <Path d="M45 19.8A10 7 0 0 0 65 19.8ZM85 19.8A10 7 0 0 0 105 19.8Z" fill={paint.white} />
      <Apple x={41} y={64} scale={0.6} />
      <Apple x={54} y={64} scale={0.6} />
      <Apple x={47.5} y={55} scale={0.6} colour={paint.green} />
      <Apple x={108} y={64} scale={0.6} colour={paint.orange} />
      <Rect x={28} y={72} width={94} height={22} rx={2} fill={paint.wood} />
      <Stroke d="M32 81H118M32 88H118" colour={paint.brown} opacity={0.4} width={1.2} />
      <Rect x={24} y={69} width={102} height={6} rx={3} fill={paint.brown} />
    </>
  );
}

export function SafePlace(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.roseWash} />
      <Person x={32} y={37} scale={0.95} look="tuft" colour={paint.green} right={[29, 2]} />
      <Coin x={63} y={31} scale={0.8} />
      <Stroke d="M72 21L75 19M81 16L85 15" colour={paint.berry} width={1.4} />
      <Table />
      <Rect x={74} y={50} width={56} height={39} rx={3} fill={paint.cream} />
      <Path d="M67 53L82 30H122L137 53Z" fill={paint.red} />
      <Stroke d="M93 38H111" colour={paint.ink} width={3} />
      <Coin x={101} y={20} scale={0.85} />
      <Path d="M94 89V70A8 8 0 0 1 110 70V89Z" fill={paint.teal} />
      <Circle cx={106} cy={77} r={1.4} fill={paint.yellow} />
      <Rect x={79} y={61} width={10} height={10} rx={2} fill={paint.sky} />
      <Rect x={115} y={61} width={10} height={10} rx={2} fill={paint.sky} />
      <Padlock x={128} y={83} scale={0.85} />
      <Coin x={50} y={88} scale={0.65} />
    </>
  );
}

export function SharingPicnic(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Sun x={15} y={15} scale={0.7} />
      <Person x={75} y={33} look="bunches" colour={paint.violet} left={[-27, 22]} right={[27, 22]} />
      <Grass />
      <Path d="M20 74H130L146 97H4Z" fill={paint.red} />
      <Stroke
        d="M18 81H132M12 90H138M42 76L36 95M75 76V95M108 76L114 95"
        colour={paint.white}
        opacity={0.35}
        width={3}
      />
      <Stroke d="M66 73L55 76L79 79M84 73L95 76L71 79" colour={paint.navy} width={9} />
      <Teddy x={23} y={57} />
      <Ellipse cx={120} cy={38} rx={3.6} ry={11} fill={paint.white} />
      <Ellipse cx={130} cy={38} rx={3.6} ry={11} fill={paint.white} />
      <Ellipse cx={120} cy={38} rx={1.6} ry={7} fill={paint.pink} />
      <Ellipse cx={130} cy={38} rx={1.6} ry={7} fill={paint.pink} />
      <Ellipse cx={125} cy={71} rx={10} ry={11} fill={paint.white} />
      <Ellipse cx={125} cy={54} rx={11} ry={10} fill={paint.white} />
      <Ellipse cx={118} cy={80} rx={5} ry={3} fill={paint.white} />
      <Ellipse cx={132} cy={80} rx={5} ry={3} fill={paint.white} />
      <Circle cx={121} cy={53} r={1.3} fill={paint.ink} />
      <Circle cx={129} cy={53} r={1.3} fill={paint.ink} />
      <Ellipse cx={125} cy={57} rx={1.8} ry={1.3} fill={paint.berry} />
      <Circle cx={45} cy={50} r={6} fill={paint.wood} />
      <Circle cx={43} cy={48} r={1} fill={paint.cocoa} />
      <Circle cx={47} cy={51} r={1} fill={paint.cocoa} />
      <Circle cx={43.5} cy={53} r={1} fill={paint.cocoa} />
      <Circle cx={105} cy={50} r={6} fill={paint.wood} />
      <Circle cx={103} cy={48} r={1} fill={paint.cocoa} />
      <Circle cx={107.5} cy={50} r={1} fill={paint.cocoa} />
      <Circle cx={104} cy={53} r={1} fill={paint.cocoa} />
      <Ellipse cx={36} cy={90} rx={13} ry={5} fill={paint.white} />
      <Ellipse cx={75} cy={90.5} rx={13} ry={5} fill={paint.white} />
      <Ellipse cx={114} cy={90} rx={13} ry={5} fill={paint.white} />
      <Ellipse cx={36} cy={89} rx={6} ry={3} fill={paint.wood} />
      <Ellipse cx={75} cy={89.5} rx={6} ry={3} fill={paint.wood} />
      <Ellipse cx={114} cy={89} rx={6} ry={3} fill={paint.wood} />
      <Heart x={108} y={22} scale={0.5} />
    </>
  );
}
