import type { Painting } from '@paintjar/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaintingSource } from '../../../hooks/usePaintingSource';
import { useTranslation } from '../../../i18n';
import { useIsWide } from '../../layout';
import { Card, cn, Text } from '../../ui';

interface CurrentStyleCardProps {
  painting: Painting;
  title: string;
  styleName: string;
}

export function CurrentStyleCard({ painting, title, styleName }: CurrentStyleCardProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const source = usePaintingSource(painting);
  return (
    <Card className={cn('p-0', !isWide && 'flex-row')}>
      <View
        accessible
        role="img"
        aria-label={t('studio.currentPainting', { title, style: styleName })}
        className={cn('bg-input', isWide ? 'aspect-[4/3] w-full' : 'min-h-24 w-32')}
      >
        <View aria-hidden className="absolute inset-0">
          <Image source={source} style={StyleSheet.absoluteFill} />
        </View>
      </View>
      <View className="shrink justify-center gap-0.5 px-4 py-3">
        <Text variant="label" tone="soft">
          {t('studio.currentStyle')}
        </Text>
        <Text variant="heading">{styleName}</Text>
      </View>
    </Card>
  );
}
