import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import * as authApi from '../../../services/authApi';
import { resetPinFailures } from '../../../stores/pinStore';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { Button, FieldError, Text } from '../../ui';
import { CodeStep } from '../auth/CodeStep';
import { NewPin } from './NewPin';
import { problemText } from '../../../i18n/problemText';

export function PinReset({ email, onReset }: { email: string; onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  const request = useMutation({ mutationFn: () => authApi.requestCode(email) });
  const [isVerified, setIsVerified] = useState(false);

  async function handleVerified({ token }: authApi.VerifiedCode): Promise<void> {
    setIsVerified(true);
    // The code only proves ownership of `email`, so its session is revoked. If that fails, the session expires unused.
    await authApi.signOut(token).catch(() => undefined);
  }

  async function savePin(pinHash: string): Promise<void> {
    if (!(await submitOrWarn({ kind: 'family.edit', data: { pinHash, isPinReset: true } })).ok) return;
    await resetPinFailures();
    onReset();
  }

  if (isVerified) return <NewPin onChosen={savePin} />;
  if (request.isSuccess) return <CodeStep email={email} onVerified={handleVerified} />;
  return (
    <View className="gap-4">
      <Text tone="soft">{t('pin.resetHint', { email })}</Text>
      {request.error && <FieldError message={problemText(request.error)} />}
      <Button label={t('auth.sendCode')} loading={request.isPending} onPress={() => request.mutate()} />
    </View>
  );
}
