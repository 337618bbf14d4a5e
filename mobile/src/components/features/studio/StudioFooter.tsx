import { LIMITS, type RepaintQuota } from '@paintjar/core';
import type { ComponentProps, ReactElement } from 'react';
import { i18n, useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { useSyncStore } from '../../../stores/syncStore';
import { Button, Notice, type PressHandler } from '../../ui';
import { isDescriptionError } from './DescriptionCard';
import { PaintProgress } from './PaintProgress';
import type { PaintRequest } from './usePaintRequest';

interface StudioFooterProps {
  request: PaintRequest;
  quota?: RepaintQuota;
  onSubmit: PressHandler;
}

function getLimitMessage(quota?: RepaintQuota): string {
  const limit = LIMITS.repaintsPerMonth;
  if (!quota) return i18n.t('studio.errors.limit', { limit });
  return i18n.t('studio.errors.limitWithDate', { limit, date: formatDay(quota.resetsOn, 'short') });
}

function getNoticeProps(errorCode: string, quota?: RepaintQuota): ComponentProps<typeof Notice> {
  switch (errorCode) {
    case 'offline':
      return { tone: 'gold', icon: 'cloud-offline', message: i18n.t('studio.errors.offline') };
    case 'repaintLimitReached':
      return { tone: 'gold', icon: 'calendar', message: getLimitMessage(quota) };
    case 'timedOut':
    case 'paintTimedOut':
      return { tone: 'danger', message: i18n.t('studio.errors.timedOut') };
    case 'imageStorageFull':
      return { tone: 'danger', message: i18n.t('studio.errors.storageFull') };
    default:
      return { tone: 'danger', message: i18n.t('studio.errors.failed') };
  }
}

export function StudioFooter({ request, quota, onSubmit }: StudioFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useSyncStore(({ status }) => status === 'offline');
  if (request.isPainting) return <PaintProgress onCancel={request.resetRequest} />;

  const quotaErrorCode = quota?.repaintsLeft === 0 ? 'repaintLimitReached' : undefined;
  // Once the connection is back, a request that lost it is reported as a general failure.
  const requestErrorCode = request.errorCode === 'offline' ? 'connectionLost' : request.errorCode;
  const errorCode = isOffline ? 'offline' : (requestErrorCode ?? quotaErrorCode);
  return (
    <>
      {!!errorCode && !isDescriptionError(errorCode) && <Notice isAnnounced {...getNoticeProps(errorCode, quota)} />}
      <Button icon="brush" label={t('studio.describe.submit')} disabled={isOffline} onPress={onSubmit} />
    </>
  );
}
