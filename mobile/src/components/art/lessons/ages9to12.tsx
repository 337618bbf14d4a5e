import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { At, Stroke } from '../drawing';
import { paint } from '../paint';
import { Jar } from '../props/Jar';
import { Person } from '../props/Person';
import { Pencil } from '../props/household';
import { Coin, CoinStack } from '../props/money';
import { Cloud, Drop, Flower, Flowerpot, Leaf, Sun } from '../props/nature';
import { Balloon, Gem, Skateboard } from '../props/shopping';
import { Sparkle, Star, Tick } from '../props/symbols';
import { Backdrop, Grass, Table } from './stage';

export function PartyBudget(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.lilacWash} />
      <Stroke d="M52 0Q100 20 150 4" colour={paint.slate} width={0.8} />
      <Path d="M61 3.5L73 7L64 16Z" fill={paint.red} />
      <Path d="M82 9L95 11L87 21Z" fill={paint.gold} />
      <Path d="M104 11H117L111 22Z" fill={paint.teal} />
      <Path d="M126 10L139 7L135 19Z" fill={paint.berry} />
      <Balloon x={17} y={26} turn={-4} />
      <Balloon x={35} y={24} scale={1.05} turn={8} colour={paint.teal} />
      <Table />
      <Ellipse cx={73} cy={86} rx={30} ry={4.5} fill={paint.white} />
      <Rect x={50} y={56} width={46} height={29} rx={4} fill={paint.brown} />
      <Rect x={50} y={73} width={46} height={4} fill={paint.cream} />
      <Path
        d="M49 60Q49 53 56 53H90Q97 53 97 60V64A6 5 0 0 1 85 64A6 5 0 0 1 73 64A6 5 0 0 1 61 64A6 5 0 0 1 49 64Z"
        fill={paint.pink}
      />
      <Stroke d="M61 53V44M73 53V44M85 53V44" colour={paint.blue} width={3} />
      <Ellipse cx={61} cy={38} rx={2.2} ry={3.5} fill={paint.orange} />
      <Ellipse cx={73} cy={38} rx={2.2} ry={3.5} fill={paint.orange} />
      <Ellipse cx={85} cy={38} rx={2.2} ry={3.5} fill={paint.orange} />
      <CoinStack x={116} y={88} scale={0.8} count={6} />
      <CoinStack x={135} y={88} scale={0.8} count={3} />
      <CoinStack x={25} y={90} scale={0.8} count={2} />
    </>
  );
}

export function BestBuy(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.mintWash} />
      <Person
        x={68}
        y={35}
        scale={0.95}
        look="crop"
        colour={paint.blue}
        left={[-24, 20]}
        right={[24, 20]}
        isWondering
      />
      <Table />
      <Rect x={12} y={45} width={27} height={37} rx={2} fill={paint.orange} />
      <Rect x={17} y={50} width={17} height={4} rx={2} fill={paint.cream} />
      <Circle cx={22} cy={65} r={3.5} fill={paint.yellow} />
      <Circle cx={29} cy={65} r={3.5} fill={paint.yellow} />
      <Path d="M16 66H35A9.5 9 0 0 1 16 66Z" fill={paint.white} />
      <Rect x={100} y={20} width={40} height={62} rx={2} fill={paint.red} />
      <Rect x={107} y={27} width={26} height={6} rx={3} fill={paint.cream} />
      <Circle cx={112} cy={52} r={5} fill={paint.yellow} />
      <Circle cx={120} cy={49} r={5.5} fill={paint.yellow} />
      <Circle cx={128} cy={52} r={5} fill={paint.yellow} />
      <Path d="M105 53H135A15 14 0 0 1 105 53Z" fill={paint.white} />
      <Path d="M9 87L16 80H43V94H16ZM93 87L100 80H141V94H100Z" fill={paint.white} />
      <Coin x={23} y={87} scale={0.5} />
      <Coin x={35} y={87} scale={0.5} />
      <Coin x={108} y={87} scale={0.5} />
      <Coin x={120} y={87} scale={0.5} />
      <Coin x={132} y={87} scale={0.5} />
    </>
  );
}

