import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { Icon } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { QuestlineHero } from '../questlines/QuestlineHero';
import { QuestlineLink } from '../questlines/QuestlineLink';

interface FeaturedQuestlineProps {
  questlineId: string;
}

export const FeaturedQuestline = memo(function FeaturedQuestline({
  questlineId,
}: FeaturedQuestlineProps): ReactElement {
  const questline = useTables('questlines').questlines[questlineId];
  const isFocused = useIsFocused();
  return (
    <QuestlineLink questline={questline} className="rounded-[24px] p-0">
      <QuestlineHero questline={questline} trailing={<Icon name="chevron-forward" tone="soft" size={18} />}>
        <RevealedPainting questline={questline} isAnimated={isFocused} />
      </QuestlineHero>
    </QuestlineLink>
  );
});
