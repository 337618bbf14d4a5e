import type { Instant } from '@paintjar/core';
import { matchesPin } from '../services/pinHash';
import { now } from './familyStore';
import { createPersistedStore } from './persistedStore';

const FAILURES_BEFORE_LOCKOUT = 5;
const LOCKOUT_MINUTES = [1, 5, 15, 60];

interface PinState {
  failureCount: number;
  lockedUntilMs: number;
  /** The value of `family.pinResetAt` that the parent last acknowledged on this device. */
  acknowledgedResetAt: Instant | null;
}

const store = createPersistedStore<PinState>('pin', { failureCount: 0, lockedUntilMs: 0, acknowledgedResetAt: null });

export const usePinStore = store.useStore;
export const loadPinState = store.loadState;

export function getRemainingLockoutMs(): number {
  return Math.max(0, usePinStore.getState().lockedUntilMs - Date.parse(now()));
}

function getLockedUntilMs(failureCount: number): number {
  if (failureCount < FAILURES_BEFORE_LOCKOUT) return 0;
  const index = Math.min(failureCount - FAILURES_BEFORE_LOCKOUT, LOCKOUT_MINUTES.length - 1);
  return Date.parse(now()) + LOCKOUT_MINUTES[index] * 60_000;
}

// A failed write (full disk) must not block the correct PIN, so `failureCount` then lives in memory only.
function saveFailureCount(failureCount: number): Promise<void> {
  return store.saveState({ failureCount, lockedUntilMs: getLockedUntilMs(failureCount) }).catch(console.error);
}

export async function verifyPin(pin: string, pinHash: string): Promise<boolean> {
  if (getRemainingLockoutMs() > 0) return false;
  const isCorrect = await matchesPin(pin, pinHash);
  await saveFailureCount(isCorrect ? 0 : usePinStore.getState().failureCount + 1);
  return isCorrect;
}

export function resetPinFailures(): Promise<void> {
  return saveFailureCount(0);
}

export function acknowledgePinReset(acknowledgedResetAt: Instant): Promise<void> {
  return store.saveState({ acknowledgedResetAt });
}
