import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../src/components/layout';
import { Logo, ProgressBar, Text } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { retryOpen, useFamilyStore } from '../../src/stores/familyStore';
import { LoadErrorScreen } from './LoadErrorScreen';

/** Stands in front of the app until the family is read from the phone or downloaded. */
export function OpeningScreen(): ReactElement {
  const { t } = useTranslation();
  const phase = useFamilyStore((family) => family.phase);
  const progress = useFamilyStore((family) => family.downloadProgress);

  if (phase === 'unreadable' || phase === 'downloadFailed')
    return <LoadErrorScreen cause={phase} onRetry={retryOpen} />;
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
