import type { Questline } from '@paintjar/core';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Icon } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { QuestlineHero } from '../questlines/QuestlineHero';
import { QuestlineLink } from '../questlines/QuestlineLink';

interface FeaturedQuestlineProps {
  questline: Questline;
}

export const FeaturedQuestline = memo(function FeaturedQuestline({ questline }: FeaturedQuestlineProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <QuestlineLink questline={questline} className="rounded-[24px] p-0">
      <QuestlineHero questline={questline} trailing={<Icon name="chevron-forward" tone="soft" size={18} />}>
        <RevealedPainting questline={questline} isAnimated={isFocused} />
      </QuestlineHero>
    </QuestlineLink>
  );
});
