import type { Questline } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Card, Text } from '../../ui';
import { RevealedPainting } from '../painting/RevealedPainting';
import { useSavingsCaption } from './useSavingsCaption';

interface GalleryTileProps {
  questline: Questline;
  onPress: () => void;
}

export function GalleryTile({ questline, onPress }: GalleryTileProps): ReactElement {
  const { t } = useTranslation();
  const caption = useSavingsCaption(questline);
  return (
    <Card aria-label={t('questlines.list.view', { title: questline.title })} onPress={onPress} className="grow p-2">
      <RevealedPainting isThumbnail questline={questline} className="rounded-input" />
      <View className="px-1 pb-1 pt-2">
        <Text variant="strong" numberOfLines={2} className="text-center">
          {questline.title}
        </Text>
        <Text variant="caption" tone="soft" className="text-center">
          {caption}
        </Text>
      </View>
    </Card>
  );
}
