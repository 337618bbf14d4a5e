import { questlinesOf, type Questline } from '@paintjar/core';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { PaymentsNotice } from '../../src/components/features/allowance/PaymentsNotice';
import { ApprovalAlert } from '../../src/components/features/chores/ApprovalAlert';
import { LogCashButton } from '../../src/components/features/deposits/LogCashButton';
import { LogCashSheet } from '../../src/components/features/deposits/LogCashSheet';
import { FamilyOverview } from '../../src/components/features/home/FamilyOverview';
import { FeaturedQuestline } from '../../src/components/features/home/FeaturedQuestline';
import { GoalInvitation } from '../../src/components/features/home/GoalInvitation';
import { OtherQuestlines } from '../../src/components/features/home/OtherQuestlines';
import { QuestlinePicker } from '../../src/components/features/home/QuestlinePicker';
import { QuickActions } from '../../src/components/features/home/QuickActions';
import { PaydayCard } from '../../src/components/features/payday/PaydayCard';
import { PinResetNotice } from '../../src/components/features/pin/PinResetNotice';
import { GoalCelebration } from '../../src/components/features/questlines/GoalCelebration';
import { useGoalCompletion } from '../../src/components/features/questlines/useGoalCompletion';
import { StorageFullNotice } from '../../src/components/features/studio/StorageFullNotice';
import { SyncNotices } from '../../src/components/features/sync/SyncNotices';
import { Button } from '../../src/components/ui';
import { useFamily } from '../../src/hooks/useFamily';
import { useTables } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const tables = useTables('questlines');
  const completion = useGoalCompletion(() => navigation.isFocused());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [selected, setSelected] = useState<Questline | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const active = questlinesOf(tables, 'active');
  const featured = active.find(({ id }) => id === selected?.id) ?? active.at(0);
  // An open sheet stays on its Questline even if another device completes, archives or deletes it.
  const sheetQuestline = isSheetOpen && selected ? (tables.questlines[selected.id] ?? selected) : undefined;

  function openLogCash(questline: Questline): void {
    // The painting must be in view when the sheet closes and the new paint appears.
    scrollRef.current?.scrollTo({ y: 0 });
    setSelected(questline);
    setIsSheetOpen(true);
  }

  const newQuestlineAction = { label: t('questlines.new'), onPress: () => navigation.navigate('QuestlineForm') };
  const footer = featured ? (
    <LogCashButton isSheetOpen={isSheetOpen} onPress={() => openLogCash(featured)} />
  ) : (
    <Button icon="add" {...newQuestlineAction} />
  );

  return (
    <ParentScreen title={family.name} footer={footer} scrollRef={scrollRef}>
      <SyncNotices />
      <StorageFullNotice />
      <PinResetNotice />
      {featured ? (
        <FeaturedQuestline questline={featured} />
      ) : (
        <GoalInvitation isFirstGoal={Object.keys(tables.questlines).length === 0} />
      )}
      <ApprovalAlert />
      <PaydayCard />
      <PaymentsNotice />
      <OtherQuestlines questlines={active.filter((questline) => questline !== featured)} />
      <QuickActions newQuestlineAction={featured && newQuestlineAction} />
      <FamilyOverview />
      {sheetQuestline && (
        <LogCashSheet
          questline={sheetQuestline}
          header={<QuestlinePicker questlines={active} value={sheetQuestline.id} onChange={setSelected} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {completion && <GoalCelebration {...completion} />}
    </ParentScreen>
  );
}
