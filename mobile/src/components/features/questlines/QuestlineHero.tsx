import type { Questline } from '@paintjar/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Avatar, Text } from '../../ui';
import { ProgressSummary } from './ProgressSummary';
import { useChild } from './useChild';

interface QuestlineHeroProps extends PropsWithChildren {
  questline: Questline;
  /** Rendered at the end of the title row. */
  trailing?: ReactNode;
}

/**
 * The content of a hero card, with the painting as `children`. The title row is above the painting so that a deposit's
 * toast covers the title and not the new paint.
 */
export function QuestlineHero({ questline, trailing, children }: QuestlineHeroProps): ReactElement {
  const { t } = useTranslation();
  const owner = useChild(questline.childId);
  return (
    <>
      <View className="min-h-[52px] flex-row items-center gap-2.5 px-4 py-2">
        {owner && <Avatar name={owner.name} colour={owner.colour} size={32} />}
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {questline.title}
          </Text>
          {owner && (
            <Text variant="caption" tone="soft" numberOfLines={1}>
              {t('questlines.detail.owner', { name: owner.name })}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      <View className="lg:flex-row lg:items-center">
        <View className="lg:w-3/5">{children}</View>
        <View className="px-4 pb-4 pt-3 lg:flex-1">
          <ProgressSummary questline={questline} />
        </View>
      </View>
    </>
  );
}
