import { useEffect, type ReactElement } from 'react';
import { OpeningScreen } from '../../app/auth/OpeningScreen';
import { FamilySetupScreen } from '../../app/setup/FamilySetupScreen';
import { useSettlePayments } from '../components/features/allowance/useSettlePayments';
import { LevelUp } from '../components/features/score/LevelUp';
import { usePaintingUploads } from '../components/features/studio/usePaintingUploads';
import { dismissDialogAndToast } from '../components/ui';
import { useEntitlementStore, watchEntitlement } from '../stores/entitlementStore';
import { useFamilyStore } from '../stores/familyStore';
import { useKidMode } from '../stores/kidModeStore';
import { KidNavigator } from './KidNavigator';
import { ParentNavigator } from './ParentNavigator';

// A separate component, so that the store subscriptions of these hooks do not re-render the navigators.
function BackgroundTasks(): null {
  useSettlePayments();
  usePaintingUploads();
  return null;
}

export function SignedInNavigator({ userId }: { userId: string }): ReactElement {
  const phase = useFamilyStore((family) => family.phase);
  const isEntitlementLoaded = useEntitlementStore((cache) => cache.userId === userId);
  const isKidMode = useKidMode((state) => state.isEnabled);
  useEffect(() => watchEntitlement(userId), [userId]);
  // Both are hosted at the app's root, where they would show family data and stay active over the sign-in screen.
  useEffect(() => dismissDialogAndToast, []);

  if (phase === 'needsSetup') return <FamilySetupScreen />;
  if (phase !== 'ready' || !isEntitlementLoaded) return <OpeningScreen />;
  return (
    <>
      {isKidMode ? <KidNavigator /> : <ParentNavigator />}
      <LevelUp />
      <BackgroundTasks />
    </>
  );
}
