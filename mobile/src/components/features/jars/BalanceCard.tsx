import { childTotalMinor, paydayOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Button, Card, Text } from '../../ui';
import { handOverCash } from '../payday/handOverCash';
import { JarRow } from './JarRow';

function OwedCashRow({ childId }: { childId: string }): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const owed = paydayOf(useTables('children', 'jars', 'questlines')).children.find(({ child }) => child.id === childId);
  if (!owed) return null;

  const amount = money.format(owed.owedMinor);
  return (
    <View className="-mb-3 flex-row flex-wrap items-center justify-end border-t border-line pt-1">
      <Text variant="caption" tone="soft" className="grow basis-24 py-1">
        {t('kids.payday.owed', { amount })}
      </Text>
      <Button
        variant="ghost"
        size="sm"
        label={t('kids.payday.handedOver')}
        onPress={() => handOverCash(owed.jars, amount)}
        className="-mr-2 px-2"
      />
    </View>
  );
}

export function BalanceCard({ childId, onCount }: { childId: string; onCount: () => void }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const totalMinor = childTotalMinor(useTables('jars'), childId);
  return (
    <Card className="gap-4 rounded-[24px]">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible className="shrink">
          <Text variant="caption" tone="soft">
            {t('kids.total')}
          </Text>
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {money.format(totalMinor)}
          </Text>
        </View>
        <Button variant="secondary" size="sm" label={t('kids.count.action')} onPress={onCount} />
      </View>
      <JarRow childId={childId} />
      <OwedCashRow childId={childId} />
    </Card>
  );
}
