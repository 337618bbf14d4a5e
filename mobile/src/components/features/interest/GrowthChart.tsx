import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useMoney } from '../../../hooks/useMoney';
import { deviceLocale, useTranslation } from '../../../i18n';
import { useChartTheme } from '../../../theme/useChartTheme';

const CHART_HEIGHT = 160;

/** `balancesMinor[week]` is the balance after that many weeks; index 0 is today. */
export function GrowthChart({ balancesMinor }: { balancesMinor: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const theme = useChartTheme();
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const weekCount = balancesMinor.length - 1;
  const points = balancesMinor.map((minor, week) => ({ week, balance: minor / 10 ** money.decimals }));

  return (
    <View style={{ height: CHART_HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart
          data={points}
          xKey="week"
          yKey="balance"
          yDomain={{ min: 0, max: points[weekCount].balance, nice: true }}
          area
          showDots={false}
          showHorizontalGridLines
          labelMinGap={24}
          formatXLabel={(week) =>
            week === 0 ? t('kids.interest.projection.now') : t('kids.interest.projection.week', { week })
          }
          formatYLabel={(balance) => balance.toLocaleString(deviceLocale())}
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          accessibilityLabel={t('kids.interest.projection.label', {
            start: money.format(balancesMinor[0]),
            end: money.format(balancesMinor[weekCount]),
            weeks: weekCount,
          })}
        />
      )}
    </View>
  );
}
