import type { ReactElement } from 'react';
import { LessonBody } from '../../src/components/features/lessons/LessonBody';
import { completeLesson } from '../../src/components/features/lessons/useLessons';
import { Button } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';

export function LessonScreen({ navigation, route }: RouteProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId } = route.params;

  async function handleDone(): Promise<void> {
    if (await completeLesson(lessonId)) navigation.goBack();
  }

  return (
    <ParentScreen
      title={t(`lessonTexts.${lessonId}.title`)}
      footer={<Button icon="people" label={t('lessons.doneTogether')} onPress={handleDone} />}
    >
      <LessonBody lessonId={lessonId} />
    </ParentScreen>
  );
}
