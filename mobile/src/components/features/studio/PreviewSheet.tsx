import { percentSaved, type Questline } from '@paintjar/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ART } from '../../../../assets/paintings';
import { useLocalImage } from '../../../hooks/usePaintingSource';
import { useTranslation } from '../../../i18n';
import { services } from '../../../services/appServices';
import { Button, cn, confirm, Field, Notice, Sheet, Text, tints, toast } from '../../ui';
import { applyPreview, type StylePreview } from './stylePreview';

interface PreviewSheetProps {
  preview: StylePreview;
  questline: Questline;
  onApplied: () => void;
  onDiscard: () => void;
}

export function PreviewSheet({ preview, questline, onApplied, onDiscard }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { generated, styleName, sceneId } = preview;
  const localImage = useLocalImage(preview);
  const image = generated?.dataUri ?? localImage;

  async function applyStyle(): Promise<void> {
    if (!(await applyPreview(preview))) return;
    services().device.haptics.success();
    toast({ message: t('studio.preview.applied', { title: questline.title }) });
    onApplied();
  }

  /** A generated preview cost a repaint, so a swipe or a tap outside the sheet asks before discarding it. */
  async function dismissSheet(): Promise<void> {
    if (!generated) return onDiscard();
    const isConfirmed = await confirm({
      title: t('studio.preview.discardTitle'),
      message: t('studio.preview.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('studio.preview.keep'),
      tone: 'danger',
    });
    if (isConfirmed) onDiscard();
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button variant="secondary" className="flex-1" label={t('common.discard')} onPress={onDiscard} />
      <Button className="flex-1" label={t('studio.preview.apply')} onPress={applyStyle} />
    </View>
  );
  return (
    <Sheet title={styleName} onClose={dismissSheet} footer={footer}>
      <View accessible role="img" aria-label={t('studio.preview.image', { style: styleName })} className="-mx-5">
        <View aria-hidden className="aspect-[4/3] w-full bg-input">
          <Image source={image ?? SCENE_ART[sceneId].sketch} style={StyleSheet.absoluteFill} />
        </View>
      </View>
      {image === null && <Notice icon="brush-outline" message={t('studio.preview.needsRepaint')} />}
      {generated && (
        <Field label={t('studio.preview.wordsUsed')}>
          <View role="list" className="flex-row flex-wrap gap-1.5">
            {generated.understoodWords.map((word) => (
              <View key={word} role="listitem" className={cn('rounded-lg border px-2.5 py-1', tints.primary)}>
                <Text variant="caption" tone="primary" className="font-semibold">
                  {word}
                </Text>
              </View>
            ))}
          </View>
        </Field>
      )}
      <Text variant="caption" tone="soft">
        {t('studio.preview.progressKept', { title: questline.title, percent: percentSaved(questline) })}
      </Text>
    </Sheet>
  );
}
