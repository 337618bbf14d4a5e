import { formatAmount, LIMITS } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { deviceLocale, useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { Card, IconButton, IconWell, Text } from '../../ui';
import { clearPaymentSummaries, usePaymentSummaries, type PaymentSummary } from './paymentNoticeStore';

function PaymentLine({ summary, name }: { summary: PaymentSummary; name: string }): ReactElement {
  const { t } = useTranslation();
  const { kind, amountMinor, currency, paidCount, skippedDates } = summary;
  const amount = formatAmount(amountMinor, currency, deviceLocale());
  return (
    <View>
      <Text variant="caption">{t(`chores.payments.${kind}`, { name, amount, count: paidCount })}</Text>
      {skippedDates.length > 0 && (
        <Text variant="caption" tone="soft">
          {t('chores.payments.skipped', {
            count: skippedDates.length,
            first: formatDay(skippedDates[0], 'short'),
            last: formatDay(skippedDates[skippedDates.length - 1], 'short'),
          })}
        </Text>
      )}
    </View>
  );
}

/** Lists the payments that this device recently settled or skipped. Renders nothing if there are none. */
export function PaymentsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { children } = useTables('children');
  const summaries = usePaymentSummaries(useToday()).filter(({ childId }) => childId in children);
  if (summaries.length === 0) return null;

  return (
    <Card role="status" tone="success" className="flex-row items-start gap-3">
      <IconWell icon="wallet" tone="success" />
      <View className="flex-1 gap-1">
        <Text variant="strong">{t('chores.payments.title')}</Text>
        {summaries.map((summary, index) => (
          <PaymentLine key={index} summary={summary} name={children[summary.childId].name} />
        ))}
        {summaries.some(({ skippedDates }) => skippedDates.length > 0) && (
          <Text variant="caption" tone="soft">
            {t('chores.payments.limit', { limit: LIMITS.catchUps })}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        tone="soft"
        label={t('chores.payments.dismiss')}
        onPress={clearPaymentSummaries}
        className="-m-3"
      />
    </Card>
  );
}
