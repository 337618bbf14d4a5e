import { POINTS } from '@paintjar/core';
import type { ReactElement } from 'react';
import { LevelCard } from '../../src/components/features/score/LevelCard';
import { PointsChart } from '../../src/components/features/score/PointsChart';
import { StreakCard } from '../../src/components/features/score/StreakCard';
import { Columns } from '../../src/components/layout';
import { Card, ListRow, SectionHeader } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';

const WAYS_TO_EARN = [
  { reason: 'deposit', icon: 'cash-outline', tone: 'save' },
  { reason: 'chore', icon: 'checkmark-circle-outline', tone: 'spend' },
  { reason: 'lesson', icon: 'book-outline', tone: 'share' },
  { reason: 'streak', icon: 'flame-outline', tone: 'gold' },
  { reason: 'goal', icon: 'image-outline', tone: 'primary' },
] as const;

export function ScoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ParentScreen title={t('score.title')}>
      <Columns>
        <>
          <LevelCard />
          <StreakCard />
        </>
        <>
          <PointsChart />
          <SectionHeader title={t('score.earning.title')} />
          <Card className="py-2">
            {WAYS_TO_EARN.map(({ reason, ...rowProps }) => (
              <ListRow
                key={reason}
                plain
                {...rowProps}
                title={t(`score.earning.${reason}`)}
                value={`+${POINTS[reason]}`}
              />
            ))}
          </Card>
        </>
      </Columns>
    </ParentScreen>
  );
}
