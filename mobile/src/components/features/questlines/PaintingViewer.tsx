import { PAINTING_HEIGHT, PAINTING_WIDTH, type Questline } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Button, DialogTitle, IconButton, Text } from '../../ui';
import { FullScreenDialog } from '../painting/FullScreenDialog';
import { PinchZoom } from '../painting/PinchZoom';
import { RevealedPainting } from '../painting/RevealedPainting';
import { useSavingsCaption } from './useSavingsCaption';

/** Leaves room for the close button and the caption in a landscape window. */
const MAX_HEIGHT_RATIO = 0.72;

interface PaintingViewerProps {
  questline: Questline;
  onClose: () => void;
  onOpenDetails?: () => void;
}

export function PaintingViewer({ questline, onClose, onOpenDetails }: PaintingViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const caption = useSavingsCaption(questline);
  const scale = Math.min(width / PAINTING_WIDTH, (height * MAX_HEIGHT_RATIO) / PAINTING_HEIGHT);
  return (
    <FullScreenDialog label={questline.title} onClose={onClose}>
      <IconButton
        icon="close"
        tint="soft"
        tone="ink"
        label={t('common.close')}
        onPress={onClose}
        className="m-3 self-end"
      />
      <View className="flex-1 items-center justify-center overflow-hidden">
        <PinchZoom width={PAINTING_WIDTH * scale} height={PAINTING_HEIGHT * scale}>
          <RevealedPainting questline={questline} />
        </PinchZoom>
      </View>
      <View className="w-full max-w-[560px] gap-1 self-center p-4">
        <DialogTitle variant="title" className="text-center">
          {questline.title}
        </DialogTitle>
        <Text tone="soft" className="mb-3 text-center">
          {caption}
        </Text>
        {onOpenDetails && <Button variant="secondary" label={t('questlines.list.details')} onPress={onOpenDetails} />}
      </View>
    </FullScreenDialog>
  );
}
