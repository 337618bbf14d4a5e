import { getPaceWindowStart, recentPace, weeklyToMeetTarget, type Questline } from '@paintjar/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../../hooks/useFamily';
import { useHistory } from '../../../hooks/useHistory';
import { useMoney } from '../../../hooks/useMoney';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { Card, ListRow, SectionHeader } from '../../ui';

interface ForecastProps {
  questline: Questline;
}

function TargetDateRow({ questline }: ForecastProps): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'questlines.forecast' });
  const { format } = useMoney();
  const weeklyMinor = weeklyToMeetTarget(questline, useToday());
  if (!questline.targetDate) return null;

  const date = formatDay(questline.targetDate);
  if (weeklyMinor === null) {
    return (
      <ListRow plain icon="calendar" tone="soft" title={t('datePassed')} detail={t('datePassedDetail', { date })} />
    );
  }
  const amount = format(weeklyMinor);
  return <ListRow plain icon="calendar" title={t('weekly', { amount })} detail={t('weeklyDetail', { date })} />;
}

function PaceRow({ questline }: ForecastProps): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'questlines.forecast' });
  const { format } = useMoney();
  const { timeZone } = useFamily();
  const today = useToday();
  const from = useMemo(() => getPaceWindowStart(today, timeZone), [today, timeZone]);
  const { rows, isLoading, error } = useHistory('deposits', [questline.id], { from, all: true });
  if (isLoading || error) return null;

  const pace = recentPace(questline, rows, today, timeZone);
  if (!pace) return <ListRow plain icon="flag" tone="soft" title={t('noPace')} detail={t('noPaceDetail')} />;
  return (
    <ListRow
      plain
      icon="flag"
      tone="success"
      title={pace.finishOn ? t('finish', { date: formatDay(pace.finishOn) }) : t('distantFinish')}
      detail={t('paceDetail', { amount: format(pace.weeklyMinor) })}
    />
  );
}

export function Forecast({ questline }: ForecastProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <SectionHeader title={t('questlines.forecast.title')} />
      <Card className="py-2">
        <TargetDateRow questline={questline} />
        <PaceRow questline={questline} />
      </Card>
    </View>
  );
}
