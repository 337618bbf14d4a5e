import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Card, Text } from '../../ui';
import { SamplePainting } from '../painting/SamplePainting';

/** Home's empty state. A half-revealed sample painting shows what a Questline does. */
export function GoalInvitation({ isFirstGoal }: { isFirstGoal: boolean }): ReactElement {
  const { t } = useTranslation();
  const textKey = isFirstGoal ? 'home.firstGoal' : 'home.nextGoal';
  return (
    <Card className="rounded-[24px] p-0 lg:flex-row lg:items-center">
      <SamplePainting sceneId="bike" seed={0} paintedPercent={50} className="lg:w-3/5" />
      <View className="gap-1 p-5 lg:flex-1">
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {t(`${textKey}.title`)}
        </Text>
        <Text tone="soft" className="text-center">
          {t(`${textKey}.hint`)}
        </Text>
      </View>
    </Card>
  );
}
