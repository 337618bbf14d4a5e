import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { LevelBadge } from '../../art';
import { Card, Icon, ProgressBar, Text } from '../../ui';
import { useScore } from './useScore';

export function ScoreBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { points, level, percent, nextLevelText } = useScore();
  const name = t(`score.levels.${level.id}`);
  const pointsText = t('score.points', { count: points });
  return (
    <Card
      aria-label={t('score.badge', { level: name, points: pointsText })}
      onPress={() => navigation.navigate('Score')}
      className="flex-row items-center gap-3 py-3"
    >
      <LevelBadge level={level.id} size={52} />
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="soft">
            {pointsText}
          </Text>
        </View>
        <ProgressBar percent={percent} label={nextLevelText} tone="success" />
      </View>
      <Icon name="chevron-forward" tone="soft" size={18} />
    </Card>
  );
}
