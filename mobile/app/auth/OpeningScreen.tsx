import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../src/components/layout';
import { ErrorState, Logo, ProgressBar, Text } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { retryOpen, useFamilyStore } from '../../src/stores/familyStore';
import { restoreSession, useSession } from '../../src/stores/sessionStore';
import { useSyncStore } from '../../src/stores/syncStore';

/** Stands in front of the app until the family is read from the phone or downloaded. */
export function OpeningScreen(): ReactElement {
  const { t } = useTranslation();
  const isSessionUnreadable = useSession((session) => session.phase === 'unreadable');
  const phase = useFamilyStore((family) => family.phase);
  const progress = useFamilyStore((family) => family.downloadProgress);
  const isFull = useSyncStore(({ status }) => status === 'storageFailed');

  if (isSessionUnreadable || phase === 'unreadable' || phase === 'downloadFailed') {
    const failure = phase === 'downloadFailed' ? 'downloadFailed' : 'unreadable';
    return (
      <Screen narrow>
        <ErrorState
          title={t(`auth.${failure}.title`)}
          hint={isFull ? t('errors.storageFailed') : t(`auth.${failure}.hint`)}
          onRetry={isSessionUnreadable ? restoreSession : retryOpen}
        />
      </Screen>
    );
  }
  return (
    <Screen narrow className="items-center justify-center gap-6">
      <Logo size={96} />
      {phase === 'downloading' && (
        <View className="w-56 gap-3">
          <Text tone="soft" className="text-center">
            {t('auth.downloading')}
          </Text>
          <ProgressBar percent={(progress ?? 0) * 100} label={t('auth.downloading')} />
        </View>
      )}
    </Screen>
  );
}
