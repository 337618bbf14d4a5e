import { percentSaved, remainingMinor, type Questline } from '@paintjar/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { Avatar, ProgressBar, Text } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { QuestlineLink } from './QuestlineLink';
import { useChild } from './useChild';

export const QuestlineRow = memo(function QuestlineRow({ questline }: { questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const { format } = useMoney();
  const owner = useChild(questline.childId);
  const percent = percentSaved(questline);
  return (
    <QuestlineLink questline={questline} className="flex-row items-center gap-3 p-2 pr-4">
      <RevealedPainting isThumbnail questline={questline} className="w-28 rounded-input" />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {questline.title}
          </Text>
          {owner && <Avatar name={owner.name} colour={owner.colour} size={22} />}
        </View>
        <ProgressBar percent={percent} label={t('questlines.progress.label', { title: questline.title })} />
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" tone="soft">
            {t('questlines.progress.amountToGo', { amount: format(remainingMinor(questline)) })}
          </Text>
          <Text variant="caption" tone="primary" className="font-bold">
            {t('questlines.percent', { percent })}
          </Text>
        </View>
      </View>
    </QuestlineLink>
  );
});
