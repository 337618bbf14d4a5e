import { approvalQueue } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Card, Icon, IconWell, Text } from '../../ui';

/** Links to the approval queue. Renders nothing while the queue is empty. */
export function ApprovalAlert(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tables = useTables('children', 'chores', 'choreCompletions');
  const queue = approvalQueue(tables);
  if (queue.length === 0) return null;

  const childNames = new Set(queue.map(({ mark }) => tables.children[mark.childId].name));
  return (
    <Card tone="primary" onPress={() => navigation.navigate('Chores')} className="flex-row items-center gap-3 py-3">
      <IconWell icon="checkmark-done" />
      <View className="flex-1">
        <Text variant="strong">{t('chores.alert.title', { count: queue.length })}</Text>
        <Text variant="caption" tone="soft" numberOfLines={1}>
          {[...childNames].join(', ')}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="primary" size={18} />
    </Card>
  );
}
