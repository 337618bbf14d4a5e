import { choresOn, isPaused, type Child, type ChoreOfDay, type Day } from '@paintjar/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { i18n, useTranslation } from '../../../i18n';
import { Icon, RepeatTapGuard, Text } from '../../ui';
import { ApprovalQueue } from './ApprovalQueue';
import { ChildCard, ChildCardList } from './ChildCardList';
import { ChoreRow } from './ChoreRow';
import { describeHoliday } from './describeHoliday';
import { HolidayCard } from './HolidayCard';
import { useChoreDecisions } from './useChoreDecisions';

function describeProgress(child: Child, dueChores: ChoreOfDay[], today: Day): string {
  const holiday = isPaused(child, today) && describeHoliday(child, today);
  if (holiday) return holiday;
  if (dueChores.length === 0) return i18n.t('chores.today.nothing');
  const doneCount = dueChores.filter(({ status }) => status !== 'todo').length;
  return i18n.t('chores.today.progress', { done: doneCount, total: dueChores.length });
}

const DueChoreRow = memo(function DueChoreRow({ child, chore, status }: ChoreOfDay & { child: Child }): ReactElement {
  const { t } = useTranslation();
  const { markAndApprove } = useChoreDecisions();

  if (status === 'approved') {
    const icon = <Icon name="checkmark-circle" tone="success" size={32} />;
    return <ChoreRow chore={chore} detail={t('chores.today.approved')} trailing={icon} />;
  }
  if (status === 'pending') {
    const icon = <Icon name="time-outline" tone="primary" size={32} />;
    return <ChoreRow chore={chore} detail={t('chores.today.pending')} trailing={icon} />;
  }
  return (
    <ChoreRow
      chore={chore}
      aria-label={t('chores.today.tick', { title: chore.title, name: child.name })}
      onPress={() => markAndApprove(chore)}
      trailing={<Icon name="ellipse-outline" tone="soft" size={32} />}
    />
  );
});

export function TodayTab(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tables = useTables('chores', 'choreCompletions');

  function renderCard(child: Child): ReactElement {
    const dueChores = choresOn(tables, child, today).filter(
      ({ status }) => status !== 'notToday' && status !== 'paused',
    );
    return (
      <ChildCard child={child} detail={describeProgress(child, dueChores, today)}>
        {dueChores.map((dueChore) => (
          <DueChoreRow key={dueChore.chore.id} child={child} {...dueChore} />
        ))}
      </ChildCard>
    );
  }

  return (
    <RepeatTapGuard
      className="flex-1"
      rowCount={Object.keys(tables.chores).length + Object.keys(tables.choreCompletions).length}
    >
      <ChildCardList
        header={
          <>
            <ApprovalQueue />
            <View className="pt-1">
              <Text role="heading" aria-level={2} variant="heading">
                {t('chores.today.title')}
              </Text>
              <Text variant="caption" tone="soft">
                {t('chores.today.hint')}
              </Text>
            </View>
          </>
        }
        renderCard={renderCard}
        footer={<HolidayCard />}
      />
    </RepeatTapGuard>
  );
}
