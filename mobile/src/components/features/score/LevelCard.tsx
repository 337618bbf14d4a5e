import { LEVELS } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { LevelBadge } from '../../art';
import { Card, ProgressBar, Text } from '../../ui';
import { useScore } from './useScore';

export function LevelCard(): ReactElement {
  const { t } = useTranslation();
  const { points, level, percent, nextLevelText } = useScore();
  return (
    <Card className="gap-4 rounded-hero pt-5">
      <View className="items-center">
        <LevelBadge level={level.id} size={112} />
        <Text variant="heading" tone="success" className="mt-2">
          {t(`score.levels.${level.id}`)}
        </Text>
        <Text variant="amount">{t('score.points', { count: points })}</Text>
      </View>
      <View className="gap-2">
        <ProgressBar percent={percent} label={nextLevelText} tone="success" />
        <Text variant="caption" tone="soft" className="text-center">
          {nextLevelText}
        </Text>
      </View>
      <View className="flex-row justify-between border-t border-line pt-4">
        {LEVELS.map(({ id, points: threshold }) => (
          <View
            key={id}
            accessible
            role="img"
            aria-label={t('score.levelFrom', { level: t(`score.levels.${id}`), threshold })}
            className="flex-1 items-center gap-1"
          >
            <LevelBadge level={id} size={42} isLocked={points < threshold} />
            <Text variant="caption" tone="soft">
              {threshold}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
