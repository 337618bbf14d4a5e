import type { Questline } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Button, Card, Text } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { QuestlineLink } from './QuestlineLink';
import { useQuestlineActions } from './useQuestlineActions';
import { useSavingsCaption } from './useSavingsCaption';

export function ArchivedRow({ questline }: { questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const { restoreQuestline } = useQuestlineActions(questline);
  const caption = useSavingsCaption(questline);
  return (
    <Card className="flex-row items-center p-0">
      <QuestlineLink questline={questline} className="flex-1 flex-row items-center gap-3 border-0 p-2 pr-0">
        <RevealedPainting isThumbnail questline={questline} className="w-16 rounded-input" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {questline.title}
          </Text>
          <Text variant="caption" tone="soft">
            {caption}
          </Text>
        </View>
      </QuestlineLink>
      <Button
        variant="ghost"
        size="sm"
        label={t('questlines.actions.restore')}
        aria-label={t('questlines.actions.restoreNamed', { title: questline.title })}
        onPress={restoreQuestline}
      />
    </Card>
  );
}
