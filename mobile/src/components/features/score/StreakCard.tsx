import { POINTS, scoreOf, STREAK_WEEKS, streakOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { Card, cn, IconWell, Text } from '../../ui';

export function StreakCard(): ReactElement | null {
  const { t } = useTranslation();
  const score = scoreOf(useTables('scores'));
  const today = useToday();
  if (!score) return null;

  const { weeks, savedThisWeek, weeksToAward } = streakOf(score, today);
  const hint = t(weeks > 0 ? 'score.streak.keep' : 'score.streak.start');
  return (
    <Card className="flex-row items-center gap-3">
      <IconWell icon="flame" tone={weeks > 0 ? 'gold' : 'soft'} size="md" />
      <View className="flex-1 gap-1">
        <Text variant="strong">{t('score.streak.weeks', { count: weeks })}</Text>
        <Text variant="caption" tone="soft">
          {savedThisWeek ? t('score.streak.toAward', { count: weeksToAward, points: POINTS.streak }) : hint}
        </Text>
        <View aria-hidden className="mt-1 flex-row gap-1">
          {Array.from({ length: STREAK_WEEKS }, (_, week) => (
            <View
              key={week}
              className={cn('h-2 flex-1 rounded-full', week < weeks % STREAK_WEEKS ? 'bg-gold-fill' : 'bg-line')}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
