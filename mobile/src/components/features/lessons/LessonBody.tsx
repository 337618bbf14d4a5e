import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { LessonId } from '../../../content/lessons';
import { useTranslation } from '../../../i18n';
import { LessonArt } from '../../art';
import { Columns } from '../../layout';
import { Card, Icon, Notice, SectionHeader, Text } from '../../ui';

interface LessonBodyProps {
  lessonId: LessonId;
  /** Rendered beside each passage that can be read aloud. */
  Reader?: ComponentType<{ text: string; subject: string }>;
}

export function LessonBody({ lessonId, Reader }: LessonBodyProps): ReactElement {
  const { t } = useTranslation();
  const { title, summary, needs, steps, prompt, parentTip } = t(`lessonTexts.${lessonId}`, { returnObjects: true });
  return (
    <Columns>
      <>
        <Card className="p-0">
          <LessonArt lessonId={lessonId} />
          <View className="gap-3 p-4">
            <View className="flex-row items-center gap-3">
              <Text className="flex-1 text-[16px] leading-[23px]">{summary}</Text>
              {Reader && <Reader text={`${title}. ${summary}`} subject={title} />}
            </View>
            <View className="gap-1.5">
              <Text variant="label" tone="soft">
                {t('lessons.needs')}
              </Text>
              {needs.map((need) => (
                <View key={need} className="flex-row gap-2">
                  <Icon name="checkmark" tone="success" size={18} />
                  <Text className="flex-1">{need}</Text>
                </View>
              ))}
            </View>
          </View>
        </Card>
        <Notice tone="gold" icon="bulb" title={t('lessons.forGrownUps')} message={parentTip} />
      </>
      <>
        <SectionHeader title={t('lessons.steps')} />
        <Card className="gap-4">
          {steps.map((step, index) => (
            <View key={step} className="flex-row gap-3">
              <View className="min-h-7 min-w-7 items-center justify-center self-start rounded-full bg-primary/10">
                <Text variant="caption" tone="primary" className="font-bold">
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1 pt-0.5 text-[16px] leading-[23px]">{step}</Text>
              {Reader && <Reader text={step} subject={t('lessons.step', { number: index + 1 })} />}
            </View>
          ))}
        </Card>
        <Card tone="spend" className="flex-row items-center gap-3">
          <View className="flex-1 gap-1.5">
            <View className="flex-row items-center gap-1.5">
              <Icon name="chatbubbles" tone="spend" size={16} />
              <Text variant="label" tone="spend">
                {t('lessons.talk')}
              </Text>
            </View>
            <Text variant="heading">{prompt}</Text>
          </View>
          {Reader && <Reader text={prompt} subject={t('lessons.talk')} />}
        </Card>
      </>
    </Columns>
  );
}
