import { formatPercent } from '../jars/formatting';

const BASIS_POINTS_PER_PERCENT = 100;

export function formatRate(rateBp: number): string {
  return formatPercent(rateBp / BASIS_POINTS_PER_PERCENT);
}
