import { childrenOf, childTotalMinor, JAR_KINDS, jarsOf, type Child, type Jar, type JarKind } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildJars } from '../../../hooks/useChildJars';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Avatar, Card, cn, Icon, ListRow, SectionHeader, Text } from '../../ui';
import { JarShares } from '../jars/JarShares';
import { useChildEditor } from './useChildEditor';

function balancesOf(jars: Record<JarKind, Jar>): number[] {
  return JAR_KINDS.map((kind) => jars[kind].balanceMinor);
}

function Invitation(): ReactElement {
  const { t } = useTranslation();
  const editor = useChildEditor();
  return (
    <>
      <ListRow icon="person-add" title={t('kids.addChild')} detail={t('kids.empty.invitation')} onPress={editor.add} />
      {editor.sheet}
    </>
  );
}

function ChildTotalRow({ child: { id, name, colour }, isFirst }: { child: Child; isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const tables = useChildJars(id);
  const amount = money.format(childTotalMinor(tables, id));
  return (
    <Card
      aria-label={t('kids.childTotal', { name, amount })}
      onPress={() => navigation.navigate('ChildDetail', { childId: id })}
      className={cn('flex-row items-center gap-3 rounded-none border-0 px-0 py-3', !isFirst && 'border-t')}
    >
      <Avatar name={name} colour={colour} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          <Text className="font-extrabold">{amount}</Text>
        </View>
        <JarShares shares={balancesOf(jarsOf(tables, id))} />
      </View>
      <Icon name="chevron-forward" tone="soft" size={18} />
    </Card>
  );
}

/** Home's section with what each child has. A row opens the child. */
export function ChildTotals(): ReactElement {
  const { t } = useTranslation();
  const children = childrenOf(useTables('children'));
  if (children.length === 0) return <Invitation />;

  return (
    <View className="gap-3">
      <SectionHeader title={t('kids.title')} />
      <Card className="py-0">
        {children.map((child, index) => (
          <ChildTotalRow key={child.id} child={child} isFirst={index === 0} />
        ))}
      </Card>
    </View>
  );
}
