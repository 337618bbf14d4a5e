import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useSyncStore } from '../../../stores/syncStore';
import { Card, IconWell, ListRow, Text } from '../../ui';
import { SYNC_LOOKS } from './SyncIndicator';

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { status, unsentCount, attention } = useSyncStore();
  const { icon } = SYNC_LOOKS[status];
  const tone = status === 'synced' ? 'success' : SYNC_LOOKS[status].tone;
  const unsentText = unsentCount > 0 ? t('sync.unsent', { count: unsentCount }) : undefined;

  if (attention.length > 0) {
    const title = status === 'synced' ? t('sync.restSynced') : t(`sync.states.${status}`);
    return <ListRow role="status" icon={icon} tone={tone} title={title} detail={unsentText} />;
  }
  return (
    <Card role="status" className="items-center gap-1 px-6 py-8">
      <IconWell icon={icon} tone={tone} size="lg" />
      <Text variant="title" className="mt-3 text-center">
        {t(`sync.states.${status}`)}
      </Text>
      {!!unsentText && (
        <Text variant="strong" className="text-center">
          {unsentText}
        </Text>
      )}
      <Text tone="soft" className="max-w-80 text-center">
        {t(`sync.hints.${status}`)}
      </Text>
    </Card>
  );
}
