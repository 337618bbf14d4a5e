import type { Painting } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useLocalImage } from '../../../hooks/usePaintingSource';
import { useTranslation } from '../../../i18n';
import { services } from '../../../services/appServices';
import { Button, Notice, toast } from '../../ui';

export function SaveToPhotosButton({ painting }: { painting: Painting }): ReactElement {
  const { t } = useTranslation();
  const { images, photos, openSettings } = services().device;
  const image = useLocalImage(painting);
  const [isDenied, setIsDenied] = useState(false);

  async function savePainting(): Promise<void> {
    if (!image) return;
    const outcome = await photos.save(typeof image === 'string' ? image : await images.bundledUri(image));
    setIsDenied(outcome === 'denied');
    if (outcome === 'saved') toast({ message: t('keepsakes.photos.saved') });
  }

  return (
    <>
      {isDenied && (
        <Notice
          isAnnounced
          tone="gold"
          icon="lock-closed"
          message={t('keepsakes.photos.denied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      <Button icon="download-outline" label={t('keepsakes.photos.save')} disabled={!image} onPress={savePainting} />
    </>
  );
}
