import { questlinesOf } from '@paintjar/core';
import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { PaymentsNotice } from '../../src/components/features/allowance/PaymentsNotice';
import { ApprovalAlert } from '../../src/components/features/chores/ApprovalAlert';
import { FamilyOverview } from '../../src/components/features/home/FamilyOverview';
import { FeaturedQuestline } from '../../src/components/features/home/FeaturedQuestline';
import { GoalInvitation } from '../../src/components/features/home/GoalInvitation';
import { HomeFooter } from '../../src/components/features/home/HomeFooter';
import { OtherQuestlines } from '../../src/components/features/home/OtherQuestlines';
import { QuickActions } from '../../src/components/features/home/QuickActions';
import { PaydayCard } from '../../src/components/features/payday/PaydayCard';
import { PinResetNotice } from '../../src/components/features/pin/PinResetNotice';
import { GoalCelebration } from '../../src/components/features/questlines/GoalCelebration';
import { useGoalCompletion } from '../../src/components/features/questlines/useGoalCompletion';
import { StorageFullNotice } from '../../src/components/features/studio/StorageFullNotice';
import { SyncNotices } from '../../src/components/features/sync/SyncNotices';
import { useFamily } from '../../src/hooks/useFamily';
import { useFamilySelector } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';
import { saveSelectedQuestline, useHomeStore } from '../../src/stores/homeStore';

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const completion = useGoalCompletion(() => navigation.isFocused());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const selectedId = useHomeStore((state) => state.selectedQuestlineId);

  // These selectors omit the featured row, so that a deposit does not render the whole screen.
  const activeIds = useFamilySelector((state) => questlinesOf(state, 'active').map(({ id }) => id));
  const featuredId = activeIds.find((id) => id === selectedId) ?? activeIds.at(0);
  const others = useFamilySelector((state) => questlinesOf(state, 'active').filter(({ id }) => id !== featuredId));
  const isFirstGoal = useFamilySelector(({ questlines }) => Object.keys(questlines).length === 0);

  function featureQuestline(questlineId: string): void {
    // The painting must be in view when the sheet closes and the new paint appears.
    scrollRef.current?.scrollTo({ y: 0 });
    saveSelectedQuestline(questlineId);
  }

  const newQuestlineAction = { label: t('questlines.new'), onPress: () => navigation.navigate('QuestlineForm') };
  const footer = (
    <HomeFooter featuredId={featuredId} newQuestlineAction={newQuestlineAction} onSelectQuestline={featureQuestline} />
  );

  return (
    <ParentScreen title={family.name} footer={footer} scrollRef={scrollRef}>
      <SyncNotices />
      <StorageFullNotice />
      <PinResetNotice />
      {featuredId ? <FeaturedQuestline questlineId={featuredId} /> : <GoalInvitation isFirstGoal={isFirstGoal} />}
      <ApprovalAlert />
      <PaydayCard />
      <PaymentsNotice />
      <OtherQuestlines questlines={others} />
      <QuickActions newQuestlineAction={featuredId ? newQuestlineAction : undefined} />
      <FamilyOverview />
      {completion && <GoalCelebration {...completion} />}
    </ParentScreen>
  );
}
