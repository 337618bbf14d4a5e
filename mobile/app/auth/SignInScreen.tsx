import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CodeStep } from '../../src/components/features/auth/CodeStep';
import { EmailStep } from '../../src/components/features/auth/EmailStep';
import { SamplePainting } from '../../src/components/features/painting/SamplePainting';
import { PinSheet } from '../../src/components/features/pin/PinSheet';
import { Screen } from '../../src/components/layout';
import { Button, Logo, Notice, Text } from '../../src/components/ui';
import { useBackHandler } from '../../src/hooks/useBackHandler';
import { useTranslation } from '../../src/i18n';
import { useFamilyStore } from '../../src/stores/familyStore';
import { exitKidMode, useKidMode } from '../../src/stores/kidModeStore';
import { signIn, useSession } from '../../src/stores/sessionStore';

const MIN_HEIGHT_FOR_PAINTING = 720;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { account, endedBecause } = useSession();
  const isAccountLocked = useKidMode((state) => state.isEnabled) && account !== null;
  const canVerifyPin = useFamilyStore((family) => family.phase === 'ready');
  const [email, setEmail] = useState(account?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  useBackHandler(() => setIsCodeSent(false), isCodeSent);

  function handleCodeSent(address: string): void {
    setEmail(address);
    setIsCodeSent(true);
  }

  function unlockAccount(): void {
    exitKidMode();
    setIsCodeSent(false);
  }

  return (
    <Screen narrow className="justify-center gap-5 pt-4">
      {height >= MIN_HEIGHT_FOR_PAINTING && !isCodeSent && !endedBecause && (
        <SamplePainting sceneId="seaside" seed={1} paintedPercent={60} className="rounded-hero border border-line" />
      )}
      <View className="items-center gap-2">
        <View className="flex-row items-center gap-3">
          <Logo size={52} />
          <Text role="heading" variant="amount">
            {t('common.appName')}
          </Text>
        </View>
        <Text tone="soft" className="text-center">
          {t('auth.promise')}
        </Text>
      </View>
      {endedBecause && !isCodeSent && <Notice message={t(`auth.ended.${endedBecause}`)} />}
      <View className="gap-1">
        {isCodeSent ? (
          <CodeStep email={email} onVerified={(session) => signIn({ ...session, email })} />
        ) : (
          <EmailStep initialEmail={email} isReadOnly={isAccountLocked} onSent={handleCodeSent} />
        )}
        {isCodeSent && !isAccountLocked && (
          <Button variant="ghost" size="sm" label={t('auth.otherAddress')} onPress={() => setIsCodeSent(false)} />
        )}
        {isAccountLocked && canVerifyPin && (
          <Button
            variant="ghost"
            size="sm"
            icon="lock-closed"
            label={t('auth.otherAddress')}
            onPress={() => setIsPinSheetOpen(true)}
          />
        )}
      </View>
      <PinSheet
        open={isPinSheetOpen}
        prompt={t('kidMode.accountPrompt')}
        onVerified={unlockAccount}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </Screen>
  );
}
