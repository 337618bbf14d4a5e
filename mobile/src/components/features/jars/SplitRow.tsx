import { JAR_KINDS, splitAmount, type Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { ListRow } from '../../ui';
import { formatPercent, getJarName } from './formatting';

export function SplitRow({ child, onPress }: { child: Child; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const percents = splitAmount(100, child);
  const summary = JAR_KINDS.filter((jar) => percents[jar] > 0)
    .map((jar) => t('kids.jarAmount', { jar: getJarName(jar), amount: formatPercent(percents[jar]) }))
    .join(', ');
  return (
    <ListRow
      icon="pie-chart"
      tone="spend"
      title={t('kids.split.title')}
      detail={percents.save === 100 ? t('kids.split.allToSave') : summary}
      onPress={onPress}
    />
  );
}
