import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Lesson } from '../../../content/lessons';
import { useTranslation } from '../../../i18n';
import { LessonArt } from '../../art';
import { Card, Icon, Text } from '../../ui';

interface LessonCardProps {
  lesson: Lesson;
  isDone: boolean;
  onPress: () => void;
}

export function LessonCard({ lesson, isDone, onPress }: LessonCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`lessonTexts.${lesson.id}.title`);
  const detail = isDone ? t('lessons.done') : t('lessons.minutes', { count: lesson.minutes });
  const tone = isDone ? 'success' : 'soft';
  return (
    <Card aria-label={`${title}, ${detail}`} onPress={onPress} className="grow p-0">
      <LessonArt lessonId={lesson.id} />
      <View className="grow justify-between gap-1 p-3">
        <Text variant="strong">{title}</Text>
        <View className="flex-row items-center gap-1">
          <Icon name={isDone ? 'checkmark-circle' : 'time-outline'} tone={tone} size={15} />
          <Text variant="caption" tone={tone} className="shrink">
            {detail}
          </Text>
        </View>
      </View>
    </Card>
  );
}
