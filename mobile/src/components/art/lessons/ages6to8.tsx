import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { At, Stroke } from '../drawing';
import { paint } from '../paint';
import { Jar } from '../props/Jar';
import { Hand, Person } from '../props/Person';
import { Ball, Basket, Pencil } from '../props/household';
import { Coin, CoinStack, Note } from '../props/money';
import { Leaf } from '../props/nature';
import { Apple, Bottle, Kite, Loaf } from '../props/shopping';
import { Bag, Heart, Sparkle, Tick } from '../props/symbols';
import { Backdrop, Table } from './stage';

export function CoinSwap(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.mintWash} />
      <Table />
      <Stroke d="M35 24L15 62M35 24L55 62M115 24L95 62M115 24L135 62" colour={paint.slate} width={1.2} />
      <Stroke d="M75 18V84M35 24H115" colour={paint.navy} width={4} />
      <Path d="M56 90Q57 80 75 80Q93 80 94 90Z" fill={paint.navy} />
      <Circle cx={75} cy={24} r={6} fill={paint.red} />
      <Coin x={35} y={50} scale={1.3} />
      <Coin x={104} y={57} scale={0.55} metal="copper" />
      <Coin x={115} y={57} scale={0.55} metal="silver" />
      <Coin x={126} y={57} scale={0.55} metal="copper" />
      <Coin x={109.5} y={47.5} scale={0.55} metal="silver" />
      <Coin x={120.5} y={47.5} scale={0.55} metal="copper" />
      <Path d="M12 62H58Q54 71 35 71Q16 71 12 62ZM92 62H138Q134 71 115 71Q96 71 92 62Z" fill={paint.red} />
      <Sparkle x={88} y={11} scale={0.6} />
      <Sparkle x={62} y={11} scale={0.6} />
    </>
  );
}

export function GivingChange(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.butterWash} />
      <Table />
      <Rect x={112} y={24} width={5} height={14} fill={paint.slate} />
      <Rect x={99} y={13} width={31} height={16} rx={3} fill={paint.navy} />
      <Rect x={103} y={17} width={23} height={8} rx={1.5} fill={paint.lime} />
      <Rect x={86} y={24} width={11} height={16} fill={paint.white} />
      <Path d="M85 36H131Q135 36 136 40L140 70H76L80 40Q81 36 85 36Z" fill={paint.teal} />
      <Stroke d="M89 46H93M102 46H106M115 46H116M88 56H92M101 56H105M114 56H116" colour={paint.cream} width={5.5} />
      <Rect x={123} y={43} width={8} height={16} rx={3} fill={paint.red} />
      <Rect x={73} y={66} width={70} height={17} rx={2} fill={paint.navy} />
      <Note x={93} y={73} scale={0.6} />
      <Coin x={116} y={73} scale={0.55} />
      <Coin x={128} y={73} scale={0.55} metal="silver" />
      <Rect x={70} y={75} width={76} height={14} rx={3} fill={paint.teal} />
      <Circle cx={108} cy={82} r={2.5} fill={paint.cream} />
      <Hand x={37} y={60} colour={paint.red} />
      <Coin x={42} y={47} scale={0.7} metal="copper" />
      <Coin x={51} y={32} scale={0.7} metal="silver" />
      <Coin x={68} y={23} scale={0.7} />
    </>
  );
}

export function ShoppingList(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.lilacWash} />
      <Table />
      <At x={41} y={49} turn={-6}>
        <Rect x={-26} y={-38} width={52} height={76} rx={3} fill={paint.white} />
        <Rect x={-9} y={-41} width={18} height={7} rx={1} fill={paint.pink} />
        <Apple x={-12} y={-20} scale={0.65} />
        <Loaf x={-12} scale={0.5} turn={50} />
        <Bottle x={-12} y={22} scale={0.55} />
        <Stroke d="M0 -19H6M0 1H6M0 22H6" colour={paint.silver} width={2.2} />
        <Tick x={16} y={-20} />
        <Tick x={16} />
        <Circle cx={16} cy={22} r={4} fill="none" stroke={paint.silver} strokeWidth={1.5} />
      </At>
      <Stroke d="M87 60C87 18 133 18 133 60" colour={paint.brown} width={3.5} />
      <Loaf x={122} y={48} turn={18} />
      <Leaf x={108} y={58} scale={1.1} turn={-4} />
      <Apple x={98} y={53} />
      <Basket x={110} y={71} scale={1.2} />
    </>
  );
}

