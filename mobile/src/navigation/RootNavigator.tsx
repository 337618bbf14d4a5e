import { useEffect, type ReactElement } from 'react';
import { OpeningScreen } from '../../app/auth/OpeningScreen';
import { SignInScreen } from '../../app/auth/SignInScreen';
import { useEntitlementStore, watchEntitlement } from '../stores/entitlementStore';
import { useFamilyStore } from '../stores/familyStore';
import { restoreSession, useSession } from '../stores/sessionStore';
import { ParentNavigator } from './ParentNavigator';

function SignedIn({ userId }: { userId: string }): ReactElement {
  const phase = useFamilyStore((family) => family.phase);
  const knowsPlan = useEntitlementStore((cache) => cache.userId === userId);
  useEffect(() => watchEntitlement(userId), [userId]);

  if (phase !== 'ready' || !knowsPlan) return <OpeningScreen />;
  return <ParentNavigator />;
}

export function RootNavigator(): ReactElement {
  const { phase, account } = useSession();
  useEffect(() => void restoreSession(), []);

  if (phase === 'signedIn' && account) return <SignedIn key={account.userId} userId={account.userId} />;
  return phase === 'signedOut' ? <SignInScreen /> : <OpeningScreen />;
}
