import { memo, type ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Columns, useIsWide } from '../../layout';
import { SectionHeader } from '../../ui';
import { ChildTotals } from '../kids/ChildTotals';
import { PaydayCard } from '../payday/PaydayCard';
import { ScoreBadge } from '../score/ScoreBadge';

/** Memoised, so that opening and closing Log Cash does not render it again. */
export const FamilyOverview = memo(function FamilyOverview(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Columns>
      <>
        <ChildTotals />
        {!isWide && <PaydayCard />}
      </>
      <>
        <SectionHeader title={t('home.score')} />
        <ScoreBadge />
        {isWide && <PaydayCard />}
      </>
    </Columns>
  );
});
