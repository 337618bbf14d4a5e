import { dayOf, getMinorToPercent, MILESTONES, percentSaved, remainingMinor, type Questline } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../../hooks/useFamily';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { cn, ProgressBar, Text, tints } from '../../ui';

/** A longer amount does not fit a 320-point screen at the hero size. */
const MAX_HERO_LENGTH = 7;

function useProgressHint(questline: Questline): string | null {
  const { t } = useTranslation();
  const { format } = useMoney();
  const { timeZone } = useFamily();
  if (questline.completedAt) {
    return t('questlines.progress.completedOn', { date: formatDay(dayOf(questline.completedAt, timeZone)) });
  }
  const nextMilestone = MILESTONES.find((percent) => percent > questline.bestMilestone);
  if (!nextMilestone) return null;
  return t('questlines.progress.nextDiscovery', { amount: format(getMinorToPercent(questline, nextMilestone)) });
}

export function ProgressSummary({ questline }: { questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const { format } = useMoney();
  const hint = useProgressHint(questline);
  const { title, savedMinor, targetMinor, completedAt } = questline;
  const percent = percentSaved(questline);
  const amount = format(completedAt ? savedMinor : remainingMinor(questline));
  const tone = completedAt ? 'success' : 'primary';

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant={completedAt || amount.length > MAX_HERO_LENGTH ? 'amount' : 'hero'} className="shrink">
            {amount}
          </Text>
          <Text variant="strong" tone="soft">
            {t(completedAt ? 'questlines.progress.saved' : 'questlines.progress.toGo')}
          </Text>
        </View>
        {!!completedAt && (
          <View className={cn('rounded-full px-3 py-1', tints.success)}>
            <Text variant="caption" tone="success" className="font-bold">
              {t('questlines.statuses.completed')}
            </Text>
          </View>
        )}
      </View>
      <View className="-mt-1 flex-row items-center gap-3">
        <ProgressBar
          percent={percent}
          label={t('questlines.progress.label', { title })}
          tone={completedAt ? 'success' : undefined}
          className="h-2.5 flex-1"
        />
        <Text tone={tone} className="font-extrabold">
          {t('questlines.percent', { percent })}
        </Text>
      </View>
      <View className="-mt-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="soft">
          {t('questlines.progress.savedOfTarget', { saved: format(savedMinor), target: format(targetMinor) })}
        </Text>
        <Text variant="caption" tone="soft">
          {hint}
        </Text>
      </View>
    </View>
  );
}