export function ReceiptDetective(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.peachWash} />
      <Person x={33} y={36} look="crop" colour={paint.green} right={[32, 32]} isWondering />
      <Path d="M16 27Q17 12 33 12Q49 12 50 27Z" fill={paint.brown} />
      <Stroke d="M13 27H54" colour={paint.cocoa} width={3.5} />
      <Table />
      <Path d="M84 9H134V90L129 86L124 90L119 86L114 90L109 86L104 90L99 86L94 90L89 86L84 90Z" fill={paint.white} />
      <Bag x={109} y={21} scale={0.65} />
      <Stroke
        d="M91 34H114M122 34H127M91 43H112M122 43H127M91 52H116M122 52H127M91 61H110M122 61H127"
        colour={paint.silver}
        width={2}
      />
      <Stroke d="M91 77H103M119 77H127" colour={paint.navy} width={2.6} />
      <Stroke d="M91 70H127" colour={paint.silver} width={0.8} />
      <Stroke d="M80 58L64 69" colour={paint.cocoa} width={5} />
      <Circle cx={65} cy={68} r={4.4} fill={paint.tan} />
      <Circle cx={94} cy={48} r={17} fill={paint.skyWash} />
      <Apple x={87} y={49} scale={0.62} />
      <Coin x={102} y={49} scale={0.6} />
      <Circle cx={94} cy={48} r={17} fill="none" stroke={paint.navy} strokeWidth={3.5} />
    </>
  );
}

export function MoneyDiary(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Table />
      <Rect x={16} y={20} width={100} height={68} rx={5} fill={paint.violet} />
      <Path d="M20 18Q46 13 66 20V84Q46 78 20 83Z" fill={paint.white} />
      <Path d="M112 18Q86 13 66 20V84Q86 78 112 83Z" fill={paint.cream} />
      <Stroke d="M34 26V40M28 35L34 41L40 35" colour={paint.green} width={3} />
      <Coin x={52} y={33} scale={0.65} />
      <Stroke d="M80 41V27M74 32L80 26L86 32" colour={paint.red} width={3} />
      <Ball x={99} y={33} scale={0.6} />
      <Stroke d="M28 52H58M28 61H58M28 70H48M74 52H104M74 61H94" colour={paint.silver} width={2} />
      <Pencil x={99} y={69} scale={1.05} turn={35} />
      <CoinStack x={132} y={91} count={4} />
    </>
  );
}

export function GoalLadder(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.skyWash} />
      <Person x={27} y={37} scale={0.95} look="bob" colour={paint.berry} right={[26, -2]} />
      <Table />
      <CoinStack x={59} y={90} count={2} />
      <CoinStack x={82} y={90} count={4} />
      <CoinStack x={105} y={90} count={6} />
      <CoinStack x={128} y={90} count={8} />
      <Kite x={131} y={17} scale={0.78} turn={12} />
      <Stroke d="M58 73Q62 57 76 62M83 62Q87 47 99 52M105 52Q108 40 117 42" colour={paint.blue} width={1.6} />
      <Sparkle x={108} y={20} scale={0.7} />
    </>
  );
}

export function ThreeJars(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.butterWash} />
      <Table />
      <Jar x={28} y={60} scale={0.6} colour={paint.forest} kind="save" fill={0.6} />
      <Jar x={75} y={60} scale={0.6} colour={paint.blue} kind="spend" fill={0.35} />
      <Jar x={122} y={60} scale={0.6} colour={paint.berry} kind="share" fill={0.2} />
      <Coin x={32} y={20} scale={0.7} turn={-15} />
      <Coin x={75} y={16} scale={0.7} />
      <Coin x={118} y={20} scale={0.7} turn={15} />
      <Sparkle x={53} y={17} scale={0.6} />
      <Sparkle x={97} y={17} scale={0.6} />
    </>
  );
}

export function GivingPlan(): ReactElement {
  return (
    <>
      <Backdrop colour={paint.roseWash} />
      <Person x={33} y={36} look="tuft" colour={paint.teal} right={[26, 28]} />
      <Person x={117} y={36} look="bunches" colour={paint.gold} left={[-26, 28]} />
      <Table />
      <Rect x={61} y={51} width={28} height={22} rx={2} fill={paint.violet} />
      <Rect x={58} y={45} width={34} height={8} rx={2} fill={paint.blue} />
      <Rect x={72} y={45} width={6} height={28} fill={paint.yellow} />
      <Stroke d="M75 44C62 44 66 32 75 44C84 32 88 44 75 44" colour={paint.yellow} width={2.6} />
      <Heart x={75} y={20} scale={0.95} />
      <Heart x={59} y={13} scale={0.4} turn={-20} colour={paint.pink} />
      <Heart x={90} y={11} scale={0.35} turn={20} colour={paint.pink} />
      <At x={75} y={87} turn={-6}>
        <Rect x={-13} y={-7} width={26} height={15} rx={1.5} fill={paint.white} />
        <Heart scale={0.42} />
      </At>
      <Coin x={44} y={88} scale={0.6} />
    </>
  );
}
