import type { Painting } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useLocalImage } from '../../../hooks/usePaintingSource';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { getImageFileName } from '../../../stores/imageCacheStore';
import { useSyncStore } from '../../../stores/syncStore';
import { Notice } from '../../ui';
import { useQuotaErrors } from './imageSync';

function getOnlineReason(quotaErrorCode: string | undefined): 'limit' | 'storageFull' | 'painting' {
  if (quotaErrorCode === 'repaintLimitReached') return 'limit';
  return quotaErrorCode === 'imageStorageFull' ? 'storageFull' : 'painting';
}

/** Explains why `painting` shows the fallback preset. Renders nothing once its own image is on the device. */
export function PendingStyleNotice({ painting }: { painting: Painting }): ReactElement | null {
  const { t } = useTranslation();
  const image = useLocalImage(painting);
  const style = useTables('paintStyles').paintStyles[painting.styleId];
  const isOffline = useSyncStore(({ status }) => status === 'offline');
  const quotaErrorCode = useQuotaErrors((errors) => errors[getImageFileName(painting)]?.code);
  if (image !== null || !style) return null;

  const reason = isOffline ? 'offline' : getOnlineReason(quotaErrorCode);
  const message = t(`studio.pending.${reason}`, { style: style.name });
  return <Notice icon="brush-outline" message={message} />;
}
