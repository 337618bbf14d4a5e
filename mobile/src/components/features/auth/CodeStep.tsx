import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { requestCode, verifyCode, type VerifiedCode } from '../../../services/authApi';
import { Button, CodeInput, toast } from '../../ui';
import { signInProblem } from './signInProblem';

const CODE_LENGTH = 6;

interface CodeStepProps {
  /** The address that a code has just been sent to. */
  email: string;
  onVerified: (session: VerifiedCode) => Promise<void>;
}

export function CodeStep({ email, onVerified }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verify = useMutation({ mutationFn: async (typed: string) => onVerified(await verifyCode(email, typed)) });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onMutate: () => verify.reset(),
    onSuccess: () => {
      setCode('');
      toast({ message: t('auth.resent'), tone: 'success' });
    },
  });

  return (
    <View className="gap-3">
      <CodeInput
        label={t('auth.code')}
        hint={t('auth.codeHint', { email })}
        error={signInProblem(verify.error ?? resend.error)}
        value={code}
        onChange={setCode}
        onComplete={verify.mutate}
        disabled={verify.isPending}
      />
      <Button
        label={t('common.continue')}
        disabled={code.length < CODE_LENGTH}
        loading={verify.isPending}
        onPress={() => verify.mutate(code)}
      />
      <Button
        variant="ghost"
        size="sm"
        label={t('auth.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </View>
  );
}
