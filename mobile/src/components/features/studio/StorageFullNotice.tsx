import type { ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { getImageFileName } from '../../../stores/imageCacheStore';
import { Notice } from '../../ui';
import { useQuotaErrors } from './imageSync';

/** Renders nothing unless the server has refused the image of a current painting with `imageStorageFull`. */
export function StorageFullNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { paintings } = useTables('paintings');
  const quotaErrors = useQuotaErrors();
  const isStorageFull = Object.values(paintings).some(
    (painting) => quotaErrors[getImageFileName(painting)]?.code === 'imageStorageFull',
  );
  if (!isStorageFull) return null;

  return (
    <Notice
      tone="gold"
      icon="cloud-offline-outline"
      title={t('studio.storageFull.title')}
      message={t('studio.storageFull.message')}
    />
  );
}
