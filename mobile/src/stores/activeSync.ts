import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { services } from '../services/appServices';
import { syncApi } from '../services/syncApi';
import { FamilySync } from '../sync/familySync';
import type { SyncListener } from '../sync/reports';

let active: { sync: FamilySync; unsubscribe: () => void } | undefined;

export function startTimer(delayMs: number, onTime: () => void): () => void {
  const timer = setTimeout(onTime, delayMs);
  return () => clearTimeout(timer);
}

export function activeSync(): FamilySync | undefined {
  return active?.sync;
}

/** Ties an account's sync to this phone's storage, network and app state. */
export function attachSync(userId: string, listener: SyncListener): FamilySync {
  const { storage, secrets, network } = services().device;
  const platform = { deviceTime: () => Date.now(), newId: randomUUID, random: Math.random, startTimer };
  const sync = new FamilySync({ userId, storage, secrets, transport: syncApi, ...platform }, listener);

  const appState = AppState.addEventListener('change', (state) => sync.setForeground(state === 'active'));
  const leaveNetwork = network.subscribe((isOnline) => sync.setOnline(isOnline));
  network.isOnline().then((isOnline) => sync.setOnline(isOnline), console.error);
  const unsubscribe = (): void => {
    appState.remove();
    leaveNetwork();
  };
  active = { sync, unsubscribe };
  return sync;
}

export async function detachSync(): Promise<void> {
  const closing = active;
  active = undefined;
  closing?.unsubscribe();
  await closing?.sync.close();
}
