import { dayOf, formatAmount } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../../hooks/useFamily';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { deviceLocale, i18n, useTranslation } from '../../../i18n';
import { friendlyDay } from '../../../i18n/dates';
import { problemText } from '../../../i18n/problemText';
import { discardAttention, retryAttention, syncNow, useSyncStore, type AttentionItem } from '../../../stores/syncStore';
import { Button, Card, confirm, Icon, Text, toast } from '../../ui';
import { describeChange } from './describeChange';

const INITIAL_DEPENDANT_COUNT = 3;
const DEPENDANT_PAGE_SIZE = 20;

/** The balance in `reason.details` dates from the refusal, so it is in the past tense and in `change.currency`. */
function describeReason({ reason, change }: AttentionItem): string {
  if (!reason.details) return problemText(reason);
  return i18n.t('sync.attention.notEnoughInJar', {
    jar: i18n.t(`common.jars.${reason.details.jar}`),
    balance: formatAmount(reason.details.balanceMinor, change.currency, deviceLocale()),
  });
}

async function retryItem(itemId: string): Promise<void> {
  if (!(await retryAttention(itemId))) return toast({ tone: 'danger', message: i18n.t('errors.storageFailed') });
  if (!(await syncNow())) return toast({ tone: 'soft', message: i18n.t('sync.attention.queued') });
  const isRefused = useSyncStore.getState().attention.some(({ id }) => id === itemId);
  if (isRefused) toast({ tone: 'danger', message: i18n.t('sync.attention.refusedAgain') });
  else toast({ message: i18n.t('sync.attention.saved') });
}

async function discardItem({ id, dependants }: AttentionItem, description: string): Promise<void> {
  const isConfirmed = await confirm({
    tone: 'danger',
    title: i18n.t('sync.attention.discardTitle'),
    message: i18n.t('sync.attention.discard', { change: description, count: dependants.length }),
    confirmLabel: i18n.t('common.discard'),
  });
  if (isConfirmed && !(await discardAttention(id))) toast({ tone: 'danger', message: i18n.t('errors.storageFailed') });
}

export function AttentionCard({ item }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const today = useToday();
  const tables = useTables('children', 'jars', 'questlines', 'chores');
  const [visibleCount, setVisibleCount] = useState(INITIAL_DEPENDANT_COUNT);
  const { change, dependants } = item;
  const sources = { tables, refusedChanges: [change, ...dependants] };
  const description = describeChange(change, sources);
  const day = friendlyDay(dayOf(change.at, timeZone), today);
  const note = 'note' in change.data ? change.data.note : undefined;

  return (
    <Card className="mb-3 gap-3">
      <View className="gap-0.5">
        <Text variant="strong" className="text-[16px] leading-[22px]">
          {description}
        </Text>
        <Text variant="caption" tone="soft">
          {note ? `${day} · ${note}` : day}
        </Text>
      </View>
      <View className="flex-row gap-1.5">
        <Icon name="alert-circle" tone="danger" size={19} />
        <Text tone="danger" className="flex-1 font-medium">
          {describeReason(item)}
        </Text>
      </View>
      {dependants.length > 0 && (
        <View className="gap-1.5 rounded-input bg-input p-3">
          <Text variant="caption" className="font-semibold">
            {t('sync.attention.dependants', { count: dependants.length })}
          </Text>
          {dependants.slice(0, visibleCount).map((dependant) => (
            <Text key={dependant.id} variant="caption" tone="soft">
              {describeChange(dependant, sources)}
            </Text>
          ))}
          {dependants.length > visibleCount && (
            <Button
              variant="ghost"
              size="sm"
              label={t('sync.attention.showMore')}
              onPress={() => setVisibleCount(visibleCount + DEPENDANT_PAGE_SIZE)}
            />
          )}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="sm"
          className="grow basis-24"
          label={t('common.discard')}
          onPress={() => discardItem(item, description)}
        />
        <Button size="sm" className="grow basis-24" label={t('common.tryAgain')} onPress={() => retryItem(item.id)} />
      </View>
    </Card>
  );
}
