import { isPresetStyle, type Painting, type Questline } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Button, Card, Text } from '../../ui';
import { presetName, sceneName } from '../painting/paintingWords';
import { RevealedPainting } from '../painting/RevealedPainting';
import { PaintingViewer } from './PaintingViewer';
import { ProgressSummary } from './ProgressSummary';

interface PaintingCardProps {
  questline: Questline;
  painting: Painting;
  isAnimated: boolean;
}

export function PaintingCard({ questline, painting, isAnimated }: PaintingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paintStyles } = useTables('paintStyles');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { sceneId, styleId } = painting;
  const styleName = isPresetStyle(styleId) ? presetName(styleId) : paintStyles[styleId].name;

  return (
    <Card className="rounded-[24px] p-0">
      <View className="min-h-[52px] flex-row items-center pl-4">
        <Text variant="caption" tone="soft" numberOfLines={2} className="flex-1 font-medium">
          {t('questlines.detail.paintingCaption', { scene: sceneName(sceneId), style: styleName })}
        </Text>
        <Button
          variant="ghost"
          size="sm"
          icon="color-palette-outline"
          label={t('questlines.detail.paintStudio')}
          onPress={() => navigation.navigate('PaintStudio', { questlineId: questline.id })}
        />
      </View>
      <View className="lg:flex-row lg:items-center">
        <Pressable
          role="button"
          aria-label={t('questlines.list.view', { title: questline.title })}
          onPress={() => setIsViewerOpen(true)}
          className="active:opacity-80 lg:w-3/5"
        >
          <RevealedPainting questline={questline} isAnimated={isAnimated} />
        </Pressable>
        <View className="px-4 pb-4 pt-3 lg:flex-1">
          <ProgressSummary questline={questline} />
        </View>
      </View>
      {isViewerOpen && <PaintingViewer questline={questline} onClose={() => setIsViewerOpen(false)} />}
    </Card>
  );
}
