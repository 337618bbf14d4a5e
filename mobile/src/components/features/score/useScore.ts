import { levelOf, nextLevelOf, scoreOf, type Level } from '@paintjar/core';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';

interface ScoreSummary {
  points: number;
  level: Level;
  /** Progress from `level` to the next level, 0 to 100. */
  percent: number;
  nextLevelText: string;
}

export function useScore(): ScoreSummary {
  const { t } = useTranslation();
  const points = scoreOf(useTables('scores'))?.points ?? 0;
  const level = levelOf(points);
  const next = nextLevelOf(points);
  if (!next) return { points, level, percent: 100, nextLevelText: t('score.top') };
  return {
    points,
    level,
    percent: ((points - level.points) / (next.points - level.points)) * 100,
    nextLevelText: t('score.toNext', {
      count: next.points - points,
      level: t(`score.levels.${next.id}`),
      threshold: next.points,
    }),
  };
}
