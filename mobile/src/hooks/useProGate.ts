import { hasRoomForQuestline, PLAN_ALLOWS, type FamilyState, type ProFeature, type Tier } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import { useEntitlementStore, useTier } from '../stores/entitlementStore';
import { useFamilyStore } from '../stores/familyStore';

let afterPurchase: (() => void) | undefined;

/** The Paywall takes what the parent was about to do when it closes, and runs it if they now have Pro. */
export function takeInterruptedAction(): (() => void) | undefined {
  const action = afterPurchase;
  afterPurchase = undefined;
  return action;
}

function interrupt(action: (() => void) | undefined): void {
  afterPurchase = action;
}

function allows(tier: Tier, feature: ProFeature, state: FamilyState): boolean {
  return feature === 'activeQuestlines' ? hasRoomForQuestline(state, tier) : PLAN_ALLOWS[tier][feature];
}

export interface ProGate {
  isAllowed: boolean;
  /** Runs the action if the plan allows it. If not, opens the Paywall and runs it after a purchase. */
  guard: (action?: () => void) => void;
}

export function useProGate(feature: ProFeature): ProGate {
  const navigation = useNavigation();
  const tier = useTier();
  const isAllowed = useFamilyStore(({ state }) => allows(tier, feature, state));
  return {
    isAllowed,
    guard: (action) => {
      // Asked afresh: a resumed action may call a guard that was made before the purchase.
      if (allows(useEntitlementStore.getState().tier, feature, useFamilyStore.getState().state)) return action?.();
      interrupt(action);
      navigation.navigate('Paywall', { feature });
    },
  };
}
