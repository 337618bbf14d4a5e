import { allowanceOf } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation, weekdayName } from '../../../i18n';
import { Avatar, Card, Icon, IconWell, Text } from '../../ui';
import { AllowanceSheet } from './AllowanceSheet';
import { describeNextPayment } from './describeNextPayment';

interface AllowanceRowProps {
  childId: string;
  /** Labels the row with the child's avatar and name, for a list of several children. */
  showChild?: boolean;
}

export function AllowanceRow({ childId, showChild = false }: AllowanceRowProps): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const tables = useTables('children', 'allowances');
  const [isEditing, setIsEditing] = useState(false);
  const child = tables.children[childId];
  const allowance = allowanceOf(tables, childId);
  if (!child) return null;

  return (
    <>
      <Card onPress={() => setIsEditing(true)} className="min-h-14 flex-row items-center gap-3 rounded-2xl py-3">
        {showChild ? <Avatar name={child.name} colour={child.colour} /> : <IconWell icon="calendar" />}
        <View className="flex-1">
          <Text className={showChild ? 'font-semibold' : 'font-medium'}>
            {showChild ? child.name : t('chores.allowance.title')}
          </Text>
          {allowance && (
            <Text variant="caption" tone="success" className="font-semibold">
              {t('chores.allowance.terms', {
                amount: money.format(allowance.amountMinor),
                weekday: weekdayName(allowance.weekday),
              })}
            </Text>
          )}
          <Text variant="caption" tone="soft">
            {allowance ? describeNextPayment(child, allowance, allowance.weekday, today) : t('chores.allowance.notSet')}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="soft" size={18} />
      </Card>
      {isEditing && <AllowanceSheet child={child} allowance={allowance} onClose={() => setIsEditing(false)} />}
    </>
  );
}
