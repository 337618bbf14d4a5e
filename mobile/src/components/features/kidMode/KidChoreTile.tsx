import type { ChoreOfDay } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { services } from '../../../services/appServices';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { readableTone } from '../../../theme';
import { ChoreArt } from '../../art';
import { Card, Icon, IconButton, Text } from '../../ui';
import { ReadAloudButton } from './ReadAloudButton';

const MARKED_STYLES = {
  pending: { icon: 'hourglass', tone: 'gold' },
  approved: { icon: 'star', tone: 'success' },
} as const;

export function KidChoreTile({ chore, period, status, colour }: ChoreOfDay & { colour: string }): ReactElement {
  const { t } = useTranslation();
  const { id: choreId, title, rewardMinor } = chore;
  const reward = useMoney().format(rewardMinor);
  const isMarked = status === 'pending' || status === 'approved';
  const tone = isMarked ? MARKED_STYLES[status].tone : undefined;

  async function markChore(): Promise<void> {
    const result = await submitOrWarn({ kind: 'chore.mark', data: { choreId, rewardMinor } });
    if (result.ok) services().device.haptics.success();
  }

  // Unmark is on the left and mark on the right, so repeated taps on one spot cannot toggle the state.
  return (
    <Card tone={tone} className="grow items-center gap-2 px-2 pb-3">
      <ChoreArt icon={chore.icon} size={88} />
      <View className="grow">
        <Text variant="strong" className="text-center">
          {title}
        </Text>
        <Text variant="caption" tone={tone ?? 'soft'} className="text-center font-semibold">
          {isMarked ? t(`kidMode.chores.${status}`) : reward}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {status === 'pending' ? (
          <IconButton
            size="lg"
            tint="soft"
            tone="ink"
            icon="arrow-undo"
            label={t('kidMode.chores.unmark', { title })}
            onPress={() => submitOrWarn({ kind: 'chore.unmark', data: { choreId, period } })}
          />
        ) : (
          <ReadAloudButton text={t('kidMode.chores.spoken', { title, reward })} subject={title} />
        )}
        {isMarked ? (
          <View className="h-14 w-14 items-center justify-center">
            <Icon name={MARKED_STYLES[status].icon} tone={tone} size={34} />
          </View>
        ) : (
          <View className="rounded-full" style={{ backgroundColor: colour }}>
            <IconButton
              size="lg"
              icon="checkmark"
              tone={readableTone(colour)}
              label={t('kidMode.chores.mark', { title })}
              onPress={markChore}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
