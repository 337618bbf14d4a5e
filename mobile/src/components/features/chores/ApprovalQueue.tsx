import { approvalQueue, dayOf } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFamily } from '../../../hooks/useFamily';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { friendlyDay } from '../../../i18n/dates';
import { ChoreArt } from '../../art';
import { Button, Card, CountBadge, IconButton, Text } from '../../ui';
import { useChoreDecisions } from './useChoreDecisions';

const PAGE_SIZE = 6;
const MIN_WIDTH_FOR_ICONS = 360;

export function ApprovalQueue(): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const { timeZone } = useFamily();
  const tables = useTables('children', 'chores', 'choreCompletions');
  const { approveMarks, rejectMark } = useChoreDecisions();
  const { width, fontScale } = useWindowDimensions();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const queue = approvalQueue(tables);
  if (queue.length === 0) return null;

  const showIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const marks = queue.map(({ mark }) => mark);
  const totalMinor = marks.reduce((sum, { rewardMinor }) => sum + rewardMinor, 0);
  return (
    <Card role="region" aria-label={t('chores.queue.title')} className="gap-3 border-primary/40">
      <View className="flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {t('chores.queue.title')}
        </Text>
        <CountBadge count={queue.length} />
      </View>
      {queue.slice(0, visibleCount).map(({ mark, chore }) => {
        const { name } = tables.children[mark.childId];
        const { title, icon } = chore;
        return (
          <View key={mark.id} className="flex-row items-center gap-2.5">
            {showIcons && <ChoreArt icon={icon} size={44} />}
            <View className="flex-1">
              <Text variant="strong">{title}</Text>
              <Text variant="caption" tone="soft">
                {[name, friendlyDay(dayOf(mark.markedAt, timeZone), today), money.format(mark.rewardMinor)].join(' · ')}
              </Text>
            </View>
            <IconButton
              icon="close"
              tint="soft"
              label={t('chores.queue.reject', { title, name })}
              onPress={() => rejectMark(mark, chore)}
            />
            <IconButton
              icon="checkmark"
              tone="white"
              label={t('chores.queue.approve', { title, name })}
              onPress={() => approveMarks([mark])}
              className="bg-primary-fill"
            />
          </View>
        );
      })}
      {queue.length > visibleCount && (
        <Button
          variant="ghost"
          size="sm"
          label={t('chores.queue.showMore', { count: queue.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {queue.length > 1 && (
        <Button
          size="sm"
          icon="checkmark-done"
          label={t('chores.queue.approveAll', { amount: money.format(totalMinor) })}
          onPress={() => approveMarks(marks)}
        />
      )}
    </Card>
  );
}