export function PathNotTaken(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Cloud x={126} y={14} scale={0.6} />
      <Cloud x={18} y={48} scale={0.5} />
      <Path d="M0 66Q75 54 150 66V100H0Z" fill={paint.lime} />
      <Path d="M56 100Q52 82 0 77V68Q58 70 75 87Q92 70 150 68V77Q98 82 94 100Z" fill={paint.sand} />
      <Rect x={72} y={8} width={6} height={71} rx={3} fill={paint.brown} />
      <Path d="M74 12H34L22 26L34 40H74Z" fill={paint.white} />
      <Path d="M76 28H118L130 42L118 56H76Z" fill={paint.yellow} />
      <Skateboard x={51} y={25} scale={0.65} turn={-8} />
      <Stroke d="M90 45V42A9 9 0 0 1 108 42V45" colour={paint.navy} width={3} />
      <Rect x={86} y={41} width={7} height={11} rx={3} fill={paint.violet} />
      <Rect x={105} y={41} width={7} height={11} rx={3} fill={paint.violet} />
      <Rect x={72} y={8} width={6} height={60} rx={3} fill={paint.brown} />
      <Coin x={75} y={91} scale={0.7} />
      <Flower x={20} y={90} scale={0.4} colour={paint.white} />
      <Flower x={130} y={90} scale={0.4} colour={paint.white} />
    </>
  );
}

export function AdvertTricks(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.peachWash} />
      <Person
        x={124}
        y={38}
        scale={0.95}
        look="bob"
        colour={paint.violet}
        left={[-13, 13]}
        right={[13, 13]}
        isWondering
      />
      <Table />
      <Stroke d="M32 72L27 86M76 72L81 86" colour={paint.navy} width={4} />
      <Rect x={9} y={14} width={90} height={61} rx={6} fill={paint.navy} />
      <Rect x={13} y={18} width={82} height={53} rx={3} fill={paint.berry} />
      <Path
        d="M54 20L60 28L72 23L72 33L87 34L79 44L88 54L73 56L72 66L61 61L54 69L47 61L36 66L35 56L20 54L29 44L21 34L36 33L36 23L48 28Z"
        fill={paint.yellow}
      />
      <Path d="M51 32H64V52Q64 59 57 59H46Q40 58 41 53Q42 49 51 48Z" fill={paint.teal} />
      <Rect x={51} y={35} width={13} height={3} fill={paint.white} />
      <Rect x={51} y={41} width={13} height={3} fill={paint.white} />
      <Path d="M51 31L50 23L54.5 26L57.5 21L60.5 26L65 23L64 31Z" fill={paint.amber} />
      <Sparkle x={39} y={41} scale={0.8} colour={paint.white} />
      <Sparkle x={72} y={46} scale={0.7} colour={paint.white} />
      <Star x={21} y={25} scale={0.35} colour={paint.white} />
      <Star x={87} y={64} scale={0.35} colour={paint.white} />
    </>
  );
}

export function GemsAndScams(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.lilacWash} />
      <Table />
      <Rect x={8} y={32} width={100} height={54} rx={14} fill={paint.red} />
      <Rect x={27} y={32} width={62} height={54} fill={paint.navy} />
      <Rect x={31} y={37} width={54} height={44} rx={2} fill={paint.skyWash} />
      <Stroke d="M13 56H22M17.5 51.5V60.5" colour={paint.cream} width={3.4} />
      <Circle cx={101} cy={52} r={3} fill={paint.yellow} />
      <Circle cx={95} cy={60} r={3} fill={paint.cream} />
      <Rect x={42} y={45} width={32} height={17} rx={6} fill={paint.cocoa} />
      <Gem x={52} y={57} scale={0.65} turn={-15} />
      <Gem x={64} y={56} scale={0.65} turn={15} colour={paint.berry} />
      <Rect x={41} y={61} width={34} height={16} rx={2} fill={paint.wood} />
      <Rect x={41} y={61} width={34} height={4} fill={paint.gold} />
      <Rect x={55} y={63} width={6} height={8} rx={2} fill={paint.cocoa} />
      <Gem x={30} y={17} scale={0.7} turn={-15} colour={paint.violet} />
      <Coin x={58} y={16} scale={0.7} />
      <Gem x={84} y={17} scale={0.7} turn={15} colour={paint.blue} />
      <Stroke d="M131 0V20" colour={paint.slate} width={0.9} />
      <Circle cx={131} cy={22} r={2} fill="none" stroke={paint.slate} strokeWidth={1.5} />
      <Stroke d="M131 24V43A7 7 0 0 1 117 43V38L120 41" colour={paint.slate} width={2.4} />
      <Gem x={131} y={34} scale={0.9} />
      <Path d="M128 60Q134 65 142 65Q143 85 128 93Q113 85 114 65Q122 65 128 60Z" fill={paint.blue} />
      <Tick x={128} y={76} scale={1.3} colour={paint.white} />
    </>
  );
}

