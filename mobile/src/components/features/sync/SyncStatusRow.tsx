import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useSyncStore } from '../../../stores/syncStore';
import { ListRow } from '../../ui';
import { SYNC_LOOKS, useSyncState } from './SyncIndicator';

export function SyncStatusRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const state = useSyncState();
  const { unsentCount, attention } = useSyncStore();

  function getDetail(): string {
    if (attention.length > 0) return t('sync.notices.attention', { count: attention.length });
    return unsentCount > 0 ? t('sync.unsent', { count: unsentCount }) : t(`sync.states.${state}`);
  }

  return <ListRow {...SYNC_LOOKS[state]} title={t('sync.title')} detail={getDetail()} onPress={onPress} />;
}
