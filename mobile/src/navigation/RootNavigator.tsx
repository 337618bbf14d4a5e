import { useQuery } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { LoadErrorScreen } from '../../app/auth/LoadErrorScreen';
import { OpeningScreen } from '../../app/auth/OpeningScreen';
import { SignInScreen } from '../../app/auth/SignInScreen';
import { loadHomeState } from '../stores/homeStore';
import { loadKidMode } from '../stores/kidModeStore';
import { loadPinState } from '../stores/pinStore';
import { restoreSession, useSession } from '../stores/sessionStore';
import { SignedInNavigator } from './SignedInNavigator';

/** Renders `children` only after the Kid Mode flag and PIN lockout are loaded, so a failed read cannot bypass them. */
function DeviceStateLoader({ userId, children }: PropsWithChildren<{ userId: string }>): ReactNode {
  const { isSuccess, isError, refetch } = useQuery({
    queryKey: ['deviceState', userId],
    queryFn: () => Promise.all([loadKidMode(userId), loadPinState(userId), loadHomeState(userId)]),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (isError) return <LoadErrorScreen cause="unreadable" onRetry={refetch} />;
  return isSuccess ? children : <OpeningScreen />;
}

export function RootNavigator(): ReactElement {
  const { phase, account } = useSession();
  useEffect(() => void restoreSession(), []);

  if (phase === 'starting') return <OpeningScreen />;
  if (phase === 'unreadable') return <LoadErrorScreen cause="unreadable" onRetry={restoreSession} />;
  if (!account) return <SignInScreen />;
  return (
    <DeviceStateLoader key={account.userId} userId={account.userId}>
      {phase === 'signedIn' ? <SignedInNavigator userId={account.userId} /> : <SignInScreen />}
    </DeviceStateLoader>
  );
}
