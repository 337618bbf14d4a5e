import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../../hooks/useFamily';
import { useTranslation } from '../../../i18n';
import { getRemainingLockoutMs, verifyPin, usePinStore } from '../../../stores/pinStore';
import { useSession } from '../../../stores/sessionStore';
import { Button, PinPad, Text } from '../../ui';
import { PinReset } from './PinReset';

function subscribeToLockout(onChange: () => void): () => void {
  const interval = setInterval(onChange, 500);
  const unsubscribe = usePinStore.subscribe(onChange);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

interface PinPromptProps {
  prompt: string;
  onVerified: () => void;
  /** Called in place of `onVerified` when the parent set a new PIN with an e-mailed code. */
  onReset?: () => void;
}

export function PinPrompt({ prompt, onVerified, onReset = onVerified }: PinPromptProps): ReactElement {
  const { t } = useTranslation();
  const { pinHash } = useFamily();
  const account = useSession((session) => session.account);
  const lockoutMinutes = useSyncExternalStore(subscribeToLockout, () => Math.ceil(getRemainingLockoutMs() / 60_000));
  const [wasIncorrect, setWasIncorrect] = useState(false);
  const [isResetting, setIsResetting] = useState(false);

  async function submitPin(pin: string): Promise<boolean> {
    const isCorrect = await verifyPin(pin, pinHash);
    setWasIncorrect(!isCorrect && getRemainingLockoutMs() === 0);
    if (isCorrect) onVerified();
    return isCorrect;
  }

  if (isResetting && account) return <PinReset email={account.email} onReset={onReset} />;
  const pinError = wasIncorrect ? t('pin.wrong') : undefined;
  return (
    <View className="gap-1">
      <Text variant="strong" className="text-center">
        {prompt}
      </Text>
      <PinPad
        onComplete={submitPin}
        disabled={lockoutMinutes > 0}
        error={lockoutMinutes ? t('pin.wait', { count: lockoutMinutes }) : pinError}
      />
      <Button variant="ghost" label={t('pin.forgot')} onPress={() => setIsResetting(true)} />
    </View>
  );
}
