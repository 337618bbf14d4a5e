import { tierOf, type Tier } from '@paintjar/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { services } from '../services/appServices';
import type { Entitlement } from '../services/billing';
import { now } from './familyStore';
import { accountKey } from './sessionStore';

const EXPIRY_CHECK_MS = 60_000;

interface EntitlementCache {
  /** Null until the phone's copy has been read. */
  userId: string | null;
  entitlement: (Entitlement & { checkedAt: string }) | null;
  tier: Tier;
}

const NOBODY: EntitlementCache = { userId: null, entitlement: null, tier: 'free' };

export const useEntitlementStore = create<EntitlementCache>(() => NOBODY);

export function useTier(): Tier {
  return useEntitlementStore(({ tier }) => tier);
}

/** Takes the store's word, after a check, a purchase or a restore. */
export function acceptEntitlement(answer: Entitlement): void {
  const { userId } = useEntitlementStore.getState();
  if (!userId) return;
  const entitlement = { ...answer, checkedAt: now() };
  useEntitlementStore.setState({ entitlement, tier: answer.isPro ? 'pro' : 'free' });
  // The next check asks the store again, so a copy that could not be kept costs nothing.
  services().device.storage.set(accountKey(userId, 'entitlement'), JSON.stringify(entitlement)).catch(console.error);
}

/** Checks at launch, on foreground, on reconnect and at expiry. A failed check never cancels Pro that has not expired. */
export function watchEntitlement(userId: string): () => void {
  const { billing, device } = services();
  let isWatching = true;

  async function readCache(): Promise<EntitlementCache['entitlement']> {
    const text = await device.storage.get(accountKey(userId, 'entitlement'));
    return JSON.parse(text ?? 'null') as EntitlementCache['entitlement'];
  }
  const cacheRead = readCache()
    .catch(() => null)
    .then((entitlement) => {
      if (isWatching) useEntitlementStore.setState({ userId, entitlement, tier: tierOf(entitlement, now()) });
    });

  async function check(): Promise<void> {
    await cacheRead;
    if (!isWatching) return;
    const { entitlement: before } = useEntitlementStore.getState();
    const answer = await billing
      ?.identify(userId)
      .then(() => billing.getEntitlement())
      .catch(() => undefined);
    // A purchase that finished during the wait is newer than a "no" from before it.
    const isOutdated = useEntitlementStore.getState().entitlement !== before && !answer?.isPro;
    if (!isWatching || isOutdated) return;
    if (answer) acceptEntitlement(answer);
    else useEntitlementStore.setState({ tier: tierOf(before, now()) });
  }

  void check();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void check());
  const leaveNetwork = device.network.subscribe((isOnline) => isOnline && void check());
  const expiry = setInterval(() => {
    const { entitlement, tier } = useEntitlementStore.getState();
    if (tierOf(entitlement, now()) !== tier) void check();
  }, EXPIRY_CHECK_MS);

  return () => {
    isWatching = false;
    appState.remove();
    leaveNetwork();
    clearInterval(expiry);
    useEntitlementStore.setState(NOBODY);
    billing?.identify(null).catch(console.error);
  };
}
