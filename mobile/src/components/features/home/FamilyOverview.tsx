import { childrenOf } from '@paintjar/core';
import { memo, type ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Columns } from '../../layout';
import { SectionHeader } from '../../ui';
import { ChildTotals } from '../kids/ChildTotals';
import { ScoreBadge } from '../score/ScoreBadge';

/** Memoised, so that opening and closing Log Cash does not render it again. */
export const FamilyOverview = memo(function FamilyOverview(): ReactElement {
  const { t } = useTranslation();
  const hasChildren = childrenOf(useTables('children')).length > 0;
  return (
    <Columns>
      <>
        {!hasChildren && <SectionHeader title={t('kids.title')} />}
        <ChildTotals />
      </>
      <>
        <SectionHeader title={t('home.score')} />
        <ScoreBadge />
      </>
    </Columns>
  );
});
