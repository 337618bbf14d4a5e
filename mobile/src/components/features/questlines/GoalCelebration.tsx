import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { Button, Card, Confetti, Text } from '../../ui';
import { KeepsakeActions } from '../keepsakes/KeepsakeActions';
import { FullScreenDialog } from '../painting/FullScreenDialog';
import { RevealedPainting } from '../painting/RevealedPainting';
import type { GoalCompletion } from './useGoalCompletion';

export function GoalCelebration({ questline, fromSavedMinor, onClose }: GoalCompletion): ReactElement {
  const { t } = useTranslation();
  const { format } = useMoney();
  return (
    <FullScreenDialog label={t('questlines.celebration.title')} onClose={onClose}>
      <ScrollView contentContainerClassName="grow justify-center" alwaysBounceVertical={false}>
        <View className="w-full max-w-[560px] gap-5 self-center p-4">
          <View className="gap-1 px-2">
            <Text role="heading" aria-level={2} variant="amount" className="text-center">
              {t('questlines.celebration.title')}
            </Text>
            <Text tone="soft" className="text-center">
              {t('questlines.celebration.message', { amount: format(questline.savedMinor) })}
            </Text>
          </View>
          <Card className="gap-3 rounded-hero p-2 pb-3">
            <RevealedPainting questline={questline} fromSavedMinor={fromSavedMinor} className="rounded-row" />
            <Text variant="heading" className="text-center">
              {questline.title}
            </Text>
          </Card>
          <KeepsakeActions questline={questline} />
        </View>
      </ScrollView>
      <View className="w-full max-w-[560px] self-center px-4 py-3">
        <Button label={t('common.done')} onPress={onClose} />
      </View>
      <Confetti />
    </FullScreenDialog>
  );
}
