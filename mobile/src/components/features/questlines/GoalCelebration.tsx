import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Button, Card, Confetti, DialogTitle, Text } from '../../ui';
import { TapBlocker } from '../deposits/TapBlocker';
import { SaveToPhotosButton } from '../keepsakes/SaveToPhotosButton';
import { FullScreenDialog } from '../painting/FullScreenDialog';
import { RevealedPainting } from '../painting/RevealedPainting';
import type { GoalCompletion } from './useGoalCompletion';

export function GoalCelebration({ questline, fromSavedMinor, onClose }: GoalCompletion): ReactElement {
  const { t } = useTranslation();
  const { format } = useMoney();
  const painting = useTables('paintings').paintings[questline.paintingId];
  return (
    <FullScreenDialog label={t('questlines.celebration.title')} onClose={onClose}>
      <ScrollView contentContainerClassName="grow justify-center" alwaysBounceVertical={false}>
        {/* The top padding keeps the painting below the deposit's toast. */}
        <View className="w-full max-w-[640px] gap-4 self-center px-4 pb-12 pt-[116px]">
          <Card className="rounded-[24px] p-2">
            <RevealedPainting questline={questline} fromSavedMinor={fromSavedMinor} className="rounded-row" />
            <Text variant="strong" className="pb-1 pt-2.5 text-center">
              {questline.title}
            </Text>
          </Card>
          <View className="max-w-72 gap-1 self-center">
            <DialogTitle variant="amount" className="text-center">
              {t('questlines.celebration.title')}
            </DialogTitle>
            <Text tone="soft" className="text-center">
              {t('questlines.celebration.message', { amount: format(questline.savedMinor) })}
            </Text>
          </View>
        </View>
      </ScrollView>
      <View className="w-full max-w-[640px] gap-2 self-center px-4 pb-3 pt-4">
        <SaveToPhotosButton painting={painting} />
        <Button variant="secondary" size="sm" label={t('common.done')} onPress={onClose} />
        <TapBlocker />
      </View>
      <Confetti />
    </FullScreenDialog>
  );
}
