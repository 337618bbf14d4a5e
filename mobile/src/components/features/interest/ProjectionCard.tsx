import { interestProjection, type Day } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { friendlyDay } from '../../../i18n/dates';
import { Card, EmptyState, ListRow, Text } from '../../ui';
import { GrowthChart } from './GrowthChart';

const WEEK_COUNT = 52;

interface ProjectionCardProps {
  balanceMinor: number;
  rateBp: number;
  nextPaymentDay: Day;
}

export function ProjectionCard({ balanceMinor, rateBp, nextPaymentDay }: ProjectionCardProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const balancesMinor = interestProjection(balanceMinor, rateBp, money.currency, WEEK_COUNT);
  const nextPaymentMinor = balancesMinor[1] - balanceMinor;
  const costMinor = balancesMinor[WEEK_COUNT] - balanceMinor;

  if (costMinor === 0) {
    const reason = rateBp === 0 ? 'noRate' : 'noGrowth';
    return (
      <Card className="p-0">
        <EmptyState
          icon="trending-up"
          tone="save"
          title={t(`kids.interest.${reason}.title`)}
          hint={t(`kids.interest.${reason}.hint`, { amount: money.format(balanceMinor) })}
        />
      </Card>
    );
  }

  return (
    <Card className="px-2">
      <View accessible className="px-2">
        <Text variant="caption" tone="soft">
          {t('kids.interest.projection.title', { weeks: WEEK_COUNT })}
        </Text>
        <Text variant="title" tone="save" className="font-extrabold">
          {money.format(balancesMinor[WEEK_COUNT])}
        </Text>
      </View>
      <GrowthChart balancesMinor={balancesMinor} />
      <View className="px-2">
        <ListRow
          plain
          icon="wallet"
          tone="gold"
          title={t('kids.interest.projection.cost')}
          detail={t('kids.interest.projection.costPeriod', { weeks: WEEK_COUNT })}
          value={money.format(costMinor)}
          valueTone="ink"
        />
        <ListRow
          plain
          icon="calendar"
          tone="save"
          title={t('kids.interest.nextPayment')}
          detail={friendlyDay(nextPaymentDay, today)}
          value={money.format(nextPaymentMinor)}
          valueTone="ink"
        />
        <Text variant="caption" tone="soft" className="pt-1">
          {t('kids.interest.projection.assumption')}
        </Text>
      </View>
    </Card>
  );
}
