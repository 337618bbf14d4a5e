import { tierOf, type Instant, type Tier } from '@paintjar/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { services } from '../services/appServices';
import type { Entitlement } from '../services/billing';
import { withStoreTimeout } from '../services/withStoreTimeout';
import { now } from './familyStore';
import { accountKey } from './sessionStore';

const EXPIRY_CHECK_MS = 60_000;

export interface KnownEntitlement extends Entitlement {
  checkedAt: Instant;
  /** Tells a subscription that has lapsed from one that never began. */
  hasHadPro: boolean;
}

interface EntitlementCache {
  /** Null until the phone's copy has been read. */
  userId: string | null;
  entitlement: KnownEntitlement | null;
  tier: Tier;
}

const NOBODY: EntitlementCache = { userId: null, entitlement: null, tier: 'free' };

export const useEntitlementStore = create<EntitlementCache>(() => NOBODY);

export function useTier(): Tier {
  return useEntitlementStore(({ tier }) => tier);
}

/** Takes the store's word after a check, a purchase or a restore, unless that account has left meanwhile. */
export function acceptEntitlement(userId: string | null, answer: Entitlement): void {
  const cache = useEntitlementStore.getState();
  if (!userId || userId !== cache.userId) return;
  const entitlement = { ...answer, checkedAt: now(), hasHadPro: answer.isPro || !!cache.entitlement?.hasHadPro };
  useEntitlementStore.setState({ entitlement, tier: answer.isPro ? 'pro' : 'free' });
  // The next check asks the store again, so a copy that could not be kept costs nothing.
  services().device.storage.set(accountKey(userId, 'entitlement'), JSON.stringify(entitlement)).catch(console.error);
}

async function askStore(): Promise<void> {
  const { billing } = services();
  const { userId, entitlement: before } = useEntitlementStore.getState();
  if (!billing || !userId) throw new Error('There is no store to ask, or nobody to ask about');
  await billing.identify(userId);
  const answer = await billing.getEntitlement();
  // A purchase that finished during the wait is newer than a "no" from before it.
  if (answer.isPro || useEntitlementStore.getState().entitlement === before) acceptEntitlement(userId, answer);
}

/** When the store fails or stays silent, the phone's copy holds until it expires. A late answer still counts. */
export function checkEntitlement(): Promise<void> {
  return withStoreTimeout(askStore()).catch(() =>
    useEntitlementStore.setState(({ entitlement }) => ({ tier: tierOf(entitlement, now()) })),
  );
}

async function readCache(userId: string): Promise<KnownEntitlement | null> {
  const text = await services().device.storage.get(accountKey(userId, 'entitlement'));
  return JSON.parse(text ?? 'null') as KnownEntitlement | null;
}

/** Checks at launch, on foreground, on reconnect and at expiry. Returns the function that stops it. */
export function watchEntitlement(userId: string): () => void {
  const { billing, device } = services();
  let isWatching = true;

  const cacheRead = readCache(userId)
    .catch(() => null)
    .then((entitlement) => {
      if (isWatching) useEntitlementStore.setState({ userId, entitlement, tier: tierOf(entitlement, now()) });
    });

  async function check(): Promise<void> {
    await cacheRead;
    if (isWatching) await checkEntitlement();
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
