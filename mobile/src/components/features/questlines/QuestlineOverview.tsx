import type { Questline } from '@paintjar/core';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProGate } from '../../../hooks/useProGate';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Columns } from '../../layout';
import { ListRow, Notice, ProBadge, SectionHeader } from '../../ui';
import { Contributions } from '../deposits/Contributions';
import { Forecast } from './Forecast';
import { MilestoneStrip } from './MilestoneStrip';
import { PaintingActions } from './PaintingActions';
import { PaintingCard } from './PaintingCard';

function MatchBoostRow({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const { isAllowed, guard } = useProGate('matchBoosts');
  return (
    <ListRow
      icon="sparkles"
      tone={isAllowed ? 'success' : 'soft'}
      title={t('questlines.detail.match', { percent })}
      detail={t(isAllowed ? 'questlines.form.matchDetail' : 'questlines.form.matchPaused')}
      trailing={isAllowed ? null : <ProBadge />}
      onPress={isAllowed ? undefined : () => guard()}
    />
  );
}

function SavingsInsights({ questline }: { questline: Questline }): ReactElement {
  const contributions = <Contributions questlineId={questline.id} />;
  const forecast = (
    <>
      <Forecast questline={questline} />
      {questline.matchPercent > 0 && <MatchBoostRow percent={questline.matchPercent} />}
    </>
  );
  if (questline.status !== 'active') return contributions;
  if (questline.savedMinor === 0) return forecast;
  return (
    <Columns>
      {forecast}
      {contributions}
    </Columns>
  );
}

const DetailSections = memo(function DetailSections({ questline }: { questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const painting = useTables('paintings').paintings[questline.paintingId];
  const isFinished = questline.completedAt !== null;
  return (
    <>
      {isFinished && <PaintingActions questline={questline} />}
      <MilestoneStrip painting={painting} />
      <SavingsInsights questline={questline} />
      {!isFinished && (
        <>
          <SectionHeader title={t('questlines.detail.painting')} />
          <PaintingActions questline={questline} />
        </>
      )}
      <SectionHeader title={t('questlines.deposits.title')} />
    </>
  );
});

interface QuestlineOverviewProps {
  questline: Questline;
  /** False while the celebration animates the same deposit above this screen. */
  isAnimated: boolean;
  /** True until the deposits are read. Only the painting renders meanwhile, which keeps the first frame fast. */
  isLoading: boolean;
}

/** Everything above the deposit list of Questline Detail. */
export const QuestlineOverview = memo(function QuestlineOverview({
  questline,
  isAnimated,
  isLoading,
}: QuestlineOverviewProps): ReactElement {
  const { t } = useTranslation();
  // After a deposit, the new paint renders before the sections below it.
  const deferredQuestline = useDeferredValue(questline);

  return (
    <View className="gap-3 pb-3">
      {questline.status === 'archived' && (
        <Notice tone="soft" icon="archive" message={t('questlines.detail.archived')} />
      )}
      <PaintingCard questline={questline} isAnimated={isAnimated} />
      {!isLoading && <DetailSections questline={deferredQuestline} />}
    </View>
  );
});
