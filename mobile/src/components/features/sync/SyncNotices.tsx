import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { dismissReloaded, useSyncStore } from '../../../stores/syncStore';
import { Notice } from '../../ui';

/** What a parent must know about sync. While all is well, offline included, it draws nothing. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSyncStore(({ attention }) => attention.length);
  const isFull = useSyncStore(({ status }) => status === 'storageFailed');
  const wasReloaded = useSyncStore((sync) => sync.wasReloaded);
  return (
    <>
      {count > 0 && (
        <Notice
          tone="danger"
          message={t('sync.notices.attention', { count })}
          action={{ label: t('sync.notices.review'), onPress: () => navigation.navigate('Attention') }}
        />
      )}
      {isFull && (
        <Notice tone="danger" title={t('sync.states.storageFailed')} message={t('sync.hints.storageFailed')} />
      )}
      {wasReloaded && (
        <Notice
          icon="refresh-circle"
          title={t('sync.notices.reloadedTitle')}
          message={t('sync.notices.reloaded')}
          action={{ label: t('sync.notices.understood'), onPress: dismissReloaded }}
        />
      )}
    </>
  );
}
