import type { ReactElement } from 'react';
import { Screen } from '../../src/components/layout';
import { ErrorState, type PressHandler } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { useSyncStore } from '../../src/stores/syncStore';

interface LoadErrorScreenProps {
  cause: 'unreadable' | 'downloadFailed';
  onRetry: PressHandler;
}

export function LoadErrorScreen({ cause, onRetry }: LoadErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const isStorageFull = useSyncStore(({ status }) => status === 'storageFailed');
  return (
    <Screen narrow>
      <ErrorState
        title={t(`auth.${cause}.title`)}
        hint={isStorageFull ? t('errors.storageFailed') : t(`auth.${cause}.hint`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