export function GrowingMoney(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Sun x={20} y={19} scale={0.9} />
      <Table />
      <Stroke
        d="M27 74V58M69 74V42M69 62L58 52M69 60L81 50M118 74V18M118 62L102 52M118 60L135 50M118 42L103 31M118 40L133 29"
        colour={paint.forest}
        width={2.4}
      />
      <Leaf x={27} y={71} scale={0.5} turn={55} />
      <Leaf x={69} y={71} scale={0.55} turn={-60} />
      <Leaf x={69} y={71} scale={0.55} turn={60} />
      <Leaf x={118} y={72} scale={0.65} turn={-65} />
      <Leaf x={118} y={72} scale={0.65} turn={65} />
      <Leaf x={118} y={52} scale={0.5} turn={-45} />
      <Leaf x={118} y={51} scale={0.5} turn={45} />
      <Coin x={27} y={55} scale={0.7} />
      <Coin x={69} y={38} scale={0.7} />
      <Coin x={56} y={50} scale={0.6} />
      <Coin x={83} y={48} scale={0.6} />
      <Coin x={118} y={15} scale={0.8} />
      <Coin x={101} y={29} scale={0.7} />
      <Coin x={135} y={27} scale={0.7} />
      <Coin x={100} y={50} scale={0.7} />
      <Coin x={137} y={48} scale={0.7} />
      <Flowerpot x={27} y={81} scale={0.9} />
      <Flowerpot x={69} y={81} scale={0.9} />
      <Flowerpot x={118} y={81} scale={0.9} />
    </>
  );
}

export function BorrowNow(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.butterWash} />
      <Rect x={88} y={14} width={52} height={53} rx={4} fill={paint.white} />
      <Path d="M88 27V18Q88 14 92 14H136Q140 14 140 18V27Z" fill={paint.red} />
      <Stroke d="M100 10V18M128 10V18" colour={paint.navy} width={2.6} />
      <Coin x={99} y={38} scale={0.6} />
      <Coin x={114} y={38} scale={0.6} />
      <Coin x={129} y={38} scale={0.6} />
      <Coin x={99} y={55} scale={0.6} />
      <Coin x={116} y={55} scale={0.6} />
      <Circle cx={116} cy={55} r={8.5} fill="none" stroke={paint.red} strokeWidth={1.6} />
      <Person x={44} y={31} look="bunches" colour={paint.teal} left={[-24, 32]} right={[24, 25]} />
      <Table />
      <Skateboard x={44} y={60} scale={1.15} turn={-8} />
      <Path d="M80 81H116L121 95H75Z" fill={paint.white} />
      <Stroke d="M86 85H110" colour={paint.silver} width={1.2} />
      <Stroke d="M85 91Q88 87 89 90T94 90T100 91" colour={paint.navy} width={1.2} />
      <Pencil x={110} y={91} scale={0.55} turn={58} />
    </>
  );
}

export function RainyDay(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Cloud x={23} y={16} scale={0.9} colour={paint.silver} />
      <Cloud x={129} y={15} scale={0.8} colour={paint.silver} />
      <Grass />
      <Ellipse cx={24} cy={88} rx={15} ry={3.5} fill={paint.sky} />
      <Ellipse cx={128} cy={88} rx={13} ry={3} fill={paint.sky} />
      <Jar x={65} y={70} scale={0.5} colour={paint.forest} kind="save" fill={0.6} />
      <At x={80} y={37} turn={-13}>
        <Stroke d="M0 -31V46A5 5 0 0 0 10 46" colour={paint.cocoa} width={2.6} />
        <Path d="M-42 0C-38 -37 38 -37 42 0Q28 -8 15 0Q0 -8 -15 0Q-28 -8 -42 0Z" fill={paint.red} />
        <Path d="M0 -27.7Q14 -20 15 0Q0 -8 -15 0Q-14 -20 0 -27.7Z" fill={paint.yellow} />
      </At>
      <Drop x={13} y={36} scale={0.8} />
      <Drop x={27} y={44} scale={0.8} />
      <Drop x={15} y={58} scale={0.8} />
      <Drop x={29} y={68} scale={0.8} />
      <Drop x={139} y={34} scale={0.8} />
      <Drop x={127} y={48} scale={0.8} />
      <Drop x={139} y={60} scale={0.8} />
      <Drop x={122} y={68} scale={0.8} />
    </>
  );
}
