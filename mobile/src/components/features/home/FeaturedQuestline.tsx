import type { Questline } from '@paintjar/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Text } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { ProgressSummary } from '../questlines/ProgressSummary';
import { QuestlineLink } from '../questlines/QuestlineLink';
import { useChild } from '../questlines/useChild';

interface FeaturedQuestlineProps {
  questline: Questline;
  isAnimated: boolean;
}

/** The title row is above the painting so that a deposit's toast covers the title and not the new paint. */
export const FeaturedQuestline = memo(function FeaturedQuestline({
  questline,
  isAnimated,
}: FeaturedQuestlineProps): ReactElement {
  const owner = useChild(questline.childId);
  return (
    <QuestlineLink questline={questline} className="rounded-[24px] p-0">
      <View className="min-h-[52px] flex-row items-center gap-2 px-4 py-2">
        {owner && <Avatar name={owner.name} colour={owner.colour} size={28} />}
        <Text variant="heading" className="flex-1">
          {questline.title}
        </Text>
        <Icon name="chevron-forward" tone="soft" size={18} />
      </View>
      <View className="lg:flex-row lg:items-center">
        <RevealedPainting questline={questline} isAnimated={isAnimated} className="lg:w-3/5" />
        <View className="px-4 pb-4 pt-3 lg:flex-1">
          <ProgressSummary questline={questline} />
        </View>
      </View>
    </QuestlineLink>
  );
});
