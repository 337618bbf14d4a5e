import { JAR_KINDS, jarsOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Card, SectionHeader } from '../../ui';
import { JarRow } from '../jars/JarRow';
import { ReadAloudButton } from './ReadAloudButton';

export function KidJars({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const { format } = useMoney();
  const jars = jarsOf(useTables('jars'), childId);
  const [save, spend, share] = JAR_KINDS.map((kind) => format(jars[kind].balanceMinor));
  return (
    <Card className="gap-2 pt-3">
      <View className="-mr-1 flex-row items-center gap-3">
        <SectionHeader title={t('kidMode.jars')} className="mt-0 flex-1" />
        <ReadAloudButton text={t('kidMode.jarsSpoken', { save, spend, share })} subject={t('kidMode.jars')} />
      </View>
      <JarRow childId={childId} size={96} />
    </Card>
  );
}
