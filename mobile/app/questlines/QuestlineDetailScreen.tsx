import type { Deposit, Questline } from '@paintjar/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { EmptyArt } from '../../src/components/art';
import { DepositRow } from '../../src/components/features/deposits/DepositRow';
import { LogCashButton } from '../../src/components/features/deposits/LogCashButton';
import { LogCashSheet } from '../../src/components/features/deposits/LogCashSheet';
import { GoalCelebration } from '../../src/components/features/questlines/GoalCelebration';
import { QuestlineMenu } from '../../src/components/features/questlines/QuestlineMenu';
import { QuestlineOverview } from '../../src/components/features/questlines/QuestlineOverview';
import { useGoalCompletion } from '../../src/components/features/questlines/useGoalCompletion';
import { useQuestlineActions } from '../../src/components/features/questlines/useQuestlineActions';
import { Button, EmptyState, ErrorState, LoadingState } from '../../src/components/ui';
import { useHistory, type History } from '../../src/hooks/useHistory';
import { useTables } from '../../src/hooks/useTables';
import { useToday } from '../../src/hooks/useToday';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';
import { MissingQuestlineScreen } from './MissingQuestlineScreen';

function DepositListStatus({ history }: { history: History<Deposit> }): ReactElement | null {
  const { t } = useTranslation();
  if (history.isLoading) return <LoadingState />;
  if (history.error) return <ErrorState title={t('questlines.deposits.loadFailed')} onRetry={history.retry} />;
  if (history.rows.length > 0) return null;
  return (
    <EmptyState
      picture={<EmptyArt subject="history" size={96} />}
      title={t('questlines.deposits.emptyTitle')}
      hint={t('questlines.deposits.emptyHint')}
    />
  );
}

function QuestlineDetail({ questline }: { questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const history = useHistory('deposits', [questline.id]);
  const { restoreQuestline } = useQuestlineActions(questline);
  const completion = useGoalCompletion(({ id }) => id === questline.id);
  const listRef = useRef<FlashListRef<Deposit>>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openLogCash(): void {
    // The painting must be in view when the sheet closes and the new paint appears.
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
    setIsSheetOpen(true);
  }

  const footerByStatus = {
    active: <LogCashButton isSheetOpen={isSheetOpen} onPress={openLogCash} />,
    archived: <Button icon="arrow-undo" label={t('questlines.actions.restore')} onPress={restoreQuestline} />,
    completed: null,
  };

  return (
    <ParentScreen
      title={t('questlines.detail.title')}
      actions={<QuestlineMenu questline={questline} />}
      footer={footerByStatus[questline.status]}
      scroll={false}
    >
      <FlashList
        ref={listRef}
        data={history.rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DepositRow deposit={item} today={today} />}
        ListHeaderComponent={
          <QuestlineOverview questline={questline} isAnimated={!completion} isLoading={history.isLoading} />
        }
        ListFooterComponent={<DepositListStatus history={history} />}
        onEndReached={history.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
      {isSheetOpen && <LogCashSheet questline={questline} onClose={() => setIsSheetOpen(false)} />}
      {completion && <GoalCelebration {...completion} />}
    </ParentScreen>
  );
}

export function QuestlineDetailScreen({ route }: RouteProps<'QuestlineDetail'>): ReactElement {
  const questline: Questline | undefined = useTables('questlines').questlines[route.params.questlineId];
  return questline ? <QuestlineDetail questline={questline} /> : <MissingQuestlineScreen />;
}
