import { percentSaved, type Child, type Questline } from '@paintjar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { getViewedProgress, saveViewedProgress } from '../../../stores/kidModeStore';
import { Card, ProgressBar, Text } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { ReadAloudButton } from './ReadAloudButton';

/** On mount, animates the paint that was added since `child` last viewed `questline`. */
export function KidPainting({ child, questline }: { child: Child; questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const { id, title, savedMinor, targetMinor } = questline;
  const [viewedProgress] = useState(() => getViewedProgress(child.id, id) ?? 0);
  const progress = Math.min(1, savedMinor / targetMinor);
  const percent = percentSaved(questline);
  useEffect(() => saveViewedProgress(child.id, id, progress), [child.id, id, progress]);

  return (
    <Card className="p-0">
      <RevealedPainting questline={questline} fromSavedMinor={Math.round(viewedProgress * targetMinor)} />
      <View className="flex-row items-center gap-3 py-3 pl-4 pr-3">
        <View className="flex-1 gap-2">
          <View className="flex-row items-end gap-2">
            <Text variant="strong" className="flex-1">
              {title}
            </Text>
            <Text variant="heading">{t('kidMode.paintings.percent', { percent })}</Text>
          </View>
          <ProgressBar percent={percent} label={title} colour={child.colour} className="h-3" />
        </View>
        <ReadAloudButton text={t('kidMode.paintings.spoken', { title, percent })} subject={title} />
      </View>
    </Card>
  );
}
