import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Button, dismissToast } from '../../ui';
import { TapBlocker } from './TapBlocker';

interface LogCashButtonProps {
  isSheetOpen: boolean;
  onPress: () => void;
}

export function LogCashButton({ isSheetOpen, onPress }: LogCashButtonProps): ReactElement {
  const { t } = useTranslation();

  function handlePress(): void {
    // On a short screen the previous deposit's toast would cover the amount.
    dismissToast();
    onPress();
  }

  return (
    <View>
      <Button icon="brush" label={t('questlines.logCash')} onPress={handlePress} />
      {!isSheetOpen && <TapBlocker />}
    </View>
  );
}
