import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useSyncStore } from '../../../stores/syncStore';
import { IconButton } from '../../ui';

export const SYNC_LOOKS = {
  synced: { icon: 'cloud-done-outline', tone: 'soft' },
  sending: { icon: 'cloud-upload-outline', tone: 'soft' },
  offline: { icon: 'cloud-offline-outline', tone: 'soft' },
  retrying: { icon: 'cloud-offline-outline', tone: 'soft' },
  storageFailed: { icon: 'alert-circle', tone: 'danger' },
  attention: { icon: 'alert-circle', tone: 'danger' },
} as const;

export function useSyncState(): keyof typeof SYNC_LOOKS {
  return useSyncStore(({ status, attention }) => (attention.length > 0 ? 'attention' : status));
}

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSyncState();
  return (
    <IconButton
      {...SYNC_LOOKS[state]}
      label={t(`sync.states.${state}`)}
      onPress={() => navigation.navigate('Attention')}
    />
  );
}
