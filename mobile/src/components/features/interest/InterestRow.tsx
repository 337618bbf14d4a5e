import { nextInterestOn } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProGate } from '../../../hooks/useProGate';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { Icon, ListRow, ProBadge } from '../../ui';
import { formatRate } from './formatRate';

export function InterestRow({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { isAllowed, guard } = useProGate('interest');
  const setting = useTables('interestSettings').interestSettings[childId];

  function formatSummary(): string {
    if (!setting?.weeklyRateBp) return t('kids.interest.invitation');
    const rate = formatRate(setting.weeklyRateBp);
    if (!isAllowed) return t('kids.interest.pausedSummary', { rate });
    return t('kids.interest.summary', { rate, day: formatDay(nextInterestOn(setting, today), 'short') });
  }

  return (
    <ListRow
      icon="trending-up"
      tone="gold"
      title={t('kids.interest.row')}
      detail={formatSummary()}
      trailing={
        <View className="flex-row items-center gap-1">
          <ProBadge />
          <Icon name="chevron-forward" tone="soft" size={18} />
        </View>
      }
      onPress={() => guard(() => navigation.navigate('InterestStudio', { childId }))}
    />
  );
}
