import { childrenOf, POINTS } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LessonGrid } from '../../src/components/features/lessons/LessonGrid';
import { getAgeBand, useCompletedLessonIds } from '../../src/components/features/lessons/useLessons';
import { useIsWide } from '../../src/components/layout';
import { SegmentedControl, Text } from '../../src/components/ui';
import { AGE_BANDS, LESSONS, type AgeBand } from '../../src/content/lessons';
import { useTables } from '../../src/hooks/useTables';
import { useToday } from '../../src/hooks/useToday';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';

export function LessonsScreen({ navigation }: RouteProps<'Lessons'>): ReactElement {
  const { t } = useTranslation();
  const children = childrenOf(useTables('children'));
  const today = useToday();
  const completedIds = useCompletedLessonIds();
  const isWide = useIsWide();
  const getChildNames = (ages: AgeBand): string[] =>
    children.filter((child) => getAgeBand(child, today) === ages).map(({ name }) => name);
  const [band, setBand] = useState<AgeBand>(() => AGE_BANDS.find((ages) => getChildNames(ages).length > 0) ?? '6-8');
  const lessons = LESSONS.filter(({ ages }) => ages === band);
  const names = getChildNames(band).join(', ');

  return (
    <ParentScreen title={t('nav.sections.Lessons')}>
      <SegmentedControl
        label={t('lessons.ageGroup')}
        options={AGE_BANDS.map((value) => ({ value, label: t('lessons.ages', { ages: value.replace('-', '–') }) }))}
        value={band}
        onChange={setBand}
      />
      <View className="py-1">
        <Text role="heading" aria-level={2} variant="heading">
          {names ? t('lessons.suggestedFor', { names }) : t('lessons.together')}
        </Text>
        <Text variant="caption" tone="soft">
          {t('lessons.progress', {
            done: lessons.filter(({ id }) => completedIds.has(id)).length,
            total: lessons.length,
            points: POINTS.lesson,
          })}
        </Text>
      </View>
      <LessonGrid
        lessons={lessons}
        columnCount={isWide ? 3 : 2}
        onOpen={(lessonId) => navigation.navigate('Lesson', { lessonId })}
      />
    </ParentScreen>
  );
}
