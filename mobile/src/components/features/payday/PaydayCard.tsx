import { paydayOf, type Jar, type Questline } from '@paintjar/core';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Avatar, Button, Card, Icon, IconButton, IconWell, ListRow, RepeatTapGuard, Text } from '../../ui';
import { handOverCash } from './handOverCash';

interface Payee {
  id: string;
  name: string;
  amount: string;
  detail: string;
  leading: ReactNode;
  rows: (Jar | Questline)[];
}

function usePayday(): { total: string; payees: Payee[] } {
  const { t } = useTranslation();
  const { format } = useMoney();
  const payday = paydayOf(useTables('children', 'jars', 'questlines'));
  const children = payday.children.map(({ child: { id, name, colour }, jars, owedMinor }) => ({
    id,
    name,
    amount: format(owedMinor),
    detail: jars
      .map((jar) => t('kids.jarAmount', { jar: t(`common.jars.${jar.kind}`), amount: format(jar.owedMinor) }))
      .join(', '),
    leading: <Avatar name={name} colour={colour} size={36} />,
    rows: jars,
  }));
  const questlines = payday.questlines.map((questline) => ({
    id: questline.id,
    name: questline.title,
    amount: format(questline.owedMinor),
    detail: t('kids.payday.questline'),
    leading: <IconWell icon="image" />,
    rows: [questline],
  }));
  return { total: format(payday.totalMinor), payees: [...children, ...questlines] };
}

/** The cash that the parent still has to put into jars and goals. It opens to show each jar and to pay one at a time. */
export const PaydayCard = memo(function PaydayCard(): ReactElement | null {
  const { t } = useTranslation();
  const { total, payees } = usePayday();
  const [isOpen, setIsOpen] = useState(false);
  if (payees.length === 0) return null;

  const everyRow = payees.flatMap(({ rows }) => rows);
  return (
    <Card role="region" aria-label={t('kids.payday.title')} className="gap-3">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <IconWell icon="cash" tone="success" />
        <View className="flex-1">
          <Text variant="strong">{t('kids.payday.summary', { amount: total })}</Text>
          <Text variant="caption" tone="soft" numberOfLines={2}>
            {isOpen ? t('kids.payday.hint') : payees.map(({ name, amount }) => `${name}\u00a0${amount}`).join(' · ')}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="soft" size={18} />
      </Pressable>
      <RepeatTapGuard rowCount={payees.length} className="gap-3">
        {isOpen && (
          <View>
            {payees.map(({ id, name, amount, detail, leading, rows }) => (
              <ListRow
                key={id}
                plain
                title={`${name} · ${amount}`}
                detail={detail}
                leading={leading}
                className="border-t"
                trailing={
                  <IconButton
                    icon="checkmark"
                    tint="success"
                    label={t('kids.payday.handOverTo', { name, amount })}
                    onPress={() => handOverCash(rows, amount)}
                  />
                }
              />
            ))}
          </View>
        )}
        <Button
          variant="ghost"
          size="sm"
          tone="success"
          icon="checkmark"
          label={t('kids.payday.allHandedOver')}
          onPress={() => handOverCash(everyRow, total)}
          className="bg-success/10"
        />
      </RepeatTapGuard>
    </Card>
  );
});
