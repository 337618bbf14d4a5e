import { childTotalMinor, type Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildJars } from '../../../hooks/useChildJars';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { Avatar, Card, IconButton, Text } from '../../ui';
import { JarRow } from '../jars/JarRow';

interface ChildCardProps {
  child: Child;
  onOpen: () => void;
  onEdit: () => void;
}

export function ChildCard({ child: { id, name, colour }, onOpen, onEdit }: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const amount = money.format(childTotalMinor(useChildJars(id), id));
  return (
    <View>
      <Card aria-label={t('kids.childTotal', { name, amount })} onPress={onOpen} className="gap-3">
        <View className="flex-row items-center gap-3 pr-9">
          <Avatar name={name} colour={colour} size={44} />
          <View className="flex-1">
            <Text variant="heading">{name}</Text>
            <Text variant="caption" tone="soft">
              {t('kids.totalAmount', { amount })}
            </Text>
          </View>
        </View>
        <JarRow childId={id} size={64} />
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button nested in another. */}
      <IconButton
        icon="create-outline"
        tone="soft"
        label={t('kids.profile.editTitle', { name })}
        onPress={onEdit}
        className="absolute right-2 top-4"
      />
    </View>
  );
}
