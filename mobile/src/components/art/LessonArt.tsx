import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { LessonId } from '../../content/lessons';
import { Deferred } from '../layout/Deferred';
import {
  MeetTheCoins,
  NeedsAndWants,
  PlayShop,
  SafePlace,
  SharingPicnic,
  ThisOrThat,
  WorkAndEarn,
  WorthTheWait,
} from './lessons/ages3to5';
import {
  CoinSwap,
  GivingChange,
  GivingPlan,
  GoalLadder,
  MoneyDiary,
  ReceiptDetective,
  ShoppingList,
  ThreeJars,
} from './lessons/ages6to8';
import {
  AdvertTricks,
  BestBuy,
  BorrowNow,
  GemsAndScams,
  GrowingMoney,
  PartyBudget,
  PathNotTaken,
  RainyDay,
} from './lessons/ages9to12';

const SCENES: Record<LessonId, ComponentType> = {
  meetTheCoins: MeetTheCoins,
  workAndEarn: WorkAndEarn,
  worthTheWait: WorthTheWait,
  thisOrThat: ThisOrThat,
  needsAndWants: NeedsAndWants,
  playShop: PlayShop,
  safePlace: SafePlace,
  sharingPicnic: SharingPicnic,
  coinSwap: CoinSwap,
  givingChange: GivingChange,
  shoppingList: ShoppingList,
  receiptDetective: ReceiptDetective,
  moneyDiary: MoneyDiary,
  goalLadder: GoalLadder,
  threeJars: ThreeJars,
  givingPlan: GivingPlan,
  partyBudget: PartyBudget,
  bestBuy: BestBuy,
  pathNotTaken: PathNotTaken,
  advertTricks: AdvertTricks,
  gemsAndScams: GemsAndScams,
  growingMoney: GrowingMoney,
  borrowNow: BorrowNow,
  rainyDay: RainyDay,
};

interface LessonArtProps {
  lessonId: LessonId;
  width?: number;
  height?: number;
}

/** With no size it is 3:2 at its parent's width. One side gives the other, and two sides crop the scene to fit. */
export const LessonArt = memo(function LessonArt({ lessonId, width, height }: LessonArtProps): ReactElement {
  const Scene = SCENES[lessonId];
  const aspectRatio = width && height ? undefined : 3 / 2;
  return (
    <View aria-hidden style={{ width: width ?? (height ? height * 1.5 : '100%'), height, aspectRatio }}>
      <Svg width="100%" height="100%" viewBox="0 0 150 100" preserveAspectRatio="xMidYMid slice">
        <Deferred>
          <Scene />
        </Deferred>
      </Svg>
    </View>
  );
});
