import { chartWeeks, pointsByWeek } from '@paintjar/core';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useFamily } from '../../../hooks/useFamily';
import { useHistory } from '../../../hooks/useHistory';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { useChartTheme } from '../../../theme/useChartTheme';
import { Card, ErrorState, Text } from '../../ui';

const HEIGHT = 190;
const MIN_AXIS_MAXIMUM = 10;

export function PointsChart(): ReactElement {
  const { t } = useTranslation();
  const theme = useChartTheme();
  const { timeZone } = useFamily();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const weeks = useMemo(() => chartWeeks(today, timeZone), [today, timeZone]);
  const { rows, isLoading, error, retry } = useHistory('scoreEvents', [], { from: weeks[0].from, all: true });
  const points = useMemo(() => pointsByWeek(weeks, rows), [weeks, rows]);

  return (
    <Card className="gap-1 px-2 pb-2">
      <View className="px-2">
        <Text role="heading" aria-level={2} variant="strong">
          {t('score.chart.title')}
        </Text>
        <Text variant="caption" tone="soft">
          {t('score.chart.period')}
        </Text>
      </View>
      <View style={{ minHeight: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {error && <ErrorState onRetry={retry} />}
        {!error && !isLoading && width > 0 && (
          <BarChart
            data={weeks.map(({ week }, index) => ({ week: formatDay(week, 'short'), points: points[index] }))}
            xKey="week"
            yKey="points"
            yDomain={{ min: 0, max: Math.max(MIN_AXIS_MAXIMUM, ...points), nice: true }}
            yTickCount={3}
            width={width}
            height={HEIGHT}
            barRadius={4}
            theme={theme}
            accessibilityLabel={t('score.chart.label', { points: points.join(', ') })}
          />
        )}
      </View>
    </Card>
  );
}
