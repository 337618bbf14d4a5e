import type { Child } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { KidScreen } from '../../src/components/features/kidMode/KidScreen';
import { ReadAloudButton } from '../../src/components/features/kidMode/ReadAloudButton';
import { LessonBody } from '../../src/components/features/lessons/LessonBody';
import { completeLesson } from '../../src/components/features/lessons/useLessons';
import { PinSheet } from '../../src/components/features/pin/PinSheet';
import { Button, IconButton } from '../../src/components/ui';
import type { LessonId } from '../../src/content/lessons';
import { useBackHandler } from '../../src/hooks/useBackHandler';
import { useTranslation } from '../../src/i18n';

interface KidLessonScreenProps {
  child: Child;
  lessonId: LessonId;
  onClose: () => void;
}

export function KidLessonScreen({ child, lessonId, onClose }: KidLessonScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  useBackHandler(onClose);

  async function handlePinVerified(): Promise<void> {
    if (await completeLesson(lessonId)) onClose();
  }

  return (
    <KidScreen
      child={child}
      title={t(`lessonTexts.${lessonId}.title`)}
      leading={<IconButton size="lg" icon="arrow-back" label={t('common.back')} onPress={onClose} />}
      footer={<Button icon="people" label={t('lessons.doneTogether')} onPress={() => setIsPinSheetOpen(true)} />}
    >
      <LessonBody lessonId={lessonId} Reader={ReadAloudButton} />
      <PinSheet
        open={isPinSheetOpen}
        prompt={t('kidMode.lessonPrompt')}
        onVerified={handlePinVerified}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </KidScreen>
  );
}
