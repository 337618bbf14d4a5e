import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { usePalette } from './ThemeProvider';

export function useChartTheme(): CartesianChartTheme {
  const { card, line, ink, soft, success } = usePalette();
  return {
    background: card,
    plotBackground: card,
    grid: line,
    axis: line,
    text: ink,
    mutedText: soft,
    series: [success],
  };
}
