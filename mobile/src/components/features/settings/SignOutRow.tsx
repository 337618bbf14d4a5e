import type { ReactElement } from 'react';
import { i18n, useTranslation } from '../../../i18n';
import { signOut, useSession } from '../../../stores/sessionStore';
import { useSyncStore } from '../../../stores/syncStore';
import { confirm, ListRow } from '../../ui';

/** Counts the outbox and the refused changes, because sign-out erases both. */
function countUnsyncedChanges(): number {
  const { unsentCount, attention } = useSyncStore.getState();
  return attention.reduce((count, { dependants }) => count + 1 + dependants.length, unsentCount);
}

function confirmSignOut(): Promise<boolean> {
  const count = countUnsyncedChanges();
  if (count === 0) {
    return confirm({
      icon: 'log-out-outline',
      title: i18n.t('settings.signOut.confirmTitle'),
      message: i18n.t('settings.signOut.message'),
      confirmLabel: i18n.t('settings.signOut.title'),
    });
  }
  return confirm({
    tone: 'danger',
    icon: 'cloud-offline-outline',
    title: i18n.t('settings.signOut.unsyncedTitle', { count }),
    message: i18n.t('settings.signOut.unsynced', { count }),
    confirmLabel: i18n.t('settings.signOut.anyway'),
    cancelLabel: i18n.t('settings.signOut.stay'),
  });
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const email = useSession(({ account }) => account?.email);

  async function handlePress(): Promise<void> {
    if (await confirmSignOut()) await signOut();
  }

  return (
    <ListRow icon="log-out" tone="soft" title={t('settings.signOut.title')} detail={email} onPress={handlePress} />
  );
}
