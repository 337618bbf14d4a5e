import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { requestCode } from '../../../services/authApi';
import { Button, TextField } from '../../ui';
import { signInProblem } from './signInProblem';

interface EmailStepProps {
  initialEmail: string;
  isReadOnly: boolean;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isReadOnly, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialEmail);
  const request = useMutation({
    mutationFn: (email: string) => requestCode(email),
    onSuccess: (_, email) => onSent(email),
  });

  function send(): void {
    if (!request.isPending) request.mutate(typed.trim().toLowerCase());
  }

  return (
    <View className="gap-4">
      <TextField
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        error={signInProblem(request.error)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
        readOnly={isReadOnly}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('auth.sendCode')} loading={request.isPending} onPress={send} />
    </View>
  );
}
