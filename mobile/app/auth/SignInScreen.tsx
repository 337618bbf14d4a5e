import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CodeStep } from '../../src/components/features/auth/CodeStep';
import { EmailStep } from '../../src/components/features/auth/EmailStep';
import { Screen } from '../../src/components/layout';
import { Button, Logo, Notice, Text } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { signIn, useSession } from '../../src/stores/sessionStore';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, endedBecause } = useSession();
  const [email, setEmail] = useState(account?.email ?? '');
  const [hasCode, setHasCode] = useState(false);

  return (
    <Screen narrow className="justify-center gap-5 pt-6">
      <View className="items-center gap-2">
        <Logo size={88} />
        <Text role="heading" variant="amount">
          {t('common.appName')}
        </Text>
        <Text tone="soft" className="text-center">
          {t('auth.promise')}
        </Text>
      </View>
      {endedBecause && !hasCode && <Notice message={t(`auth.ended.${endedBecause}`)} />}
      {hasCode ? (
        <View>
          <CodeStep email={email} onVerified={(session) => signIn({ ...session, email })} />
          <Button variant="ghost" size="sm" label={t('auth.otherAddress')} onPress={() => setHasCode(false)} />
        </View>
      ) : (
        <EmailStep
          initialEmail={email}
          onSent={(address) => {
            setEmail(address);
            setHasCode(true);
          }}
        />
      )}
    </Screen>
  );
}
