import { childrenOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Columns } from '../../layout';
import { Text } from '../../ui';
import { HolidayCard } from '../chores/HolidayCard';
import { AllowanceRow } from './AllowanceRow';

export function AllowanceTab(): ReactElement {
  const { t } = useTranslation();
  const children = childrenOf(useTables('children'));
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="gap-3 pb-6">
      <View className="pt-1">
        <Text role="heading" aria-level={2} variant="heading">
          {t('chores.allowance.heading')}
        </Text>
        <Text variant="caption" tone="soft">
          {t('chores.allowance.hint')}
        </Text>
      </View>
      <Columns>
        {children.map(({ id }) => (
          <AllowanceRow key={id} childId={id} showChild />
        ))}
      </Columns>
      <HolidayCard />
    </ScrollView>
  );
}
