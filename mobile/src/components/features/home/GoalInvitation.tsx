import { CELL_COUNT } from '@paintjar/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { useTranslation } from '../../../i18n';
import { Card, Text } from '../../ui';
import { SketchCover } from '../painting/SketchCover';

/** Home's empty state. A half-revealed sample painting shows what a Questline does. */
export function GoalInvitation({ isFirstGoal }: { isFirstGoal: boolean }): ReactElement {
  const { t } = useTranslation();
  const textKey = isFirstGoal ? 'home.firstGoal' : 'home.nextGoal';
  return (
    <Card className="rounded-[24px] p-0 lg:flex-row lg:items-center">
      <View aria-hidden className="aspect-[4/3] w-full overflow-hidden lg:w-3/5">
        <Image source={SCENE_ART.bike.styles.oil} style={StyleSheet.absoluteFill} />
        <SketchCover sceneId="bike" seed={0} painted={CELL_COUNT / 2} />
      </View>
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
